import { emitDeepLink, keychain, removeSystemListeners, visitPage } from './support/nativeSignIn';

import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import { createHash } from 'node:crypto';
import { Linking } from 'react-native';

import { createPhoneAccountServices } from '@/services/account/phoneAccountServices';
import type { BaseServices } from '@/types/services.types';

import { baseServices } from '../support/baseServices';

const USER = { id: 'user-1', email: 'ann@ambit.test' };
const GEOCODE_RESULT = { formattedAddress: 'Hyde Park', lat: 51.5, lng: -0.17, credit: 'Sample' };
const REDIRECT_URI = 'app.ambit.measure://signed-in';

let requests;
let handlers;

axios.defaults.adapter = async (config) => {
  requests.push(config);
  const data = await handlers[config.url!](config);
  return { data, status: 200, statusText: 'OK', headers: {}, config };
};

const createErrorHandler = (code: string, response?) => (config) => {
  throw new AxiosError(code, code, config, null, response);
};
const createStatusHandler = (status: number, error = '') =>
  createErrorHandler(AxiosError.ERR_BAD_RESPONSE, { status, data: { error } });

const getRequests = (path: string) => requests.filter(({ url }) => url === path);
const getAuthorizeParameter = (name: string) =>
  new URL(visitPage.mock.lastCall![0]).searchParams.get(name);
const getRedirectUrl = () => `${REDIRECT_URI}?code=grant&state=${getAuthorizeParameter('state')}`;

function launchApp() {
  removeSystemListeners();
  const services = createPhoneAccountServices(baseServices() as unknown as BaseServices);
  const firstEvent = new Promise((resolve) => services.accounts.watch(resolve));
  return { ...services, firstEvent };
}

async function launchSignedInApp() {
  const app = launchApp();
  await app.accounts.signIn();
  return app;
}

/** Leaves the keychain as it was when the hosted page opened. */
async function killAppDuringSignIn() {
  let snapshot = new Map<string, string>();
  visitPage.mockImplementationOnce(async () => {
    snapshot = new Map(keychain);
    return null;
  });
  await expect(launchApp().accounts.signIn()).rejects.toThrow();
  keychain.clear();
  snapshot.forEach((value, key) => keychain.set(key, value));
}

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();
  visitPage.mockImplementation(async () => getRedirectUrl());
  requests = [];
  handlers = {
    '/health': () => ({ status: 'ok' }),
    '/token': () => ({ access_token: `token-${getRequests('/token').length}`, user: USER }),
    '/session': () => ({ user: USER }),
    '/geocode': () => [GEOCODE_RESULT],
  };
});

describe('signIn', () => {
  test('exchanges the code with the verifier of the PKCE challenge', async () => {
    await launchSignedInApp();
    const { code_verifier, ...body } = JSON.parse(getRequests('/token')[0].data);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    expect(body).toMatchObject({ code: 'grant', redirect_uri: REDIRECT_URI });
    expect(challenge).toBe(getAuthorizeParameter('code_challenge'));
  });

  test('stores the token only in the keychain', async () => {
    await launchSignedInApp();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect([...keychain.values()]).toEqual(['"token-1"']);
    expect(JSON.stringify(entries)).not.toContain('token-1');
  });

  test('rejects as cancelled when the browser is closed', async () => {
    visitPage.mockResolvedValue(null);
    await expect(launchApp().accounts.signIn()).rejects.toMatchObject({ kind: 'cancelled' });
  });

  test('rejects a redirect with a different state', async () => {
    visitPage.mockResolvedValue(`${REDIRECT_URI}?code=grant&state=other`);
    await expect(launchApp().accounts.signIn()).rejects.toMatchObject({ kind: 'rejected' });
    expect(getRequests('/token')).toEqual([]);
  });

  test('exchanges the code once when the link listener also receives the redirect', async () => {
    visitPage.mockImplementation(async () => {
      emitDeepLink(getRedirectUrl());
      return getRedirectUrl();
    });
    const { accounts } = await launchSignedInApp();
    await accounts.validate();
    expect(getRequests('/token')).toHaveLength(1);
  });

  test('completes from a redirect that arrives after the browser closed', async () => {
    visitPage.mockResolvedValue(null);
    const { accounts, firstEvent } = launchApp();
    await expect(accounts.signIn()).rejects.toThrow();
    emitDeepLink(getRedirectUrl());
    expect(await firstEvent).toMatchObject({ type: 'changed', user: USER });
  });
});

