import type { LaunchOptions } from '@playwright/test';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import which from 'which';

import { readEnv } from '../../../dev/env';

/** The test build knows only these names. Each browser maps them to its own loopback ports. */
export const ORIGINS = {
  app: 'http://app.ambit.localhost',
  api: 'http://api.ambit.localhost',
  tiles: 'http://tiles.ambit.localhost',
} as const;

export const TEST_TILE_KEY = 'test-tile-key';
export const TEST_BUILD = '.cache/test-web';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  serviceWorkers: 'block',
} as const;

export type Ports = Record<keyof typeof ORIGINS, number>;

export async function listen(handler?: RequestListener, port = 0): Promise<Server> {
  const server = createServer(handler).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

export async function shutDown(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

export async function freePorts(): Promise<Ports> {
  const servers = await Promise.all([listen(), listen(), listen()]);
  const [app, api, tiles] = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(shutDown));
  return { app, api, tiles };
}

export const serveApp = (port: number): Promise<Server> =>
  listen(sirv(TEST_BUILD, { single: true, etag: true }), port);

export function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    readEnv().CHROMIUM_PATH ||
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** A Chromium that can reach the three test hosts and nothing else. */
export function chromiumOptions(ports: Ports): LaunchOptions {
  const rules = Object.entries(ports).map(
    ([name, port]) => `MAP ${name}.ambit.localhost 127.0.0.1:${port}`,
  );
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${rules.join(', ')}, MAP * ~NOTFOUND`],
  };
}
