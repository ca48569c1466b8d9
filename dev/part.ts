import getPort, { portNumbers } from 'get-port';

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

/** Counting up gives the same port next time, and a browser keeps its projects by port. */
export const freePort = (usual: number): Promise<number> =>
  getPort({ port: portNumbers(usual, usual + 100) });
