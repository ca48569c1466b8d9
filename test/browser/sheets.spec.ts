import { parse as parseCsv } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { expect, test } from './support/backend';
import type { Person } from './support/Person';
import { drawing, pdfUpload, pngUpload, upload } from './support/pictures';
import { expectSaved, projectCards } from './support/saved';
import { openPicture, startTrial, TRIAL_PX } from './support/trial';

const PAGE_PX = 2048;

async function drawRectangle(
  person: Person,
  widthPx: number,
  [left, top, right, bottom]: number[],
) {
  await person.button('Undo').waitFor();
  await person.tapPicture(widthPx, [left, top], [right, top], [right, bottom], [left, bottom]);
  await person.press('Close');
}

async function createMicrographs(count: number) {
  const picture = await pngUpload(TRIAL_PX, TRIAL_PX);
  return Array.from({ length: count }, (_, index) => ({
    ...picture,
    name: `well${index + 1}.png`,
  }));
}

async function openWithPixelSize(person: Person, files, pixelSize: string) {
  await openPicture(person, files);
  await person.choose('Pixel size');
  await person.type('Length of one pixel', pixelSize);
  await person.press('Done');
}

test(`2 in squares at 1/4" and 1/2" = 1' on one page read 64 and 16 ft²`, async ({
  person,
  page,
}) => {
  // The page is 8 in square, so 2 in are 512 px.
  const lines = [`PLAN SCALE: 1/4" = 1'-0"`, `DETAIL SCALE: 1/2" = 1'-0"`];
  await openPicture(person, await pdfUpload([{ size: [576, 576], lines }]));
  await person.press(/^Use 1\/4/, 'Add scale region');
  await page.getByRole('radio', { name: /^1\/2/ }).tap();
  await person.dragPicture(PAGE_PX, [1000, 1000], [1800, 1800]);
  await person.press('Done');
  await expect(person.button('Add scale region')).toHaveCount(0);

  await drawRectangle(person, PAGE_PX, [400, 400, 912, 912]);
  await expect(page.getByTestId('layer-area')).toContainText('64 ft²');
  await drawRectangle(person, PAGE_PX, [1100, 1100, 1612, 1612]);
  await expect(page.getByTestId('layer-area')).toContainText('16 ft²');
  await expect(page.getByText(`Scale 1/2" = 1'`)).toBeVisible();
  await expect(page.getByTestId('total-area')).toContainText('80 ft²');
});

test('a three-floor house has three subtotals and one order of flooring', async ({
  person,
  page,
}) => {
  // At 1:100, this page has 100 px to the metre.
  const side = (204.8 / 25.4) * 72;
  const floors = ['Ground', 'First', 'Attic'].map((floor) => ({
    size: [side, side],
    lines: [`${floor} floor plan`, 'Scale 1:100'],
  }));
  await person.press('Start trial');
  await person.pick('Image', await pdfUpload(floors));
  await person.press('Use page', 'Use 1:100');
  await drawRectangle(person, PAGE_PX, [500, 500, 1500, 1500]);
  for (const bottom of [1200, 1000]) {
    await person.press('More', 'Next page', 'Use page', 'Keep scale');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await drawRectangle(person, PAGE_PX, [500, 500, 1500, bottom]);
  }
  await expect(page.getByTestId('total-area')).toContainText('50 m²');

  await person.press('Results', 'Add material');
  await person.type('Name', 'Oak');
  await person.choose('m²');
  await person.type('Pack size', '30');
  await page.getByRole('checkbox', { name: 'All layers' }).tap();
  await person.press('Save');
  await expect(page.getByTestId('results-sheet')).toHaveText([
    /Ground floor plan.*100 m²/,
    /First floor plan.*70 m²/,
    /Attic floor plan.*50 m²/,
  ]);
  await expect(page.getByTestId('results-total')).toContainText('220 m²');
  await expect(page.getByTestId('results-material')).toContainText(
    /8 packs.*Layer 1 \(Ground floor plan\)/s,
  );
});

