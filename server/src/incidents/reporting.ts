import { createIncident, deleteIncident } from '@safety/core/incidents/api';
import { hasContactDetails } from '@safety/core/incidents/contactDetails';
import { DAY, HOUR, serverTime } from '@safety/core/time';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { lockRow } from '../db/lock';
import type { Tx } from '../db/schema';
import { notFound, Refusal, signedOut } from '../http/errors';
import { route } from '../http/route';
import { lockIncident, markDeleted } from './changes';
import { areaTopic, incidentReported } from './events';
import { canSee, newRow, selectOwn, toIncident, toPublic } from './rows';

const REPORTS_PER_HOUR = 5;
/** A phone time older than this comes from a broken clock. */
const MAX_LATENESS = 90 * DAY;

async function enforceHourlyLimit(tx: Tx, userId: string, now: number): Promise<void> {
  const recent = await tx
    .selectFrom('incidents')
    .select('createdAt')
    .where('authorId', '=', userId)
    .where('createdAt', '>', now - HOUR)
    .orderBy('createdAt', 'desc')
    .execute();
  const blocking = recent[REPORTS_PER_HOUR - 1];
  if (!blocking) return;
  const message = `You can send ${REPORTS_PER_HOUR} reports an hour. Try again later.`;
  throw new Refusal(429, 'report_limit', message, blocking.createdAt + HOUR - now);
}

export function serveReporting(app: FastifyInstance, context: Context): void {
  route(app, createIncident, async ({ body, userId, reply }) => {
    const { clientId, type, lat, lng, description = '' } = body;
    const now = context.now();
    const occurredAt = Math.max(
      now - MAX_LATENESS,
      serverTime({ at: body.occurredAt, sentAt: body.sentAt }, now),
    );
    if (hasContactDetails(description)) {
      throw new Refusal(422, 'contact_details', 'Leave out phone numbers and e-mail addresses.');
    }
    return context.feed.write(async (tx, publish) => {
      // The lock makes one author's parallel requests count, and find, each other.
      if (!(await lockRow(tx, 'users', userId))) throw signedOut();
      const earlier = await selectOwn(tx, userId).where('clientId', '=', clientId).executeTakeFirst();
      if (earlier) {
        reply.code(200);
        return toIncident(earlier, userId);
      }
      await enforceHourlyLimit(tx, userId, now);
      const row = newRow({ authorId: userId, clientId, type, lat, lng, description, occurredAt }, now);
      await tx.insertInto('incidents').values(row).execute();
      const labels = { topic: areaTopic(row), subject: row.id, actorId: userId };
      publish.event(incidentReported, { incident: toPublic(row), authorId: userId }, labels);
      return toIncident({ ...row, myVote: null, flaggedAt: null }, userId);
    });
  });

  route(app, deleteIncident, ({ params, userId }) =>
    context.feed.write(async (tx, publish) => {
      const row = await lockIncident(tx, params.id);
      if (row?.authorId === userId) {
        if (row.status !== 'deleted') await markDeleted(tx, publish, row);
        return;
      }
      if (!row || !canSee(row, userId)) throw notFound();
      throw new Refusal(403, 'not_your_report', 'Only its author can delete a report.');
    }),
  );
}
