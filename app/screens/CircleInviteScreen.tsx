export function CircleInviteScreen() {
  return null;
}
