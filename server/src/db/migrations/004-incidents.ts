import type { Kysely } from 'kysely';

import { detachedFrom, ownedBy, primary, required } from '../columns';

async function createIncidents(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('incidents')
    .addColumn('id', 'text', primary)
    .addColumn('authorId', 'text', detachedFrom('users'))
    .addColumn('clientId', 'text')
    .addColumn('type', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('cell', 'integer', required)
    .addColumn('region', 'integer', required)
    .addColumn('description', 'text', required)
    .addColumn('occurredAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('confirmCount', 'integer', required)
    .addColumn('dismissCount', 'integer', required)
    .addColumn('flagCount', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('sample', 'smallint', required)
    .addUniqueConstraint('incidentsByAuthor', ['authorId', 'clientId'])
    .execute();
  // These hold every column that a map query filters by, so counting never reads the table.
  const filtered = ['occurredAt', 'type', 'status', 'lat', 'lng', 'id'];
  for (const grid of ['cell', 'region']) {
    await db.schema
      .createIndex(`incidentsBy_${grid}`)
      .on('incidents')
      .columns([grid, ...filtered])
      .execute();
  }
  await db.schema.createIndex('incidentsByTime').on('incidents').column('occurredAt').execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createIncidents(db);
  for (const [table, detail] of [
    ['votes', 'value'],
    ['flags', 'reason'],
  ] as const) {
    await db.schema
      .createTable(table)
      .addColumn('incidentId', 'text', ownedBy('incidents'))
      .addColumn('userId', 'text', ownedBy('users'))
      .addColumn(detail, 'text', required)
      .addColumn('at', 'bigint', required)
      .addPrimaryKeyConstraint(`${table}Key`, ['incidentId', 'userId'])
      .execute();
    await db.schema.createIndex(`${table}ByUser`).on(table).column('userId').execute();
  }
}
