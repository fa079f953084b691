export function startSos(): () => void {
  return () => {};
}
