import type { AlertPref } from '@safety/core/alerts/api';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Row, SwitchRow, TimeOfDayField } from '@components/ui';
import { changeAlertSettings } from '@stores/alerts/settings';

const OVERNIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const NEVER = { quietStart: null, quietEnd: null };

export function QuietHoursCard({ pref: { quietStart, quietEnd } }: { pref: AlertPref }) {
  const { t } = useTranslation();
  const isOn = quietStart !== null && quietEnd !== null;
  return (
    <Card>
      <SwitchRow
        icon="bedtime"
        label={t('alerts.quietHours')}
        hint={t('alerts.quietHoursHint')}
        value={isOn}
        onChange={(on) => changeAlertSettings(on ? OVERNIGHT : NEVER)}
      />
      {isOn && (
        <Row>
          <TimeOfDayField
            label={t('alerts.quietFrom')}
            value={quietStart}
            onChange={(time) => changeAlertSettings({ quietStart: time })}
          />
          <TimeOfDayField
            label={t('alerts.quietUntil')}
            value={quietEnd}
            onChange={(time) => changeAlertSettings({ quietEnd: time })}
          />
        </Row>
      )}
      {isOn && quietStart === quietEnd && <Banner text={t('alerts.quietSameTimes')} />}
    </Card>
  );
}
