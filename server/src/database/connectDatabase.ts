import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { Pool, type PoolConfig, type QueryResult } from 'pg';

import type { Database } from './tables.js';

const CONNECT_TIMEOUT_MS = 5000;

export interface DatabaseConnection {
  db: Database;
  /** The pool that `db` uses. `db.destroy()` closes it. */
  pool: Pool;
}

/** pg's `query_timeout` error has no code. */
const isQueryTimeout = (error: unknown): error is Error =>
  error instanceof Error && error.message === 'Query read timeout';

/** Kysely releases a client without its error, so the pool would reuse one that has timed out. */
async function acquireClient(pool: Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let timeoutError: Error | undefined;
  async function runQuery(text: string, values: unknown[]): Promise<QueryResult> {
    // A transaction's rollback would only wait for a second timeout.
    if (timeoutError) throw timeoutError;
    try {
      return await client.query(text, values);
    } catch (error) {
      if (isQueryTimeout(error)) timeoutError = error;
      throw error;
    }
  }
  // The cast omits the cursor overload of `query`, which needs a dialect with `cursor` set.
  const query = runQuery as unknown as PostgresPoolClient['query'];
  return { query, release: () => client.release(timeoutError) };
}

/** After a silent failover, each idle connection would cost another request a full timeout. */
async function closeIdleConnections(pool: Pool): Promise<void> {
  const closeConnection = async (): Promise<void> => (await pool.connect()).release(true);
  await Promise.allSettled(Array.from({ length: pool.idleCount }, closeConnection));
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
  pool.on('release', (error) => {
    if (isQueryTimeout(error)) void closeIdleConnections(pool);
  });
  const dialect = new PostgresDialect({
    pool: { connect: () => acquireClient(pool), end: () => pool.end() },
  });
  return { pool, db: new Kysely({ dialect }) };
}
