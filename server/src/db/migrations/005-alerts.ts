import type { Kysely } from 'kysely';

import { ownedBy, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('alertPrefs')
    .addColumn('userId', 'text', (column) => ownedBy('users')(column).primaryKey())
    .addColumn('pref', 'text', required)
    .addColumn('sinceCursor', 'bigint', required)
    .execute();
}
