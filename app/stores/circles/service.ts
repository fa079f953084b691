export function startCircles(): () => void {
  return () => {};
}
