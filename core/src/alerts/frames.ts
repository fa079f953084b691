import type { PublicIncident } from '../incidents/model';

export const alertClientFrames = [] as const;

/** No description or photo: an alert can show on a locked screen, before anyone could flag it. */
export type AlertIncident = Pick<PublicIncident, 'id' | 'type' | 'lat' | 'lng' | 'occurredAt'>;

export interface AlertServerFrame {
  type: 'alert';
  incident: AlertIncident;
  /** It only joins the list. */
  silent: boolean;
}
