import { wrapLongitude, type Point } from '@safety/core/geo';
import type { Feature } from 'geojson';

import { toPoint } from './features';
import { MAX_ZOOM } from './layers';
import type { MapCanvasProps, MapHandle } from './types';

const ZOOM_STEP = 2;

/** A map panned around the globe gives longitudes past ±180. */
export const onGlobe = ({ lat, lng }: Point): Point => ({ lat, lng: wrapLongitude(lng) });

/** A pin opens. A group zooms in, until zooming can no longer split it. */
export function pressFeature(
  { geometry, properties }: Feature,
  zoom: number,
  camera: MapHandle,
  props: MapCanvasProps,
): void {
  if (geometry.type !== 'Point') return;
  const center = toPoint(geometry.coordinates);
  const pinId: unknown = properties?.pinId;
  if (typeof pinId === 'string') return props.onPinPress?.(pinId);
  props.onGesture?.();
  if (zoom > MAX_ZOOM - ZOOM_STEP) props.onStackPress?.(onGlobe(center));
  else camera.moveTo({ center, zoom: zoom + ZOOM_STEP });
}
