import { create12BitPage, createTiff } from '../support/createTiff';
import { expect, returnToApp, test, type Backend } from './support/backend';
import { doubleTap, getCentre, installClock, withPausedClock } from './support/doubleTap';
import type { Person } from './support/Person';
import { pdfUpload, pngUpload, upload } from './support/pictures';
import { drawRoom, expectSaved, fillDisk, projectCards } from './support/saved';
import { startTrial, TRIAL_PX } from './support/trial';

const CORNERS = '45, -93\n45, -92.999\n45.001, -92.999\n45.001, -93';

async function signInOnce(person: Person, backend: Backend) {
  await person.button(/^(Sign in|New project)$/).waitFor();
  if (await person.button('Sign in').isVisible()) await backend.signIn(person);
}

async function saveProject(person: Person, backend: Backend) {
  await signInOnce(person, backend);
  await startTrial(person);
  await person.press('Back');
}

const openFirstProjectMenu = (person: Person) =>
  person
    .button(/^More for /)
    .first()
    .tap();

async function openProjectMenu(person: Person, backend: Backend) {
  await saveProject(person, backend);
  await openFirstProjectMenu(person);
}

async function previewCorners(person: Person) {
  await person.press('Start trial', 'Map', 'Import');
  await person.type('Corners', CORNERS);
  await person.press('Preview');
  await person.button('Add to map').waitFor();
}

async function typeDeed(person: Person) {
  await person.press('Start trial', 'Measurements', 'Deed or site grid');
  await person.type('Calls or points', 'N 30 E 150\nS 60 E 100\nS 30 W 150\nN 60 W 100');
}

const waitForDeedPreview = (person: Person) => person.button('Add to grid').waitFor();

async function pickTwoPagePdf(person: Person) {
  await person.press('Start trial');
  await person.pick('Image', await pdfUpload([{}, {}]));
  await person.button('Use page').waitFor();
}

async function pickLockedPdf(person: Person) {
  await person.press('Start trial');
  await person.pick('Image', await pdfUpload([{}], 'secret'));
  await person.page.getByLabel('Password', { exact: true }).fill('secret');
}

const goBackInDialog = ({ page }: Person) =>
  page.getByRole('dialog').getByRole('button', { name: 'Back' }).tap();

const drawSecondShape = (person: Person) =>
  person.tapPicture(TRIAL_PX, [100, 300], [200, 300], [100, 400], [100, 300]);

async function checkLayer(person: Person) {
  await drawRoom(person);
  await person.press('Layer list');
  await person.page.getByRole('checkbox', { name: 'Layer 1' }).tap();
}

const typeMaterialName = (person: Person) => person.type('Name', 'Turf');

const startTrialWithScale = (person: Person) => startTrial(person);

async function pickNextImage(person: Person) {
  await person.press('Next image');
  await person.pick('Image', await pngUpload(TRIAL_PX, TRIAL_PX));
  await person.button('Keep scale').waitFor();
}

async function addSitePhoto(person: Person) {
  await person.pick('Add site photos', await pngUpload());
  await person.button('Edit photo 1').waitFor();
}

async function failToSave(person: Person) {
  await expectSaved(person.page);
  await fillDisk(person.page);
  await person.tapPicture(TRIAL_PX, [100, 100]);
  await person.button('Not saved – retry').waitFor();
}

