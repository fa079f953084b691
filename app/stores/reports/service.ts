export function startReports(): () => void {
  return () => {};
}
