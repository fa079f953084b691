import { createHash, randomBytes } from 'node:crypto';

import type { Db } from '../db/schema';

export interface Session {
  userId: string;
  sessionId: string;
}

const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** Returns the token, of which only the hash is kept. */
export async function openSession(db: Db, userId: string, createdAt: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: hashToken(token), userId, createdAt })
    .execute();
  return token;
}

export async function findSession(db: Db, token: string): Promise<Session | null> {
  const sessionId = hashToken(token);
  const row = await db.selectFrom('sessions').select('userId').where('id', '=', sessionId).executeTakeFirst();
  return row ? { userId: row.userId, sessionId } : null;
}
