export function RecordingsScreen() {
  return null;
}
