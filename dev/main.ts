// Starts everything that the app needs. For a phone: npm run dev -- --host <this computer's address>
import { parseArgs } from 'node:util';

import { describeError } from '../server/src/describeError';
import { startDevServer } from './devServer';
import { readEnv, type Env } from './env';
import { startExpo } from './expoServer';
import { startMailCatcher } from './mailCatcher';
import { reservePort, LOOPBACK, type Part } from './part';
import { startTileStandIn } from './tiles/tileStandIn';

const USUAL_APP_PORT = 8081;
const USUAL_TILES_PORT = 3200;
const TILE_KEYS = ['WEB', 'IOS', 'ANDROID'].map((platform) => `GOOGLE_TILES_KEY_${platform}`);
const LABEL_WIDTH = 10;

async function startTiles(env: Env, host: string): Promise<Part> {
  if (env.GOOGLE_TILES_URL || TILE_KEYS.some((name) => env[name])) {
    return { report: { Map: env.GOOGLE_TILES_URL ?? "Google's satellite tiles" } };
  }
  const { port, close } = await startTileStandIn({
    host,
    port: await reservePort(USUAL_TILES_PORT),
  });
  const url = `http://${host}:${port}`;
  const keys = Object.fromEntries(TILE_KEYS.map((name) => [name, 'stand-in']));
  return {
    settings: { GOOGLE_TILES_URL: url, ...keys },
    report: { Map: `${url} (a made-up neighbourhood, since no Google key is set)` },
    stop: close,
  };
}

function show(parts: Part[]): void {
  const lines = parts
    .flatMap(({ report }) => Object.entries(report))
    .map(([label, text]) => `  ${label}`.padEnd(LABEL_WIDTH) + text)
    .map((line) => line.replaceAll('\n', `\n${' '.repeat(LABEL_WIDTH)}`));
  console.log(['', 'Ambit is running. Ctrl+C stops everything.', ...lines, ''].join('\n'));
}

async function main(): Promise<number> {
  const { host = LOOPBACK } = parseArgs({ options: { host: { type: 'string' } } }).values;
  const appUrl = `http://localhost:${await reservePort(USUAL_APP_PORT)}`;

  const env = readEnv();
  const parts: Part[] = [{ report: { App: appUrl } }];
  const add = (part: Part): void => {
    parts.push(part);
    Object.assign(env, part.settings);
  };

  if (env.API_URL) {
    add({ report: { Server: env.API_URL } });
  } else {
    if (!env.SMTP_URL) add(await startMailCatcher());
    add(await startDevServer(env, host, appUrl));
  }
  add(await startTiles(env, host));

  const expo = startExpo(env, appUrl, host);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(signal, expo.stop);
  const hasStarted = await expo.whenReady();
  if (hasStarted) show(parts);

  const code = await expo.exitCode;
  await Promise.all(parts.map(({ stop }) => stop?.()));
  if (hasStarted) return code;
  throw new Error(
    `Ambit is NOT running: Expo ended before it served ${appUrl}. If that port was taken, run this again.`,
  );
}

main().then(process.exit, (error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
