import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  FilterSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';

import { TOUCH_SIZE, fills, type Palette } from '../theme/tokens';

export type MapLayer =
  CircleLayerSpecification | FillLayerSpecification | LineLayerSpecification | SymbolLayerSpecification;

/** Reports are only placed to the block, so a closer view would show nothing more. */
export const MAX_ZOOM = 17;
export const STREET_ZOOM = 14;
export const FIT_PADDING = 24;
export const MOVE_MS = 500;
export const GLYPH_SIZE = 18;
export const TOUCH_LAYER = 'pin-touch';

/** Grouping lasts to the closest zoom, or reports on one block would hide each other. */
export const clustering = {
  cluster: true,
  clusterRadius: 36,
  clusterProperties: {
    count: [
      ['+', ['accumulated'], ['get', 'count']],
      ['get', 'count'],
    ],
  },
};

/** Street styles have icons of their own, which may share a name with ours. */
const GLYPH_PREFIX = 'glyph-';
export const glyphName = (icon: string): string => GLYPH_PREFIX + icon;

const single: FilterSpecification = ['has', 'pinId'];
const group: FilterSpecification = ['!', ['has', 'pinId']];
const ring = { 'circle-stroke-color': fills.onFill, 'circle-stroke-width': 2 };

const groundLayers = (colors: Palette): MapLayer[] => [
  {
    id: 'shape-fill',
    type: 'fill',
    source: 'shapes',
    filter: ['==', ['geometry-type'], 'Polygon'],
    paint: { 'fill-color': colors.accent, 'fill-opacity': 0.15 },
  },
  {
    id: 'shape-edge',
    type: 'line',
    source: 'shapes',
    paint: { 'line-color': colors.accent, 'line-width': 2 },
  },
  {
    id: 'position-halo',
    type: 'circle',
    source: 'position',
    paint: { 'circle-radius': 24, 'circle-color': fills.position, 'circle-opacity': 0.25 },
  },
  {
    id: 'position-dot',
    type: 'circle',
    source: 'position',
    paint: { ...ring, 'circle-stroke-width': 3, 'circle-radius': 7, 'circle-color': fills.position },
  },
];

const groupLayers = (font: string): MapLayer[] => [
  {
    id: 'group-disc',
    type: 'circle',
    source: 'pins',
    filter: group,
    paint: {
      ...ring,
      'circle-color': fills.primary,
      'circle-radius': ['step', ['get', 'count'], 17, 10, 20, 25, 24, 50, 28],
    },
  },
  {
    id: 'group-count',
    type: 'symbol',
    source: 'pins',
    filter: group,
    layout: {
      'text-field': ['to-string', ['get', 'count']],
      'text-font': [font],
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': fills.onFill },
  },
];

const pinLayers = (colors: Palette, font: string): MapLayer[] => [
  {
    id: 'pin-disc',
    type: 'circle',
    source: 'pins',
    filter: single,
    paint: {
      ...ring,
      'circle-radius': 15,
      'circle-color': ['get', 'fill'],
      'circle-opacity': ['get', 'opacity'],
    },
  },
  {
    id: 'pin-glyph',
    type: 'symbol',
    source: 'pins',
    filter: single,
    layout: {
      'icon-image': ['concat', GLYPH_PREFIX, ['get', 'icon']],
      'icon-allow-overlap': true,
      'text-field': ['get', 'caption'],
      'text-font': [font],
      'text-size': 12,
      'text-anchor': 'top',
      'text-offset': [0, 1.6],
      'text-optional': true,
    },
    paint: { 'text-color': colors.text, 'text-halo-color': colors.background, 'text-halo-width': 1.5 },
  },
  {
    id: TOUCH_LAYER,
    type: 'circle',
    source: 'pins',
    paint: { 'circle-radius': TOUCH_SIZE / 2, 'circle-opacity': 0 },
  },
];

/** What both the phone's and the browser's map draw, bottom first. */
export const mapLayers = (colors: Palette, font: string): MapLayer[] => [
  ...groundLayers(colors),
  ...groupLayers(font),
  ...pinLayers(colors, font),
];
