import sharp from 'sharp';

import { create12BitPage, createTiff } from '../support/createTiff';
import { expect, test } from './support/fixtures';
import { drawing, pngUpload, shownPicture, upload } from './support/pictures';
import { openPicture, setScale } from './support/trial';

test("a page of an ImageJ stack opens with the file's pixel size", async ({ person, page }) => {
  const tiff = createTiff(
    [create12BitPage(10), create12BitPage(50)],
    'ImageJ=1.54f\nunit=micron\n',
    4,
  );
  await person.press('Start trial');
  await person.pick('Other file', upload('stack.tif', 'image/tiff', tiff));
  await person.press('Next page');
  await expect(page.getByAltText('Preview of page 2')).toBeAttached();
  await person.press('Use page');
  const { isDark } = await shownPicture(page);
  expect([isDark(49, 0), isDark(50, 0)]).toEqual([false, true]);

  await person.press('Use 0.25 µm per pixel');
  await person.tapPicture(100, [10, 50], [90, 50]);
  await expect(page.getByTestId('perimeter')).toHaveText(/^20 µm/);
});

test('12-bit data in a 16-bit PNG opens visible', async ({ person, page }) => {
  const png = await sharp(createTiff([create12BitPage(50)]))
    .toColourspace('grey16')
    .png()
    .toBuffer();
  await openPicture(person, upload('disc.png', 'image/png', png));
  const { isDark } = await shownPicture(page);
  expect([isDark(49, 0), isDark(50, 0)]).toEqual([false, true]);
});

test('"Other file" opens a WebP', async ({ person, page }) => {
  await person.press('Start trial');
  await person.pick(
    'Other file',
    upload('leaf.webp', 'image/webp', await drawing(60, 40).webp().toBuffer()),
  );
  expect(await shownPicture(page)).toMatchObject({ width: 60, height: 40 });
});

test('Contrast brightens a dim picture and changes no figure', async ({ person, page }) => {
  await openPicture(
    person,
    await pngUpload(400, 400, '<rect width="400" height="400" fill="#101010"/>'),
  );
  await setScale(person, 400, [0, 200], [400, 200], '4 m');
  await person.tapPicture(400, [100, 100], [300, 100], [300, 300]);
  await person.press('Close', 'Contrast');
  await page.getByRole('slider', { name: 'Display contrast' }).tap();

  const [x, y] = (await person.pictureToPage(400))([60, 250]);
  const readLevel = async () =>
    (
      await sharp(await page.screenshot({ clip: { x, y, width: 1, height: 1 } }))
        .raw()
        .toBuffer()
    )[0];
  await expect.poll(readLevel).toBeGreaterThan(48);
  await expect(page.getByTestId('total-area')).toHaveText(/^2 m²/);
});
