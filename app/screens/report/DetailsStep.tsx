import { alertCenter } from '@safety/core/alerts/rules';
import type { Point } from '@safety/core/geo';
import { hasContactDetails } from '@safety/core/incidents/contactDetails';
import { MAX_DESCRIPTION_CHARACTERS, description, type IncidentType } from '@safety/core/incidents/model';
import { isSameEvent } from '@safety/core/incidents/sameEvent';
import { countCharacters } from '@safety/core/text';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Row, Screen, Text, TextField } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { deviceRegion } from '@lib/device/locale';
import { describeCode } from '@lib/i18n/errors';
import { incidentLooks } from '@lib/theme/incidentLooks';
import { toast } from '@lib/toast';
import { useAlertSettings } from '@stores/alerts/settings';
import { useIncidents } from '@stores/incidents/cache';
import { removeFromOutbox } from '@stores/outbox';
import { usePosition } from '@stores/position';
import { NEW_DRAFT, changeDraft, choosePlace, discardDraft, useDrafts } from '@stores/reports/drafts';
import { voteOnReport } from '@stores/reports/reactions';
import { sendReport } from '@stores/reports/sending';

import { PlacePicker } from './PlacePicker';

/** The error code of a description that the server would refuse. */
function faultIn(text: string): string | undefined {
  const malformed = description.safeParse(text).error?.issues[0]?.message;
  return malformed ?? (hasContactDetails(text, deviceRegion()) ? 'contact_details' : undefined);
}

/** A neighbor's report that probably describes the same event. */
function useTwinId(type: IncidentType, point: Point | null, now: number): string | undefined {
  const sighting = point && { ...point, type, occurredAt: new Date(now).toISOString() };
  return useIncidents(
    ({ byId }) =>
      Object.values(byId).find(
        (other) =>
          sighting &&
          !other.mine &&
          ['active', 'disputed'].includes(other.status) &&
          isSameEvent(other, sighting),
      )?.id,
  );
}

interface Props {
  type: IncidentType;
  /** The refused report that this one replaces. */
  editId?: string;
  now: number;
  onBack(): void;
  onClose(): void;
}

function Header({ type, onBack, onClose }: Pick<Props, 'type' | 'onBack' | 'onClose'>) {
  const { t } = useTranslation();
  const { scheme } = useColors();
  return (
    <Row gap="sm">
      <IconButton icon="arrow-back" label={t('report.changeType')} onPress={onBack} />
      <Column grow>
        <Text variant="title" role="heading" color={incidentLooks[type][scheme]}>
          {t(`types.${type}`)}
        </Text>
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

export function DetailsStep({ type, editId, now, onBack, onClose }: Props) {
  const { t } = useTranslation();
  const key = editId ?? NEW_DRAFT;
  const draft = useDrafts(({ byKey }) => byKey[key]);
  const fix = usePosition((position) => position.fix);
  const alertPref = useAlertSettings(({ pref }) => pref);
  const [placeAsked, setPlaceAsked] = useState(false);
  const finished = useRef(false);
  const text = draft?.description ?? '';
  const fault = faultIn(text);
  const place = choosePlace(draft?.pin, fix, alertCenter(alertPref) ?? null, now);
  const point = place.source === 'unconfirmed' ? null : place.point;
  const twinId = useTwinId(type, point, now);

  function finish(enqueue: () => Promise<void>): void {
    // A double tap must not queue two reports.
    if (finished.current) return;
    finished.current = true;
    // The store shows its own message when the phone is full, and the item still goes out.
    enqueue().catch(() => {});
    if (editId) removeFromOutbox(editId);
    discardDraft(key);
    onClose();
  }
  function send(): void {
    setPlaceAsked(true);
    if (point && !fault) finish(() => sendReport(type, point, text.trim()));
  }
  function confirmTwin(id: string): void {
    finish(() => voteOnReport(id, 'confirm'));
    toast.success(t('report.twinConfirmed'));
  }

  const footer = (
    <>
      {placeAsked && !point && (
        <Text variant="small" tone="danger" role="alert">
          {t('report.placeNeeded')}
        </Text>
      )}
      {twinId && !text && (
        <>
          <Text variant="small" tone="muted">
            {t('report.twin')}
          </Text>
          <Button kind="secondary" label={t('incident.confirm')} onPress={() => confirmTwin(twinId)} />
        </>
      )}
      <Button large icon="send" label={t('report.send')} onPress={send} />
    </>
  );
  return (
    <Screen hideOffline footer={footer}>
      <Header type={type} onBack={onBack} onClose={onClose} />
      <PlacePicker
        place={place}
        onPlace={(pin) => changeDraft(key, { pin: pin && { point: pin, at: Date.now() } })}
      />
      {type === 'suspicious' && <Text variant="label">{t('report.behavior')}</Text>}
      <Column gap="xs">
        <TextField
          multiline
          label={t('report.description')}
          placeholder={t('report.descriptionHint')}
          value={text}
          onChangeText={(typed) => changeDraft(key, { description: typed })}
          error={fault && describeCode(fault)}
        />
        <Text variant="caption" tone={fault === 'too_long' ? 'danger' : 'muted'}>
          {t('report.counter', { used: countCharacters(text), limit: MAX_DESCRIPTION_CHARACTERS })}
        </Text>
      </Column>
    </Screen>
  );
}
