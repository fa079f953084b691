export function startDriving(): () => void {
  return () => {};
}
