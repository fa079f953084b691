import { useNavigation } from '@react-navigation/native';
import { distanceM, type Point } from '@safety/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertPointPrompt } from '@components/alerts/AlertPointPrompt';
import { MapCanvas } from '@components/map/MapCanvas';
import { ReportStatus } from '@components/report/ReportStatus';
import { Banner, Column, Screen, Text } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { MAX_CONTENT_WIDTH, space } from '@lib/theme/tokens';

import { MapActions } from './map/MapActions';
import { MapHint, MapNotices } from './map/MapNotices';
import { ReportList } from './map/ReportList';
import { useViewpoint } from './map/useViewpoint';
import { useMapReports } from './map/useMapReports';

/** Wide enough for the neighboring blocks, which can join a group at street zoom. */
const STACK_RADIUS_M = 120;

export function MapScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const [unavailable, setUnavailable] = useState(false);
  const [list, setList] = useState<{ near?: Point } | null>(null);
  const { canvas, locate, noLocation } = useViewpoint(unavailable);
  const { pins, clusters, inSight, empty, isPending } = useMapReports();
  const listed = unavailable || list !== null;
  const near = list?.near;
  const open = (id: string) =>
    isPending(id) ? navigation.navigate('MyReports') : navigation.navigate('IncidentDetail', { id });

  return (
    <Screen layout="bleed">
      {/* The map stays mounted under the list, to keep its camera. */}
      <View aria-hidden={listed} style={StyleSheet.absoluteFill}>
        <MapCanvas
          {...canvas}
          label={t('map.label')}
          pins={pins}
          clusters={clusters}
          showOwnPosition
          onPinPress={open}
          onStackPress={(point) => setList({ near: point })}
          onUnavailable={() => setUnavailable(true)}
          style={styles.fill}
        />
      </View>
      {listed && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]} />}
      <Column gap="sm" grow style={styles.overlay}>
        {listed && (
          <Text variant="display" role="heading">
            {t(near ? 'map.stackTitle' : 'map.listTitle')}
          </Text>
        )}
        <MapNotices />
        <AlertPointPrompt />
        {unavailable && <Banner tone="info" text={t('map.unavailable')} />}
        {listed && !near && clusters.length > 0 && <Banner tone="info" text={t('map.partial')} />}
        <View style={styles.middle}>
          {listed && (
            <ReportList
              reports={inSight.filter((report) => !near || distanceM(near, report) <= STACK_RADIUS_M)}
              onOpen={open}
            />
          )}
        </View>
        {!listed && <MapHint noLocation={noLocation} empty={empty} />}
        <ReportStatus />
        <MapActions
          listed={listed}
          onToggle={unavailable ? undefined : () => setList(listed ? null : {})}
          onLocate={() => void locate()}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: space.lg,
    // Leaves the map's scale and credits in sight.
    paddingBottom: space.xxxl + space.sm,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, pointerEvents: 'box-none' },
});
