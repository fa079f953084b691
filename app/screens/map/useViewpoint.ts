import { boundsAround, type Bounds, type Point } from '@safety/core/geo';
import { useEffect, useRef, useState } from 'react';

import type { CameraTarget, MapHandle, VisibleArea } from '@components/map/types';
import { STREET_ZOOM } from '@lib/map/layers';
import { showArea } from '@stores/incidents/view';
import { refreshPosition, requestLocation, usePosition } from '@stores/position';

const WORLD: CameraTarget = { center: { lat: 25, lng: 0 }, zoom: 0 };
const EVERYWHERE: Bounds = [-180, -90, 180, 90];
const LIST_RADIUS_M = 2000;
const SETTLE_MS = 200;

const around = (center: Point): CameraTarget => ({ center, zoom: STREET_ZOOM });

/** The camera goes to the first fix unless the user has moved it. After that, only they move it. */
export function useViewpoint(unavailable: boolean) {
  const fix = usePosition((state) => state.fix);
  const map = useRef<MapHandle>(null);
  const [start] = useState(() => (fix ? around(fix) : WORLD));
  const [noLocation, setNoLocation] = useState(false);
  const placed = useRef(fix !== null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (unavailable) return showArea(fix ? boundsAround(fix, LIST_RADIUS_M) : EVERYWHERE);
    if (!fix || placed.current) return;
    placed.current = true;
    map.current?.moveTo(around(fix));
  }, [fix, unavailable]);
  useEffect(() => () => clearTimeout(settling.current), []);

  async function locate() {
    if (usePosition.getState().permission !== 'granted') await requestLocation().catch(() => null);
    const found = usePosition.getState().fix ?? (await refreshPosition());
    setNoLocation(!found);
    if (found) map.current?.moveTo(around(found));
  }

  function onSettled({ bounds }: VisibleArea) {
    clearTimeout(settling.current);
    settling.current = setTimeout(() => showArea(bounds), SETTLE_MS);
  }

  function onGesture() {
    placed.current = true;
    setNoLocation(false);
  }

  return { canvas: { ref: map, start, onSettled, onGesture }, locate, noLocation: noLocation && !fix };
}
