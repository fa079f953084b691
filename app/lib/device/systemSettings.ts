import { Linking, Platform } from 'react-native';

/** A page cannot open the browser's settings. */
export const canOpenSystemSettings = Platform.OS !== 'web';

export const openSystemSettings = (): Promise<void> => Linking.openSettings();
