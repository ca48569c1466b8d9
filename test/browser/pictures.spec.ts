import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { drawing, jpegUpload, pngUpload, shownPicture, upload } from './support/pictures';

const CORNER = '<rect width="40" height="40"/>';
const file = (name: string, bytes: Buffer) => upload(name, 'application/octet-stream', bytes);

test.beforeEach(({ person }) => person.press('Start trial'));

test('a project needs a name of 1 to 60 characters', async ({ person, page }) => {
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Untitled');
  await person.type('Name', ' ');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await person.type('Name', 'x'.repeat(61));
  await expect(person.button('Image')).toBeDisabled();
  await expect(person.button('Map')).toBeDisabled();
  await person.type('Name', 'x'.repeat(60));
  await expect(person.button('Image')).toBeEnabled();
});

const marked = () => drawing(300, 200, CORNER);
const KINDS = {
  'a JPEG that EXIF turns': () => marked().rotate(-90).withMetadata({ orientation: 6 }).jpeg(),
  'a JPEG that EXIF mirrors': () => marked().flop().withMetadata({ orientation: 2 }).jpeg(),
  'a CMYK JPEG': () => marked().removeAlpha().toColourspace('cmyk').jpeg(),
  'a 16-bit interlaced PNG': () => marked().toColourspace('grey16').png({ progressive: true }),
  'a transparent PNG': () => marked().unflatten().png(),
  'an animated GIF': async () => {
    const frames = [marked(), marked().flip().flop()].map((frame) => frame.png().toBuffer());
    return sharp(await Promise.all(frames), { join: { animated: true } }).gif();
  },
};
for (const [kind, make] of Object.entries(KINDS)) {
  test(`${kind} becomes a still, upright picture on white`, async ({ person, page }) => {
    await person.pick('Image', file('picture', await (await make()).toBuffer()));
    const { width, height, exif, isDark } = await shownPicture(page);
    expect([width, height, exif]).toEqual([300, 200, undefined]);
    const corners = [isDark(20, 20), isDark(280, 20), isDark(280, 180), isDark(20, 180)];
    expect(corners).toEqual([true, false, false, false]);
  });
}

test('a PNG from Photos keeps every pixel', async ({ person, page }) => {
  const rgb = Buffer.from(Array.from({ length: 32 * 32 * 3 }, (_, at) => (at * at) % 251));
  const png = sharp(rgb, { raw: { width: 32, height: 32, channels: 3 } }).png();
  await person.pick('Photos', upload('cell.png', 'image/png', await png.toBuffer()));
  expect((await shownPicture(page)).rgb).toEqual(rgb);
});

test('a large photo from the camera is reduced to 4096 px', async ({ person, page }) => {
  await person.pick('Camera', await jpegUpload(8192, 300, '<rect width="6000" height="100"/>'));
  const { format, width, height, isDark } = await shownPicture(page);
  expect([format, width, height]).toEqual(['jpeg', 4096, 150]);
  expect([isDark(2999, 49), isDark(3000, 49), isDark(2999, 50)]).toEqual([true, false, false]);
});

test('a bad file gets its message, and another can be picked', async ({ person, page }) => {
  const [png, jpeg] = [await pngUpload(400, 400, CORNER), await jpegUpload(800, 800, CORNER)];
  const firstHalf = ({ name, buffer }) => file(name, buffer.subarray(0, buffer.length / 2));
  const pdf = file('plan.pdf', Buffer.from('%PDF-1.7\nand no more'));
  for (const damaged of [firstHalf(png), firstHalf(jpeg), pdf]) {
    await person.pick('Image', file('notes.txt', Buffer.from('Order turf')));
    await expect(page.getByText("This file can't be used")).toBeVisible();
    await person.pick('Image', damaged);
    await expect(page.getByText("Couldn't open file")).toBeVisible();
  }
  await person.pick('Image', await pngUpload(1, 1));
  expect(await shownPicture(page)).toMatchObject({ width: 1, height: 1 });
});
