import { endMarkedContent, PDFName, PDFOperator, PDFString, type PDFPage } from '@cantoo/pdf-lib';

import { expect, test } from './support/fixtures';
import { addViewport, pdfUpload } from './support/pictures';
import { openPicture } from './support/trial';

const A3_POINTS: [number, number] = [1190.55, 841.89];

test('a scale for A1 is converted to an A3 page, which the offer explains', async ({
  person,
  page,
}) => {
  await openPicture(person, await pdfUpload([{ size: A3_POINTS, lines: ['SCALE 1:100 @ A1'] }]));
  await expect(person.button('Use 1:200')).toContainText('“SCALE 1:100 @ A1”');
  await expect(person.button('Use 1:200')).toContainText('Drawn for A1, but this page is A3');
  await person.press('Use 1:200');
  await person.tapPicture(2048, [512, 800], [1536, 800]);
  await expect(page.getByTestId('perimeter')).toHaveText(/^42 m/);
});

test('a scale that only /VP states is offered', async ({ person }) => {
  await openPicture(person, await pdfUpload([{ draw: (sheet) => addViewport(sheet, 50) }]));
  await expect(person.button(/^Use /)).toHaveText([/Use 1:50/]);
});

test('a scale on a hidden layer is not offered', async ({ person }) => {
  function draw(sheet: PDFPage) {
    const { context, catalog } = sheet.doc;
    const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Old') }));
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
    sheet.node.Resources()!.set(PDFName.of('Properties'), context.obj({ Old: layer }));
    sheet.pushOperators(PDFOperator.of('BDC', [PDFName.of('OC'), PDFName.of('Old')]));
    sheet.drawText('SCALE 1:50', { x: 30, y: 100 });
    sheet.pushOperators(endMarkedContent());
    sheet.drawText('SCALE 1:100', { x: 30, y: 100 });
  }
  await openPicture(person, await pdfUpload([{ draw }]));
  await expect(person.button(/^Use /)).toHaveText([/Use 1:100/]);
});

test('the page keeps a third of a 375 × 667 screen beside its offer', async ({ person, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openPicture(person, await pdfUpload([{ lines: ['Scale 1:50'] }]));
  await person.button('Use 1:50').waitFor();
  await expect(page.getByTestId('backdrop')).toBeInViewport({ ratio: 0.99 });
  expect((await page.getByTestId('backdrop').boundingBox())!.height).toBeGreaterThan(667 / 3);
});
