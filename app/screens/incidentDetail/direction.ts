import { toDegrees, toRadians, wrapLongitude, type Point } from '@safety/core/geo';

const DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** Treats the ground as flat, which is close enough for eight directions. */
export function compassDirection(from: Point, to: Point): (typeof DIRECTIONS)[number] {
  const east = wrapLongitude(to.lng - from.lng) * Math.cos(toRadians(from.lat));
  const bearing = toDegrees(Math.atan2(east, to.lat - from.lat)) + 360;
  return DIRECTIONS[Math.round(bearing / 45) % DIRECTIONS.length] ?? 'north';
}
