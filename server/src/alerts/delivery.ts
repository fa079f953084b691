import { alertCenter, cameLate, isQuiet, wantsAlert } from '@safety/core/alerts/rules';
import { boundsAround } from '@safety/core/geo';
import type { PublicIncident } from '@safety/core/incidents/model';
import type { WireFrame } from '@safety/core/live/frames';

import type { Context } from '../context';
import { areaTopicsIn, incidentReported } from '../incidents/events';
import { encodeFrame } from '../live/connection';
import type { CursorRange, StoredEvent } from '../live/feed';
import { findPref, prefChanged, type SavedPref } from './prefs';

type Report = StoredEvent<{ incident: PublicIncident; authorId: string | null }>;

function concerns({ userId, pref, sinceCursor }: SavedPref, { cursor, payload }: Report): boolean {
  return cursor > sinceCursor && payload.authorId !== userId && wantsAlert(pref, payload.incident);
}

function alertFrame({ cursor, payload }: Report, silent: boolean): WireFrame {
  const { id, type, lat, lng, occurredAt } = payload.incident;
  return { type: 'alert', incident: { id, type, lat, lng, occurredAt }, silent, cursor };
}

async function missedAlerts(
  { feed, now }: Context,
  saved: SavedPref,
  range: CursorRange,
): Promise<WireFrame[]> {
  const { pref } = saved;
  const center = alertCenter(pref);
  if (!center || !pref.enabled) return [];
  const topics = areaTopicsIn(boundsAround(center, pref.radiusKm * 1000));
  const reports = await feed.read(incidentReported, topics, range);
  const quietNow = reports.length > 0 && isQuiet(pref, now());
  return reports
    .filter((report) => concerns(saved, report))
    .map((report) =>
      alertFrame(report, quietNow || isQuiet(pref, report.at) || cameLate(report.payload.incident)),
    );
}

/** Matches each report against the users connected to this node, without a query. */
export function deliverAlerts(context: Context): void {
  const { db, feed, hub, now } = context;
  const connected = new Map<string, SavedPref>();

  function remember(saved: SavedPref | undefined): void {
    if (!saved || hub.connectionsOf(saved.userId).length === 0) return;
    // A read from the database and a change from the feed can arrive in either order.
    const known = connected.get(saved.userId);
    if (!known || saved.sinceCursor >= known.sinceCursor) connected.set(saved.userId, saved);
  }

  feed.on(prefChanged, ({ payload }) => remember(payload));

  feed.on(incidentReported, (report) => {
    const loud = encodeFrame(alertFrame(report, false));
    const silent = encodeFrame(alertFrame(report, true));
    const late = cameLate(report.payload.incident);
    for (const saved of connected.values()) {
      if (!concerns(saved, report)) continue;
      const frame = late || isQuiet(saved.pref, now()) ? silent : loud;
      for (const connection of hub.connectionsOf(saved.userId)) connection.send(frame);
    }
  });

  hub.onConnection({
    attach: async ({ userId }) => remember(await findPref(db, userId)),
    async missed({ userId }, range) {
      const saved = connected.get(userId);
      return saved ? missedAlerts(context, saved, range) : [];
    },
    detach({ userId }) {
      if (hub.connectionsOf(userId).length === 0) connected.delete(userId);
    },
  });
}
