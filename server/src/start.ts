import { existsSync } from 'node:fs';

import { workingChannels } from './accounts/senders';
import { buildApp } from './app';
import { OperatorError, type Config } from './config';
import { openContext } from './context';
import { jobs } from './features';
import { scheduleJobs } from './jobs';

/** Listens until SIGINT or SIGTERM, then finishes the requests in flight. */
export async function startServer(config: Config, webFolder?: string): Promise<void> {
  if (workingChannels(config).length === 0) {
    throw new OperatorError('SMTP_URL or SMPP_URL is needed: a public server never prints sign-in codes.');
  }
  if (webFolder && !existsSync(webFolder)) throw new OperatorError(`No browser build in ${webFolder}.`);

  const context = await openContext(config);
  const app = await buildApp(context, webFolder);
  const address = await app.listen({ port: config.PORT, host: config.HOST, backlog: 8192 });
  const stopJobs = scheduleJobs(context, jobs);
  context.print(`Neighborhood Safety Alert is running at ${address}`);

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await app.close();
  await stopJobs();
  await context.close();
}
