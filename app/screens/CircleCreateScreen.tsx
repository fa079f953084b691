export function CircleCreateScreen() {
  return null;
}
