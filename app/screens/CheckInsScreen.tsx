export function CheckInsScreen() {
  return null;
}
