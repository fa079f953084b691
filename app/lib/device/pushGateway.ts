import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import { pushMessages } from './pushGatewayMessages';
import type { PushGateway } from './pushGatewayTypes';

export const pushGateway: PushGateway = {
  ...pushMessages,

  async register() {
    const settings = await notifee.requestPermission().catch(() => undefined);
    if (!settings) return 'askable';
    return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'blocked';
  },

  async show({ id, title, body, path }) {
    // Creating the channel again only renames it, which keeps it in the app's language.
    const channelId = await notifee.createChannel({
      id: 'alerts',
      name: i18n.t('alerts.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { path },
      android: {
        channelId,
        smallIcon: 'ic_notification',
        onlyAlertOnce: true,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  handleTaps(open) {
    function openFrom(notification?: Notification): void {
      const path = notification?.data?.path;
      if (typeof path === 'string') open(path);
    }
    async function onEvent({ type, detail }: Event): Promise<void> {
      if (type === EventType.PRESS) openFrom(detail.notification);
    }
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS reports the tap that started the app as an ordinary event.
    if (Platform.OS !== 'android') return;
    notifee.getInitialNotification().then(
      (initial) => openFrom(initial?.notification),
      () => {},
    );
  },
};
