import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, test } from './support/backend';
import type { Person, XY } from './support/Person';
import { drawFaxImage, pdfUpload, shownPicture } from './support/pictures';
import { openPicture } from './support/trial';

const violations = async (page: Page) =>
  (await new AxeBuilder({ page }).analyze()).violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );

async function zoomAt({ page }: Person, point: XY) {
  await page.mouse.move(...point);
  await page.mouse.wheel(0, -6000);
}

async function enterPassword(person: Person, password: string) {
  await person.page.getByLabel('Password').fill(password);
  await person.press('Open');
}

test('pdf.js is not loaded until the file picker opens', async ({ person, page }) => {
  const scriptsWithPdfJs = () =>
    page.evaluate(async () => {
      const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
      const scripts = loaded.filter((url) => /\.m?js$/.test(url));
      const texts = await Promise.all(scripts.map(async (url) => (await fetch(url)).text()));
      return texts.filter((text) => text.includes('GetDocRequest')).length;
    });
  await person.press('Start trial');
  expect(await scriptsWithPdfJs()).toBe(0);
  await Promise.all([page.waitForEvent('filechooser'), person.press('Image')]);
  await expect.poll(scriptsWithPdfJs).toBeGreaterThan(0);
});

test('a PDF that is chosen offline opens once the connection is back', async ({
  person,
  page,
  context,
}) => {
  await person.press('Start trial');
  await context.setOffline(true);
  await person.pick('Image', await pdfUpload());
  await expect(page.getByText('Check your connection')).toBeVisible();
  await context.setOffline(false);
  await person.pick('Image', await pdfUpload());
  expect(await shownPicture(page)).toMatchObject({ height: 2048 });
});

test('the chosen page is drawn upright, 2048 px on its long edge', async ({ person, page }) => {
  await person.press('Start trial');
  await person.pick(
    'Image',
    await pdfUpload([{}, {}, { size: [256, 512], rotate: 90, boxes: [[0, 0, 100, 50]] }]),
  );
  await person.type('Page', '4');
  await expect(page.getByText('Enter a page from 1 to 3')).toBeVisible();
  await expect(person.button('Use page')).toBeDisabled();
  await person.press('Next page', 'Next page');
  await expect(page.getByAltText('Preview of page 3')).toBeAttached();
  expect(await violations(page)).toEqual([]);
  await person.press('Use page');

  const { width, height, isDark } = await shownPicture(page);
  expect([width, height]).toEqual([2048, 1024]);
  expect([isDark(199, 399), isDark(200, 399), isDark(199, 400)]).toEqual([true, false, false]);
});

test('a scan that needs a WebAssembly decoder is not blank', async ({ person, page }) => {
  const decoder = page.waitForResponse(/jbig2.*\.wasm/);
  await openPicture(person, await pdfUpload([{ size: [200, 100], draw: drawFaxImage }]));
  await decoder;
  const { isDark } = await shownPicture(page);
  expect([isDark(500, 500), isDark(1500, 500)]).toEqual([true, false]);
});

test('an edge stays sharp and in place when zoomed, in the loupe too', async ({ person, page }) => {
  await openPicture(
    person,
    await pdfUpload([{ size: [2048, 2048], boxes: [[0, 0, 1000.5, 2048]] }]),
  );
  await zoomAt(person, (await person.pictureToPage(2048))([1000.5, 1500]));

  /** How many of the 40 device pixels about a point are black, and how many are grey. */
  async function across(x: number, y: number) {
    const shot = await page.screenshot({
      clip: { x: Math.round(x) - 10, y, width: 20, height: 1 },
    });
    const row = [...(await sharp(shot).greyscale().raw().toBuffer()).subarray(0, 40)];
    const black = row.filter((value) => value < 40).length;
    const grey = row.filter((value) => value < 215).length - black;
    return { isInPlace: Math.abs(black - 20) <= 3, isSharp: grey <= 4 };
  }
  await page.getByTestId('page-detail').first().waitFor();
  const [x, y] = (await person.pictureToPage(2048))([1000.5, 1500]);
  await expect.poll(() => across(x, y)).toEqual({ isInPlace: true, isSharp: true });

  await person.slide([[x + 60, y]], [[x, y]], { lift: false });
  await expect
    .poll(async () => {
      const loupe = (await page.getByTestId('loupe').boundingBox())!;
      return across(loupe.x + loupe.width / 2, loupe.y + 24);
    })
    .toEqual({ isInPlace: true, isSharp: true });
});

test('a password is asked for, and after a restart only for sharp zoom', async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await person.press('New project');
  await person.pick('Image', await pdfUpload([{ boxes: [[0, 0, 300, 900]] }], 'open sesame'));
  await enterPassword(person, 'guess');
  await expect(page.getByText('Wrong password')).toBeVisible();
  expect(await violations(page)).toEqual([]);
  await enterPassword(person, 'open sesame');
  await person.press('Skip');
  await person.button('Undo').waitFor();
  await person.press('Back');
  await person.button('New project').waitFor();

  await page.reload();
  await page.getByText('Untitled').tap();
  expect((await shownPicture(page)).isDark(100, 100)).toBe(true);
  await expect(page.getByLabel('Password')).toBeHidden();
  await zoomAt(person, [200, 400]);
  await enterPassword(person, 'open sesame');
  await expect(page.getByTestId('page-detail').first()).toBeVisible();
});
