import { useCallback, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { BrowserMap } from '@lib/map/browserMap';
import { browserStyle } from '@lib/map/browserStyle';
import { useServiceInfo } from '@stores/serviceInfo';

import { MapNotice } from './MapNotice';
import type { MapCanvasProps } from './types';
import { useMapSources } from './useMapSources';

const FILL = { position: 'absolute', inset: 0 } as const;

export function MapCanvas({ ref, ...props }: MapCanvasProps) {
  const { pins = [], clusters = [], placement, style, onUnavailable } = props;
  const colors = useColors();
  const settings = useServiceInfo(({ info }) => info?.map);
  const sources = useMapSources(props);
  const [map, setMap] = useState<BrowserMap | null>(null);
  const [failed, setFailed] = useState(false);
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  const mount = useCallback((container: HTMLDivElement) => {
    try {
      const created = new BrowserMap(container, () => latest.current);
      setMap(created);
      return () => created.remove();
    } catch {
      setFailed(true);
      return undefined;
    }
  }, []);

  const { lat, lng } = placement?.point ?? {};
  useEffect(() => map?.setSources(sources), [map, sources]);
  useEffect(() => map?.setLook(browserStyle(settings, colors), colors), [map, settings, colors]);
  useEffect(() => map?.setPlacement(lat, lng), [map, lat, lng]);
  useImperativeHandle(ref, () => ({ moveTo: (target) => map?.moveTo(target) }), [map]);

  if (failed) return <MapNotice style={style} onUnavailable={onUnavailable} />;
  const drawn = clusters.reduce((sum, { count }) => sum + count, pins.length);
  return (
    <View style={[styles.frame, { backgroundColor: colors.raised }, style]}>
      <div ref={mount} data-pins={drawn} style={FILL} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
