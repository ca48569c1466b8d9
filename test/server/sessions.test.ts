import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  ANN,
  bearing,
  call,
  countOf,
  otherThan,
  setUpServer,
  together,
  WEB_ORIGIN,
} from './support/visitor';

describe('sessions and accounts', () => {
  const site = setUpServer();

  test('a wrong verifier or redirect is refused, and uses the code up', async () => {
    const mistakes = [
      { code_verifier: 'x'.repeat(43) },
      { code_verifier: '' },
      { redirect_uri: `${WEB_ORIGIN}/` },
    ];
    for (const form of mistakes) {
      const code = await site.authorize();
      assert.equal((await site.redeem(code, form)).json.error, 'invalid_grant');
      assert.equal((await site.redeem(code)).status, 400);
    }
  });

  test('an authorization code expires', async () => {
    const code = await site.authorize();
    await site.backend.age('grants', '10 minutes');
    assert.equal((await site.redeem(code)).json.error, 'invalid_grant');
  });

  test('a replayed authorization code ends the one session that it gave', async () => {
    const code = await site.authorize();
    const replies = await together(4, () => site.redeem(code));
    assert.equal(countOf(replies, 200), 1);
    const { json } = replies.find(({ status }) => status === 200)!;
    assert.equal((await site.validate(json.access_token)).status, 401);
  });

  test('signing out revokes that token and no other', async () => {
    const [phone, tablet] = [await site.signIn(), await site.signIn()];
    await call(`${site.url}/session`, { method: 'DELETE', ...bearing(phone.token) });
    assert.equal((await site.validate(phone.token)).json.error, 'invalid_token');
    assert.equal((await site.validate(tablet.token)).status, 200);
    assert.equal((await call(`${site.url}/session`)).status, 401);
  });

  test('a session lasts while it is used, and ends after 90 idle days', async () => {
    const { token } = await site.signIn();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      await site.backend.age('sessions', `${days} days`);
      assert.equal((await site.validate(token)).status, status);
    }
  });

  test('only listed web origins may call the API', async () => {
    for (const origin of [WEB_ORIGIN, `${WEB_ORIGIN}.elsewhere.test`, 'null']) {
      for (const method of ['OPTIONS', 'GET']) {
        const headers = { origin, 'access-control-request-method': 'DELETE' };
        const reply = await call(`${site.url}/session`, { method, headers });
        const allowed = reply.headers.get('access-control-allow-origin');
        assert.equal(allowed, origin === WEB_ORIGIN ? origin : null);
      }
    }
  });

  test('a malformed or oversized body gets a clear error', async () => {
    const headers = { 'content-type': 'application/json' };
    const bodies = [
      ['{', 400, 'invalid_request'],
      ['null', 400, 'unsupported_grant_type'],
      ['{"grant_type":"authorization_code","code":{}}', 400, 'invalid_grant'],
      [JSON.stringify('x'.repeat(20_000)), 413, 'invalid_request'],
    ] as const;
    for (const [body, ...expected] of bodies) {
      const { status, json } = await call(`${site.url}/token`, { method: 'POST', headers, body });
      assert.deepEqual([status, json.error], expected);
    }
  });

  test('neither the database nor the log holds a code, a token or a search', async () => {
    const { token } = await site.signIn();
    const grant = await site.authorize();
    await site.signInPage().send();
    await site.signInPage().send('nobody@ambit.test');
    await call(`${site.url}/geocode?q=Downing`, bearing(token));
    await call(`${site.url}/Downing?q=Downing`);

    const tables = ['users', 'mailed_codes', 'grants', 'sessions', 'rate_limits'];
    const rows = await Promise.all(tables.map((name) => site.backend.sql(`table ${name}`)));
    assert.ok(rows.every((table) => table.length > 0));
    const stored = rows.flat().flatMap(Object.values).join(' ');
    const log = site.backend.logLines.join('');
    const secrets = new RegExp(`${token}|${grant}|\\b${site.codeFor()}\\b|Downing`);
    assert.doesNotMatch(stored + log, secrets);
    assert.doesNotMatch(log, /@ambit\.test/);
    assert.match(log, /"route":"\/geocode","statusCode":200/);
  });

  test('a token validation is logged only when it fails', async () => {
    const { token } = await site.signIn();
    const logLines: string[] = [];
    const server = await site.backend.start({}, { log: { write: (line) => logLines.push(line) } });
    await call(`${server.url}/session`, bearing(token));
    await call(`${server.url}/session`, bearing('unknown'));
    await server.close();
    const entries = logLines.map((line) => JSON.parse(line)).filter(({ route }) => route);
    assert.deepEqual(
      entries.map(({ statusCode }) => statusCode),
      [401],
    );
  });

  test('a session stays valid after SERVER_SECRET changes', async () => {
    const { token } = await site.signIn();
    const { url } = await site.backend.start({ SERVER_SECRET: 'x'.repeat(32) });
    assert.equal((await call(`${url}/session`, bearing(token))).status, 200);
  });

  test('the account page deletes the account that a code proves, and no other', async () => {
    const [ann, bob] = [await site.signIn(), await site.signIn('bob@ambit.test')];
    const page = await site.accountPage();
    await page.send();
    assert.match(site.backend.mailbox.mailsTo(ANN).at(-1)!.subject!, /delete your Ambit account/);
    await page.confirm(otherThan(site.codeFor()));
    assert.equal((await site.validate(ann.token)).status, 200);

    assert.match((await page.confirm(site.codeFor())).text, /Account deleted/);
    assert.equal((await site.validate(ann.token)).json.error, 'account_deleted');
    assert.deepEqual(await site.backend.sql('select id, email from users'), [bob.user]);
    assert.notEqual((await site.signIn()).user.id, ann.user.id);
  });

  test("an account page opened by one account rejects another's address", async () => {
    const [ann] = [await site.signIn(), await site.signIn('bob@ambit.test')];
    const page = await site.accountPage({ user: ann.user.id });
    assert.match((await page.send('bob@ambit.test')).text, /the account that opened this page/);
    assert.equal(site.backend.mailbox.mailsTo('bob@ambit.test').length, 1);
  });

  test("a deleted account's page does not delete a new account with its address", async () => {
    const page = await site.accountPage({ user: (await site.signIn()).user.id });
    await page.send();
    const code = site.codeFor();
    await site.backend.sql('delete from users');
    const { token } = await site.signIn();
    assert.match((await page.confirm(code)).text, /already been deleted/);
    assert.equal((await site.validate(token)).status, 200);
  });

  test('only a signed-in caller is told whether an account exists', async () => {
    const { token, user } = await site.signIn();
    const lookUp = (id, init?) => call(`${site.url}/accounts/${id}`, init);
    assert.deepEqual((await lookUp(user.id, bearing(token))).json, { exists: true });
    assert.deepEqual((await lookUp('unknown', bearing(token))).json, { exists: false });
    assert.equal((await lookUp(user.id)).status, 401);
  });

  test('a sign-in code deletes nothing', async () => {
    const { token } = await site.signIn();
    await site.signInPage().send();
    assert.equal((await (await site.accountPage()).confirm(site.codeFor())).status, 400);
    assert.equal((await site.validate(token)).status, 200);
  });
});
