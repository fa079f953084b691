import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
/** Background tasks read it while the phone is locked; it never moves to another phone. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (): Promise<string | null> => SecureStore.getItemAsync(KEY, options);
export const writeSecret = (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value, options);
export const removeSecret = (): Promise<void> => SecureStore.deleteItemAsync(KEY, options);
