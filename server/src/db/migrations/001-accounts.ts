import type { Kysely } from 'kysely';

import { ownedBy, primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('destination', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('drivingDetection', 'smallint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primary)
    .addColumn('destination', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('codesByDestination').on('signInCodes').column('destination').execute();
}
