import { describeError } from '../server/src/describeError';
import { randomToken } from '../server/src/secrets';
import { readSettings } from '../server/src/settings';
import { startServer } from '../server/src/startServer';
import type { Env } from './env';
import { fixedGeocoder } from './fixedGeocoder';
import { reservePort, type Part } from './part';
import { prepareDevDatabase } from './postgres';

const USUAL_PORT = 3000;

function showErrors(line: string): void {
  const { err } = JSON.parse(line) as { err?: { stack: string } };
  if (err) console.error(`Server: ${err.stack}`);
}

const withoutDatabase = (error: unknown): string =>
  [
    `NOT RUNNING, because PostgreSQL can't be reached: ${describeError(error)}`,
    'The trial works, but sign-in and address search do not.',
    'Start PostgreSQL or set DATABASE_URL in .env, then run this again.',
  ].join('\n');

export async function startDevServer(env: Env, host: string, appUrl: string): Promise<Part> {
  const port = env.PORT ?? String(await reservePort(USUAL_PORT));
  const settings = { API_URL: `http://${host}:${port}` };

  let databaseUrl: string;
  try {
    databaseUrl = await prepareDevDatabase();
  } catch (error) {
    return { settings, report: { Server: withoutDatabase(error) } };
  }

  const server = await startServer(
    readSettings({
      SERVER_SECRET: randomToken(),
      MAIL_FROM: 'Ambit <sign-in@ambit.test>',
      ...env,
      DATABASE_URL: databaseUrl,
      HOST: host,
      PORT: port,
      WEB_ORIGINS: `${appUrl},${appUrl.replace('localhost', '127.0.0.1')}`,
      REDIRECT_URIS: undefined,
    }),
    { log: { write: showErrors }, ...(!env.NOMINATIM_URL && { geocoder: fixedGeocoder }) },
  );
  const search = env.NOMINATIM_URL ?? 'A fixed list. Try "10 Downing St" or "London".';
  return { settings, report: { Server: server.url, Search: search }, stop: server.close };
}
