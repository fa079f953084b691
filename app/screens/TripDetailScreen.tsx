export function TripDetailScreen() {
  return null;
}
