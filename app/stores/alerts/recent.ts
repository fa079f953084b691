import type { AlertIncident } from '@safety/core/alerts/frames';
import { alertCenter } from '@safety/core/alerts/rules';
import { distanceM } from '@safety/core/geo';
import { isSameEvent } from '@safety/core/incidents/sameEvent';

import { persistentStore } from '../persistence';
import { useAlertSettings } from './settings';

const MAX_RECENT_ALERTS = 200;

export interface RecentAlert extends AlertIncident {
  /** From the alert centre at the time that it arrived. */
  distanceM: number | null;
  /** Shared by reports of one event, so that they update one notification. */
  eventId: string;
}

/** Newest first. */
export const useRecentAlerts = persistentStore<{ alerts: RecentAlert[] }>('recentAlerts', 'account', {
  alerts: [],
});

/** Returns nothing for an alert that is already listed: the socket may repeat one. */
export function addRecentAlert(incident: AlertIncident): RecentAlert | undefined {
  const { alerts } = useRecentAlerts.getState();
  if (alerts.some(({ id }) => id === incident.id)) return undefined;
  const center = alertCenter(useAlertSettings.getState().pref);
  const alert = {
    ...incident,
    distanceM: center && distanceM(center, incident),
    eventId: alerts.find((earlier) => isSameEvent(earlier, incident))?.eventId ?? incident.id,
  };
  useRecentAlerts.setState({ alerts: [alert, ...alerts].slice(0, MAX_RECENT_ALERTS) });
  return alert;
}
