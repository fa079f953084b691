import type { AlertServerFrame } from '@safety/core/alerts/frames';

import type { Permission } from './types';

export interface LocalNotification {
  /** Showing the same id again updates the notification. */
  id: string;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  path: string;
}

/** `missed` marks an alert that was sent while the phone was away. */
export type PushMessage = AlertServerFrame & { missed: boolean };

export interface PushGateway {
  /** Asks for permission. Without it, alerts show only while the app is open. */
  register(): Promise<Permission>;
  /** Where the transport, which is the app's socket, hands messages in. */
  receive(message: PushMessage): void;
  onMessage(listener: (message: PushMessage) => void): () => void;
  show(notification: LocalNotification): Promise<void>;
  /** Sets the one handler of taps, including the tap that started the app. */
  handleTaps(open: (path: string) => void): void;
}
