import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { bearing, call, countOf, otherThan, setUpServer, together } from './support/visitor';

describe('rate limits', () => {
  const site = setUpServer();

  test('an address gets 10 codes an hour, across copies of the server', async () => {
    const urls = [site.url, (await site.backend.start()).url];
    const replies = await together(14, (at) => site.signInPage({}, { url: urls[at % 2] }).send());
    assert.equal(countOf(replies, 429), 4);
    assert.equal(site.backend.mailbox.mails.length, 10);

    const { text, headers } = await site.signInPage().send('ANN@ambit.test');
    assert.match(text, /Too many codes requested\. Try again in \d+ minutes/);
    assert.ok(Number(headers.get('retry-after')) > 3000);
    assert.equal((await site.signInPage().send('bob@ambit.test')).status, 303);
    await site.backend.age('rate_limits', '1 hour');
    assert.equal((await site.signInPage().send()).status, 303);
  });

  test('a client gets 100 codes an hour', async () => {
    const { url } = await site.backend.start({}, { mailer: { async send() {} } });
    const send = (at: number) => site.signInPage({}, { url }).send(`pupil${at}@ambit.test`);
    assert.equal(countOf(await together(103, send), 303), 100);
  });

  test("an address's 20 wrong codes a day outlast a resend, and right ones don't count", async () => {
    await site.signIn();
    const page = site.signInPage();
    for (let round = 0; round < 4; round++) {
      await page.send();
      assert.equal(
        countOf(await together(5, () => page.confirm(otherThan(site.codeFor()))), 400),
        5,
      );
    }
    await page.send();
    assert.match((await page.confirm(site.codeFor())).text, /Too many wrong codes.*in 24 hours/);
    await site.signIn('bob@ambit.test');
  });

  test('a client gets 100 wrong codes an hour', async () => {
    assert.equal(countOf(await together(103, () => site.signInPage().confirm('123456')), 429), 3);
  });

  test('a trial gets 20 searches a minute, and an account 60', async () => {
    const { token } = await site.signIn();
    const url = `${site.url}/geocode?q=London`;
    assert.equal(countOf(await together(23, () => call(url)), 200), 20);
    assert.equal(countOf(await together(63, () => call(url, bearing(token))), 200), 60);
  });

  test('only a listed proxy names the client, and an IPv6 /64 is one client', async () => {
    const proxied = await site.backend.start({ TRUSTED_PROXIES: '127.0.0.1' });
    const answered = async (url: string, prefix: string) => {
      const search = (at: number) =>
        call(`${url}/geocode?q=London`, { headers: { 'x-forwarded-for': prefix + at } });
      return countOf(await together(22, search), 200);
    };
    assert.equal(await answered(site.url, '192.0.2.'), 20);
    assert.equal(await answered(proxied.url, '192.0.2.'), 22);
    assert.equal(await answered(proxied.url, '::ffff:198.51.100.'), 22);
    assert.equal(await answered(proxied.url, '2001:db8::'), 20);
  });
});
