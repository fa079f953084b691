import { SECOND } from '@safety/core/time';

import type { Context } from './context';

/** A job does whatever is due when it runs, so downtime only delays it and a repeat is harmless. */
export interface Job {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

const CHECK_INTERVAL = 15 * SECOND;

/** Moves the job's due time on. Of several nodes that try at once, one succeeds. */
async function claim({ db, now }: Context, job: Job): Promise<boolean> {
  const dueAt = now() + job.everyMs;
  const claimed = await db
    .insertInto('jobs')
    .values({ name: job.name, dueAt })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ dueAt }).where('jobs.dueAt', '<=', now()))
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function runDueJobs(context: Context, jobs: readonly Job[]): Promise<void> {
  for (const job of jobs) {
    try {
      if (await claim(context, job)) await job.run(context);
    } catch (err) {
      context.log.error({ err, job: job.name }, 'job failed');
    }
  }
}

/** Returns the way to stop, which waits for a job in progress. */
export function scheduleJobs(context: Context, jobs: readonly Job[]): () => Promise<void> {
  let running: Promise<void> | undefined;
  const check = () => {
    running ??= runDueJobs(context, jobs).finally(() => (running = undefined));
  };
  const timer = setInterval(check, CHECK_INTERVAL);
  check();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
