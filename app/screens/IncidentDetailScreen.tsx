export function IncidentDetailScreen() {
  return null;
}
