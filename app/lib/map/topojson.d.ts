// The package ships no types. This is the one call that the app makes.
declare module 'topojson-client' {
  import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';

  export function feature(topology: object, object: object): FeatureCollection<Polygon | MultiPolygon>;
}
