import { createBackupBytes } from '../support/createBackup';
import { createMapSheet, createTestProject } from '../support/projects';
import { expect, test } from './support/backend';
import { openMapAt } from './support/maps';
import { shownPicture, upload } from './support/pictures';
import { drawRoom, expectSaved, projectCards, storedKeys } from './support/saved';
import { TRIAL_PX } from './support/trial';

/** The manifest, one chunk, the picture and its thumbnail. */
const KEY_COUNT = 4;

test.beforeEach(async ({ person, backend }) => {
  await backend.signIn(person);
  await drawRoom(person);
  await expect.poll(() => storedKeys(person.page)).toHaveLength(KEY_COUNT);
  await expectSaved(person.page);
});

test('a project, its picture and its undo stack outlast a reload and a sign-out', async ({
  person,
  page,
  backend,
}) => {
  await page.reload();
  await expect(projectCards(person)).toContainText(/Untitled2 m² · 21.53 ft².*Last opened/);
  await person.press('Menu', 'Sign out');
  await backend.signIn(person, 'bob@ambit.test');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await person.press('Menu', 'Sign out');
  await backend.signIn(person);

  await projectCards(person).tap();
  await expect(page.getByTestId('total-area')).toContainText('2 m²');
  expect((await shownPicture(page)).width).toBe(TRIAL_PX);
  await person.press('Undo');
  await expect(person.button('Close')).toBeVisible();
  await person.press('Redo');
  await expect(page.getByTestId('total-area')).toContainText('2 m²');
});

test('check 11: swiping a project away and confirming leaves "No projects yet"', async ({
  person,
  page,
}) => {
  await person.press('Back');
  const swipe = async () => {
    await projectCards(person).tap({ trial: true });
    const { y, height } = (await projectCards(person).boundingBox())!;
    await person.slide([[300, y + height / 2]], [[100, y + height / 2]], { steps: 10 });
  };
  await swipe();
  await person.press('Cancel');
  expect(await storedKeys(page)).toHaveLength(KEY_COUNT);
  await swipe();
  await person.press('Delete');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('a swipe with a mouse asks to delete, and does not open the project', async ({ person }) => {
  await person.press('Back');
  await projectCards(person).dragTo(projectCards(person), {
    sourcePosition: { x: 250, y: 40 },
    targetPosition: { x: 130, y: 40 },
    steps: 10,
    force: true,
  });
  await person.button('Cancel').click();
  await person.button('More for Untitled').click();
  await expect(person.button('Rename')).toBeVisible();
});

test('a project still opens after a swipe to the right', async ({ person, page }) => {
  await person.press('Back');
  await projectCards(person).tap({ trial: true });
  const { y, height } = (await projectCards(person).boundingBox())!;
  await person.slide([[100, y + height / 2]], [[250, y + height / 2]], { steps: 10 });
  await projectCards(person).tap();
  await expect(page.getByTestId('total-area')).toContainText('2 m²');
});

test('projects are renamed, duplicated, searched and deleted from the list', async ({
  person,
  page,
}) => {
  await person.press('Back', 'More for Untitled', 'Rename');
  await person.type('Name', 'Küche');
  await person.press('Save', 'New project');
  await openMapAt(person, '51.5, -0.12');
  await person.press('Back', 'More for Küche', 'Duplicate');
  await expect(projectCards(person)).toHaveText([
    /Küche copy/,
    /Untitled.*Last opened/,
    /Küche2 m²/,
  ]);

  await person.type('Search by name', 'KUCHE');
  await person.press('More for Küche', 'Delete', 'Delete');
  await expect(projectCards(person)).toHaveText([/Küche copy/]);
  await projectCards(person).tap();
  expect((await shownPicture(page)).width).toBe(TRIAL_PX);
});

test('Duplicate names the copy that it added', async ({ person, page }) => {
  await person.press('Back', 'More for Untitled', 'Duplicate');
  await expect(page.getByText('Added “Untitled copy”.')).toBeVisible();
});

test('an earlier search does not hide a restored project', async ({ person, page }) => {
  await person.press('Back');
  await person.type('Search by name', 'untitled');
  const project = createTestProject(createMapSheet(), { name: 'Field' });
  const zip = await createBackupBytes(project, new Uint8Array());
  await person.press('Menu', 'Settings');
  await person.pick('Restore a backup', upload('a.zip', 'application/zip', zip));
  await expect(page.getByText('Restored 1 project.')).toBeVisible();
  await person.press('Back');
  await expect(projectCards(person)).toHaveCount(2);
});

test('a library of 40 projects is listed after a reload', async ({ person, page }) => {
  await page.evaluate(async () => {
    const database = await new Promise<IDBDatabase>((resolve) => {
      const request = indexedDB.open('ambit');
      request.onsuccess = () => resolve(request.result);
    });
    const transaction = database.transaction('values', 'readwrite');
    const store = transaction.objectStore('values');
    const request = store.openCursor(IDBKeyRange.lowerBound('ambit:project:'));
    request.onsuccess = () => {
      const { key, value: manifest } = request.result!;
      for (let index = 1; index < 40; index++) {
        store.put(manifest.replace('Untitled', `Plot ${index}`), `${key}-${index}`);
      }
    };
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await page.reload();
  await person.type('Search by name', 'plot 27');
  await expect(projectCards(person)).toHaveText([/Plot 27/]);
  await expect(page.getByText(/Couldn't read/)).toBeHidden();
});

test('a backup brings a deleted project back, and a damaged one changes nothing', async ({
  person,
  page,
}) => {
  const downloading = page.waitForEvent('download');
  await person.press('Back', 'Menu', 'Settings', 'Back up all projects');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Ambit backup [\d-]{10}\.zip$/);
  const zip = Buffer.concat(await (await download.createReadStream()).toArray());
  await person.press('Back', 'More for Untitled', 'Delete', 'Delete', 'Menu', 'Settings');

  await person.pick('Restore a backup', upload('a.zip', 'application/zip', zip.subarray(0, -99)));
  await expect(page.getByText(/This backup is damaged/)).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
  await person.pick('Restore a backup', upload('a.zip', 'application/zip', zip));
  await expect(page.getByText('Restored 1 project.')).toBeVisible();

  await person.press('Back');
  await projectCards(person).tap();
  await expect(page.getByTestId('total-area')).toContainText('2 m²');
  expect((await shownPicture(page)).width).toBe(TRIAL_PX);
});