describe('after a restart', () => {
  test('the user is restored', async () => {
    await launchSignedInApp();
    expect(await launchApp().accounts.restore()).toMatchObject({ ...USER, mode: 'account' });
  });

  test('validate sends the stored token', async () => {
    await launchSignedInApp();
    expect(await launchApp().accounts.validate()).toBe('ok');
    expect(getRequests('/session')[0].headers.Authorization).toBe('Bearer token-1');
  });

  test('a fresh install ignores a token left in the keychain', async () => {
    await launchSignedInApp();
    await AsyncStorage.clear();
    await launchApp().geocode('park');
    expect(getRequests('/geocode')[0].headers.Authorization).toBe(false);
  });

  test('the initial URL completes an interrupted sign-in', async () => {
    await killAppDuringSignIn();
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(getRedirectUrl());
    expect(await launchApp().firstEvent).toMatchObject({ type: 'changed', user: USER });
  });

  test('signIn reopens the URL of an interrupted sign-in', async () => {
    await killAppDuringSignIn();
    await launchSignedInApp();
    const [[firstUrl], [secondUrl]] = visitPage.mock.calls;
    expect(secondUrl).toBe(firstUrl);
  });
});

describe.each([
  ['a timeout', 'slow', createErrorHandler(AxiosError.ETIMEDOUT)],
  ['a network error', 'unreachable', createErrorHandler(AxiosError.ERR_NETWORK)],
  ['a captive portal', 'unreachable', () => '<h1>Hotel Wi-Fi</h1>'],
  ['status 503', 'unavailable', createStatusHandler(503)],
])('with %s', (_, expectedKind, handler) => {
  let accounts;

  beforeEach(async () => {
    ({ accounts } = await launchSignedInApp());
    handlers = { '/health': handler, '/session': handler };
    visitPage.mockClear();
  });

  test(`signIn rejects as ${expectedKind} before it opens the browser`, async () => {
    await expect(accounts.signIn()).rejects.toMatchObject({ kind: expectedKind });
    expect(visitPage).not.toHaveBeenCalled();
  });

  test('validate returns offline and keeps the user', async () => {
    expect(await accounts.validate()).toBe('offline');
    expect(await accounts.restore()).toMatchObject(USER);
  });

  test('signOut clears the stored session', async () => {
    await accounts.signOut();
    expect(await accounts.restore()).toBeNull();
    expect(keychain.size).toBe(0);
  });
});

describe('with status 401', () => {
  test('validate reports an expired session and keeps the user', async () => {
    const { accounts, firstEvent } = await launchSignedInApp();
    handlers['/session'] = createStatusHandler(401);
    expect(await accounts.validate()).toBe('expired');
    expect(await firstEvent).toEqual({ type: 'lapsed', lapse: 'expired' });
    expect(await accounts.restore()).toMatchObject(USER);
  });

  test('geocode retries without the token', async () => {
    const { geocode } = await launchSignedInApp();
    handlers['/geocode'] = (config) =>
      config.headers.Authorization ? createStatusHandler(401)(config) : [GEOCODE_RESULT];
    expect(await geocode('park')).toEqual([GEOCODE_RESULT]);
  });

  test('a late response for a replaced token emits no event', async () => {
    const { accounts } = await launchSignedInApp();
    const listener = jest.fn();
    accounts.watch(listener);
    handlers['/session'] = async (config) => {
      await accounts.signIn();
      return createStatusHandler(401)(config);
    };
    await accounts.validate();
    expect(listener).not.toHaveBeenCalled();
  });

  test('a deletion on the account page is reported', async () => {
    const { accounts, firstEvent } = await launchSignedInApp();
    handlers['/session'] = createStatusHandler(401, 'account_deleted');
    visitPage.mockResolvedValue(null);
    await accounts.openPage('account');
    expect(visitPage).toHaveBeenLastCalledWith('http://api.ambit.localhost/account?user=user-1');
    expect(await firstEvent).toEqual({ type: 'lapsed', lapse: 'deleted' });
  });
});

describe('getOwnerRelation', () => {
  async function signInAgainAs(user) {
    const { accounts } = await launchSignedInApp();
    await accounts.signOut();
    handlers['/token'] = () => ({ access_token: 'second-token', user });
    await accounts.signIn();
    return accounts;
  }

  test.each([
    ['sameEmail', USER.email],
    ['unrelated', 'bob@ambit.test'],
  ])('is %s for a later account of %s', async (relation, email) => {
    const accounts = await signInAgainAs({ id: 'user-2', email });
    handlers['/accounts/user-1'] = () => ({ exists: false });
    expect(await accounts.getOwnerRelation(USER.id)).toBe(relation);
  });

  test.each([
    ['unattributed', 'was deleted', () => ({ exists: false })],
    ['unrelated', 'still exists', () => ({ exists: true })],
    ['unrelated', 'cannot be checked', createStatusHandler(503)],
  ])('is %s for an owner without a record that %s', async (relation, _, handler) => {
    const { accounts } = await launchSignedInApp();
    handlers['/accounts/user-0'] = handler;
    expect(await accounts.getOwnerRelation('user-0')).toBe(relation);
  });
});
