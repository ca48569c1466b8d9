import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { connectDatabase } from '../../server/src/database/connectDatabase';
import { cableTo } from './support/cable';
import { setUpServer, together } from './support/visitor';

const TIMEOUT_MS = 1500;

describe('upstream timeouts', () => {
  const site = setUpServer();

  async function openPageWithShortSmtpTimeout() {
    const SMTP_URL = `${site.backend.env.SMTP_URL}?socketTimeout=${TIMEOUT_MS}`;
    return site.signInPage({}, await site.backend.start({ SMTP_URL }));
  }

  /** The counters of a client's submissions, its sends and an address's sends, highest first. */
  async function readLimitCounters() {
    const rows = await site.backend.sql('select used from rate_limits order by used desc');
    return rows.map(({ used }) => used);
  }

  test('a code that SMTP received without acknowledging is counted and accepted', async () => {
    const page = await openPageWithShortSmtpTimeout();
    assert.equal((await page.send('slow@ambit.test')).status, 303);
    assert.deepEqual(await readLimitCounters(), [1, 1, 1]);
    assert.equal((await page.confirm(site.codeFor('slow@ambit.test'))).status, 303);
  });

  for (const email of ['nobody@ambit.test', 'stalled@ambit.test']) {
    test(`a failed send to ${email} counts against no send limit`, async () => {
      const page = await openPageWithShortSmtpTimeout();
      assert.equal((await page.send(email)).status, 503);
      assert.deepEqual(await readLimitCounters(), [1, 0, 0]);
    });
  }

  test('a silent database failover fails only one query', async (context) => {
    const cable = await cableTo(site.backend.env.DATABASE_URL, 5432);
    const { db } = connectDatabase(cable.url, { query_timeout: TIMEOUT_MS });
    context.after(() => db.destroy().then(cable.pullOut));
    const listUsers = () => db.selectFrom('users').selectAll().execute();
    await together(5, listUsers);

    cable.silenceConnections();
    await assert.rejects(listUsers(), /timeout/);
    assert.deepEqual(await together(5, listUsers), [[], [], [], [], []]);
  });
});
