export function CircleManageScreen() {
  return null;
}
