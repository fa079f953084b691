import { createHash } from 'node:crypto';

import { MINUTE } from '@safety/core/time';

import type { Context } from '../context';
import type { Job } from '../jobs';
import { tooManyRequests } from './errors';

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

/**
 * Counts one use against a limit that all nodes share, and throws a 429 past it. Call it outside any
 * transaction: a try that fails must still count.
 */
export async function throttle({ db, now }: Context, limit: Limit, who: string): Promise<void> {
  const key = createHash('sha256').update(`${limit.name}:${who}`).digest('base64url');
  const at = now();
  const { count, resetsAt } = await db
    .insertInto('throttles')
    .values({ key, count: 1, resetsAt: at + limit.windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => {
        const whileOpen = () => eb.case().when('throttles.resetsAt', '>', at);
        return {
          count: whileOpen()
            .then(eb('throttles.count', '+', 1))
            .else(1)
            .end(),
          resetsAt: whileOpen().then(eb.ref('throttles.resetsAt')).else(eb.ref('excluded.resetsAt')).end(),
        };
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > limit.max) throw tooManyRequests(resetsAt - at);
}

export const forgetOldThrottles: Job = {
  name: 'forget-old-throttles',
  everyMs: 10 * MINUTE,
  async run({ db, now }) {
    await db.deleteFrom('throttles').where('resetsAt', '<=', now()).execute();
  },
};
