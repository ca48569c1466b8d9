import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { array, boolean, number, object, string, type Schema } from 'yup';

import { BackendFailure, failureKindOf } from '@/core/account/BackendFailure';
import type { GeocodedPlace, User } from '@/types/account.types';

import { bearer } from './backendClient';

export const CLIENT_ID = 'ambit';

type Identity = Pick<User, 'id' | 'email'>;

interface Grant {
  code: string;
  code_verifier: string;
  redirect_uri: string;
}

export interface BackendApi {
  addressOf(path: string, params?: object): string;
  checkHealth(): Promise<unknown>;
  redeem(grant: Grant): Promise<{ access_token: string; user: Identity }>;
  identify(): Promise<{ user: Identity }>;
  lookUpAccount(id: string): Promise<{ exists: boolean }>;
  revoke(token: string): Promise<unknown>;
  geocode(q: string): Promise<GeocodedPlace[]>;
}

const text = string().required();
const user = object({ id: text, email: text }).required();
const HEALTH = object({ status: text }).required();
const TOKEN = object({ access_token: text, user }).required();
const SESSION = object({ user }).required();
const ACCOUNT = object({ exists: boolean().required() }).required();
const PLACES = array(
  object({
    formattedAddress: text,
    lat: number().required(),
    lng: number().required(),
    credit: text,
  }),
).required();

/** A hotel's Wi-Fi answers every address with its own page, so a 200 alone proves nothing. */
async function read<Body>(shape: Schema<Body>, reply: Promise<AxiosResponse>): Promise<Body> {
  const { data } = await reply;
  if (!shape.isValidSync(data, { strict: true })) throw new BackendFailure('unreachable');
  return data;
}

type Credentials = Pick<AxiosRequestConfig, 'headers'>;

const using = (token: string | null): Credentials => ({
  headers: { Authorization: bearer(token) },
});

export function createBackendApi(client: AxiosInstance): BackendApi {
  const search = (q: string, credentials?: Credentials): Promise<GeocodedPlace[]> =>
    read(PLACES, client.get('/geocode', { ...credentials, params: { q } }));

  return {
    addressOf: (url, params) => client.getUri({ url, params }),
    checkHealth: () => read(HEALTH, client.get('/health', using(null))),
    redeem(grant) {
      const body = { ...grant, grant_type: 'authorization_code', client_id: CLIENT_ID };
      return read(TOKEN, client.post('/token', body, using(null)));
    },
    identify: () => read(SESSION, client.get('/session')),
    lookUpAccount: (id) => read(ACCOUNT, client.get(`/accounts/${encodeURIComponent(id)}`)),
    revoke: (token) => client.delete('/session', using(token)),
    geocode: (q) =>
      search(q).catch((error: unknown) => {
        // Search needs no account, so it carries on while the user is asked to sign in again.
        if (failureKindOf(error) === 'unauthorized') return search(q, using(null));
        throw error;
      }),
  };
}
