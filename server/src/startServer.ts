import { sql } from 'kysely';

import { createAccountStore } from './accounts/accountStore.js';
import { createMailedCodes } from './accounts/mailedCodes.js';
import { createSessions } from './accounts/sessions.js';
import { connectDatabase } from './database/connectDatabase.js';
import { migrate } from './database/migrate.js';
import { removeExpired } from './database/removeExpired.js';
import { createNominatim } from './geocoding/nominatim.js';
import type { Outside } from './http/context.js';
import { createApp } from './http/createApp.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createSubmissions } from './pages/submissions.js';
import { createRateLimits } from './rateLimits.js';
import { createHasher } from './secrets.js';
import type { ServerSettings } from './settings.js';

// The lifetime moves connections off a former primary that still answers.
const POOL = { query_timeout: 8000, maxLifetimeSeconds: 60 };
const SWEEP_EVERY_MS = 10 * 60 * 1000;

export interface RunningServer {
  url: string;
  /** Lets requests in progress finish. */
  close(): Promise<void>;
}

/** Migrates and listens. An outside service that is not handed in is the one named in settings. */
export async function startServer(
  settings: ServerSettings,
  {
    mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    geocoder = settings.NOMINATIM_URL ? createNominatim(settings.NOMINATIM_URL) : null,
    log = process.stdout,
  }: Partial<Outside> = {},
): Promise<RunningServer> {
  await migrate(settings.DATABASE_URL);
  const { db, pool } = connectDatabase(settings.DATABASE_URL, POOL);
  const hash = createHasher(settings.SERVER_SECRET);
  const limits = createRateLimits(db, hash);
  const app = createApp({
    settings,
    mailer,
    geocoder,
    log,
    limits,
    hash,
    submissions: createSubmissions(db, hash),
    accounts: createAccountStore(db, hash),
    sessions: createSessions({ db, pool }),
    codes: createMailedCodes(db, hash, limits),
    pingDatabase: () => sql`select 1`.execute(db),
  });

  const sweep = (): Promise<void> => removeExpired(db).catch((error) => app.log.error(error));
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS).unref();
  app.addHook('onReady', sweep).addHook('onClose', async () => {
    clearInterval(sweeper);
    await db.destroy();
  });

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return { url, close: () => app.close() };
}
