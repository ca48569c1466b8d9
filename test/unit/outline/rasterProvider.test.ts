import { createRasterProvider } from '@/controllers/outline/createRasterProvider';
import { DEFAULT_OUTLINE_SETTINGS } from '@/core/outline/sensitivity';

import { createImageSheet, rectangle } from '../../support/projects';

const QUERY = { ...DEFAULT_OUTLINE_SETTINGS, seed: { x: 120, y: 120 }, extent: 'whole' } as const;
const ROOM = rectangle(100, 100, 180, 180);
const PDF = { pdfUri: 'scan.pdf', pdfPage: 1 };

/** The detail rendering starts at (20, 20) of the page, at 4 times its size. */
async function tapPicture(imageFields, detailCorners = ROOM) {
  const services = {
    findOutline: async ({ localUri }) => ({
      ok: true,
      outline: { corners: localUri === 'detail.png' ? detailCorners : ROOM },
    }),
    rasterisePdf: async () => ({ localUri: 'detail.png' }),
    files: { release: jest.fn() },
  };
  const sheet = createImageSheet();
  const image = { ...sheet.image, widthPx: 2048, heightPx: 2048, ...imageFields };
  const result = await createRasterProvider(services as never).findOutline(
    { ...sheet, image },
    QUERY,
    {},
  );
  return { result, services };
}

test('a region that reaches the padding of a straightened photo is refused', async () => {
  const fromOriginal = [1, 0, 100, 0, 1, 0, 0, 0, 1];
  const straightening = { original: createImageSheet().image, originalScale: null, fromOriginal };
  expect((await tapPicture({ straightening })).result).toEqual({ ok: false, failure: 'border' });
});

test('a small room of a PDF is traced again on a sharper rendering', async () => {
  const { result } = await tapPicture(PDF, rectangle(322, 322, 642, 642));
  expect(result).toMatchObject({ outline: { corners: rectangle(100.5, 100.5, 180.5, 180.5) } });
});

test('a sharper trace of another region is discarded', async () => {
  const { result } = await tapPicture(PDF, rectangle(322, 322, 500, 642));
  expect(result).toMatchObject({ outline: { corners: ROOM } });
});

test('the sharper rendering is released', async () => {
  expect((await tapPicture(PDF)).services.files.release).toHaveBeenCalledWith('detail.png');
});
