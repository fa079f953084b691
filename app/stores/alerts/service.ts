export function startAlerts(): () => void {
  return () => {};
}
