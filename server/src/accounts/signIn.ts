import { requestCode, signOut, verifyCode } from '@safety/core/accounts/api';
import { DAY, HOUR } from '@safety/core/time';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import { route } from '../http/route';
import { throttle, type Limit } from '../http/throttle';
import { sessionsEnded } from '../live/topics';
import { issueCode, redeemCode } from './codes';
import { readDestination } from './destination';
import { deliverCode, workingChannels } from './senders';
import { openSession } from './sessions';
import { findOrCreateUser } from './users';

const codesPerHour: Limit = { name: 'codes-hourly', max: 5, windowMs: HOUR };
const codesPerDay: Limit = { name: 'codes-daily', max: 15, windowMs: DAY };
/** Generous, because many phones share one network address. */
const codesPerAddress: Limit = { name: 'codes-by-address', max: 1000, windowMs: HOUR };

export function serveSignIn(app: FastifyInstance, context: Context): void {
  const channels = workingChannels(context.config);

  route(app, requestCode, async ({ body, request }) => {
    const destination = readDestination(body);
    if (!channels.includes(destination.channel)) {
      throw new Refusal(422, `${destination.channel}_unavailable`, 'This server cannot send codes that way.');
    }
    await throttle(context, codesPerAddress, request.ip);
    await throttle(context, codesPerHour, destination.address);
    await throttle(context, codesPerDay, destination.address);
    const code = await issueCode(context, destination.address);
    await deliverCode(context, destination, { code, language: body.language ?? 'en' });
  });

  route(app, verifyCode, async ({ body }) => {
    const destination = readDestination(body).address;
    await redeemCode(context, destination, body.code);
    const createdAt = context.now();
    const user = await findOrCreateUser(context.db, {
      destination,
      language: body.language ?? 'en',
      createdAt,
    });
    return { user, token: await openSession(context.db, user.id, createdAt) };
  });

  route(app, signOut, ({ sessionId }) =>
    context.feed.write(async (tx, publish) => {
      await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
      publish.event(sessionsEnded, { sessionIds: [sessionId] });
    }),
  );
}
