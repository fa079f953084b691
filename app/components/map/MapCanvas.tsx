import Mapbox, { Camera, MapView, PointAnnotation, type MapState } from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { toPoint, toPosition } from '@lib/map/features';
import { FIT_PADDING, MAX_ZOOM, MOVE_MS } from '@lib/map/layers';
import { onGlobe, pressFeature } from '@lib/map/press';
import { TOUCH_SIZE } from '@lib/theme/tokens';
import { useServiceInfo } from '@stores/serviceInfo';

import { MapNotice } from './MapNotice';
import { PhoneLayers } from './PhoneLayers';
import type { CameraTarget, MapCanvasProps, MapHandle, VisibleArea } from './types';
import { useMapSources } from './useMapSources';

const PADDING = {
  paddingTop: FIT_PADDING,
  paddingRight: FIT_PADDING,
  paddingBottom: FIT_PADDING,
  paddingLeft: FIT_PADDING,
};
const PIN_TIP = { x: 0.5, y: 0.92 };

function cameraStop(target: CameraTarget) {
  if ('center' in target) return { centerCoordinate: toPosition(target.center), zoomLevel: target.zoom };
  const [west, south, east, north] = target.bounds;
  return { bounds: { sw: [west, south], ne: [east, north] }, padding: PADDING };
}

function visibleArea({ properties: { center, zoom, bounds } }: MapState): VisibleArea {
  const [from, to] = [toPoint(bounds.sw), toPoint(bounds.ne)];
  return { center: onGlobe(toPoint(center)), zoom, bounds: [from.lng, from.lat, to.lng, to.lat] };
}

/** Android crashes if a map mounts before the token is set. */
function useMapbox() {
  const token = useServiceInfo(({ info }) => info?.map.mapboxToken);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  useEffect(() => {
    if (!token) return;
    async function begin(accessToken: string) {
      await Mapbox.setAccessToken(accessToken);
      Mapbox.setTelemetryEnabled(false);
      setStatus('ready');
    }
    begin(token).catch(() => setStatus('failed'));
  }, [token]);
  return { status: token ? status : 'failed', fail: () => setStatus('failed') };
}

export function MapCanvas({ ref, ...props }: MapCanvasProps) {
  const { label, placement, still, style } = props;
  const { scheme } = useColors();
  const { status, fail } = useMapbox();
  const sources = useMapSources(props);
  const [start, setStart] = useState(props.start);
  const camera = useRef<Camera>(null);
  const zoom = useRef(0);
  const styleLoaded = useRef(false);
  const handle: MapHandle = {
    moveTo(target) {
      if (!camera.current) return setStart(target);
      camera.current.setCamera({
        ...cameraStop(target),
        animationMode: 'easeTo',
        animationDuration: MOVE_MS,
      });
    },
  };
  useImperativeHandle(ref, () => handle);

  function place({ geometry }: Feature) {
    if (geometry.type === 'Point') placement?.onMove(onGlobe(toPoint(geometry.coordinates)));
  }

  if (status === 'failed') return <MapNotice style={style} onUnavailable={props.onUnavailable} />;
  return (
    <View aria-label={label} pointerEvents={still ? 'none' : 'auto'} style={[styles.frame, style]}>
      {status === 'ready' && (
        <MapView
          style={styles.fill}
          styleURL={`mapbox://styles/mapbox/${scheme}-v11`}
          projection="mercator"
          rotateEnabled={false}
          pitchEnabled={false}
          scaleBarEnabled={false}
          onPress={place}
          onDidFinishLoadingStyle={() => (styleLoaded.current = true)}
          // One missing tile raises this too, and must not take a working map away.
          onMapLoadingError={() => !styleLoaded.current && fail()}
          onCameraChanged={({ properties, gestures }) => {
            zoom.current = properties.zoom;
            if (gestures.isGestureActive) props.onGesture?.();
          }}
          onMapIdle={(state) => props.onSettled?.(visibleArea(state))}
        >
          <Camera ref={camera} defaultSettings={cameraStop(start)} maxZoomLevel={MAX_ZOOM} />
          <PhoneLayers
            sources={sources}
            pins={props.pins}
            onPress={placement ? undefined : (hit) => pressFeature(hit, zoom.current, handle, props)}
          />
          {placement?.point && (
            <PointAnnotation
              id="placement"
              coordinate={toPosition(placement.point)}
              anchor={PIN_TIP}
              draggable
              onDragEnd={place}
            >
              <View collapsable={false}>
                <Icon name="place" size={TOUCH_SIZE} tone="accent" />
              </View>
            </PointAnnotation>
          )}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, fill: { flex: 1 } });
