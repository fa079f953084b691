import type { Incident, VoteValue } from '@safety/core/incidents/model';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, Text } from '@components/ui';
import { useAction } from '@hooks/useAction';
import { confirm } from '@lib/confirm';
import { goBack } from '@lib/navigation/links';
import { toast } from '@lib/toast';
import { useConnection } from '@stores/live';
import { deleteReport, flagReport, useMyReaction, voteOnReport } from '@stores/reports/reactions';

function AuthorActions({ id }: { id: string }) {
  const { t } = useTranslation();
  const remove = useAction(async () => {
    const question = {
      title: t('incident.deleteTitle'),
      body: t('incident.deleteBody'),
      action: t('common.delete'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    goBack();
    await deleteReport(id);
    const offline = useConnection.getState().status === 'offline';
    toast.success(t(offline ? 'incident.deleteWaiting' : 'incident.deleted'));
  });
  return (
    <Button kind="plainDanger" icon="delete-outline" label={t('incident.delete')} onPress={remove.run} />
  );
}

function NeighborActions({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const { vote, flagged, waiting } = useMyReaction(incident);
  const cast = useAction((value: VoteValue) => voteOnReport(incident.id, value));
  const flag = useAction(async () => {
    const question = {
      title: t('incident.flagTitle'),
      body: t('incident.flagBody'),
      action: t('incident.flagAction'),
    };
    if (await confirm({ ...question, destructive: true })) await flagReport(incident.id);
  });
  const note = [
    vote && t(`incident.voted.${vote}`),
    flagged && t('incident.flagged'),
    waiting && t('incident.waiting'),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      {Boolean(note) && (
        <Text variant="small" tone="muted" role="status" aria-live="polite">
          {note}
        </Text>
      )}
      <Row gap="sm">
        {(['confirm', 'dismiss'] as const).map((value) => (
          <Button
            key={value}
            kind={vote === value ? 'primary' : 'secondary'}
            icon={vote === value ? 'check' : undefined}
            label={t(`incident.${value}`)}
            onPress={() => cast.run(value)}
            style={styles.vote}
          />
        ))}
        <IconButton
          icon={flagged ? 'flag' : 'outlined-flag'}
          tone={flagged ? 'danger' : 'muted'}
          label={t('incident.flag')}
          disabled={flagged}
          onPress={() => flag.run()}
        />
      </Row>
    </>
  );
}

export function IncidentActions({ incident }: { incident: Incident }) {
  return incident.mine ? <AuthorActions id={incident.id} /> : <NeighborActions incident={incident} />;
}

const styles = StyleSheet.create({ vote: { flexGrow: 1, flexShrink: 1 } });
