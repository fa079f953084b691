import fc from 'fast-check';
import { expect, test } from 'vitest';

import { EARTH_RADIUS_M, toRadians, wrapLongitude, type Point } from '../geo';
import { DEFAULT_ALERT_PREF } from './api';
import { isQuiet, wantsAlert } from './rules';

/** The great-circle distance by way of the chord, so that it shares no formula with haversine. */
function arcKm(a: Point, b: Point): number {
  const onSphere = ({ lat, lng }: Point) => ({
    x: Math.cos(toRadians(lat)) * Math.cos(toRadians(lng)),
    y: Math.cos(toRadians(lat)) * Math.sin(toRadians(lng)),
    z: Math.sin(toRadians(lat)),
  });
  const [p, q] = [onSphere(a), onSphere(b)];
  return (2 * Math.asin(Math.hypot(p.x - q.x, p.y - q.y, p.z - q.z) / 2) * EARTH_RADIUS_M) / 1000;
}

test('alerts exactly those within the radius, anywhere on Earth', () => {
  const within = (limit: number) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
  const center = fc.record({ lat: within(89), lng: fc.oneof(within(180), fc.constant(179.99)) });
  const offset = fc.record({ lat: within(0.1), lng: within(0.1) });
  const property = fc.property(center, offset, fc.integer({ min: 1, max: 20 }), (from, by, halfKm) => {
    const to = { lat: from.lat + by.lat, lng: wrapLongitude(from.lng + by.lng) };
    const pref = { ...DEFAULT_ALERT_PREF, centerLat: from.lat, centerLng: from.lng, radiusKm: halfKm / 2 };
    expect(wantsAlert(pref, { ...to, type: 'theft' })).toBe(arcKm(from, to) <= pref.radiusKm);
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test.each([
  ['2026-01-10T21:59:00-06:00', false],
  ['2026-01-10T22:00:00-06:00', true],
  ['2026-01-11T06:59:00-06:00', true],
  ['2026-01-11T07:00:00-06:00', false],
  ['2026-07-11T07:00:00-05:00', false],
])('quiet hours from 22:00 to 07:00 in Chicago at %s: %s', (at, quiet) => {
  const pref = { ...DEFAULT_ALERT_PREF, quietStart: '22:00', quietEnd: '07:00', timeZone: 'America/Chicago' };
  expect(isQuiet(pref, Date.parse(at))).toBe(quiet);
});
