export function DrivingScreen() {
  return null;
}
