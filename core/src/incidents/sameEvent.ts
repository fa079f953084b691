import { distanceM, type Point } from '../geo';
import { MINUTE } from '../time';
import type { IncidentType } from './model';

export const SAME_EVENT_RADIUS_M = 250;
export const SAME_EVENT_WINDOW = 30 * MINUTE;

export interface Sighting extends Point {
  type: IncidentType;
  occurredAt: string;
}

/** Whether two reports probably describe one event. */
export function isSameEvent(a: Sighting, b: Sighting): boolean {
  return (
    a.type === b.type &&
    Math.abs(Date.parse(a.occurredAt) - Date.parse(b.occurredAt)) <= SAME_EVENT_WINDOW &&
    distanceM(a, b) <= SAME_EVENT_RADIUS_M
  );
}
