import { randomBytes } from 'node:crypto';

import { fixedGeocoder } from '../../../dev/fixedGeocoder';
import { createDatabase, databaseUrl, dropDatabase, runSql } from '../../../dev/postgres';
import type { Outside } from '../../../server/src/http/context';
import type { RunningServer } from '../../../server/src/startServer';
import { startMailbox } from './mailbox';

/** A database and a mailbox of a test's own, on which it can start copies of the real server. */
export async function createTestBackend() {
  const name = `ambit_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name).catch((cause) => {
    throw new Error('Tests need PostgreSQL. Start the local one, or set DATABASE_URL.', { cause });
  });
  const mailbox = await startMailbox();
  const env = {
    DATABASE_URL: databaseUrl(name),
    SERVER_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Ambit <sign-in@ambit.test>',
    PORT: '0',
  };
  const servers: RunningServer[] = [];
  const logLines: string[] = [];
  const sql = (text: string, values?: unknown[]) => runSql(env.DATABASE_URL, text, values);

  return {
    env,
    mailbox,
    logLines,
    sql,
    async start(settings = {}, outside: Partial<Outside> = { geocoder: fixedGeocoder }) {
      // Playwright turns a static import into CommonJS, which has no `import.meta`.
      const { startServer } = await import('../../../server/src/startServer');
      const { readSettings } = await import('../../../server/src/settings');
      const log = { write: (line: string) => logLines.push(line) };
      const server = await startServer(readSettings({ ...env, ...settings }), { log, ...outside });
      servers.push(server);
      return server;
    },
    /** Lets time pass for the rows of one table. */
    age: (table: string, interval: string) =>
      sql(`update ${table} set expires_at = expires_at - $1::interval`, [interval]),
    async reset() {
      mailbox.mails.length = 0;
      await sql(
        'delete from sessions; delete from users; delete from mailed_codes; delete from rate_limits; delete from submissions',
      );
    },
    async close() {
      await Promise.all(servers.map((server) => server.close()));
      await Promise.all([mailbox.close(), dropDatabase(name)]);
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;
