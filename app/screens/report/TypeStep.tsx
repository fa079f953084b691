import type { Point } from '@safety/core/geo';
import { INCIDENT_TYPES, type IncidentType } from '@safety/core/incidents/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmergencyLine } from '@components/sos/EmergencyLine';
import { Button, Column, IconButton, IconTile, Row, Text, Touchable } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { useCountdown } from '@hooks/useCountdown';
import { incidentLooks } from '@lib/theme/incidentLooks';
import { MAX_CONTENT_WIDTH, radius, space } from '@lib/theme/tokens';
import { usePosition } from '@stores/position';
import { NEW_DRAFT, isGoodFix, useDrafts } from '@stores/reports/drafts';
import { sendReport } from '@stores/reports/sending';

const HOLD_SECONDS = 3;

function TypeTile({ type, onPress, onHold }: { type: IncidentType; onPress(): void; onHold?: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const look = incidentLooks[type];
  return (
    <Touchable
      aria-label={t(`types.${type}`)}
      onPress={() => onPress()}
      onLongPress={onHold}
      accessibilityActions={onHold && [{ name: 'longpress', label: t('report.sendNow') }]}
      onAccessibilityAction={onHold}
      style={[styles.tile, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <IconTile name={look.icon} color={look[colors.scheme]} size={56} />
      <Text variant="smallStrong" center>
        {t(`types.${type}`)}
      </Text>
    </Touchable>
  );
}

interface Props {
  now: number;
  canHold: boolean;
  onChoose(type: IncidentType): void;
  onClose(): void;
}

function TypeChoice({ now, canHold, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const fix = usePosition((position) => position.fix);
  // Holding sends no description or pin, so it would leave a started draft behind.
  const hasDraft = useDrafts(({ byKey }) => Boolean(byKey[NEW_DRAFT]?.description || byKey[NEW_DRAFT]?.pin));
  const here = canHold && !hasDraft && isGoodFix(fix, now) ? fix : null;
  const [held, setHeld] = useState<{ type: IncidentType; point: Point }>();
  const countdown = useCountdown(HOLD_SECONDS, () => {
    // The store shows its own message when the phone is full, and the report still goes out.
    if (held) sendReport(held.type, held.point).catch(() => {});
    onClose();
  });
  const hold = (type: IncidentType, point: Point) => {
    setHeld({ type, point });
    countdown.start();
  };

  if (held && countdown.left !== null) {
    return (
      <Column gap="lg">
        <Text variant="heading" role="alert" center>
          {t('report.holdSending', { type: t(`types.${held.type}`) })}
        </Text>
        <Text variant="hero" tone="accent" center>
          {countdown.left}
        </Text>
        <Button large kind="secondary" label={t('common.cancel')} onPress={countdown.cancel} />
      </Column>
    );
  }
  return (
    <>
      <EmergencyLine />
      <View style={styles.grid}>
        {INCIDENT_TYPES.map((type) => (
          <TypeTile
            key={type}
            type={type}
            onPress={() => onChoose(type)}
            onHold={here && type !== 'suspicious' ? () => hold(type, here) : undefined}
          />
        ))}
      </View>
      <Text variant="small" tone="muted" center>
        {t(hasDraft ? 'report.draftKept' : here ? 'report.holdHint' : 'report.anonymous')}
      </Text>
    </>
  );
}

/** Not a `Sheet`: the route is already a modal, and a second one would delay the tiles. */
export function TypeStep(props: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="none" grow style={{ backgroundColor: colors.scrim }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={props.onClose}
        style={[styles.outside, { minHeight: insets.top + space.lg }]}
      />
      <View
        style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom + space.lg }]}
      >
        <Row style={styles.header}>
          <Text variant="title" role="heading">
            {t('report.chooseType')}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={props.onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>
          <TypeChoice {...props} />
        </ScrollView>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  outside: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { justifyContent: 'space-between', padding: space.sm, paddingLeft: space.lg },
  content: { paddingHorizontal: space.lg, gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 124,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
