import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { drawTile } from './drawTile';

const TOKEN_SECONDS = 14 * 24 * 3600;
const DEEPEST_LEVEL = 21;
const TILE_PATH = /^\/v1\/2dtiles\/(\d+)\/(\d+)\/(\d+)$/;
const VIEWPORT_PARAMETERS = ['zoom', 'north', 'south', 'east', 'west'];

const STATUSES = {
  forbidden: [403, 'PERMISSION_DENIED'],
  expired: [400, 'INVALID_ARGUMENT'],
  required: [400, 'INVALID_ARGUMENT'],
  badRequest: [400, 'INVALID_ARGUMENT'],
  notFound: [404, 'NOT_FOUND'],
  rateLimitExceeded: [429, 'RESOURCE_EXHAUSTED'],
  quotaExceeded: [403, 'RESOURCE_EXHAUSTED'],
} as const;

export type Reason = keyof typeof STATUSES;

function sendJson(response: ServerResponse, body: object, code = 200): void {
  response.writeHead(code, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Answers with an error in the form that Google documents. */
export function refuse(response: ServerResponse, reason: Reason): void {
  const [code, status] = STATUSES[reason];
  const errors = [{ message: reason, domain: 'global', reason }];
  response.setHeader('Access-Control-Allow-Origin', '*');
  sendJson(response, { error: { code, message: reason, status, errors } }, code);
}

/** Speaks the Map Tiles API's three calls. It takes any key, and only the tokens that it issued. */
export function createTileStandIn(): RequestListener {
  const pixelsByToken = new Map<string, number>();

  async function createSession(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { mapType, language, region, scale } = (await json(request)) as Record<string, string>;
    if (!language || !/^[A-Z]{2}$/.test(region)) return refuse(response, 'required');
    if (mapType !== 'satellite') return refuse(response, 'badRequest');
    const session = randomUUID();
    const pixels = scale === 'scaleFactor2x' ? 512 : 256;
    pixelsByToken.set(session, pixels);
    const expiry = String(Math.floor(Date.now() / 1000) + TOKEN_SECONDS);
    sendJson(response, {
      session,
      expiry,
      tileWidth: pixels,
      tileHeight: pixels,
      imageFormat: 'jpeg',
    });
  }

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();
    if (!searchParams.get('key')) return refuse(response, 'forbidden');
    if (request.method === 'POST' && pathname === '/v1/createSession') {
      return createSession(request, response);
    }

    const pixels = pixelsByToken.get(searchParams.get('session') ?? '');
    if (!pixels) return refuse(response, 'expired');
    if (pathname === '/tile/v1/viewport') {
      if (!VIEWPORT_PARAMETERS.every((name) => searchParams.get(name)))
        return refuse(response, 'required');
      return sendJson(response, {
        copyright: 'Made-up imagery for development',
        maxZoomRects: [{ maxZoom: DEEPEST_LEVEL, north: 90, south: -90, east: 180, west: -180 }],
      });
    }

    const [z, x, y] = TILE_PATH.exec(pathname)?.slice(1).map(Number) ?? [];
    if (!(z <= DEEPEST_LEVEL && Math.max(x, y) < 2 ** z)) return refuse(response, 'notFound');
    const tile = await drawTile([z, x, y], pixels);
    response
      .writeHead(200, { 'Content-Type': 'image/jpeg', 'Cache-Control': 'private, max-age=3600' })
      .end(tile);
  }

  return (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    answer(request, response).catch(() => refuse(response, 'badRequest'));
  };
}

export interface TileStandIn {
  port: number;
  close(): Promise<void>;
}

export async function startTileStandIn(
  address: { host: string; port: number },
  listener: RequestListener = createTileStandIn(),
): Promise<TileStandIn> {
  const server = createServer(listener).listen(address);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
