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
import { AlarmScreen } from '@screens/AlarmScreen';
import { AlertSettingsScreen } from '@screens/AlertSettingsScreen';
import { AlertsScreen } from '@screens/AlertsScreen';
import { ChatScreen } from '@screens/ChatScreen';
import { CheckInsScreen } from '@screens/CheckInsScreen';
import { CircleCreateScreen } from '@screens/CircleCreateScreen';
import { CircleInviteScreen } from '@screens/CircleInviteScreen';
import { CircleJoinScreen } from '@screens/CircleJoinScreen';
import { CircleManageScreen } from '@screens/CircleManageScreen';
import { CircleMapScreen } from '@screens/CircleMapScreen';
import { DrivingScreen } from '@screens/DrivingScreen';
import { FakeCallScreen } from '@screens/FakeCallScreen';
import { IncidentDetailScreen } from '@screens/IncidentDetailScreen';
import { IncomingCallScreen } from '@screens/IncomingCallScreen';
import { LanguageScreen } from '@screens/LanguageScreen';
import { MemberDetailScreen } from '@screens/MemberDetailScreen';
import { MyReportsScreen } from '@screens/MyReportsScreen';
import { MyTripsScreen } from '@screens/MyTripsScreen';
import { NearbyScreen } from '@screens/NearbyScreen';
import { PermissionsScreen } from '@screens/PermissionsScreen';
import { PlaceEditScreen } from '@screens/PlaceEditScreen';
import { PlacesScreen } from '@screens/PlacesScreen';
import { RecordScreen } from '@screens/RecordScreen';
import { RecordingsScreen } from '@screens/RecordingsScreen';
import { ReportScreen } from '@screens/ReportScreen';
import { SavedPointScreen } from '@screens/SavedPointScreen';
import { SharingScreen } from '@screens/SharingScreen';
import { SignInScreen } from '@screens/SignInScreen';
import { SosScreen } from '@screens/SosScreen';
import { TripDetailScreen } from '@screens/TripDetailScreen';
import { WelcomeScreen } from '@screens/WelcomeScreen';
import { usePreferences } from '@stores/preferences';
import { useSession } from '@stores/session';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

const bare = { headerShown: false };
/** Over the map, with no transition: the type tiles must be there as the thumb lifts. */
const overMap = { ...bare, presentation: 'containedTransparentModal', animation: 'none' } as const;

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
    <Stack.Screen name="SavedPoint" component={SavedPointScreen} />
    <Stack.Screen name="Nearby" component={NearbyScreen} />
    <Stack.Screen name="CircleCreate" component={CircleCreateScreen} />
    <Stack.Screen name="CircleJoin" component={CircleJoinScreen} />
    <Stack.Screen name="CircleMap" component={CircleMapScreen} />
    <Stack.Screen name="CircleManage" component={CircleManageScreen} />
    <Stack.Screen name="CircleInvite" component={CircleInviteScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="Sharing" component={SharingScreen} />
    <Stack.Screen name="Places" component={PlacesScreen} />
    <Stack.Screen name="PlaceEdit" component={PlaceEditScreen} />
    <Stack.Screen name="CheckIns" component={CheckInsScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Driving" component={DrivingScreen} />
    <Stack.Screen name="MyTrips" component={MyTripsScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </>
);

/** These outlast a session, so a sign-in that expires never interrupts an alarm or a recording. */
const safetyScreens = (
  <>
    <Stack.Screen name="Alarm" component={AlarmScreen} />
    <Stack.Screen name="Record" component={RecordScreen} />
    <Stack.Screen name="Recordings" component={RecordingsScreen} />
    <Stack.Screen name="FakeCall" component={FakeCallScreen} />
    <Stack.Screen
      name="IncomingCall"
      component={IncomingCallScreen}
      options={{ ...bare, gestureEnabled: false }}
    />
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
        {safetyScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
