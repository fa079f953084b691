import type { ServiceInfo } from '@safety/core/service/api';
import type { MultiPolygon, Position } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import { feature } from 'topojson-client';
import world from 'world-atlas/countries-110m.json';

import type { Palette } from '../theme/tokens';

const ANTARCTICA = '010';
const MAPBOX_CREDIT =
  '<a href="https://www.mapbox.com/about/maps/">© Mapbox</a> <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>';

/** A ring that jumps across the date line would be drawn as a band around the world. */
function unbroken(ring: Position[]): Position[] {
  const crosses = ring.some(([lng = 0]) => lng > 170) && ring.some(([lng = 0]) => lng < -170);
  return crosses ? ring.map(([lng = 0, lat = 0]) => [lng < 0 ? lng + 360 : lng, lat]) : ring;
}

function land(): MultiPolygon {
  const coordinates = feature(world, world.objects.countries)
    .features.filter(({ id }) => id !== ANTARCTICA)
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates));
  return { type: 'MultiPolygon', coordinates: coordinates.map((rings) => rings.map(unbroken)) };
}

/** Needs no network. The outlines are coarse, so they fade before a coast could cut through a town. */
export function plainStyle(colors: Palette): StyleSpecification {
  return {
    version: 8,
    sources: { land: { type: 'geojson', data: land() } },
    layers: [
      {
        id: 'sea',
        type: 'background',
        paint: {
          'background-color': ['interpolate', ['linear'], ['zoom'], 6, colors.background, 8, colors.raised],
        },
      },
      { id: 'land', type: 'fill', source: 'land', maxzoom: 8, paint: { 'fill-color': colors.raised } },
      {
        id: 'borders',
        type: 'line',
        source: 'land',
        maxzoom: 8,
        paint: { 'line-color': colors.outline, 'line-width': 0.5 },
      },
    ],
  };
}

/** The operator's own style, else Mapbox's streets, else a plain ground. */
export function browserStyle(
  settings: ServiceInfo['map'] | undefined,
  colors: Palette,
): StyleSpecification | string {
  const { streetStyleUrl, darkStreetStyleUrl, mapboxToken } = settings ?? {};
  const own =
    colors.scheme === 'dark'
      ? (darkStreetStyleUrl ?? streetStyleUrl)
      : (streetStyleUrl ?? darkStreetStyleUrl);
  if (own) return own;
  const plain = plainStyle(colors);
  if (!mapboxToken) return plain;
  const tiles = [
    `https://api.mapbox.com/styles/v1/mapbox/${colors.scheme}-v11/tiles/512/{z}/{x}/{y}@2x?access_token=${mapboxToken}`,
  ];
  return {
    ...plain,
    sources: {
      ...plain.sources,
      streets: { type: 'raster', tiles, tileSize: 512, attribution: MAPBOX_CREDIT },
    },
    layers: [...plain.layers, { id: 'streets', type: 'raster', source: 'streets' }],
  };
}
