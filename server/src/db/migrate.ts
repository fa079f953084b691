import { Migrator, type Migration } from 'kysely';

import * as accounts from './migrations/001-accounts';
import * as platform from './migrations/002-platform';
import * as media from './migrations/003-media';
import * as incidents from './migrations/004-incidents';
import * as alerts from './migrations/005-alerts';
import * as circles from './migrations/006-circles';
import * as chat from './migrations/007-chat';
import * as driving from './migrations/008-driving';
import * as evidence from './migrations/009-evidence';
import * as openData from './migrations/010-openData';
import type { Db } from './schema';

/** A released migration never changes; add a new one. */
const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-platform': platform,
  '003-media': media,
  '004-incidents': incidents,
  '005-alerts': alerts,
  '006-circles': circles,
  '007-chat': chat,
  '008-driving': driving,
  '009-evidence': evidence,
  '010-openData': openData,
};

/** On PostgreSQL, Kysely holds a lock meanwhile, so nodes that start together migrate once. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
