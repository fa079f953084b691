import { distanceM, snapToBlock, type Point } from '../geo';
import type { PublicIncident } from '../incidents/model';
import { HOUR, minuteOfDay, wallClock } from '../time';
import type { AlertPref } from './api';
import type { AlertIncident } from './frames';

export function alertCenter({ centerLat, centerLng }: AlertPref): Point | null {
  return centerLat === null || centerLng === null ? null : { lat: centerLat, lng: centerLng };
}

/** The centre's fields for a point. They name its block and nothing finer. */
export function centerAt(point: Point): Pick<AlertPref, 'centerLat' | 'centerLng'> {
  const { lat, lng } = snapToBlock(point);
  return { centerLat: lat, centerLng: lng };
}

export function isSamePref(a: AlertPref, b: AlertPref): boolean {
  return (Object.keys(a) as (keyof AlertPref)[]).every((field) => String(a[field]) === String(b[field]));
}

export function wantsAlert(pref: AlertPref, incident: Pick<AlertIncident, 'type' | 'lat' | 'lng'>): boolean {
  const center = alertCenter(pref);
  if (!pref.enabled || !center || !pref.types.includes(incident.type)) return false;
  return distanceM(center, incident) <= pref.radiusKm * 1000;
}

/** The start is included and the end is not, so equal times make no quiet hours. */
export function isQuiet({ quietStart, quietEnd, timeZone }: AlertPref, at: number): boolean {
  if (quietStart === null || quietEnd === null) return false;
  const { minute } = wallClock(at, timeZone);
  const [start, end] = [minuteOfDay(quietStart), minuteOfDay(quietEnd)];
  return start <= end ? minute >= start && minute < end : minute >= start || minute < end;
}

/** A report that waited over an hour for a signal is no reason to interrupt anyone. */
export function cameLate({
  occurredAt,
  createdAt,
}: Pick<PublicIncident, 'occurredAt' | 'createdAt'>): boolean {
  return Date.parse(createdAt) - Date.parse(occurredAt) > HOUR;
}
