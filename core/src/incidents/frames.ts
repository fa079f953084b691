import { z } from 'zod';

import { instant } from '../api/fields';
import { INCIDENT_TYPES, incidentType, type PublicIncident } from './model';

/** The map that a client shows. Without `bbox` it shows none. */
const view = z.object({
  type: z.literal('view'),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
  types: z.array(incidentType).max(INCIDENT_TYPES.length).optional(),
  from: instant.optional(),
  to: instant.optional(),
});

export const incidentClientFrames = [view] as const;

export type IncidentServerFrame =
  /** A report in the view is new or has changed. */
  | { type: 'incident'; incident: PublicIncident }
  /** A report in the view was hidden or deleted. */
  | { type: 'incidentGone'; incidentId: string };
