import { Migrator, type Migration } from 'kysely';

import * as accounts from './migrations/001-accounts';
import * as platform from './migrations/002-platform';
import * as incidents from './migrations/004-incidents';
import * as alerts from './migrations/005-alerts';
import type { Db } from './schema';

/** A released migration never changes; add a new one. */
const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-platform': platform,
  '004-incidents': incidents,
  '005-alerts': alerts,
};

/** On PostgreSQL, Kysely holds a lock meanwhile, so nodes that start together migrate once. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
