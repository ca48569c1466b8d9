import getPort, { portNumbers } from 'get-port';
import { once } from 'node:events';
import { createServer } from 'node:net';

import type { Env } from './env';

export const LOOPBACK = '127.0.0.1';

/** Something that `npm run dev` has started. */
export interface Part {
  /** How the parts after it find it. */
  settings?: Env;
  /** Labelled lines for the developer. */
  report: Record<string, string>;
  stop?(): Promise<unknown>;
}

const PORT_RANGE = 100;
const LOCK_PORT_OFFSET = 20_000;

/** Expo binds its port seconds after it is chosen, so each run listens on a second port as a lock. */
async function lockPort(port: number): Promise<boolean> {
  const lock = createServer()
    .listen(port + LOCK_PORT_OFFSET, LOOPBACK)
    .unref();
  return once(lock, 'listening').then(
    () => true,
    () => false,
  );
}

/** Counting up gives the same port next time, and a browser keeps its projects by port. */
export async function reservePort(defaultPort: number): Promise<number> {
  for (const port of portNumbers(defaultPort, defaultPort + PORT_RANGE)) {
    if ((await lockPort(port)) && (await getPort({ port })) === port) return port;
  }
  throw new Error(`No port is free from ${defaultPort} to ${defaultPort + PORT_RANGE}`);
}
