import type { Bounds, Point } from '@safety/core/geo';
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '../theme/icons';

export type CameraTarget = { center: Point; zoom: number } | { bounds: Bounds };

export interface MapHandle {
  moveTo(target: CameraTarget): void;
}

export interface VisibleArea {
  center: Point;
  zoom: number;
  bounds: Bounds;
}

/** A round pin with a white glyph, and an optional caption under it. */
export interface MapPin extends Point {
  id: string;
  icon: IconName;
  fill: string;
  caption?: string;
  opacity?: number;
}

export type MapShape =
  | { kind: 'circle'; center: Point; radiusM: number }
  | { kind: 'box'; bounds: Bounds }
  | { kind: 'line'; points: Point[] };

export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  /** For screen readers. */
  label: string;
  /** Where the camera starts. After that, only gestures and `moveTo` move it. */
  start: CameraTarget;
  pins?: MapPin[];
  /** Groups that the server counted, whose members are unknown here. */
  clusters?: (Point & { count: number })[];
  shapes?: MapShape[];
  /** A pin that the user places, by dragging it or by tapping the map. */
  placement?: { point: Point | null; onMove(point: Point): void };
  showOwnPosition?: boolean;
  /** A picture only, which lets the page scroll over it. */
  still?: boolean;
  onPinPress?(id: string): void;
  /** A group that zooming cannot split, such as reports on one block. */
  onStackPress?(point: Point): void;
  /** The user has moved the camera. */
  onGesture?(): void;
  onSettled?(area: VisibleArea): void;
  /** There is no token, or the map failed to load. It then draws a short notice in its place. */
  onUnavailable?(): void;
  style?: StyleProp<ViewStyle>;
}
