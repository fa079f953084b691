import { boundsContain } from '@safety/core/geo';
import type { IncidentType } from '@safety/core/incidents/model';
import { useMemo } from 'react';

import type { MapPin } from '@components/map/types';
import { useNow } from '@hooks/useNow';
import { incidentLooks } from '@lib/theme/incidentLooks';
import { useIncidents } from '@stores/incidents/cache';
import { isOnMap, useMapView } from '@stores/incidents/view';
import { usePendingReports } from '@stores/reports/pending';

const FADED = 0.55;

function toPin(
  { id, type, lat, lng }: { id: string; type: IncidentType; lat: number; lng: number },
  faded: boolean,
): MapPin {
  const { icon, fill } = incidentLooks[type];
  return { id, lat, lng, icon, fill, opacity: faded ? FADED : 1 };
}

/** The pins to draw, and the reports in sight with the newest first. */
export function useMapReports() {
  const byId = useIncidents((state) => state.byId);
  const { bounds, status, clusters, clustered } = useMapView();
  const pending = usePendingReports();
  const now = useNow();
  const recent = useMemo(
    () =>
      Object.values(byId)
        .filter((report) => isOnMap(report, now))
        .sort((a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt)),
    [byId, now],
  );
  const pins = useMemo(
    () => [
      ...recent
        .filter(({ id }) => !clustered.has(id))
        .map((report) => toPin(report, report.status === 'disputed')),
      ...pending.map((report) => toPin(report, true)),
    ],
    [recent, clustered, pending],
  );
  const inSight = useMemo(
    () => recent.filter((report) => !bounds || boundsContain(bounds, report)),
    [recent, bounds],
  );
  const empty =
    status === 'loaded' && ![...pins, ...clusters].some((point) => bounds && boundsContain(bounds, point));
  return {
    pins,
    clusters,
    inSight,
    status,
    empty,
    isPending: (id: string) => pending.some((report) => report.id === id),
  };
}
