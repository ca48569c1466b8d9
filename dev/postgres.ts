import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

import { readEnv } from './env';

const LOCAL_POSTGRES = 'postgres://127.0.0.1:5432';
const MAINTENANCE_DATABASE = 'postgres';
const DEV_DATABASE = 'ambit_dev';
const NO_SUCH_DATABASE = '3D000';

function configuredUrl(): URL {
  const env = readEnv();
  const url = new URL(env.DATABASE_URL ?? LOCAL_POSTGRES);
  url.username ||= env.PGUSER ?? userInfo().username;
  return url;
}

/** The address of a database on the PostgreSQL at `DATABASE_URL`, or on the local one. */
export function databaseUrl(name: string): string {
  const url = configuredUrl();
  url.pathname = name;
  return url.href;
}

export async function runSql(
  connectionString: string,
  text: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await runSql(databaseUrl(MAINTENANCE_DATABASE), `create database ${escapeIdentifier(name)}`);
}

export async function dropDatabase(name: string): Promise<void> {
  const statement = `drop database ${escapeIdentifier(name)} with (force)`;
  await runSql(databaseUrl(MAINTENANCE_DATABASE), statement);
}

/** Creates the development database if it is missing, and gives its address. */
export async function prepareDevDatabase(): Promise<string> {
  const named = decodeURI(configuredUrl().pathname.slice(1));
  const name = named && named !== MAINTENANCE_DATABASE ? named : DEV_DATABASE;
  await runSql(databaseUrl(name), 'select').catch((error: unknown) => {
    if (error instanceof DatabaseError && error.code === NO_SUCH_DATABASE) {
      return createDatabase(name);
    }
    throw error;
  });
  return databaseUrl(name);
}
