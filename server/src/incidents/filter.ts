import { splitAtDateLine, type Bounds } from '@safety/core/geo';
import { INCIDENT_TYPES, incidentType, type IncidentType } from '@safety/core/incidents/model';
import { DAY } from '@safety/core/time';

import { Refusal } from '../http/errors';

const DEFAULT_RANGE = 7 * DAY;
/** Ninety days, with room for whole local days, summer time and a phone's wrong clock. */
const MAX_RANGE = 92 * DAY;

export interface MapRequest {
  bbox: Bounds;
  types?: IncidentType[];
  from?: string;
  to?: string;
}

export interface MapFilter {
  /** Each within ±180. */
  boxes: Bounds[];
  types: readonly IncidentType[];
  from: number;
  /** Not included. */
  to?: number;
}

const invalid = (message: string) => new Refusal(400, 'invalid_request', message);

export function readMapQuery(query: {
  bbox: string;
  types?: string;
  from?: string;
  to?: string;
}): MapRequest {
  const numbers = query.bbox.split(',').map((part) => (part.trim() ? Number(part) : NaN));
  const [west = NaN, south = NaN, east = NaN, north = NaN] = numbers;
  if (numbers.length !== 4) throw invalid('bbox must be west,south,east,north.');
  const types = incidentType.array().safeParse(query.types ? query.types.split(',') : []);
  if (!types.success) throw invalid(`types must be among ${INCIDENT_TYPES.join(', ')}.`);
  return { ...query, bbox: [west, south, east, north], types: [...new Set(types.data)] };
}

export function toFilter(request: MapRequest, now: number): MapFilter {
  const [, south, , north] = request.bbox;
  if (!request.bbox.every(Number.isFinite) || south > north || south < -90 || north > 90) {
    throw invalid('bbox must be west,south,east,north in degrees.');
  }
  const to = request.to ? Date.parse(request.to) : undefined;
  const from = request.from ? Date.parse(request.from) : (to ?? now) - DEFAULT_RANGE;
  if ((to !== undefined && to < from) || (to ?? now) - from > MAX_RANGE) {
    throw invalid('from must come before to, by 90 days at most.');
  }
  const types = request.types?.length ? request.types : INCIDENT_TYPES;
  return { boxes: splitAtDateLine(request.bbox), types, from, to };
}
