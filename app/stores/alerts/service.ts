import { pushGateway } from '@lib/device/pushGateway';
import { i18n } from '@lib/i18n';
import { formatAgo, formatDistance } from '@lib/i18n/format';
import { incidentLooks } from '@lib/theme/incidentLooks';

import { announce } from '../announcements';
import { onFrame } from '../live';
import { addRecentAlert, type RecentAlert } from './recent';
import { startSettingsSync } from './settings';

function announceOne({ id, eventId, type, distanceM, occurredAt }: RecentAlert): void {
  const ago = formatAgo(occurredAt, Date.now());
  announce({
    id: eventId,
    icon: incidentLooks[type].icon,
    title: i18n.t('alerts.reportedNearby', { type: i18n.t(`types.${type}`) }),
    body: distanceM ? i18n.t('alerts.distanceAndTime', { distance: formatDistance(distanceM), ago }) : ago,
    path: `/incident/${id}`,
  });
}

function announceMissed(alerts: RecentAlert[]): void {
  if (alerts.length <= 1) return alerts.forEach(announceOne);
  announce({
    id: 'missed',
    icon: 'notifications-active',
    title: i18n.t('alerts.missedTitle', { count: alerts.length }),
    body: i18n.t('alerts.missedBody'),
    path: '/recent-alerts',
  });
}

export function startAlerts(): () => void {
  const missedAlerts: RecentAlert[] = [];
  const stops = [
    startSettingsSync(),
    onFrame('alert', (frame, { missed }) => pushGateway.receive({ ...frame, missed })),
    onFrame('ready', () => announceMissed(missedAlerts.splice(0))),
    pushGateway.onMessage(({ incident, silent, missed }) => {
      const alert = addRecentAlert(incident);
      if (!alert || silent) return;
      if (missed) missedAlerts.push(alert);
      else announceOne(alert);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
