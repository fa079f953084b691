import type { Incident, PublicIncident } from '@safety/core/incidents/model';

import { persistentStore } from '../persistence';

const MAX_CACHED = 1000;

/** The reports that this phone knows, shared by all screens. */
export const useIncidents = persistentStore<{ byId: Record<string, Incident> }>('incidents', 'cache', {
  byId: {},
});

/** Socket frames lack the personal fields, which then keep their known values. */
export function rememberIncidents(incidents: (Incident | PublicIncident)[]): void {
  useIncidents.setState(({ byId }) => {
    const fresh = new Map(
      incidents.map((incident) => [
        incident.id,
        { mine: false, myVote: null, flaggedByMe: false, ...byId[incident.id], ...incident },
      ]),
    );
    const others = Object.entries(byId).filter(([id]) => !fresh.has(id));
    return { byId: Object.fromEntries([...others, ...fresh].slice(-MAX_CACHED)) };
  });
}

export function forgetIncidents(ids: string[]): void {
  const gone = new Set(ids);
  useIncidents.setState(({ byId }) => ({
    byId: Object.fromEntries(Object.entries(byId).filter(([id]) => !gone.has(id))),
  }));
}
