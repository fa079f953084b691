import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSession } from '../accounts/sessions';
import { findOrCreateUser } from '../accounts/users';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { openContext } from '../context';
import { jobs } from '../features';
import { TestClient } from './client';
import { createTestDatabase } from './database';
import type { TestSocket } from './socket';

export interface TestServerOptions {
  /** Settings. With `DATA_DIR` the SQLite database is a file there, and outlives the server. */
  env?: Record<string, string | undefined>;
  /** Where the server's clock starts. It keeps running. */
  startAt?: string;
  webFolder?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process, on a database of its own. */
export async function startTestServer({ env = {}, startAt, webFolder }: TestServerOptions = {}) {
  const scratch = await mkdtemp(join(tmpdir(), 'safety-test-'));
  const database = 'DATABASE_URL' in env ? undefined : await createTestDatabase();
  const config = readConfig({
    PORT: '0',
    DATA_DIR: scratch,
    DATABASE_URL: database?.url,
    LOG_LEVEL: 'info',
    ...env,
  });
  const printed: string[] = [];
  const logged: string[] = [];
  let clockOffset = startAt ? Date.parse(startAt) - Date.now() : 0;
  const context = await openContext(config, {
    now: () => Date.now() + clockOffset,
    print: (line) => printed.push(line),
    logDestination: { write: (line) => logged.push(line) },
    inMemory: !env.DATA_DIR,
  });
  const app = await buildApp(context, webFolder);
  const url = await app.listen({ port: config.PORT, host: '127.0.0.1' });

  return {
    url,
    app,
    context,
    printed,
    logged,
    anonymous: new TestClient(url),

    advanceClock(ms: number): void {
      clockOffset += ms;
    },

    /** The newest code that the server printed. */
    lastCode(): string | undefined {
      return printed.findLast((line) => line.startsWith('sign-in code'))?.slice(-6);
    },

    /** A signed-in person, without the round trip of a code. */
    async person(displayName = '', destination = `${randomUUID()}@example.org`): Promise<TestClient> {
      const user = await findOrCreateUser(context.db, {
        destination,
        language: 'en',
        createdAt: context.now(),
      });
      const client = new TestClient(url, await openSession(context.db, user.id, context.now()), user.id);
      if (displayName) await client.patch('/me', { displayName });
      return client;
    },

    /** Resolves when the sockets have everything committed so far: the way to show that nothing came. */
    async settle(...sockets: TestSocket[]): Promise<void> {
      await context.feed.drain();
      await Promise.all(sockets.map((socket) => socket.request({ type: 'ping' })));
    },

    async runJobs(): Promise<void> {
      for (const job of jobs) await job.run(context);
    },

    async stop(): Promise<void> {
      for (const socket of app.websocketServer.clients) socket.terminate();
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await context.close();
      await database?.drop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
