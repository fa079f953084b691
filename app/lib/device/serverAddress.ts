import Constants from 'expo-constants';

/** A development build looks for the API on the machine that serves its JavaScript. */
export function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const { serverUrl, developmentPort } = extra as { serverUrl?: string; developmentPort: number };
  if (__DEV__)
    return serverUrl ?? `http://${hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:${developmentPort}`;
  if (!serverUrl?.startsWith('https://')) throw new Error('A release build needs an https SERVER_URL.');
  return serverUrl;
}
