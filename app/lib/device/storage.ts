import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readStored(key: string): Promise<unknown> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export async function writeStored(key: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function removeStored(keys: string[]): Promise<void> {
  await AsyncStorage.multiRemove(keys);
}
