import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/backend';
import { ORIGINS } from './support/hosts';

const ANN = 'ann@ambit.test';
const SMALL_PHONE = { width: 320, height: 568 };

async function expectUsable(page: Page) {
  await page.waitForLoadState();
  await page.setViewportSize(SMALL_PHONE);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(SMALL_PHONE.width);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

test('the sign-in page explains each problem and keeps what was typed', async ({
  person,
  page,
  backend,
}) => {
  const hosted = await backend.openHostedPage(person, 'Sign in');
  const submit = async (field: string, text: string, problem: string) => {
    await hosted.getByLabel(field).fill(text);
    await hosted.keyboard.press('Enter');
    await expect(hosted.getByRole('alert')).toContainText(problem);
    await expect(hosted.getByLabel(field)).toHaveValue(text);
    await expectUsable(hosted);
  };

  await submit('E-mail address', '"><b>ann', 'Enter one e-mail address');
  await submit('E-mail address', 'nobody@ambit.test', "We couldn't send the e-mail");
  await backend.requestCode(hosted, 'long'.repeat(14) + ANN);
  await submit('Code', '123', 'Enter the 6 digits');
  await hosted.getByRole('button', { name: 'Change address' }).click();
  await backend.requestCode(hosted, ANN);
  await hosted.getByRole('button', { name: 'Resend code' }).click();
  await expect(hosted.getByText(`We sent a new code to ${ANN}`)).toBeVisible();
  await backend.enterCode(hosted, ANN);
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('Settings links to the terms and privacy pages, in a trial too', async ({
  person,
  backend,
}) => {
  await person.press('Settings');
  const terms = await backend.openHostedPage(person, 'Terms');
  await expect(terms.getByRole('link', { name: /Google Maps.*Terms/ })).toBeVisible();
  await expectUsable(terms);

  const privacy = await backend.openHostedPage(person, 'Privacy');
  await expect(privacy.getByRole('link', { name: 'Google Privacy Policy' })).toBeVisible();
  await expectUsable(privacy);
  await privacy.getByRole('link', { name: 'delete your account' }).click();
  await expect(privacy.getByRole('heading', { level: 1 })).toHaveText('Delete your account');
  await expectUsable(privacy);
});

test('each step of account deletion is accessible', async ({ page, backend }) => {
  await page.goto(`${ORIGINS.api}/account`);
  await backend.requestCode(page, ANN);
  await expectUsable(page);
  await backend.enterCode(page, ANN);
  await expect(page.getByRole('heading')).toHaveText('No account to delete');
  await expectUsable(page);
});

test('the error page of an invalid sign-in link is accessible', async ({ person, backend }) => {
  const hosted = await backend.openHostedPage(person, 'Sign in');
  await hosted.waitForURL(/client_id=ambit/);
  await hosted.goto(hosted.url().replace('client_id=ambit', 'client_id=other'));
  await expect(hosted.getByText("This sign-in link's client_id isn't accepted")).toBeVisible();
  await expectUsable(hosted);
});
