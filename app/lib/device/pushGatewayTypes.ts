import type { Permission } from './types';

export interface LocalNotification {
  /** Showing the same id again updates the notification. */
  id: string;
  channel: 'alerts' | 'circles' | 'calls';
  title: string;
  body: string;
  /** The app path that a tap opens. */
  path: string;
}

export interface PushGateway {
  /** Asks for permission. Without it, alerts show only while the app is open. */
  register(): Promise<Permission>;
  show(notification: LocalNotification): Promise<void>;
}
