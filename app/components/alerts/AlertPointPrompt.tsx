import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components/ui';
import { useAlertSettings } from '@stores/alerts/settings';
import { usePosition } from '@stores/position';

/** Shows itself while alerts are on but have no place to be measured from. */
export function AlertPointPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lacksCenter = useAlertSettings(({ pref }) => pref.enabled && pref.centerLat === null);
  const refused = usePosition(({ permission }) => permission === 'askable' || permission === 'blocked');
  if (!lacksCenter || !refused) return null;
  return (
    <Banner
      icon="notifications-off"
      text={t('alerts.needsPoint')}
      action={{ label: t('alerts.choosePoint'), onPress: () => navigation.navigate('AlertSettings') }}
    />
  );
}
