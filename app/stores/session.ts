import * as accounts from '@safety/core/accounts/api';
import type { User } from '@safety/core/accounts/api';
import { create } from 'zustand';

import { call } from '@lib/api/client';
import { setCredentials } from '@lib/api/credentials';
import { queryClient } from '@lib/api/queries';
import { deleteExport, offerExport } from '@lib/device/exportFile';
import { deviceRegion } from '@lib/device/locale';
import { readSecret, removeSecret, writeSecret } from '@lib/device/secret';
import { currentLanguage } from '@lib/i18n';

import { loadAccountStores, persistentStore, unloadAccountStores } from './persistence';

interface Secret {
  userId: string;
  token: string;
}

/** `user` is set only once the account's stores are loaded. `expired` means that the server ended it. */
export const useSession = create<{ user: User | null; expired: boolean }>(() => ({
  user: null,
  expired: false,
}));

const useRememberedUser = persistentStore<{ user: User | null }>('user', 'device', { user: null });

/** While the phone itself ends the session, the server's 401 is no surprise. */
let leaving = false;

export const currentUserId = (): string | undefined => useSession.getState().user?.id;

function setUser(user: User | null): void {
  useRememberedUser.setState({ user });
  useSession.setState({ user, expired: false });
}

async function enter(user: User, token: string): Promise<void> {
  await loadAccountStores(user.id);
  setCredentials({ token, onRejected: () => void (leaving || leave('expired')) });
  setUser(user);
}

async function leave(reason: 'expired' | 'signedOut' | 'deleted'): Promise<void> {
  const userId = currentUserId();
  if (!userId) return;
  setUser(null);
  useSession.setState({ expired: reason === 'expired' });
  setCredentials(null);
  await unloadAccountStores(userId, reason === 'deleted' ? ['cache', 'account'] : ['cache']);
  queryClient.clear();
  await removeSecret();
  deleteExport();
}

async function leaveAfter(request: () => Promise<void>, reason: 'signedOut' | 'deleted'): Promise<void> {
  leaving = true;
  try {
    await request();
    await leave(reason);
  } finally {
    leaving = false;
  }
}

/** Needs no network, so the app opens offline. */
export async function restoreSession(): Promise<void> {
  const { user } = useRememberedUser.getState();
  if (!user) return;
  const secret = JSON.parse((await readSecret()) ?? 'null') as Secret | null;
  if (secret?.userId === user.id) await enter(user, secret.token);
}

const signInTarget = (destination: string) => ({
  destination,
  country: deviceRegion(),
  language: currentLanguage(),
});

export function requestCode(destination: string): Promise<void> {
  return call(accounts.requestCode, { body: signInTarget(destination) });
}

export async function signIn(destination: string, code: string): Promise<void> {
  const { user, token } = await call(accounts.verifyCode, { body: { ...signInTarget(destination), code } });
  await writeSecret(JSON.stringify({ userId: user.id, token } satisfies Secret));
  await enter(user, token);
}

/** Works offline too: the only copy of the token is then deleted without the server being told. */
export function signOut(): Promise<void> {
  return leaveAfter(() => call(accounts.signOut, {}).catch(() => {}), 'signedOut');
}

export function deleteAccount(): Promise<void> {
  return leaveAfter(() => call(accounts.deleteMe, {}), 'deleted');
}

export async function updateProfile(changes: Partial<Omit<User, 'id' | 'createdAt'>>): Promise<void> {
  setUser(await call(accounts.updateMe, { body: changes }));
}

export async function exportData(): Promise<void> {
  await offerExport(JSON.stringify(await call(accounts.exportMe, {}), null, 2));
}
