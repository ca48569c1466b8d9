import { Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';

import type { Database } from './tables.js';

const CONNECT_TIMEOUT_MS = 5000;

export interface DatabaseConnection {
  db: Database;
  /** The pool that `db` uses. `db.destroy()` closes it. */
  pool: Pool;
}

export function connectDatabase(connectionString: string, config?: PoolConfig): DatabaseConnection {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  // An unhandled `error` event exits the process. The query rejects anyway, and the pool reconnects.
  const ignoreError = (): void => {};
  pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  return { pool, db: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}
