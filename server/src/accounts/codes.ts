import { randomInt, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { CODE_LENGTH } from '@safety/core/accounts/api';
import { MINUTE } from '@safety/core/time';

import type { Context } from '../context';
import { Refusal } from '../http/errors';
import type { Job } from '../jobs';

const CODE_LIFETIME = 10 * MINUTE;
const MAX_TRIES = 5;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** There are only a million codes, so the hash must be slow to outlast one in a leaked table. */
async function hashCode(code: string, destination: string): Promise<string> {
  return (await deriveKey(code, destination, 32)).toString('base64url');
}

/** Earlier codes stay valid: on a weak signal the first message often arrives after a resend. */
export async function issueCode({ db, now }: Context, destination: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = await hashCode(code, destination);
  await db
    .insertInto('signInCodes')
    .values({ id: randomUUID(), destination, codeHash, tries: 0, expiresAt: now() + CODE_LIFETIME })
    .execute();
  return code;
}

/** Each try counts against every open code before it is compared, so parallel guesses gain nothing. */
export async function redeemCode({ db, now }: Context, destination: string, code: string): Promise<void> {
  const open = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('destination', '=', destination)
    .where('expiresAt', '>', now())
    .where('tries', '<', MAX_TRIES)
    .returning(['id', 'codeHash'])
    .execute();
  const expired = new Refusal(422, 'code_expired', 'That code is no longer valid. Ask for a new one.');
  if (open.length === 0) throw expired;

  const codeHash = await hashCode(code, destination);
  const match = open.find((candidate) => candidate.codeHash === codeHash);
  if (!match) throw new Refusal(422, 'code_wrong', 'That code is not right.');

  const spent = await db
    .deleteFrom('signInCodes')
    .where('destination', '=', destination)
    .returning('id')
    .execute();
  if (!spent.some(({ id }) => id === match.id)) throw expired;
}

export const forgetExpiredCodes: Job = {
  name: 'forget-expired-codes',
  everyMs: 10 * MINUTE,
  async run({ db, now }) {
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', now()).execute();
  },
};
