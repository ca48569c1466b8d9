import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

import { addViewport, drawFaxImage, drawing, pdfUpload } from '../browser/support/pictures';
import { drawHouse, ROOMS, SHEET, toPlanPixels } from '../support/floorPlans';
import { drawPlanPaths, drawPlanTag } from '../support/planPdf';
import { openHost } from './openHost';

const FIRST_PAGE = { uri: 'file', page: 1 };

const openPdfHost = (page: Page, file: Buffer) =>
  openHost(
    page,
    'countPages',
    async (name) =>
      new Uint8Array(
        name === 'file' ? file : await readFile(join('node_modules/pdfjs-dist', name)),
      ),
  );

async function getMeanLevel(png: Uint8Array, [left, top, width, height]: number[]) {
  const levels = await sharp(png)
    .extract({ left, top, width, height })
    .greyscale()
    .raw()
    .toBuffer();
  return levels.reduce((sum, level) => sum + level, 0) / levels.length;
}

test.describe('without the built-ins that are newer than iOS 16.4', () => {
  test("the PDF host draws a page's lines, text and scans", async ({ page }) => {
    const { buffer } = await pdfUpload([
      { size: [256, 256], lines: ['KITCHEN'], boxes: [[156, 0, 100, 100]], draw: drawFaxImage },
    ]);
    const call = await openPdfHost(page, buffer);
    const { bytes } = await call('drawPage', FIRST_PAGE);
    expect(await getMeanLevel(bytes, [1300, 1300, 700, 700])).toBe(0);
    expect(await getMeanLevel(bytes, [240, 250, 400, 70])).toBeLessThan(220);
    expect(await getMeanLevel(bytes, [50, 1300, 700, 700])).toBe(0);
    expect(await getMeanLevel(bytes, [0, 500, 2000, 500])).toBe(255);
  });

  test('the PDF host draws a full-page scan as a JPEG', async ({ page }) => {
    const create = { width: 1500, height: 1500, channels: 3, background: 'grey' } as const;
    const scan = new Uint8Array(await sharp({ create }).jpeg().toBuffer());
    const draw = async (pdfPage) =>
      pdfPage.drawImage(await pdfPage.doc.embedJpg(scan), pdfPage.getSize());
    const call = await openPdfHost(page, (await pdfUpload([{ size: [256, 256], draw }])).buffer);
    const { bytes } = await call('drawPage', FIRST_PAGE);
    expect((await sharp(bytes).metadata()).format).toBe('jpeg');
  });

  test('the PDF host outlines and names a room', async ({ page }) => {
    function draw(pdfPage) {
      drawPlanPaths(pdfPage, drawHouse('double line'));
      drawPlanTag(pdfPage, ROOMS.BATH.tap, 'BATH');
    }
    const { buffer } = await pdfUpload([{ size: [SHEET.widthPt, SHEET.heightPt], draw }]);
    const call = await openPdfHost(page, buffer);
    const result = await call('outlinePlanRoom', {
      ...FIRST_PAGE,
      scale: { millimetresPerPixel: SHEET.metresPerPixel * 1000, isAssumed: false },
      query: { seed: toPlanPixels(ROOMS.BATH.tap), sensitivity: 50, extent: 'whole' },
    });
    expect(result).toMatchObject({ ok: true, outline: { name: 'BATH', corners: { length: 4 } } });
  });

  test('the PDF host reads printed and measured scales', async ({ page }) => {
    const sheet = { lines: ['Detail 1:20'], draw: (pdfPage) => addViewport(pdfPage, 50) };
    const call = await openPdfHost(page, (await pdfUpload([sheet])).buffer);
    const measures = await call('readMeasures', FIRST_PAGE);
    const { scales } = await call('readScales', { ...FIRST_PAGE, measures });
    expect(scales.map(({ text }) => text)).toEqual(['1:50', '1:20']);
  });

  test('the PDF host decodes a TIFF', async ({ page }) => {
    const tiff = await drawing(200, 100, '<rect width="100" height="100"/>')
      .tiff({ compression: 'lzw' })
      .toBuffer();
    const call = await openPdfHost(page, tiff);
    const { bytes } = await call('decodePicture', { uri: 'file', mime: 'tiff' });
    expect(await getMeanLevel(bytes, [0, 0, 200, 100])).toBe(127.5);
  });

  test('the pixel host reads a picture', async ({ page }) => {
    const png = await drawing(400, 400, '<rect x="100" y="100" width="200" height="200"/>')
      .png()
      .toBuffer();
    const call = await openHost(page, 'warpPicture', async () => new Uint8Array(png));
    const levels = await call('readLuminanceLevels', 'file');
    expect(new Set(levels[0].data)).toEqual(new Set([255, 0]));
  });
});

test('a PDF is not sent again after ten idle minutes', async ({ page }) => {
  const { buffer } = await pdfUpload();
  let readCount = 0;
  await page.clock.install();
  const call = await openHost(page, 'countPages', async () => {
    readCount++;
    return new Uint8Array(buffer);
  });
  await call('drawPage', FIRST_PAGE);
  await page.clock.fastForward('10:00');
  await call('drawPage', FIRST_PAGE);
  expect(await call('checkPage', FIRST_PAGE)).toBe(true);
  expect(readCount).toBe(1);
});
