export function PlaceEditScreen() {
  return null;
}
