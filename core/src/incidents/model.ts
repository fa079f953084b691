import { z } from 'zod';

import { id, instant, latitude, longitude, typedText } from '../api/fields';

export const INCIDENT_TYPES = [
  'theft',
  'breakin',
  'suspicious',
  'accident',
  'road_closure',
  'other',
] as const;
export const incidentType = z.enum(INCIDENT_TYPES);
export type IncidentType = z.infer<typeof incidentType>;

export const incidentStatus = z.enum(['active', 'disputed', 'hidden', 'deleted']);
export type IncidentStatus = z.infer<typeof incidentStatus>;

export const voteValue = z.enum(['confirm', 'dismiss']);
export type VoteValue = z.infer<typeof voteValue>;

export const MAX_DESCRIPTION_CHARACTERS = 280;
export const description = typedText(MAX_DESCRIPTION_CHARACTERS);

/** What every neighbor sees. Nothing here says who reported it. */
export const publicIncident = z.object({
  id,
  type: incidentType,
  lat: latitude,
  lng: longitude,
  geohash: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  occurredAt: instant,
  createdAt: instant,
  confirmCount: z.int(),
  dismissCount: z.int(),
  status: incidentStatus,
  /** Made by the `demo` command. */
  sample: z.boolean(),
});
export type PublicIncident = z.infer<typeof publicIncident>;

export const incident = publicIncident.extend({
  mine: z.boolean(),
  myVote: voteValue.nullable(),
  flaggedByMe: z.boolean(),
});
export type Incident = z.infer<typeof incident>;

export const cluster = z.object({ lat: latitude, lng: longitude, count: z.int() });
export type Cluster = z.infer<typeof cluster>;
