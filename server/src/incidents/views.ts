import type { PublicIncident } from '@safety/core/incidents/model';
import { isVisible } from '@safety/core/incidents/status';

import type { Context } from '../context';
import { encodeFrame, type Connection } from '../live/connection';
import { incidentChanged, incidentReported } from './events';
import { toFilter, type MapFilter } from './filter';

function shows(
  { boxes, types, from, to = Infinity }: MapFilter,
  { type, lat, lng }: PublicIncident,
  at: number,
): boolean {
  return (
    at >= from &&
    at < to &&
    types.includes(type) &&
    boxes.some(([west, south, east, north]) => lat >= south && lat <= north && lng >= west && lng <= east)
  );
}

/** Keeps open maps current. The frames carry no cursor, since a returning client reloads its map. */
export function serveViews({ hub, feed, now }: Context): void {
  const views = new Map<Connection, MapFilter>();

  hub.onConnection({ detach: (connection) => void views.delete(connection) });
  hub.onFrame('view', ({ bbox, types, from, to }, connection) => {
    // A frame can be handled after its socket has closed.
    const isOpen = hub.connectionsOf(connection.userId).includes(connection);
    if (bbox && isOpen) views.set(connection, toFilter({ bbox, types, from, to }, now()));
    else views.delete(connection);
  });

  function show(incident: PublicIncident): void {
    const at = Date.parse(incident.occurredAt);
    const frame = encodeFrame(
      isVisible(incident.status)
        ? { type: 'incident', incident }
        : { type: 'incidentGone', incidentId: incident.id },
    );
    for (const [connection, view] of views) if (shows(view, incident, at)) connection.send(frame);
  }

  feed.on(incidentReported, ({ payload }) => show(payload.incident));
  feed.on(incidentChanged, ({ payload }) => show(payload.incident));
}
