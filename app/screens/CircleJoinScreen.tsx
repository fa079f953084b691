export function CircleJoinScreen() {
  return null;
}
