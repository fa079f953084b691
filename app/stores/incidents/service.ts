export function startIncidents(): () => void {
  return () => {};
}
