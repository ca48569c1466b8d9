import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ANN, otherThan, REDIRECT, setUpServer, together } from './support/visitor';

const TOKEN_PATTERN = /[\w-]{43}/g;

describe('the sign-in page', () => {
  const site = setUpServer();

  async function pageWithCode() {
    const page = site.signInPage();
    await page.send();
    return { page, code: site.codeFor() };
  }

  test('returns to the app with its state and a code that gives a session', async () => {
    const page = site.signInPage({ state: 'a b&c' });
    await page.send();
    const back = new URL((await page.confirm(site.codeFor())).headers.get('location')!);
    assert.equal(back.href.split('?')[0], REDIRECT);
    assert.equal(back.searchParams.get('state'), 'a b&c');
    const { json } = await site.redeem(back.searchParams.get('code')!);
    assert.equal(json.user.email, ANN);
    assert.deepEqual((await site.validate(json.access_token)).json, { user: json.user });
  });

  test('finds the same account however the address is typed', async () => {
    const { user } = await site.signIn();
    assert.deepEqual((await site.signIn(' Ann@AMBIT.test ')).user, user);
    assert.notEqual((await site.signIn("ann.o'neil+lawn@ambit.test")).user.id, user.id);
  });

  test('takes an accented domain, and a code with spaces', async () => {
    const page = site.signInPage();
    const redirect = await page.send('ann@Gärten.test');
    assert.match((await page.follow(redirect)).text, /ann@xn--grten-gra\.test/);
    const code = site.backend.mailbox.mails[0].mail.subject!.slice(0, 6);
    assert.equal((await page.confirm(` ${code.slice(0, 3)} ${code.slice(3)} `)).status, 303);
  });

  test('mails nothing to what is not one address', async () => {
    const several = [`${ANN},bob@ambit.test`, `${ANN}\r\nBcc: bob@ambit.test`];
    const broken = ['', 'ann', 'ann@ambit', 'a..b@ambit.test', `a\0${ANN}`, 'a'.repeat(250) + ANN];
    for (const typed of [...several, ...broken]) {
      assert.match((await site.signInPage().send(typed)).text, /Enter one e-mail address/);
    }
    assert.deepEqual(site.backend.mailbox.mails, []);
  });

  test('answers known and unknown addresses alike', async () => {
    await site.signIn();
    const page = site.signInPage();
    async function repliesTo(email: string) {
      const redirect = await page.send(email);
      return [redirect, await page.follow(redirect)].map(({ status, headers, text }) =>
        `${status} ${headers.get('location')} ${text}`
          .replaceAll(email, '')
          .replace(TOKEN_PATTERN, ''),
      );
    }
    assert.deepEqual(await repliesTo(ANN), await repliesTo('bob@ambit.test'));
  });

  test('accepts the right code on the fifth try but not on the sixth', async () => {
    for (const [wrongTries, status] of [
      [4, 303],
      [5, 400],
    ]) {
      const { page, code } = await pageWithCode();
      assert.match((await page.confirm('12')).text, /Enter the 6 digits/);
      for (let tried = 0; tried < wrongTries; tried++) {
        assert.match((await page.confirm(otherThan(code))).text, /Wrong code/);
      }
      assert.equal((await page.confirm(code)).status, status);
    }
  });

  test('compares only five of many simultaneous tries', async () => {
    const { page, code } = await pageWithCode();
    const replies = await together(30, () => page.confirm(otherThan(code)));
    assert.equal(replies.filter(({ text }) => text.includes('Wrong code')).length, 5);
  });

  test('keeps a code for 10 minutes', async () => {
    for (const [age, status] of [
      ['9 minutes', 303],
      ['10 minutes', 400],
    ] as const) {
      const { page, code } = await pageWithCode();
      await site.backend.age('mailed_codes', age);
      assert.equal((await page.confirm(code)).status, status);
    }
  });

  test('ties a code to its attempt and to the address that it went to', async () => {
    const { page, code } = await pageWithCode();
    assert.equal((await site.signInPage().confirm(code)).status, 400);
    await page.post({ step: 'confirm', code, email: 'bob@ambit.test' });
    assert.deepEqual(await site.backend.sql('select email from users'), [{ email: ANN }]);
  });

  test('resends a code that has fresh tries', async () => {
    const { page, code } = await pageWithCode();
    await together(5, () => page.confirm(otherThan(code)));
    await page.post({ step: 'resend', email: ANN });
    assert.equal((await page.confirm(site.codeFor())).status, 303);
  });

  test('asks for the code when opened again, until the address is changed', async () => {
    const { page, code } = await pageWithCode();
    assert.match((await page.open()).text, /Resend code/);
    assert.match((await page.post({ step: 'change', email: ANN })).text, /Send code/);
    assert.match((await page.open()).text, /Send code/);
    assert.equal((await page.confirm(code)).status, 400);
  });

  test('hides the address when an attempt is resumed', async () => {
    const { page } = await pageWithCode();
    assert.ok(!(await page.open()).text.includes(ANN));
  });

  test('resends from a resumed attempt without showing the address', async () => {
    const { page } = await pageWithCode();
    const { text } = await page.follow(await page.post({ step: 'resend' }));
    assert.match(text, /new code to the address entered earlier/);
    assert.equal(site.backend.mailbox.mailsTo(ANN).length, 2);
  });

  test('refuses an unlisted redirect or weak PKCE, and redirects nowhere', async () => {
    const links = [
      { redirect_uri: 'https://elsewhere.test/' },
      { redirect_uri: 'https://app.ambit.test/other' },
      { redirect_uri: `${REDIRECT}/` },
      { code_challenge_method: 'plain' },
      { code_challenge: '' },
      { response_type: 'token' },
      { client_id: 'other' },
      { state: '' },
    ];
    for (const query of links) {
      const page = site.signInPage(query);
      for (const { status, headers, text } of [await page.open(), await page.send()]) {
        assert.deepEqual([status, headers.get('location')], [400, null]);
        assert.ok(text.includes(Object.keys(query)[0]));
      }
    }
    assert.deepEqual(site.backend.mailbox.mails, []);
  });

  test('shows markup in any field as text', async () => {
    const markup = `"'><blink>`;
    const parameters =
      'state redirect_uri client_id response_type code_challenge code_challenge_method';
    for (const name of parameters.split(' ')) {
      assert.doesNotMatch((await site.signInPage({ [name]: markup }).open()).text, /<blink/);
    }
    for (const step of [markup, 'confirm', 'resend', 'change']) {
      const { text } = await site.signInPage().post({ step, email: markup, code: markup });
      assert.doesNotMatch(text, /<blink/);
      assert.match(text, /value="&quot;&#39;&gt;&lt;blink&gt;"/);
    }
  });
});
