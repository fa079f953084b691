import { onFrame } from '../live';
import { forgetIncidents, rememberIncidents } from './cache';
import { loadView, resetView } from './view';

export function startIncidents(): () => void {
  const stops = [
    onFrame('incident', ({ incident }) => rememberIncidents([incident])),
    onFrame('incidentGone', ({ incidentId }) => forgetIncidents([incidentId])),
    // The server keeps the view per socket, and does not replay map changes.
    onFrame('ready', () => void loadView()),
    resetView,
  ];
  return () => stops.forEach((stop) => stop());
}
