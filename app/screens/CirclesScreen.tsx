import { useTranslation } from 'react-i18next';

import { Screen, StateMessage } from '@components/ui';

export function CirclesScreen() {
  const { t } = useTranslation();
  return (
    <Screen hideOffline title={t('titles.Circles')}>
      <StateMessage icon="group" title={t('circles.unavailableTitle')} body={t('circles.unavailableBody')} />
    </Screen>
  );
}
