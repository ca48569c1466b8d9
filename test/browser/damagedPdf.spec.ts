import { expect, test } from './support/fixtures';
import { drawFaxImage, pdfUpload, shownPicture } from './support/pictures';

/** Fax data is no valid JPEG 2000. */
const drawDamagedImage = (sheet) => drawFaxImage(sheet, 'JPXDecode');

test.beforeEach(({ person }) => person.press('Start trial'));

test('a zeroed block in a drawing is reported, and the rest can be opened', async ({
  person,
  page,
}) => {
  const boxes = Array.from({ length: 2000 }, (_, index) => [
    (index * 37) % 590,
    (index * 91) % 840,
    2,
    2,
  ]);
  const file = await pdfUpload([{ boxes }]);
  file.buffer.fill(0, 4096, 8192);
  await person.pick('Image', file);
  await expect(page.getByText('Part of the page is missing')).toBeVisible();
  await person.press('Open anyway');
  await expect(page.getByTestId('backdrop')).toBeVisible();
});

test('a damaged picture beside a drawing is reported', async ({ person, page }) => {
  await person.pick(
    'Image',
    await pdfUpload([{ boxes: [[200, 200, 50, 50]], draw: drawDamagedImage }]),
  );
  await expect(page.getByText('Part of the page is missing')).toBeVisible();
});

test('a scan that cannot be decoded is refused', async ({ person, page }) => {
  await person.pick('Image', await pdfUpload([{ draw: drawDamagedImage }]));
  await expect(page.getByText("Couldn't open file")).toBeVisible();
});

test('a scan whose decoder does not load is refused, and opens at the next try', async ({
  person,
  page,
}) => {
  const file = await pdfUpload([{ size: [200, 100], draw: drawFaxImage }]);
  await page.route(/\.wasm$/, (route) => route.abort());
  await person.pick('Image', file);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await page.unroute(/\.wasm$/);
  await person.pick('Image', file);
  expect((await shownPicture(page)).isDark(500, 500)).toBe(true);
});
