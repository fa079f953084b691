export function startChat(): () => void {
  return () => {};
}
