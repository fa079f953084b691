import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import pg from 'pg';

import type { Config } from '../config';
import type { Log } from '../log';
import type { Db } from './schema';

export const SQLITE_FILE = 'safety.sqlite';
const MAX_CACHED_STATEMENTS = 500;

/** A deferred transaction fails, instead of waiting, when another process wrote after it first read. */
class WaitingSqliteDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Kysely prepares every query anew, which costs more than running a short one. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => sqlite.close(),
    prepare(sql) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: 10_000 });
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode the default syncs only at checkpoints, so a power cut would lose acknowledged writes.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = FAST');
  sqlite.pragma('cache_size = -65536');
  const config = { database: withStatementCache(sqlite) };
  return Object.assign(new SqliteDialect(config), { createDriver: () => new WaitingSqliteDriver(config) });
}

function postgresDialect(connectionString: string, log: Log): Dialect {
  // Times and counts fit a double; pg would return them as strings.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // Without listeners, a database restart would end the process. The query in flight still rejects.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  return new PostgresDialect({ pool });
}

export function openDatabase(config: Config, log: Log, inMemory = false): Db {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = config.DATABASE_URL
    ? postgresDialect(config.DATABASE_URL, log)
    : sqliteDialect(inMemory ? ':memory:' : join(config.DATA_DIR, SQLITE_FILE));
  return new Kysely({ dialect });
}
