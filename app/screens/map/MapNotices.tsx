import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '@components/ui';
import { loadView, useMapView } from '@stores/incidents/view';
import { useConnection } from '@stores/live';

/** Says why the reports in sight may be out of date. */
export function MapNotices() {
  const { t } = useTranslation();
  const failed = useMapView(({ status }) => status === 'failed');
  const offline = useConnection(({ status }) => status === 'offline');
  if (offline || !failed) return <OfflineBanner />;
  return (
    <Banner
      text={t('map.loadFailed')}
      action={{ label: t('common.retry'), onPress: () => void loadView() }}
    />
  );
}

export function MapHint({ noLocation, empty }: { noLocation: boolean; empty: boolean }) {
  const { t } = useTranslation();
  if (noLocation) return <Banner icon="location-off" text={t('map.noLocation')} />;
  return empty ? <Banner tone="muted" text={t('map.empty')} /> : null;
}
