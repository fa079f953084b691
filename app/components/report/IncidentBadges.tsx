import type { Incident, IncidentStatus } from '@safety/core/incidents/model';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@components/ui';
import type { Tone } from '@lib/theme/tokens';

const tones: Record<IncidentStatus, Tone> = {
  active: 'success',
  disputed: 'warning',
  hidden: 'danger',
  deleted: 'muted',
};

export function IncidentBadges({ incident: { status, sample } }: { incident: Incident }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wrap>
      <Badge label={t(`incident.status.${status}`)} tone={tones[status]} />
      {sample && <Badge label={t('incident.sample')} tone="info" />}
    </Row>
  );
}
