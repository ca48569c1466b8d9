import { drawObject, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { constants, deflateSync } from 'node:zlib';

import { isPageIntact } from '@/services/pdf/structure/isPageIntact';

const DRAWING = Array.from(
  { length: 2000 },
  (_, index) => `${index} ${(index * index) % 839} 2 2 re f`,
).join('\n');

const createStream = ({ context }: PDFDocument, bytes: Uint8Array, entries = {}) =>
  context.register(context.stream(bytes, { Filter: 'FlateDecode', ...entries }));

const createDamagedData = () => deflateSync(DRAWING).fill(0, 1000, 1512);

const FLUSHED_DATA = deflateSync(DRAWING, { finishFlush: constants.Z_SYNC_FLUSH });
const EMPTY_FINAL_BLOCK = Buffer.from([3, 0]);

test.each([
  ['intact', deflateSync(DRAWING), true],
  ['followed by a line ending', Buffer.concat([deflateSync(DRAWING), Buffer.from('\r\n')]), true],
  ['complete but has no checksum', Buffer.concat([FLUSHED_DATA, EMPTY_FINAL_BLOCK]), true],
  ['partly zeroed', createDamagedData(), false],
  ['truncated', deflateSync(DRAWING).subarray(0, 2000), false],
])('a page whose content is %s', async (_, bytes, expected) => {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage();
  node.set(PDFName.of('Contents'), createStream(pdf, bytes));
  expect(await isPageIntact(node)).toBe(expected);
});

test('a page whose content object is missing is damaged', async () => {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage();
  node.set(PDFName.of('Contents'), pdf.context.nextRef());
  expect(await isPageIntact(node)).toBe(false);
});

test('a damaged form counts only on the page that draws it', async () => {
  const pdf = await PDFDocument.create();
  const form = createStream(pdf, createDamagedData(), { Subtype: 'Form' });
  const [drawing, other] = [pdf.addPage(), pdf.addPage()];
  drawing.pushOperators(drawObject(drawing.node.newXObject('Plan', form)));
  other.node.newXObject('Plan', form);
  other.drawText('Notes');
  const pages = (await PDFDocument.load(await pdf.save())).getPages();
  expect(await Promise.all(pages.map(({ node }) => isPageIntact(node)))).toEqual([false, true]);
});

test('a zeroed block in a JPEG 2000 scan is damage', async () => {
  const pdf = await PDFDocument.create();
  const scan = createStream(pdf, createDamagedData(), { Subtype: 'Image', Filter: 'JPXDecode' });
  const page = pdf.addPage();
  page.pushOperators(drawObject(page.node.newXObject('Scan', scan)));
  expect(await isPageIntact((await PDFDocument.load(await pdf.save())).getPage(0).node)).toBe(
    false,
  );
});
