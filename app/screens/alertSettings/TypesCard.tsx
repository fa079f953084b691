import type { AlertPref } from '@safety/core/alerts/api';
import { INCIDENT_TYPES, type IncidentType } from '@safety/core/incidents/model';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Chip, Row } from '@components/ui';
import { incidentLooks } from '@lib/theme/incidentLooks';
import { changeAlertSettings } from '@stores/alerts/settings';

export function TypesCard({ pref: { types } }: { pref: AlertPref }) {
  const { t } = useTranslation();
  const toggle = (type: IncidentType) =>
    changeAlertSettings({
      types: types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
    });
  return (
    <Card title={t('alerts.types')} icon="category">
      <Row gap="sm" wrap>
        {INCIDENT_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`types.${type}`)}
            icon={incidentLooks[type].icon}
            fill={incidentLooks[type].fill}
            selected={types.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </Row>
      {types.length === 0 && <Banner text={t('alerts.noTypes')} />}
    </Card>
  );
}
