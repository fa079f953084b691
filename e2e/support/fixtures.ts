import { join } from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';
import type { TestClient } from '@safety/server/testing/client';
import { startTestServer, type TestServer } from '@safety/server/testing/server';

import { WEB_FOLDER, newPhone, rememberSession, type PhoneOptions } from './phone';
import { serveStreets } from './streets';

interface Fixtures {
  server: TestServer;
  /** A phone on which the app has never run. */
  freshPhone(options?: PhoneOptions): Promise<Page>;
  /** A signed-in person with the app open, and a way to call the server as them. */
  person(options?: PhoneOptions & { name?: string; path?: string }): Promise<{ page: Page; api: TestClient }>;
}

export const test = base.extend<Fixtures>({
  async server({}, use) {
    const streets = await serveStreets();
    const server = await startTestServer({ webFolder: WEB_FOLDER, env: streets.env });
    await use(server);
    await server.stop();
    await streets.stop();
  },

  async freshPhone({ browser, server }, use) {
    const pages: Page[] = [];
    const crashes: string[] = [];
    await use(async (options) => {
      const page = await newPhone(browser, server, options);
      page.on('pageerror', (error) => crashes.push(String(error.stack)));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },

  async person({ freshPhone, server }, use) {
    await use(async ({ name, path = '/', ...options } = {}) => {
      const [page, api] = await Promise.all([freshPhone(options), server.person(name)]);
      await rememberSession(page, api);
      await page.goto(path);
      return { page, api };
    });
  },
});

/** With `SCREENSHOT_DIR` set, saves the screen in both colour schemes. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(1000);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}

export { expect };
