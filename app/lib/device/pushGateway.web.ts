import { pushMessages } from './pushGatewayMessages';
import type { PushGateway } from './pushGatewayTypes';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

const isSupported = (): boolean => typeof Notification !== 'undefined';

let onTap: ((path: string) => void) | undefined;

export const pushGateway: PushGateway = {
  ...pushMessages,

  register: async () => (isSupported() ? PERMISSIONS[await Notification.requestPermission()] : 'blocked'),

  async show({ id, title, body, path }) {
    if (!isSupported() || Notification.permission !== 'granted') return;
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      onTap?.(path);
    };
  },

  handleTaps(open) {
    onTap = open;
  },
};
