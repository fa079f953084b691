export function CircleMapScreen() {
  return null;
}
