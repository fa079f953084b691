import { Linking, Platform } from 'react-native';

/** A browser passes `tel:` links on, but cannot tell whether anything takes them. */
export const hasDialer = Platform.OS !== 'web';

/** Neither system lets an app place an emergency call itself: the person confirms it in the dialer. */
export async function openDialer(number: string): Promise<void> {
  await Linking.openURL(`tel:${number}`);
}
