import { expect, returnToApp, test } from './support/backend';
import { ORIGINS } from './support/hosts';
import type { Person } from './support/Person';
import { startTrial, TRIAL_PX } from './support/trial';

const ANN = 'ann@ambit.test';
const EXPIRED = 'Your session has expired';

async function drawTwoSquareMetres(person: Person) {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [150, 150], [350, 150], [350, 250], [150, 250]);
  await person.press('Close');
}

test('an account holder stays signed in without the server', async ({ person, page, backend }) => {
  await backend.signIn(person, 'Ann@Ambit.test');
  await backend.stop();
  const validated = page.waitForEvent('requestfailed');
  await page.reload();
  await validated;
  await person.press('Menu', 'Settings');
  await expect(page.getByText(`Signed in as ${ANN}`)).toBeVisible();
  await expect(page.getByText(EXPIRED)).toBeHidden();
});

test('signing out revokes the token and reaches other tabs', async ({
  person,
  page,
  context,
  backend,
}) => {
  await backend.signIn(person);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByText('No projects yet')).toBeVisible();

  const revoked = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await person.press('Menu', 'Settings', 'Sign out');
  expect((await revoked).status()).toBe(204);
  await expect(person.button('Start trial')).toBeVisible();
  await expect(otherTab.getByText('Start trial')).toBeVisible();
});

test('an unreachable server gives a toast and leaves the trial', async ({
  person,
  page,
  context,
}) => {
  await person.press('Sign in');
  await expect(page.getByText("Couldn't reach the sign-in service")).toBeVisible();
  await expect.poll(() => context.pages().length).toBe(1);
  await expect(person.button('Start trial')).toBeEnabled();
});

test('a slow server gives a retry message', async ({ person, page, backend }) => {
  await page.route(`${ORIGINS.api}/health`, () => {}, { times: 1 });
  await person.press('Sign in');
  await expect(page.getByText('Sign-in is taking too long')).toBeVisible({ timeout: 40_000 });
  await backend.signIn(person);
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a closed sign-in window reopens at the code', async ({ person, page, backend }) => {
  const first = await backend.openHostedPage(person, 'Sign in');
  await backend.requestCode(first, ANN);
  await first.close();
  await backend.enterCode(await backend.openHostedPage(person, 'Sign in'), ANN);
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect(backend.mailbox.mails).toHaveLength(1);
});

test('the sign-in window keeps the drawing when its opener is gone', async ({
  person,
  page,
  backend,
}) => {
  await drawTwoSquareMetres(person);
  const popup = await backend.openHostedPage(person, /sign in to save/);
  await backend.requestCode(popup, ANN);
  await page.close();
  await backend.enterCode(popup, ANN);
  await expect(popup.getByTestId('total-area')).toContainText('2 m²');
  await expect(popup.getByText('sign in to save')).toBeHidden();
  expect(popup.url()).toBe(`${ORIGINS.app}/`);
});

test("a second account is not shown the first one's open project", async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await drawTwoSquareMetres(person);
  for (const email of [ANN, 'bob@ambit.test']) {
    await backend.expireTokens();
    await returnToApp(page);
    await expect(page.getByText(EXPIRED)).toBeVisible();
    await expect(page.getByTestId('total-area')).toContainText('2 m²');
    await backend.signIn(person, email);
    await expect(page.getByText(EXPIRED)).toBeHidden();
  }
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(page.getByTestId('stage')).toHaveCount(0);
});

test('deleting the account offers a backup before and after', async ({ person, page, backend }) => {
  await backend.signIn(person);
  await drawTwoSquareMetres(person);
  await person.press('More', 'Settings', 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(/projects on this device.*Back up all/);

  const hosted = await backend.openHostedPage(person, 'Continue');
  await backend.requestCode(hosted, ANN);
  await backend.enterCode(hosted, ANN);
  await expect(hosted.getByRole('heading')).toHaveText('Account deleted');
  await hosted.close();

  await returnToApp(page);
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  const download = page.waitForEvent('download');
  await person.button('Back up all projects').last().tap();
  await download;
  await person.press('Remove projects', 'Remove');
  await expect(person.button('Start trial')).toBeVisible();
});
