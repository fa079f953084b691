import { useTranslation } from 'react-i18next';

import { Banner, Card, LinkRow, Screen, SwitchRow } from '@components/ui';
import { useAction } from '@hooks/useAction';
import { canOpenSystemSettings, openSystemSettings } from '@lib/device/systemSettings';
import { toast } from '@lib/toast';
import { changeAlertSettings, useAlertSettings, useAlertSync } from '@stores/alerts/settings';
import { askToNotify } from '@stores/announcements';
import { useConnection } from '@stores/live';

import { AreaCard } from './alertSettings/AreaCard';
import { QuietHoursCard } from './alertSettings/QuietHoursCard';
import { TypesCard } from './alertSettings/TypesCard';

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const { pref, edited } = useAlertSettings();
  const failed = useAlertSync((state) => state.failed);
  const offline = useConnection(({ status }) => status === 'offline');
  const allow = useAction(async () => {
    if ((await askToNotify()) === 'granted') toast.success(t('alerts.notificationsOn'));
    else if (canOpenSystemSettings) await openSystemSettings();
    else toast.problem(t('alerts.notificationsBlocked'));
  });
  const unsent = edited && (failed || offline);
  return (
    <Screen footer={unsent && <Banner icon="cloud-upload" text={t('alerts.unsent')} />}>
      <Card>
        <SwitchRow
          icon="notifications-active"
          label={t('alerts.enabled')}
          hint={t('alerts.enabledHint')}
          value={pref.enabled}
          onChange={(enabled) => changeAlertSettings({ enabled })}
        />
      </Card>
      {pref.enabled && (
        <>
          <AreaCard pref={pref} />
          <TypesCard pref={pref} />
          <QuietHoursCard pref={pref} />
          <Card>
            <LinkRow
              label={t('alerts.notifications')}
              hint={t('alerts.notificationsHint')}
              busy={allow.busy}
              onPress={allow.run}
            />
          </Card>
        </>
      )}
    </Screen>
  );
}