test('ten micrographs take one pixel size and give one CSV', async ({ person, page }) => {
  const files = await createMicrographs(10);
  await openWithPixelSize(person, files, '0.5 µm');
  await expect(page.getByText('Scale set on 10 sheets')).toBeVisible();
  for (let index = 0; index < 10; index++) {
    if (index > 0) await person.press(`Show sheet well${index + 1}`);
    await drawRectangle(person, TRIAL_PX, [100, 200, 300, 300]);
  }

  const download = page.waitForEvent('download');
  await person.press('More', 'Export', 'CSV');
  const rows = parseCsv(await readFile(await (await download).path()), {
    bom: true,
    columns: true,
  });
  expect(rows.map((row) => [row.File, Math.round(row['Net area (µm²)'])])).toEqual(
    files.map(({ name }) => [name, 5000]),
  );
});

test('a sheet is renamed, moved and deleted, and undo restores it', async ({ person, page }) => {
  const cards = page.getByTestId('filmstrip').getByRole('button', { name: / sheet / });
  await openWithPixelSize(person, await createMicrographs(3), '1 µm');
  await person.press('Edit sheet well1');
  await person.type('Name', 'Control');
  await person.press('Move right', 'Save');
  await expect(cards).toHaveText([/well2/, /Control/, /well3/]);
  await person.press('Edit sheet Control', 'Delete sheet');
  await expect(cards).toHaveText([/well2/, /well3/]);
  await person.press('Undo', 'Undo');
  await expect(cards).toHaveText([/well1/, /well2/, /well3/]);
});

test('only the active sheet shows its full picture', async ({ person, page }) => {
  await openWithPixelSize(person, await createMicrographs(3), '1 µm');
  await person.press('Show sheet well2');
  const getDecodedWidths = () =>
    page.locator('img[src^="blob:"]').evaluateAll((images) => {
      const widths = new Map(images.map(({ src, naturalWidth }) => [src, naturalWidth]));
      return [...widths.values()].sort();
    });
  await expect.poll(getDecodedWidths).toEqual([192, 192, 192, TRIAL_PX]);
});

test('Compare orders photos by their EXIF dates', async ({ person, page }) => {
  const createPhoto = async (name: string, DateTimeOriginal: string) =>
    upload(
      name,
      'image/jpeg',
      await drawing(TRIAL_PX, TRIAL_PX).withExif({ IFD2: { DateTimeOriginal } }).jpeg().toBuffer(),
    );
  const photos = [
    await createPhoto('a.jpg', '2027:03:15 09:00:00'),
    await createPhoto('b.jpg', '2027:03:01 09:00:00'),
  ];
  await openWithPixelSize(person, photos, '1 cm');
  await drawRectangle(person, TRIAL_PX, [100, 200, 300, 350]);
  await person.press('Show sheet b');
  await drawRectangle(person, TRIAL_PX, [100, 200, 300, 400]);
  await person.press('Results', 'Compare');
  await expect(page.getByTestId('results-comparison')).toHaveText([
    /1 Mar 2027/,
    /15 Mar 2027 · −25%/,
  ]);
  await expect(page.getByTestId('results-total')).toHaveCount(0);
});

test('"Finish plan" finds its sheet in a 40-page set', async ({ person, page }) => {
  const pages = Array.from({ length: 40 }, (_, index) => ({
    lines: [`Wall section ${index + 1}`],
  }));
  pages[4].lines.push('', 'See finish plan for floors');
  pages[26].lines = ['LEVEL 2 FINISH PLAN'];
  await person.press('Start trial');
  await person.pick('Image', await pdfUpload(pages));
  await person.type('Search', 'Finish plan');
  await expect(person.button(/^Page \d/)).toHaveText([/Page 27\s+LEVEL 2 FINISH PLAN/, /Page 5/]);
  await expect(page.getByRole('textbox', { name: 'Page' })).toHaveValue('27');
});

test('a project and its duplicate merge into one with both sheets', async ({
  person,
  page,
  backend,
}) => {
  await backend.signIn(person);
  await startTrial(person);
  await drawRectangle(person, TRIAL_PX, [100, 100, 300, 200]);
  await expectSaved(page);
  await person.press('Back', /^More for Untitled$/, 'Duplicate', /^More for Untitled$/, 'Merge');
  await page.getByRole('checkbox', { name: 'Untitled copy' }).tap();
  await person.press('Merge');
  await expect(projectCards(person).first()).toContainText(/Untitled merged.*4 m²/s);
});
