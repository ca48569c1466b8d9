import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ANN, otherThan, setUpServer, together } from './support/visitor';

/** Posts one rendered form twice at once and then again. Resolves to the response that all got. */
async function submitRepeatedly(page, fields) {
  const [, formId] = /name="formId" value="(.+?)"/.exec((await page.open()).text)!;
  const submit = () => page.post({ ...fields, formId });
  const [first, ...repeats] = [...(await together(2, submit)), await submit()].map(
    ({ status, headers, text }) => ({ status, location: headers.get('location'), text }),
  );
  assert.deepEqual(repeats, [first, first]);
  return { ...first, submit };
}

describe('a repeated submit', () => {
  const site = setUpServer();

  async function requestCode(page = site.signInPage()) {
    await page.send();
    return page;
  }

  async function signInRepeatedly() {
    const page = await requestCode();
    const response = await submitRepeatedly(page, { step: 'confirm', code: site.codeFor() });
    return { ...response, grant: new URL(response.location).searchParams.get('code')! };
  }

  test('of "Send code" sends one mail', async () => {
    await submitRepeatedly(site.signInPage(), { email: ANN });
    assert.equal(site.backend.mailbox.mails.length, 1);
  });

  test('of "Send code" to two copies of the server sends one mail', async () => {
    const urls = [site.url, (await site.backend.start()).url];
    await Promise.all(urls.map((url) => site.signInPage({ state: 'same' }, { url }).send()));
    assert.equal(site.backend.mailbox.mails.length, 1);
  });

  test('of "Resend code" sends one more mail', async () => {
    await submitRepeatedly(await requestCode(), { step: 'resend', email: ANN });
    assert.equal(site.backend.mailbox.mails.length, 2);
  });

  test('of a wrong code costs one try', async () => {
    const page = await requestCode();
    const code = otherThan(site.codeFor());
    await submitRepeatedly(page, { step: 'confirm', code });
    assert.match((await page.confirm(code)).text, /3 tries left/);
  });

  test('of "Sign in" gives one authorization code, which works', async () => {
    assert.equal((await site.redeem((await signInRepeatedly()).grant)).status, 200);
    assert.deepEqual(await site.backend.sql('table grants'), []);
  });

  test('of "Sign in" is rejected once the app has redeemed the code', async () => {
    const { grant, submit } = await signInRepeatedly();
    await site.redeem(grant);
    assert.match((await submit()).text, /expired or was used up/);
  });

  test('is answered without storing the authorization code in clear', async () => {
    const { grant } = await signInRepeatedly();
    const [row] = await site.backend.sql('table submissions');
    assert.ok(!Object.values(row).join().includes(grant));
  });

  test('of "Delete account" reports the deletion', async () => {
    await site.signIn();
    const page = await requestCode(await site.accountPage());
    const { text } = await submitRepeatedly(page, { step: 'confirm', code: site.codeFor() });
    assert.match(text, /Account deleted/);
  });
});
