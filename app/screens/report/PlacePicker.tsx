import { blockBounds, snapToBlock, type Point } from '@safety/core/geo';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@components/map/MapCanvas';
import type { CameraTarget, MapHandle, MapShape } from '@components/map/types';
import { Banner, Button, Text } from '@components/ui';
import { useKeyboardOpen } from '@hooks/useKeyboardOpen';
import { canOpenSystemSettings, openSystemSettings } from '@lib/device/systemSettings';
import { radius } from '@lib/theme/tokens';
import { useIncidents } from '@stores/incidents/cache';
import { refreshPosition, requestLocation, usePosition } from '@stores/position';
import type { Place } from '@stores/reports/drafts';

const BLOCK_ZOOM = 16;

function startingCamera(point: Point | null): CameraTarget {
  if (point) return { center: point, zoom: BLOCK_ZOOM };
  // The last report that the map loaded is the best hint of where the person is looking.
  const seen = Object.values(useIncidents.getState().byId).at(-1);
  return seen ? { center: seen, zoom: 14 } : { center: { lat: 20, lng: 0 }, zoom: 1 };
}

async function locate(): Promise<void> {
  const { permission } = usePosition.getState();
  if (permission === 'blocked' && canOpenSystemSettings) return openSystemSettings();
  if (permission !== 'granted') await requestLocation();
  await refreshPosition();
}

interface Props {
  place: Place;
  /** `undefined` goes back to following the phone's position. */
  onPlace(point: Point | undefined): void;
}

export function PlacePicker({ place, onPlace }: Props) {
  const { point, source } = place;
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const [start] = useState(() => startingCamera(point));
  const [mapMissing, setMapMissing] = useState(false);
  const fix = usePosition((position) => position.fix);
  const pinned = point !== null && (point.lat !== fix?.lat || point.lng !== fix.lng);
  const keyboardOpen = useKeyboardOpen();
  const shapes = useMemo<MapShape[]>(
    () => (point ? [{ kind: 'box', bounds: blockBounds(point) }] : []),
    [point],
  );
  useEffect(() => {
    if (fix && !pinned) map.current?.moveTo({ center: fix, zoom: BLOCK_ZOOM });
  }, [fix, pinned]);

  return (
    <>
      <View style={[styles.frame, (keyboardOpen || mapMissing) && styles.short]}>
        <MapCanvas
          ref={map}
          label={t('report.mapLabel')}
          start={start}
          shapes={shapes}
          placement={{ point, onMove: onPlace }}
          onUnavailable={() => setMapMissing(true)}
          style={styles.map}
        />
      </View>
      {source === 'missing' && (
        <Banner
          icon="location-off"
          text={t(mapMissing ? 'report.noPlace' : 'report.placePin')}
          action={{ label: t('report.useMyLocation'), onPress: () => void locate() }}
        />
      )}
      {place.source === 'unconfirmed' && (
        <Banner
          icon="location-searching"
          text={t(`report.${place.doubt}`)}
          action={{ label: t('report.confirmPlace'), onPress: () => onPlace(snapToBlock(place.point)) }}
        />
      )}
      {(source === 'fix' || source === 'hand') && (
        <Text variant="small" tone="muted">
          {t(mapMissing ? 'report.blockNoMap' : 'report.block')}
        </Text>
      )}
      {pinned && fix && (
        <Button
          kind="plain"
          icon="my-location"
          label={t('report.useMyLocation')}
          onPress={() => onPlace(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 200, borderRadius: radius.sheet, overflow: 'hidden' },
  short: { flexGrow: 0, minHeight: 120 },
  map: { flex: 1 },
});
