import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach } from 'node:test';

import { createTestBackend, type TestBackend } from './testBackend';

export const REDIRECT = 'app.ambit.measure://signed-in';
export const WEB_ORIGIN = 'https://app.ambit.test';
export const ANN = 'ann@ambit.test';

// The example pair of RFC 7636, so that the server's hashing meets an independent answer.
const VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export async function call(url: string, init: RequestInit = {}) {
  const response = await fetch(url, { redirect: 'manual', ...init });
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  const { status, headers } = response;
  return { status, headers, text, json: isJson ? JSON.parse(text) : undefined };
}

export const bearing = (token: string) => ({ headers: { authorization: `Bearer ${token}` } });

export const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

export const together = <Result>(count: number, editState: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => editState(index)));

export const countOf = (replies: { status: number }[], status: number) =>
  replies.filter((reply) => reply.status === status).length;

/** Someone filling in the forms of a hosted page. */
function onPage(url: string, headers = {}) {
  const post = (form) => call(url, { method: 'POST', body: new URLSearchParams(form), headers });
  return {
    post,
    open: () => call(url),
    follow: (redirect) => call(new URL(redirect.headers.get('location'), url).href),
    send: (email = ANN) => post({ email }),
    confirm: (code: string) => post({ step: 'confirm', code }),
  };
}

/** Gives the file's tests one running server, emptied before each. */
export function setUpServer() {
  const site = {
    url: '',
    backend: undefined as unknown as TestBackend,
    codeFor: (email = ANN) => site.backend.mailbox.codeFor(email),
    signInPage(query = {}, { url = '', headers = {} } = {}) {
      const parameters = new URLSearchParams({
        client_id: 'ambit',
        response_type: 'code',
        redirect_uri: REDIRECT,
        state: randomUUID(),
        code_challenge: CHALLENGE,
        code_challenge_method: 'S256',
        ...query,
      });
      return onPage(`${url || site.url}/authorize?${parameters}`, headers);
    },
    async accountPage(query = {}) {
      const { text } = await call(`${site.url}/account?${new URLSearchParams(query)}`);
      return onPage(`${site.url}/${/action="(.+?)"/.exec(text)![1].replaceAll('&amp;', '&')}`);
    },
    async authorize(email = ANN) {
      const page = site.signInPage();
      await page.send(email);
      const { headers } = await page.confirm(site.codeFor(email.trim()));
      return new URL(headers.get('location')!).searchParams.get('code')!;
    },
    redeem(code: string, form = {}) {
      const usual = { grant_type: 'authorization_code', code_verifier: VERIFIER };
      const body = new URLSearchParams({ ...usual, redirect_uri: REDIRECT, code, ...form });
      return call(`${site.url}/token`, { method: 'POST', body });
    },
    async signIn(email = ANN) {
      const { status, json } = await site.redeem(await site.authorize(email));
      assert.equal(status, 200);
      return { token: json.access_token as string, user: json.user };
    },
    validate: (token: string) => call(`${site.url}/session`, bearing(token)),
  };
  before(async () => {
    site.backend = await createTestBackend();
    site.url = (await site.backend.start({ WEB_ORIGINS: WEB_ORIGIN })).url;
  });
  beforeEach(() => site.backend.reset());
  after(() => site.backend.close());
  return site;
}
