import geohash from 'ngeohash';

export interface Point {
  lat: number;
  lng: number;
}

/** West may exceed east, or either may pass ±180, when the box crosses the date line. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Haversine distance in metres. */
export function distanceM(a: Point, b: Point): number {
  const h =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat)) * Math.sin(toRadians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

export function wrapLongitude(lng: number): number {
  return lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** The smallest box that holds a circle. Its longitudes may pass ±180. */
export function boundsAround(center: Point, radiusM: number): Bounds {
  const angle = radiusM / EARTH_RADIUS_M;
  const south = center.lat - toDegrees(angle);
  const north = center.lat + toDegrees(angle);
  if (south <= -90 || north >= 90) return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  const halfWidth = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(center.lat))));
  return [center.lng - halfWidth, south, center.lng + halfWidth, north];
}

/** One box within ±180, or two when it crosses the date line. */
export function splitAtDateLine([west, south, east, north]: Bounds): Bounds[] {
  if (east - west >= 360) return [[-180, south, 180, north]];
  const [from, to] = [wrapLongitude(west), wrapLongitude(east)];
  if (from <= to) return [[from, south, to, north]];
  return [
    [from, south, 180, north],
    [-180, south, to, north],
  ];
}

export function boundsContain(bounds: Bounds, { lat, lng }: Point): boolean {
  return splitAtDateLine(bounds).some(([w, s, e, n]) => lng >= w && lng <= e && lat >= s && lat <= n);
}

/** Seven geohash characters make a cell of about 150 m: a block, not a front door. */
const BLOCK_PRECISION = 7;

export function blockHash({ lat, lng }: Point): string {
  return geohash.encode(lat, lng, BLOCK_PRECISION);
}

/** The centre of the point's block. Reports and alert areas keep nothing finer. */
export function snapToBlock(point: Point): Point {
  const { latitude, longitude } = geohash.decode(blockHash(point));
  return { lat: latitude, lng: longitude };
}

export function blockBounds(point: Point): Bounds {
  const [south, west, north, east] = geohash.decode_bbox(blockHash(point));
  return [west, south, east, north];
}
