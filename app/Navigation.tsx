import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconButton } from '@components/ui';
import { useColors } from '@hooks/useColors';
import { goBack, linking, navigationRef, openWaitingPath } from '@lib/navigation/links';
import type { Routes } from '@lib/navigation/routes';
import { typography, type Palette } from '@lib/theme/tokens';
import { AlertSettingsScreen } from '@screens/AlertSettingsScreen';
import { AlertsScreen } from '@screens/AlertsScreen';
import { IncidentDetailScreen } from '@screens/IncidentDetailScreen';
import { LanguageScreen } from '@screens/LanguageScreen';
import { MyReportsScreen } from '@screens/MyReportsScreen';
import { PermissionsScreen } from '@screens/PermissionsScreen';
import { ReportScreen } from '@screens/ReportScreen';
import { SignInScreen } from '@screens/SignInScreen';
import { SosScreen } from '@screens/SosScreen';
import { WelcomeScreen } from '@screens/WelcomeScreen';
import { usePreferences } from '@stores/preferences';
import { useSession } from '@stores/session';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const bare = { headerShown: false };
/** Over the map, with no transition: the type tiles must be there as the thumb lifts. */
const overMap = {
  ...bare,
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function navigationTheme({ scheme, accent, background, text, border, danger }: Palette): Theme {
  const colors = { primary: accent, background, card: background, text, border, notification: danger };
  return { ...DarkTheme, dark: scheme === 'dark', colors };
}

const signedOutScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} options={bare} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Emergency" component={SosScreen} />
  </>
);

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={Tabs} options={bare} />
    <Stack.Screen name="Report" component={ReportScreen} options={overMap} />
    <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
    <Stack.Screen name="MyReports" component={MyReportsScreen} />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
  </>
);

export function Navigation() {
  const { t } = useTranslation();
  const colors = useColors();
  const signedIn = useSession(({ user }) => user !== null);
  const permissionsAsked = usePreferences((preferences) => preferences.permissionsAsked);

  const optionsFor = (name: keyof Routes): NativeStackNavigationOptions => ({
    title: name === 'Tabs' ? t('common.appName') : t(`titles.${name}`),
    headerTitleStyle: { fontFamily: typography.heading.fontFamily, fontSize: typography.heading.fontSize },
    headerTintColor: colors.text,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    // Phones draw their own; the browser's is under 44 px and labelled in English.
    ...(Platform.OS === 'web' && {
      headerLeft: () => <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />,
    }),
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme(colors)}
      onReady={openWaitingPath}
    >
      <Stack.Navigator screenOptions={({ route }) => optionsFor(route.name)}>
        {!signedIn && signedOutScreens}
        {signedIn && !permissionsAsked && (
          <Stack.Screen name="Permissions" component={PermissionsScreen} options={bare} />
        )}
        {signedIn && permissionsAsked && signedInScreens}
        <Stack.Screen name="Language" component={LanguageScreen} navigationKey={String(signedIn)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
