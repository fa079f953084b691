import { sql } from 'kysely';

import type { Tx } from './schema';

/**
 * Makes other transactions that lock the same row wait for this one, on every node. SQLite has no
 * `for update`, so this writes a column to itself. False means that the row is gone.
 */
export async function lockRow(tx: Tx, table: string, id: string, column = 'createdAt'): Promise<boolean> {
  const name = sql.ref(column);
  const { numAffectedRows } =
    await sql`update ${sql.table(table)} set ${name} = ${name} where id = ${id}`.execute(tx);
  return Boolean(numAffectedRows);
}
