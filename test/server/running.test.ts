import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { readSettings } from '../../server/src/settings';
import { cableTo } from './support/cable';
import { createTestBackend } from './support/testBackend';
import { ANN, bearing, call, REDIRECT, setUpServer, together } from './support/visitor';

/** Runs the real entry point, away from any `.env`. */
function runMain(settings) {
  const loader = pathToFileURL(require.resolve('tsx')).href;
  const postgres = Object.entries(process.env).filter(([name]) => /^(PG|HOME$)/.test(name));
  return spawn(process.execPath, ['--import', loader, resolve('server/src/main.ts')], {
    cwd: tmpdir(),
    env: { ...Object.fromEntries(postgres), ...settings },
  });
}

describe('running the server', () => {
  const site = setUpServer();

  test('it names every missing setting and exits', async () => {
    const child = runMain({});
    const [output, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
    assert.equal(code, 1);
    for (const name of ['DATABASE_URL', 'SERVER_SECRET', 'SMTP_URL', 'MAIL_FROM']) {
      assert.ok(output.includes(`${name} is not set`), output);
    }
  });

  test('it names a wrong setting without showing its value', () => {
    const names = Object.keys(site.backend.env);
    names.push('NOMINATIM_URL', 'WEB_ORIGINS', 'REDIRECT_URIS', 'TRUSTED_PROXIES', 'CONTACT_EMAIL');
    for (const name of names) {
      assert.throws(
        () => readSettings({ ...site.backend.env, [name]: 'hunter2://x' }),
        ({ message }: Error) => message.startsWith(`${name} must`) && !message.includes('hunter2'),
      );
    }
  });

  test('sign-in returns to the phone app and the web origins unless told otherwise', () => {
    const WEB_ORIGINS = 'https://A.test/, http://localhost:8081';
    const { REDIRECT_URIS } = readSettings({ ...site.backend.env, WEB_ORIGINS });
    assert.deepEqual(REDIRECT_URIS, [REDIRECT, 'https://a.test/', 'http://localhost:8081/']);
  });

  test('it exits cleanly on SIGTERM', async (context) => {
    const child = runMain(site.backend.env);
    context.after(() => child.kill());
    const [url] = /http:[^"]+/.exec(String(await once(child.stdout, 'data')))!;
    assert.deepEqual((await call(`${url}/health`)).json, { status: 'ok' });
    child.kill();
    assert.deepEqual(await once(child, 'exit'), [0, null]);
  });

  test('it finishes a request in progress before it stops', { timeout: 30_000 }, async () => {
    const searches = new EventEmitter();
    const geocoder = () => new Promise<[]>((answer) => searches.emit('asked', answer));
    const server = await site.backend.start({}, { geocoder });
    const reply = call(`${server.url}/geocode?q=London`);
    const [answer] = await once(searches, 'asked');
    const closed = server.close();
    assert.equal((await call(`${server.url}/health`)).status, 503);
    answer([]);
    assert.equal((await reply).status, 200);
    await closed;
  });

  test('several copies can migrate a new database at once', async (context) => {
    const fresh = await createTestBackend();
    context.after(fresh.close);
    for (const { url } of await together(3, () => fresh.start())) {
      assert.equal((await call(`${url}/geocode?q=London`)).status, 200);
    }
  });

  test('it removes expired rows and keeps the rest', async () => {
    await site.signIn();
    await site.authorize();
    await site.signInPage().send();
    const tables = ['mailed_codes', 'grants', 'sessions', 'rate_limits'];
    for (const table of tables) {
      assert.notDeepEqual(await site.backend.sql(`table ${table}`), []);
      await site.backend.age(table, '91 days');
      await (await site.backend.start()).close();
      assert.deepEqual(await site.backend.sql(`table ${table}`), []);
    }
  });

  test('it signs nobody out while the database is away, and carries on after', async () => {
    const cable = await cableTo(site.backend.env.DATABASE_URL, 5432);
    const { url } = await site.backend.start({ DATABASE_URL: cable.url });
    const { token } = await site.signIn();
    const page = site.signInPage({}, { url });
    await page.send();
    const statuses = async () =>
      [
        await call(`${url}/health`),
        await call(`${url}/session`, bearing(token)),
        await page.confirm(site.codeFor()),
      ].map(({ status }) => status);

    cable.pullOut();
    assert.deepEqual(await statuses(), [503, 503, 503]);
    assert.match((await page.open()).text, /available right now/);
    cable.plugIn();
    assert.deepEqual(await statuses(), [200, 200, 303]);
  });

  test('it says when mail cannot be sent, and holds that against nobody', async () => {
    const cable = await cableTo(site.backend.env.SMTP_URL);
    const { url } = await site.backend.start({ SMTP_URL: cable.url });
    const page = site.signInPage({}, { url });
    await page.send();

    cable.pullOut();
    for (let tried = 0; tried < 11; tried++) {
      const reply = await page.post({ step: 'resend', email: ANN });
      assert.match(reply.text, /We couldn&#39;t send the e-mail/);
    }
    assert.equal((await page.confirm(site.codeFor())).status, 303);
    cable.plugIn();
    assert.equal((await page.send()).status, 303);
    assert.equal(site.backend.mailbox.mails.length, 2);
  });
});
