import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { fonts } from '../theme/tokens';

void SplashScreen.preventAutoHideAsync();

export const hideSplash = (): void => SplashScreen.hide();

/** If they fail to load, the system font is better than no app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.regular]: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    [fonts.medium]: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
    [fonts.semibold]: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    [fonts.bold]: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    'MaterialIcons-Regular': require('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf'),
  }).catch(() => {});
}
