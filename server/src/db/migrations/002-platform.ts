import { sql, type Kysely } from 'kysely';

import { primary, required } from '../columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('feed')
    .addColumn('cursor', 'bigint', primary)
    .addColumn('at', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('topic', 'text')
    .addColumn('subject', 'text')
    .addColumn('actorId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('payload', 'text', required)
    .execute();
  await db.schema.createIndex('feedByTopic').on('feed').columns(['topic', 'cursor']).execute();
  for (const column of ['subject', 'actorId', 'at']) {
    await db.schema.createIndex(`feedBy_${column}`).on('feed').column(column).execute();
  }

  await db.schema
    .createTable('counters')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'bigint', required)
    .execute();
  await sql`insert into counters (name, value) values ('feed', 0)`.execute(db);

  await db.schema
    .createTable('throttles')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('jobs')
    .addColumn('name', 'text', primary)
    .addColumn('dueAt', 'bigint', required)
    .execute();
}
