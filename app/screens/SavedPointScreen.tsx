export function SavedPointScreen() {
  return null;
}
