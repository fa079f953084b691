import { getServiceInfo, type ServiceInfo } from '@safety/core/service/api';

import { call } from '@lib/api/client';

import { persistentStore } from './persistence';

/** The server's sign-in channels and map settings. Null until it has answered once. */
export const useServiceInfo = persistentStore<{ info: ServiceInfo | null }>('serviceInfo', 'device', {
  info: null,
});

/** On failure the remembered settings stay in use. */
export async function refreshServiceInfo(): Promise<void> {
  const info = await call(getServiceInfo, {}).catch(() => null);
  if (info && JSON.stringify(info) !== JSON.stringify(useServiceInfo.getState().info))
    useServiceInfo.setState({ info });
}
