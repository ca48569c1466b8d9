import { expect, returnToApp, test } from './support/backend';
import { Person } from './support/Person';
import { shownPicture } from './support/pictures';
import { drawRoom, expectSaved, fillDisk, projectCards, storedKeys } from './support/saved';
import { TRIAL_PX } from './support/trial';

const BANNER = 'Trial – sign in to save';

/** A second shape, of 1 m². */
async function drawPorch(person: Person) {
  await person.tapPicture(TRIAL_PX, [150, 300], [250, 300], [250, 400], [150, 400]);
  await person.press('Close');
}

test.describe('a trial', () => {
  test.beforeEach(({ person }) => drawRoom(person));

  test('check 10: warns before it is discarded, and leaves nothing', async ({
    person,
    page,
    backend,
  }) => {
    await person.press('Back');
    await expect(page.getByText('Discard this drawing?')).toBeVisible();
    await person.press('Cancel');
    await expect(page.getByTestId('total-area')).toContainText('2 m²');
    await person.press('Back', 'Discard');
    await backend.signIn(person);
    await expect(page.getByText('No projects yet')).toBeVisible();
    expect(await storedKeys(page)).toEqual([]);
  });

  test("warns at the browser's back button and before a reload", async ({ person, page }) => {
    await page.evaluate(() => history.back());
    await person.press('Cancel');
    const asking = page.waitForEvent('dialog');
    const reloading = page.reload();
    expect((await asking).type()).toBe('beforeunload');
    await (await asking).accept();
    await reloading;
    await expect(person.button('Start trial')).toBeVisible();
    expect(await storedKeys(page)).toEqual([]);
  });

  test('becomes a saved project on signing in from its banner', async ({
    person,
    page,
    backend,
  }) => {
    await backend.signIn(person, 'ann@ambit.test', BANNER);
    await expectSaved(page);
    await person.press('Back');
    await page.reload();
    await expect(projectCards(person)).toHaveText([/2 m²/]);
  });

  test('survives the app being killed during sign-in', async ({
    person,
    page,
    context,
    backend,
  }) => {
    const hosted = await backend.openHostedPage(person, BANNER);
    await expect.poll(async () => (await storedKeys(page)).join()).toContain('project:trial:');
    await page.close();
    await hosted.close();

    const again = await Person.at(await context.newPage());
    await again.page.goto('/');
    await expect(again.page.getByTestId('total-area')).toContainText('2 m²');
    await backend.signIn(again, 'ann@ambit.test', BANNER);
    await expectSaved(again.page);
    await again.page.reload();
    await projectCards(again).tap();
    expect((await shownPicture(again.page)).width).toBe(TRIAL_PX);
  });

  test('is still there after an unexpected error', async ({ person, page }) => {
    await page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new Error('Oops') })));
    await expect(page.getByText('Your trial drawing is still here.')).toBeVisible();
    await person.press('Carry on');
    await drawPorch(person);
    await expect(page.getByTestId('total-area')).toContainText('3 m²');
  });
});

test.describe('a saved project', () => {
  test.beforeEach(async ({ person, backend }) => {
    await backend.signIn(person);
    await drawRoom(person);
    await expectSaved(person.page);
  });

  test('loses nothing when the token expires in mid-drawing', async ({ person, page, backend }) => {
    await person.tapPicture(TRIAL_PX, [150, 300], [250, 300]);
    await backend.expireTokens();
    await returnToApp(page);
    await expect(page.getByText('Your session has expired')).toBeVisible();
    await person.tapPicture(TRIAL_PX, [250, 400]);
    await backend.signIn(person);
    await person.tapPicture(TRIAL_PX, [150, 400]);
    await person.press('Close');
    await expect(page.getByTestId('total-area')).toContainText('3 m²');
    await expectSaved(page);
    await page.reload();
    await expect(projectCards(person)).toHaveText([/3 m²/]);
  });

  test('says so when the disk is full, and is saved by a retry', async ({ person, page }) => {
    const makeRoom = await fillDisk(page);
    await drawPorch(person);
    await person.press('Not saved – retry', 'Back', 'Leave anyway');
    await expect(projectCards(person)).toHaveText([/3 m².*Not saved/]);

    await projectCards(person).tap();
    await person.press('Back', 'Retry');
    await expect(page.getByText('Still not saved.')).toBeVisible();
    await makeRoom.evaluate((restore) => restore());
    await person.press('Retry');
    await expect(projectCards(person)).toHaveText([/3 m².*Last opened/]);
    await page.reload();
    await expect(projectCards(person)).toHaveText([/3 m²/]);
  });

  test('keeps the work of two tabs that both change it', async ({ person, page, context }) => {
    const other = await Person.at(await context.newPage());
    await other.page.goto('/');
    await projectCards(other).tap();
    await drawPorch(other);
    await expectSaved(other.page);

    await person.press('Hide Layer 1');
    await expect(page.getByText(/Another tab changed this project/)).toBeVisible();
    await expectSaved(page);
    await page.reload();
    await expect(projectCards(person)).toHaveText([/Untitled copy0 m²/, /Untitled3 m²/]);
  });

  test('comes back with its picture if drawn on after another tab deleted it', async ({
    person,
    page,
    context,
  }) => {
    await page.reload();
    await projectCards(person).tap();
    await shownPicture(page);
    const other = await Person.at(await context.newPage());
    await other.page.goto('/');
    await other.press('More for Untitled', 'Delete', 'Delete');
    await expect.poll(() => storedKeys(page)).toEqual([]);

    await drawPorch(person);
    await expectSaved(page);
    await page.reload();
    await projectCards(person).tap();
    expect((await shownPicture(page)).width).toBe(TRIAL_PX);
  });
});
