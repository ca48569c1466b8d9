import AxeBuilder from '@axe-core/playwright';
import { expect, mergeTests } from '@playwright/test';

import { test as backendTest } from './support/backend';
import { test as mapTest, searchFor, startMapTrial } from './support/maps';
import type { Person } from './support/Person';
import { pdfUpload, pngUpload } from './support/pictures';
import { drawRoom } from './support/saved';
import { openPicture, TRIAL_PX } from './support/trial';

const test = mergeTests(backendTest, mapTest);

async function expectNoSeriousViolations({ page }: Person) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
  expect.soft(seriousViolations).toEqual([]);
}

/** Runs axe after pressing each button. */
async function auditAfterEachPress(person: Person, ...buttonNames: (string | RegExp)[]) {
  for (const buttonName of buttonNames) {
    await test.step(`after ${buttonName}`, async () => {
      await person.press(buttonName);
      await expectNoSeriousViolations(person);
    });
  }
}

test.describe('axe finds no serious violation on', () => {
  test('Welcome, Settings and New project', async ({ person }) => {
    await auditAfterEachPress(person, 'Settings', 'Back', 'Start trial');
  });

  test('the PDF password and page dialogs', async ({ person, page }) => {
    await person.press('Start trial');
    await person.pick('Image', await pdfUpload([{}, {}], 'secret'));
    await page.getByRole('textbox', { name: 'Password' }).fill('secret');
    await expectNoSeriousViolations(person);
    await page.keyboard.press('Enter');
    await auditAfterEachPress(person, 'Next page');
  });

  test('Set Scale', async ({ person }) => {
    await openPicture(person, await pngUpload());
    for (const method of ['Pixel size', 'Straighten photo', 'Known distance']) {
      await person.choose(method);
      await expectNoSeriousViolations(person);
    }
  });

  test('the Canvas and its tools', async ({ person }) => {
    await drawRoom(person);
    await auditAfterEachPress(person, 'More tools', 'Auto outline', 'Select/Move');
    await person.tapPicture(TRIAL_PX, [250, 150]);
    await expectNoSeriousViolations(person);
  });

  test("the Canvas's dialogs", async ({ person }) => {
    await drawRoom(person);
    await auditAfterEachPress(person, 'Edit Layer 1', 'Cancel', 'More', 'Export');
    await person.page.keyboard.press('Escape');
    await auditAfterEachPress(person, 'Back');
  });

  test('Results and the material form', async ({ person }) => {
    await drawRoom(person);
    await auditAfterEachPress(person, 'Results', 'Add material');
  });

  test('assigning materials, and the quote', async ({ person }) => {
    await drawRoom(person);
    await person.press('More tools');
    await auditAfterEachPress(person, 'Materials', 'Quote', 'Business details');
  });

  test('Map Search and Import', async ({ person, backend }) => {
    await person.press('Start trial', 'Map');
    await searchFor(person, 'London');
    await person.button(/Hyde Park/).waitFor();
    expect(backend.searches).toEqual(['London']);
    await expectNoSeriousViolations(person);
    await auditAfterEachPress(person, /Hyde Park/, 'Import');
  });

  test('the map Canvas', async ({ person }) => {
    await startMapTrial(person, '51.5, -0.12');
    await expectNoSeriousViolations(person);
  });

  test('Projects and its menus', async ({ person, backend }) => {
    await backend.signIn(person);
    await expectNoSeriousViolations(person);
    await drawRoom(person);
    await auditAfterEachPress(person, 'Back', 'More for Untitled', 'Rename', 'Cancel');
    await auditAfterEachPress(person, 'Menu', 'Settings', 'Delete account');
  });
});
