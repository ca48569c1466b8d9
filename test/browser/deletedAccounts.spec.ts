import { expect, returnToApp, test } from './support/backend';
import { pngUpload } from './support/pictures';
import { drawRoom, expectSaved, storedKeys } from './support/saved';
import { openPicture, setScale } from './support/trial';

const DELETED = 'Your account was deleted';

test.beforeEach(async ({ person, page, backend }) => {
  await backend.signIn(person);
  await drawRoom(person);
  await expectSaved(page);
  await person.press('Back');
});

async function trySignOutAfterDeletion(person, backend) {
  await backend.deleteAccounts();
  await returnToApp(person.page);
  await person.press('Not now', 'Menu', 'Sign out');
}

test('a new account with the same address recovers the projects', async ({
  person,
  page,
  backend,
}) => {
  await backend.expireTokens();
  await backend.deleteAccounts();
  await page.reload();
  await backend.signIn(person);
  await expect(page.getByText(DELETED)).toBeVisible();

  const download = page.waitForEvent('download');
  await person.press('Back up all projects');
  const backupPath = await (await download).path();
  await person.press('Remove projects', 'Remove');
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await person.press('Menu', 'Settings');
  await person.pick('Restore a backup', backupPath);
  await expect(page.getByText('Restored 1 project.')).toBeVisible();
});

test('signing out of a deleted account warns, with both offers', async ({
  person,
  page,
  backend,
}) => {
  await trySignOutAfterDeletion(person, backend);
  await expect(page.getByText('Its projects are still on this device')).toBeVisible();
  await expect(person.button('Back up all projects')).toBeVisible();
  await expect(person.button('Remove projects')).toBeVisible();
});

test("another person is not offered a deleted account's projects", async ({
  person,
  page,
  backend,
}) => {
  await trySignOutAfterDeletion(person, backend);
  await person.press('Sign out anyway');
  await backend.signIn(person, 'bob@ambit.test');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await person.press('Menu', 'Settings');
  await expect(page.getByText('Signed in as bob@ambit.test')).toBeVisible();
  await expect(page.getByText(/account was deleted|deleted account/)).toHaveCount(0);
});

test('unnamed projects without an owner record are claimed by their picture alone', async ({
  person,
  page,
  backend,
}) => {
  const createPlan = (x: number) => pngUpload(400, 400, `<circle cx="${x}" cy="150" r="80"/>`);
  await openPicture(person, await createPlan(150));
  await setScale(person, 400, [0, 300], [400, 300], '4 m');
  await expectSaved(page);
  await person.press('Back');
  await trySignOutAfterDeletion(person, backend);
  await person.press('Sign out anyway');
  await page.evaluate(() => localStorage.clear());
  await backend.signIn(person);
  await person.press('Menu', 'Settings');

  await person.type('Name, total or address', 'Untitled');
  await person.press('Find my projects');
  await expect(page.getByText('No match')).toBeVisible();
  await person.pick('Choose a file', await createPlan(250));
  await expect(page.getByText('No project was measured on that picture.')).toBeVisible();
  await person.pick('Choose a file', await createPlan(150));
  await expect(person.button('Remove projects')).toBeVisible();
});
