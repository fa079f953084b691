import {
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';

import type { Routes } from './routes';

/** Paths differ from the API's, which shares the browser build's address. */
const config: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Map: '', Circles: 'my-circles', Sos: 'sos', Profile: 'profile' } },
    Welcome: 'welcome',
    SignIn: 'sign-in',
    Permissions: 'permissions',
    Language: 'language',
    Report: 'report',
    IncidentDetail: 'incident/:id',
    MyReports: 'my-reports',
    Alerts: 'recent-alerts',
    AlertSettings: 'alert-settings',
    Emergency: 'emergency',
  },
};

export const linking: LinkingOptions<Routes> = { prefixes: ['safetyalert://'], config };

export const navigationRef = createNavigationContainerRef<Routes>();

let waitingPath: string | undefined;

/** Opens a path such as `/incident/<id>`. While the app is still starting, it waits. */
export function openPath(path: string): void {
  waitingPath = navigationRef.isReady() ? undefined : path;
  if (waitingPath) return;
  const route = getStateFromPath(path, config)?.routes.at(-1);
  const action = route && getActionFromState({ routes: [route] }, { screens: config?.screens ?? {} });
  if (action) navigationRef.dispatch(action);
}

export function openWaitingPath(): void {
  if (waitingPath) openPath(waitingPath);
}

/** With nothing to go back to, as after a link, it goes to the first screen. */
export function goBack(): void {
  if (navigationRef.canGoBack()) return navigationRef.goBack();
  const [first] = navigationRef.getRootState()?.routeNames ?? [];
  if (first) navigationRef.resetRoot({ routes: [{ name: first }] });
}
