export function CirclesScreen() {
  return null;
}
