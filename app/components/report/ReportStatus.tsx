import { SECOND } from '@safety/core/time';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { floatingShadow, radius, space } from '@lib/theme/tokens';
import type { OutboxItem } from '@stores/outbox';
import { useUnsentReports } from '@stores/reports/pending';
import { clearJustSent, useJustSent, type Report } from '@stores/reports/sending';

import { UndoButton, UnsentActions, useSendingState, type SendingState } from './UnsentReport';

const UNDO_WINDOW = 15 * SECOND;

function StatusCard({
  icon,
  tone,
  title,
  body,
  end,
  below,
}: SendingState & { end?: ReactNode; below?: ReactNode }) {
  const colors = useColors();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Column
      gap="sm"
      style={[styles.card, { backgroundColor: colors.surface, borderLeftColor: colors[tone] }]}
    >
      <Row>
        <Icon name={icon} tone={tone} />
        <Column gap="none" grow role="status" aria-live="polite">
          <Text variant="strong">{title}</Text>
          {Boolean(body) && (
            <Text variant="small" tone="muted">
              {body}
            </Text>
          )}
        </Column>
        {end}
      </Row>
      {below}
    </Column>
  );
}

function UnsentCard({ item }: { item: OutboxItem<Report> }) {
  const state = useSendingState(item);
  const actions = <UnsentActions item={item} />;
  return item.refusal ? <StatusCard {...state} below={actions} /> : <StatusCard {...state} end={actions} />;
}

/** Where the newest report stands. It draws nothing when there is none. */
export function ReportStatus() {
  const { t } = useTranslation();
  const unsent = useUnsentReports();
  const sent = useJustSent((state) => state.sent);
  useEffect(() => {
    if (!sent) return;
    const timer = setTimeout(clearJustSent, Math.max(0, sent.at + UNDO_WINDOW - Date.now()));
    return () => clearTimeout(timer);
  }, [sent]);

  const waiting = unsent.filter(({ id, refusal }) => !refusal && id !== sent?.clientId).at(-1);
  if (sent && !waiting) {
    const undo = <UndoButton clientId={sent.clientId} />;
    return (
      <StatusCard
        icon="check-circle"
        tone="success"
        title={t('report.sent')}
        body={t('report.sentBody')}
        end={undo}
      />
    );
  }
  const item = waiting ?? unsent.at(-1);
  return item ? <UnsentCard item={item} /> : null;
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderLeftWidth: space.xs, borderRadius: radius.card, ...floatingShadow },
});
