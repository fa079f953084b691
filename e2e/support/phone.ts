import { resolve } from 'node:path';

import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Point } from '@safety/core/geo';
import type { TestClient } from '@safety/server/testing/client';
import type { TestServer } from '@safety/server/testing/server';

export const WEB_FOLDER = resolve('app/dist/web');

/** State and Madison, Chicago. */
export const DOWNTOWN: Point = { lat: 41.882, lng: -87.6278 };

export const northOf = ({ lat, lng }: Point, metres: number): Point => ({ lat: lat + metres / 111_195, lng });

export interface PhoneOptions extends BrowserContextOptions {
  /** Null withholds the location permission. */
  at?: Point | null;
}

/** A browser context of its own, the size of a small phone. */
export async function newPhone(
  browser: Browser,
  server: TestServer,
  { at = DOWNTOWN, ...options }: PhoneOptions = {},
) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    ...(at && {
      permissions: ['geolocation'],
      geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
    }),
    ...options,
  });
  return context.newPage();
}

/** Leaves the browser as it is after onboarding. */
export async function rememberSession(page: Page, person: TestClient): Promise<void> {
  const stored = (state: object) => JSON.stringify({ format: 1, state });
  await page.goto('/health');
  await page.evaluate(
    (entries) => Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value)),
    {
      session: JSON.stringify({ userId: person.id, token: person.token }),
      'device/user': stored({ user: (await person.get('/me')).body }),
      'device/preferences': stored({ permissionsAsked: true }),
    },
  );
}

/** Goes through onboarding as a newcomer does. */
export async function onboard(
  page: Page,
  server: TestServer,
  destination: string,
  allowLocation = true,
): Promise<void> {
  await page.goto('/');
  await button(page, 'Get started').click();
  await page.getByLabel('Phone number or e-mail').fill(destination);
  await button(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(server.lastCode() ?? '');
  await button(page, allowLocation ? 'Allow location' : 'Not now').click();
  await button(page, 'Allow notifications').waitFor();
  await button(page, 'Not now').click();
  await page.getByRole('tab', { name: 'Map' }).waitFor();
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function moveTo(page: Page, { lat, lng }: Point, accuracy = 10): Promise<void> {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}
