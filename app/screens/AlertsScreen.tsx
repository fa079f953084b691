import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AlertPointPrompt } from '@components/alerts/AlertPointPrompt';
import { Button, List, ListRow, Screen, StateMessage } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { useNow } from '@hooks/useNow';
import { formatAgo, formatDistance } from '@lib/i18n/format';
import { incidentLooks } from '@lib/theme/incidentLooks';
import { useRecentAlerts, type RecentAlert } from '@stores/alerts/recent';
import { useAlertSettings } from '@stores/alerts/settings';

function AlertRow({ alert: { id, type, distanceM, occurredAt } }: { alert: RecentAlert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scheme } = useColors();
  const ago = formatAgo(occurredAt, useNow());
  return (
    <ListRow
      icon={incidentLooks[type].icon}
      color={incidentLooks[type][scheme]}
      title={t(`types.${type}`)}
      meta={distanceM ? t('alerts.distanceAndTime', { distance: formatDistance(distanceM), ago }) : ago}
      onPress={() => navigation.navigate('IncidentDetail', { id })}
    />
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = useRecentAlerts((state) => state.alerts);
  const enabled = useAlertSettings(({ pref }) => pref.enabled);
  const footer = (
    <Button
      kind="secondary"
      icon="tune"
      label={t('titles.AlertSettings')}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  );
  return (
    <Screen layout={alerts.length > 0 ? 'fixed' : 'scroll'} footer={footer}>
      <AlertPointPrompt />
      {alerts.length > 0 ? (
        <List
          data={alerts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <AlertRow alert={item} />}
        />
      ) : (
        <StateMessage
          icon={enabled ? 'notifications-none' : 'notifications-off'}
          title={t(enabled ? 'alerts.emptyTitle' : 'alerts.offTitle')}
          body={t(enabled ? 'alerts.emptyBody' : 'alerts.offBody')}
        />
      )}
    </Screen>
  );
}