async function corruptSettings(person: Person) {
  await person.button('Start trial').waitFor({ state: 'attached' });
  await person.page.evaluate(async () => {
    const request = indexedDB.open('ambit');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    transaction.objectStore('values').put('{', 'ambit:preferences');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await person.page.reload();
}

async function pickDamagedFile(person: Person) {
  const damagedFile = upload('damaged.png', 'image/png', Buffer.from('damaged'));
  await person.pick('Image', [await pngUpload(), damagedFile]);
  await person.button('Use the others').waitFor();
}

async function pickTwoPageTiff(person: Person) {
  const tiff = createTiff([create12BitPage(10), create12BitPage(50)]);
  await person.pick('Other file', upload('stack.tif', 'image/tiff', tiff));
  await person.button('Use page').waitFor();
}

/** The worker never gets the picture, so the import stays in progress. */
async function stallImport(person: Person) {
  await person.page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
  await person.pick('Image', await pngUpload());
}

async function deleteAccountElsewhere(person: Person, backend: Backend) {
  await backend.deleteAccounts();
  await returnToApp(person.page);
}

const OPEN_QUOTE = ['Try a sample', 'More', 'Export', 'Quote'];

const denyLocation = ({ page }: Person) => page.context().grantPermissions([]);

type Step = string | RegExp | ((person: Person, backend: Backend) => Promise<void>);

const waitForCanvas = (person: Person) => person.button('Undo').waitFor();

/** Each dialog, with the steps that open it from the first screen. A name is a button to press. */
const DIALOGS: Record<string, Step[]> = {
  More: ['Try a sample', 'More'],
  Export: ['Try a sample', 'More', 'Export'],
  Layer: ['Try a sample', 'Edit Layer 1'],
  'Layer colour': [checkLayer, 'Colour'],
  'Layer group': [checkLayer, 'Group', 'Save', 'Group'],
  'Layer materials': [checkLayer, 'Material', typeMaterialName, 'Save', 'Material'],
  'Project details': ['Try a sample', /project details$/],
  Units: ['Try a sample', /Change units$/],
  'Discard trial': ['Try a sample', waitForCanvas, 'Back'],
  Material: [drawRoom, 'Results', 'Add material'],
  'Shape actions': [drawRoom, 'Shape actions'],
  'Grow or shrink': [drawRoom, 'Shape actions', 'Grow or shrink'],
  Slope: [drawRoom, 'Shape actions', 'Slope or pitch'],
  'Path width': [startTrialWithScale, 'More tools', 'Ruler', drawSecondShape, 'Path width'],
  Currency: [...OPEN_QUOTE, /^Currency/],
  'Business details': [...OPEN_QUOTE, 'Business details'],
  'Client and notes': [...OPEN_QUOTE, 'Client and notes'],
  'Quote line': [...OPEN_QUOTE, 'Add line'],
  'Site photo': [...OPEN_QUOTE, addSitePhoto, 'Edit photo 1'],
  'Saved materials': [saveProject, 'Menu', 'Settings', 'Saved materials'],
  'PDF page': [pickTwoPagePdf],
  Import: ['Start trial', 'Map', 'Import'],
  'Import preview': [previewCorners],
  'Search map': ['Start trial', 'Map', 'Use this view', 'More', 'Search map'],
  'PDF password': [pickLockedPdf],
  'Discard import': [previewCorners, goBackInDialog, 'Cancel'],
  Deed: [typeDeed],
  'Deed preview': [typeDeed, 'Preview', waitForDeedPreview],
  'Discard deed': [typeDeed, 'Cancel'],
  'Add sheet': ['Try a sample', 'More', 'Add sheet'],
  Group: [drawRoom, drawSecondShape, 'Results', 'Group layers'],
  'Keep scale': [startTrialWithScale, 'More', pickNextImage],
  Sheet: [startTrialWithScale, 'More', pickNextImage, 'Keep scale', /^Edit sheet /],
  Location: [denyLocation, 'Start trial', 'Map', 'My location'],
  'Account menu': [saveProject, 'Menu'],
  'Delete account': [saveProject, 'Menu', 'Settings', 'Delete account'],
  'Project menu': [openProjectMenu],
  'Rename project': [openProjectMenu, 'Rename'],
  'Merge projects': [openProjectMenu, 'Duplicate', openFirstProjectMenu, 'Merge'],
  'Delete project': [openProjectMenu, 'Delete'],
  'Not saved': [signInOnce, startTrialWithScale, failToSave, 'Back'],
  'Leave review': [signInOnce, drawRoom, 'Auto outline', 'Find all like this', 'Back'],
  'Unreadable settings': [corruptSettings],
  'Skipped files': ['Start trial', pickDamagedFile],
  'TIFF page': ['Start trial', pickTwoPageTiff],
  'Opening file': ['Start trial', stallImport],
  'Remove projects': [signInOnce, deleteAccountElsewhere, 'Remove projects'],
};

test.beforeEach(async ({ person: { page } }) => {
  page.on('dialog', (unloadWarning) => unloadWarning.accept());
  page.on('filechooser', () => {});
  await installClock(page);
});

for (const [name, steps] of Object.entries(DIALOGS)) {
  test(`no double tap in the ${name} dialog reaches another control`, async ({
    person,
    page,
    backend,
  }) => {
    const buttons = page.getByRole('dialog').getByRole('button', { disabled: false });
    let buttonCount = 1;
    for (let index = 0; index < buttonCount; index++) {
      if (index > 0) await page.reload();
      for (const step of steps) {
        await (typeof step === 'function' ? step(person, backend) : person.press(step));
      }
      const label = await buttons.nth(index).getAttribute('aria-label');
      const isIconButton = !/\w/.test(await buttons.nth(index).innerText());
      buttonCount = await buttons.count();

      const secondTarget = await doubleTap(person, buttons.nth(index));

      // An icon button, such as a page stepper, repeats on purpose.
      expect(secondTarget, label!).toMatch(isIconButton ? /tap-shield|same control/ : 'tap-shield');
    }
  });
}

test('a double tap on "Add to map" adds no corner', async ({ person, page }) => {
  await previewCorners(person);
  await doubleTap(person, person.button('Add to map'));
  await expect(page.getByTestId('layer-area')).toContainText('8,743 m²');
  await expect(page.getByTestId('layer-chip')).toHaveCount(1);
});

test('a double tap on "Use 1:100" only sets the scale', async ({ person, page }) => {
  await person.press('Start trial');
  await person.pick('Image', await pdfUpload([{ lines: ['Scale 1:100'] }]));
  expect(await doubleTap(person, person.button(/^Use 1:100/))).toBe('tap-shield');
  await expect(person.button('Undo')).toBeDisabled();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("a double tap on Set Scale's Done only returns to the Canvas", async ({ person, page }) => {
  await person.press('Try a sample', 'More', 'Set Scale');
  expect(await doubleTap(person, person.button('Done'))).toBe('tap-shield');
  await expect(person.button('Undo')).toBeDisabled();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on a tool in More tools places no point', async ({ person, page }) => {
  await person.press('Try a sample', 'More tools');
  await doubleTap(person, person.button('Ruler'));
  await expect(page.getByText('Tap or drag along what you want to measure')).toBeVisible();
  await expect(person.button('Undo')).toBeDisabled();
});

test('a double tap on a project card only opens the project', async ({ person, backend }) => {
  await saveProject(person, backend);
  expect(await doubleTap(person, projectCards(person))).toBe('tap-shield');
  await expect(person.button('Undo')).toBeDisabled();
});

test("a double tap on Delete in a project's menu asks first", async ({ person, page, backend }) => {
  await openProjectMenu(person, backend);
  await doubleTap(person, person.button('Delete'));
  await expect(page.getByRole('dialog')).toContainText('Delete “Untitled”?');
});

test("a double tap on another layer's name opens its dialog", async ({ person, page }) => {
  await startTrial(person);
  for (const x of [100, 220, 340]) {
    await person.tapPicture(TRIAL_PX, [x, 100], [x + 90, 100], [x, 200], [x, 100]);
  }
  await doubleTap(person, person.button('Select Layer 2'));
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Layer 2');
  await person.press('Cancel');
  await expect(person.button('Hide Layer 2')).toBeVisible();
});

test("a double tap on a layer's delete button deletes one layer, with Undo", async ({
  person,
  page,
}) => {
  await drawRoom(person);
  await drawSecondShape(person);
  await doubleTap(person, person.button('Delete Layer 2'));
  await expect(page.getByText('Layer 2 deleted')).toBeVisible();
  await person.press('Undo deletion');
  await expect(page.getByTestId('total-area')).toContainText('2.5 m²');
});

test('"Delete vertex" is shielded when it appears under the tap that selects a corner', async ({
  person,
  page,
}) => {
  await startTrial(person);
  const stage = (await page.getByTestId('stage').boundingBox())!;
  const [x, y] = [stage.x + stage.width - 28, stage.y + stage.height - 58];
  await person.tapScreen([x, y], [x - 150, y]);
  await person.press('Select/Move');

  await withPausedClock(page, async () => {
    await person.tapScreen([x, y]);
    await expect(person.button('Delete vertex')).toBeVisible();
    await page.clock.runFor(100);
    await page.touchscreen.tap(x, y);
  });

  await expect(person.button('Delete vertex')).toBeVisible();
  expect(await getCentre(person.button('Delete vertex'))).toEqual([x, y]);
});

test('both taps of a double tap on Undo count', async ({ person }) => {
  await startTrial(person);
  await person.tapPicture(TRIAL_PX, [100, 100], [200, 100]);
  await doubleTap(person, person.button('Undo'));
  await expect(person.button('Undo')).toBeDisabled();
});
