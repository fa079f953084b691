import { listen, phone } from '../../__tests__/support/phone';

export default {
  configure: jest.fn(),
  addEventListener: (listener) => listen('network', () => listener({ isConnected: phone.online })).remove,
};
