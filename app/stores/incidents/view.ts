import { boundsContain, type Bounds } from '@safety/core/geo';
import { listIncidents } from '@safety/core/incidents/api';
import type { Cluster, Incident } from '@safety/core/incidents/model';
import { DAY } from '@safety/core/time';
import { create } from 'zustand';

import { call } from '@lib/api/client';

import { sendFrame } from '../live';
import { forgetIncidents, rememberIncidents, useIncidents } from './cache';

const SHOWN_FOR = 7 * DAY;
/** Boxes are widened to hundredths of a degree, so that their centre does not give away the phone's spot. */
const GRID = 100;

interface MapView {
  bounds: Bounds | null;
  status: 'loading' | 'loaded' | 'failed';
  clusters: Cluster[];
  /** Cached reports that the clusters already count. */
  clustered: ReadonlySet<string>;
}

export const useMapView = create<MapView>(() => ({
  bounds: null,
  status: 'loading',
  clusters: [],
  clustered: new Set(),
}));

let request: AbortController | undefined;

export const isOnMap = ({ status, occurredAt }: Incident, now: number): boolean =>
  (status === 'active' || status === 'disputed') && Date.parse(occurredAt) >= now - SHOWN_FOR;

function widened([west, south, east, north]: Bounds): Bounds {
  const down = (degrees: number) => Math.floor(degrees * GRID) / GRID;
  const up = (degrees: number) => Math.ceil(degrees * GRID) / GRID;
  const [bottom, top] = [Math.max(down(south), -90), Math.min(up(north), 90)];
  return east - west >= 359 ? [-180, bottom, 180, top] : [down(west), bottom, up(east), top];
}

/** Loads the view and follows it live. The last view asked for wins. */
export async function loadView(): Promise<void> {
  const { bounds } = useMapView.getState();
  if (!bounds) return;
  request?.abort();
  request = new AbortController();
  const { signal } = request;
  const now = Date.now();
  const bbox = widened(bounds);
  const from = new Date(now - SHOWN_FOR).toISOString();
  const before = useIncidents.getState().byId;
  sendFrame({ type: 'view', bbox, from });
  const reply = await call(listIncidents, { query: { bbox: bbox.join(), from } }, signal).catch(() => null);
  if (signal.aborted) return;
  if (!reply) return useMapView.setState({ status: 'failed' });

  // What changed on this phone during the call is newer than the reply.
  const current = useIncidents.getState().byId;
  const untouched = (id: string) => current[id] === before[id];
  const listed = new Set(reply.incidents.map(({ id }) => id));
  const unlisted = Object.values(before)
    .filter(
      (known) =>
        untouched(known.id) && !listed.has(known.id) && isOnMap(known, now) && boundsContain(bbox, known),
    )
    .map(({ id }) => id);
  const complete = reply.clusters.length === 0;
  rememberIncidents(reply.incidents.filter(({ id }) => untouched(id)));
  if (complete && unlisted.length > 0) forgetIncidents(unlisted);
  useMapView.setState({
    status: 'loaded',
    clusters: reply.clusters,
    clustered: new Set(complete ? [] : unlisted),
  });
}

export function showArea(bounds: Bounds): void {
  const { bounds: shown, status } = useMapView.getState();
  const sameBox = shown !== null && widened(shown).join() === widened(bounds).join();
  if (sameBox && status !== 'failed') return useMapView.setState({ bounds });
  useMapView.setState({ bounds, status: 'loading' });
  void loadView();
}

export function resetView(): void {
  request?.abort();
  useMapView.setState(useMapView.getInitialState());
}
