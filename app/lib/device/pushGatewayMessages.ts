import type { PushGateway, PushMessage } from './pushGatewayTypes';

const listeners = new Set<(message: PushMessage) => void>();

/** The half of the gateway that is the same on a phone and in a browser. */
export const pushMessages: Pick<PushGateway, 'receive' | 'onMessage'> = {
  receive: (message) => listeners.forEach((listener) => listener(message)),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
