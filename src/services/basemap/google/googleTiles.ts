import { isAxiosError } from 'axios';

import { ImageryFailure } from '@/core/basemap/ImageryFailure';
import { boundsHold, DEEPEST_TILE_LEVEL, tileAtCenter } from '@/core/basemap/mapArea';
import type { Bounds, ImageryProblem, TileSource } from '@/types/basemap.types';
import type { LatLng } from '@/types/geometry.types';

import { createTileClient } from '../tileClient';

const RENEW_EARLY_MS = 3_600_000;

export interface GoogleTileOptions {
  url: string;
  key: string;
  /** What tells Google which app a restricted key is used by. */
  headers?: Record<string, string>;
  language: string;
  region: string;
  highDpi: boolean;
  now(): Date;
}

interface Token {
  session: string;
  /** Seconds since 1970, as text. */
  expiry: string;
}

interface Coverage {
  copyright?: string;
  maxZoomRects?: (Bounds & { maxZoom: number })[];
}

type Credentials = { session: string; key: string };

function diagnose(error: unknown): ImageryProblem | 'noSuchTile' {
  if (error instanceof ImageryFailure) return error.problem;
  if (!isAxiosError<{ error?: { errors?: { reason?: string }[] } }>(error) || !error.response) {
    return 'unreachable';
  }
  const { status, data } = error.response;
  const reason = data?.error?.errors?.[0]?.reason;
  if (reason === 'quotaExceeded' || reason === 'rateLimitExceeded' || status === 429)
    return 'limited';
  if (reason === 'notFound' || reason === 'invalid' || status === 404) return 'noSuchTile';
  return reason === 'expired' || [400, 401, 403].includes(status) ? 'refused' : 'unreachable';
}

function deepestLevelAt(center: LatLng, { maxZoomRects = [] }: Coverage): number {
  const levels = maxZoomRects
    .filter((rect) => boundsHold(rect, center))
    .map(({ maxZoom }) => maxZoom);
  return levels.length > 0 ? Math.max(...levels) : DEEPEST_TILE_LEVEL;
}

/** Satellite tiles from Google's Map Tiles API. */
export function createGoogleTiles(options: GoogleTileOptions): TileSource {
  const { url, key, headers, language, region, highDpi, now } = options;
  const client = createTileClient({ baseURL: url, headers });
  let token: Token | undefined;

  async function renewToken(): Promise<Token> {
    const density = highDpi && { scale: 'scaleFactor2x', highDpi };
    const wanted = { mapType: 'satellite', language, region, ...density };
    const { data } = await client.post<Token>('/v1/createSession', wanted, { params: { key } });
    if (!data.session) throw new Error('The reply holds no token');
    return (token = data);
  }

  async function withToken<Result>(
    call: (credentials: Credentials) => Promise<Result>,
  ): Promise<Result> {
    if (token && Number(token.expiry) * 1000 - now().getTime() > RENEW_EARLY_MS) {
      try {
        return await call({ session: token.session, key });
      } catch (error) {
        // Only a new token can tell a lapsed token from a refused key.
        if (diagnose(error) !== 'refused') throw error;
        token = undefined;
      }
    }
    return call({ session: (await renewToken()).session, key });
  }

  async function ask<Result>(call: (credentials: Credentials) => Promise<Result>): Promise<Result> {
    if (key === '') throw new ImageryFailure('unkeyed');
    return withToken(call).catch((error: unknown) => {
      const problem = diagnose(error);
      throw new ImageryFailure(problem === 'noSuchTile' ? 'unreachable' : problem);
    });
  }

  return {
    describe: ({ bounds, center, level }) =>
      ask(async (credentials) => {
        const params = { ...credentials, ...bounds, zoom: level };
        const { data } = await client.get<Coverage>('/tile/v1/viewport', { params });
        return {
          tileUrl: client.getUri({ url: '/v1/2dtiles/{z}/{x}/{y}', params: credentials }),
          deepestLevel: deepestLevelAt(center, data),
          provider: 'Google Maps',
          credit: data.copyright ?? '',
        };
      }),
    probe: (area) =>
      ask(async (params) => {
        const { x, y } = tileAtCenter(area);
        await client
          .get(`/v1/2dtiles/${area.level}/${x}/${y}`, { params })
          .catch((error: unknown) => {
            if (diagnose(error) !== 'noSuchTile') throw error;
          });
      }),
  };
}
