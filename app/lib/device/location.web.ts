import { DAY, SECOND } from '@safety/core/time';

import { toFix } from './fix';
import type { Fix, Permission } from './types';

const STATES = { granted: 'granted', prompt: 'askable', denied: 'blocked' } as const;

function locate(options: PositionOptions): Promise<Fix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition((reading) => resolve(toFix(reading)), reject, options),
  );
}

export const locationPermission = async (): Promise<Permission> =>
  STATES[(await navigator.permissions.query({ name: 'geolocation' })).state];

/** A browser asks when a page first wants a position. */
export function askLocationPermission(): Promise<Permission> {
  return locate({ maximumAge: DAY, timeout: SECOND }).then(
    () => 'granted',
    (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
  );
}

export const lastKnownFix = (): Promise<Fix | null> =>
  locate({ maximumAge: DAY, timeout: 0 }).catch(() => null);

export const currentFix = (): Promise<Fix> => locate({ enableHighAccuracy: true, maximumAge: 10 * SECOND });

export function watchFixes(listener: (fix: Fix) => void): () => void {
  const watch = navigator.geolocation.watchPosition((reading) => listener(toFix(reading)), null, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(watch);
}
