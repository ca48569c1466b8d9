import type { Page } from '@playwright/test';
import { parse as parseCsv } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { encodeJpeg, renderRaster } from '../support/rasters';
import { createTiltedScene, PHOTO_SIZE } from '../support/tiltedPhoto';
import { expect, test } from './support/fixtures';
import type { Person, XY } from './support/Person';
import { pdfUpload, pngUpload, shownPicture, upload } from './support/pictures';
import { openPicture } from './support/trial';

async function expectArea(page: Page, testId: string, expected: number, unit: string) {
  async function readError() {
    const text = await page.getByTestId(testId).innerText();
    const shown = text.replaceAll(',', '').match(new RegExp(`([\\d.]+)\\s${unit}`));
    return Math.abs(Number(shown?.[1]) / expected - 1);
  }
  await expect.poll(readError, { timeout: 60_000 }).toBeLessThan(0.005);
}

async function startOutlining(person: Person, pixelSize: string) {
  await person.choose('Pixel size');
  await person.type('Length of one pixel', pixelSize);
  await person.press('Done', 'More tools', 'Auto outline');
}

const CELLS = Array.from({ length: 40 }, (_, index) => ({
  x: 300 + 110 * (index % 5),
  y: 110 + 110 * Math.floor(index / 5),
  radius: 25 + (index % 7) * 3,
}));
const CELLS_AREA = CELLS.reduce((sum, { radius }) => sum + Math.PI * radius ** 2, 0);

async function createMicrograph(seed = 0) {
  const svg = CELLS.map(
    ({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="#8a4a9c"/>`,
  );
  const degradation = { blurSigma: 1.5, noiseSigma: 6, falloff: 0.5, seed };
  const raster = await renderRaster(1000, 1000, svg.join(''), degradation);
  return upload(`well${seed}.jpg`, 'image/jpeg', await encodeJpeg(raster));
}

test('forty cells take forty taps', async ({ person, page }) => {
  await openPicture(person, await createMicrograph());
  await startOutlining(person, '1 µm');

  await person.tapPicture(1000, ...CELLS.map(({ x, y }): XY => [x, y]));
  await expectArea(page, 'total-area', CELLS_AREA, 'µm²');
  await expect(page.getByText('Layer 40').first()).toBeVisible();
});

test('"Find all like this" turns three micrographs into one CSV', async ({ person, page }) => {
  await openPicture(person, await Promise.all([1, 2, 3].map(createMicrograph)));
  await startOutlining(person, '1 µm');
  await person.tapPicture(1000, [520, 330]);
  await person.press('Find all like this', 'All sheets');
  await expect(page.getByTestId('review-count')).toHaveText('119 more found on 3 sheets', {
    timeout: 60_000,
  });

  const download = page.waitForEvent('download');
  await person.press('Keep', 'More', 'Export', 'CSV');
  const rows = parseCsv(await readFile(await (await download).path()), {
    bom: true,
    columns: true,
  });
  const totalArea = rows.reduce((sum, row) => sum + Number(row['Net area (µm²)']), 0);
  expect(rows).toHaveLength(120);
  expect(totalArea / (3 * CELLS_AREA)).toBeCloseTo(1, 2);
});

test('a stroke divides an outline, and a tap drops one part', async ({ person, page }) => {
  await openPicture(
    person,
    await pngUpload(500, 500, '<rect x="100" y="100" width="300" height="200"/>'),
  );
  await startOutlining(person, '1 cm');
  await person.tapPicture(500, [200, 200]);
  await person.press('Adjust outlines', 'Divide');
  await person.dragPicture(500, [298, 130], [302, 270]);
  await person.press('Drop');
  await person.tapPicture(500, [350, 200]);
  await expectArea(page, 'total-area', 4, 'm²');
});

test('"Holes" gives the share of a leaf that is eaten', async ({ person, page }) => {
  const leaf =
    '<circle cx="250" cy="220" r="150" fill="green"/><circle cx="300" cy="220" r="45" fill="white"/>';
  await openPicture(person, await pngUpload(500, 500, leaf));
  await startOutlining(person, '1 cm');
  await person.tapPicture(500, [180, 220]);
  await person.press('Adjust outlines', 'Holes');
  await expect(page.getByText(/^1 hole, (8\.9\d|9|9\.0\d)% of the area$/)).toBeVisible();
});

test('one tap on its label measures a room of a PDF plan inside the walls', async ({
  person,
  page,
}) => {
  const plan = await pdfUpload([
    {
      size: [720, 576],
      lines: [`SCALE: 1/4" = 1'-0"`],
      boxes: [
        [197, 147, 366, 3],
        [197, 420, 366, 3],
        [197, 147, 3, 276],
        [560, 147, 3, 276],
      ],
      draw: (sheet) => sheet.drawText('OFFICE 101', { x: 340, y: 280, size: 14 }),
    },
  ]);
  await openPicture(person, plan);
  await person.press(`Use 1/4" = 1'-0"`, 'More tools', 'Auto outline');
  await person.tapPicture(720, [370, 291]);
  await expectArea(page, 'layer-area', 20 * 15, 'ft²');
});

test('a leak is reported and gives no area', async ({ person, page }) => {
  const walls = '<path d="M400 100H100V400H400" fill="none" stroke="black" stroke-width="6"/>';
  await openPicture(person, await pngUpload(500, 500, walls));
  await startOutlining(person, '1 cm');
  await person.tapPicture(500, [250, 250]);
  await expect(page.getByRole('alert')).toContainText('The region leaks');
  await expect(page.getByTestId('total-area')).not.toContainText(/[1-9]/);
});

test('the slider redraws the last outline before the finger lifts', async ({ person, page }) => {
  const dividedRoom =
    '<path d="M97 97H403V403H97Z" fill="none" stroke="black" stroke-width="6"/>' +
    '<rect x="200" y="100" width="2" height="300"/>';
  await openPicture(person, await pngUpload(500, 500, dividedRoom));
  await startOutlining(person, '1 cm');
  await person.tapPicture(500, [150, 250]);
  await expectArea(page, 'total-area', 9, 'm²');

  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await person.slide([[x + width / 2, y + height / 2]], [[x + 0.85 * width, y + height / 2]], {
    lift: false,
  });
  await expectArea(page, 'total-area', 3, 'm²');
});

test('a shape beside an A4 sheet, tilted by 40°, measures within 0.5%', async ({
  person,
  page,
}) => {
  const scene = createTiltedScene();
  await openPicture(
    person,
    upload('table.jpg', 'image/jpeg', await encodeJpeg(await scene.renderPhoto())),
  );
  await person.choose('Straighten photo');
  await person.tapPicture(PHOTO_SIZE.width, ...scene.sheetCorners.map(({ x, y }): XY => [x, y]));
  await person.press('Done', 'More tools', 'Auto outline');

  // Only the shape has little red, so its median pixel locates it in the straightened picture.
  const { rgb, width, height } = await shownPicture(page);
  const shapeIndices = [...Array(width * height).keys()].filter((index) => rgb[3 * index] < 60);
  const middleIndex = shapeIndices[shapeIndices.length >> 1];
  const row = shapeIndices.filter(
    (index) => Math.floor(index / width) === Math.floor(middleIndex / width),
  );
  await person.tapPicture(width, [row[row.length >> 2] % width, Math.floor(middleIndex / width)]);
  await expectArea(page, 'layer-area', scene.expectedArea, 'm²');
});
