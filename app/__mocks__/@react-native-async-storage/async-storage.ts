import { phone } from '../../__tests__/support/phone';

export default {
  getItem: async (key) => phone.storage.get(key) ?? null,
  setItem: async (key, value) => void phone.storage.set(key, value),
  multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
};
