import { distanceM } from '@safety/core/geo';
import type { Incident } from '@safety/core/incidents/model';
import { useTranslation } from 'react-i18next';

import { Badge, List, ListRow, LoadingRows, StateMessage } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { useNow } from '@hooks/useNow';
import { formatAgo, formatDistance } from '@lib/i18n/format';
import { incidentLooks } from '@lib/theme/incidentLooks';
import { loadView, useMapView } from '@stores/incidents/view';
import { usePosition } from '@stores/position';

interface Props {
  reports: Incident[];
  onOpen(id: string): void;
}

function NoRows() {
  const { t } = useTranslation();
  const { status, clusters } = useMapView();
  if (status === 'loading') return <LoadingRows />;
  if (status === 'failed') {
    return (
      <StateMessage
        icon="cloud-off"
        title={t('common.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void loadView() }}
      />
    );
  }
  return clusters.length > 0 ? null : (
    <StateMessage icon="place" title={t('map.emptyTitle')} body={t('map.emptyBody')} />
  );
}

export function ReportList({ reports, onOpen }: Props) {
  const { t } = useTranslation();
  const { scheme } = useColors();
  const fix = usePosition((state) => state.fix);
  const now = useNow();
  const row = ({ item }: { item: Incident }) => (
    <ListRow
      icon={incidentLooks[item.type].icon}
      color={incidentLooks[item.type][scheme]}
      title={t(`types.${item.type}`)}
      badge={
        <>
          {item.status === 'disputed' && <Badge tone="warning" label={t('map.disputed')} />}
          {item.sample && <Badge tone="info" label={t('map.sample')} />}
        </>
      }
      body={item.description}
      meta={[formatAgo(item.occurredAt, now), fix && formatDistance(distanceM(fix, item))]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onOpen(item.id)}
    />
  );
  return <List data={reports} keyExtractor={({ id }) => id} renderItem={row} ListEmptyComponent={NoRows} />;
}
