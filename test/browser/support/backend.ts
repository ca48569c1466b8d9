import type { Page } from '@playwright/test';

import { fixedGeocoder } from '../../../dev/fixedGeocoder';
import { createTestBackend, type TestBackend } from '../../server/support/testBackend';
import { test as base, expect } from './fixtures';
import { ORIGINS } from './hosts';
import type { Person } from './Person';

async function startBackend(parts: TestBackend, port: number) {
  const backend = {
    mailbox: parts.mailbox,
    /** What reached the geocoder. */
    searches: [] as string[],
    /** Replace it to play a slow or failing geocoder. */
    geocoder: fixedGeocoder,
    /** Makes the server unreachable. */
    stop: () => server.close(),
    deleteAccounts: () => parts.sql('delete from users'),
    expireTokens: () => parts.age('sessions', '1 year'),

    async openHostedPage(person: Person, button: string | RegExp) {
      const popup = person.page.waitForEvent('popup');
      await person.press(button);
      return popup;
    },
    async requestCode(hosted: Page, email: string) {
      await hosted.getByLabel('E-mail address').fill(email);
      await hosted.getByRole('button', { name: 'Send code' }).click();
      await hosted.getByLabel('Code').waitFor();
    },
    async enterCode(hosted: Page, email: string) {
      await hosted.getByLabel('Code').fill(parts.mailbox.codeFor(email));
      await hosted.getByRole('button', { name: /^(Sign in|Delete account)$/ }).click();
    },
    /** Taps `button`, then goes through the real window and the mailed code. */
    async signIn(person: Person, email = 'ann@ambit.test', button: string | RegExp = 'Sign in') {
      const popup = await backend.openHostedPage(person, button);
      await backend.requestCode(popup, email);
      const redeemed = person.page.waitForResponse(`${ORIGINS.api}/token`);
      await backend.enterCode(popup, email);
      const { access_token: token } = await (await redeemed).json();
      await person.page.waitForFunction(
        (kept) => JSON.stringify(localStorage).includes(kept),
        token,
      );
    },
  };

  const server = await parts.start(
    { PORT: String(port), WEB_ORIGINS: ORIGINS.app },
    {
      geocoder(q) {
        backend.searches.push(q);
        return backend.geocoder(q);
      },
    },
  );
  await parts.reset();
  return backend;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Adds `backend`: the real server at `ORIGINS.api`, with no accounts and unused rate limits. */
export const test = base.extend<{ backend: Backend }, { backendParts: TestBackend }>({
  backendParts: [
    async ({}, provide) => {
      const parts = await createTestBackend();
      await provide(parts);
      await parts.close();
    },
    { scope: 'worker' },
  ],
  backend: async ({ backendParts, ports }, provide) => {
    const backend = await startBackend(backendParts, ports.api);
    await provide(backend);
    await backend.stop();
  },
});

/** What the app hears when the user comes back to it, which makes it validate the session. */
export const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export { expect };
