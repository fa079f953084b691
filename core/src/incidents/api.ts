import { z } from 'zod';

import { endpoint } from '../api/endpoint';
import { idParams, instant, point, typedText } from '../api/fields';
import { cluster, description, incident, incidentType, voteValue } from './model';

export const listIncidents = endpoint({
  method: 'GET',
  path: '/incidents',
  summary: 'Reports in a box. Incidents and clusters together count every match',
  query: z.object({
    bbox: z.string(),
    types: z.string().optional(),
    from: instant.optional(),
    to: instant.optional(),
  }),
  reply: z.object({ incidents: z.array(incident), clusters: z.array(cluster) }),
});

export const newIncident = point.extend({
  clientId: z.string().regex(/^[\w.:-]{1,64}$/),
  type: incidentType,
  description: description.optional(),
  occurredAt: instant.optional(),
  sentAt: instant.optional(),
});

export const createIncident = endpoint({
  method: 'POST',
  path: '/incidents',
  summary: 'Report an incident. A repeat of the same clientId answers 200 with the first result',
  body: newIncident,
  reply: incident,
  statuses: [201, 200],
});

export const getIncident = endpoint({
  method: 'GET',
  path: '/incidents/:id',
  summary: 'One report',
  params: idParams,
  reply: incident,
});

export const deleteIncident = endpoint({
  method: 'DELETE',
  path: '/incidents/:id',
  summary: 'Delete one of your own reports',
  params: idParams,
});

export const voteOnIncident = endpoint({
  method: 'POST',
  path: '/incidents/:id/vote',
  summary: 'Confirm or dismiss a report, or change your vote',
  params: idParams,
  body: z.object({ value: voteValue }),
  reply: incident,
});

export const flagIncident = endpoint({
  method: 'POST',
  path: '/incidents/:id/flag',
  summary: 'Flag a report as abusive',
  params: idParams,
  body: z.object({ reason: typedText(280).optional() }).nullish(),
  reply: incident,
});

export const listMyIncidents = endpoint({
  method: 'GET',
  path: '/me/incidents',
  summary: 'Your own reports, newest first, hidden ones included',
  reply: z.object({ incidents: z.array(incident) }),
});
