export function MyTripsScreen() {
  return null;
}
