import { randomUUID } from 'node:crypto';

import type { User } from '@safety/core/accounts/api';
import type { Language } from '@safety/core/languages';
import { toIso } from '@safety/core/time';

import type { Db, Tables } from '../db/schema';

export function toUser({ id, displayName, language, drivingDetection, createdAt }: Tables['users']): User {
  return { id, displayName, language, drivingDetection: drivingDetection === 1, createdAt: toIso(createdAt) };
}

export async function findOrCreateUser(
  db: Db,
  person: { destination: string; language: Language; createdAt: number },
): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({ ...person, id: randomUUID(), displayName: '', drivingDetection: 0 })
    .onConflict((conflict) => conflict.column('destination').doUpdateSet({ destination: person.destination }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}
