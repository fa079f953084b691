export function SosScreen() {
  return null;
}
