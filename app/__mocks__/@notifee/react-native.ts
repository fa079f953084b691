import { listen, phone } from '../../__tests__/support/phone';

export const AndroidImportance = { HIGH: 4 };
export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };
export const EventType = { PRESS: 1 };

/** Tests hear `notification` on the phone's events, and emit `notificationEvent` to tap one. */
export default {
  requestPermission: async () => ({ authorizationStatus: AuthorizationStatus.AUTHORIZED }),
  createChannel: async ({ id }) => id,
  displayNotification: async (notification) => void phone.events.emit('notification', notification),
  getInitialNotification: async () => null,
  onForegroundEvent: (listener) => listen('notificationEvent', listener).remove,
  onBackgroundEvent: () => {},
};
