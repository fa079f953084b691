export function DrivingSettings() {
  return null;
}
