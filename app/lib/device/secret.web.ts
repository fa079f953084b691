// A browser has no keychain.
const KEY = 'session';

export const readSecret = async (): Promise<string | null> => localStorage.getItem(KEY);
export const writeSecret = async (value: string): Promise<void> => localStorage.setItem(KEY, value);
export const removeSecret = async (): Promise<void> => localStorage.removeItem(KEY);
