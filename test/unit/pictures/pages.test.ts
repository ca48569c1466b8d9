import fc from 'fast-check';

import { detailCrop } from '@/core/pictures/detailCrop';
import { groupTextLines } from '@/core/pictures/textLines';
import { createSignal } from '@/core/signal';
import { createImageSurface } from '@/core/surfaces/imageSurface';
import { createViewport } from '@/core/surfaces/viewport';
import { createPageDetail } from '@/controllers/pictures/createPageDetail';
import { storePicture } from '@/services/pictures/storePicture';

import { baseServices } from '../../support/baseServices';
import { createImageSheet } from '../../support/projects';

describe("a page's text", () => {
  const readLines = (runs) => groupTextLines(runs).map(({ text }) => text);
  const run = (text: string, x: number, y: number, angle = 0) => {
    return { text, x, y, angle, width: text.length * 5, height: 10 };
  };

  test('reads in order however it was written', () => {
    const runs = [
      run('SCALE', 0, 20),
      run('1:', 29, 20),
      run('50', 39, 20.5),
      run('2', 300, 20),
      run(' ', 100, 20),
      run('KITCHEN', 0, 32),
      run("12'", 500, 200, -Math.PI / 2),
      run('-8"', 500, 185, -Math.PI / 2),
    ];
    fc.assert(
      fc.property(fc.shuffledSubarray(runs, { minLength: runs.length }), (shuffled) => {
        expect(readLines(shuffled)).toEqual(['SCALE 1:50', '2', 'KITCHEN', `12'-8"`]);
      }),
      { seed: 1 },
    );
  });

  test('reads an overprinted run once', () => {
    expect(readLines([run('1:50', 0, 0), run('1:50', 0.3, 0)])).toEqual(['1:50']);
  });

  test('gives each line the box around its runs', () => {
    const [{ box }] = groupTextLines([run('SCALE', 0, 20), run('1:50', 29, 20)]);
    expect(box).toEqual({ minX: 0, minY: 10, maxX: 49, maxY: 20 });
  });

  test('keeps two lines apart when far labels stand at every height between them', () => {
    const labels = [3, 6, 9].map((y) => run('x', y * 100, y));
    const lines = readLines([run('1:20', 0, 0), run('0 doors', 0, 12), ...labels]);
    expect(lines).toEqual(['1:20', 'x', 'x', 'x', '0 doors']);
  });
});

describe('sharp detail', () => {
  const page = {
    ...createImageSheet().image,
    widthPx: 2048,
    heightPx: 1463,
    pdfUri: 'a.pdf',
    pdfPage: 1,
  };
  const view = (scale: number, x = 1000, size = { width: 400, height: 600 }) =>
    createViewport(createImageSurface(null), { center: { x, y: 700 }, scale }, size);

  test('covers the view, and is drawn again only for a gain', () => {
    expect(detailCrop(view(0.2), page)).toBeNull();
    const shown = detailCrop(view(2), page)!;
    expect(shown).toEqual({ zoom: 8, box: { minX: 900, minY: 550, maxX: 1100, maxY: 850 } });
    expect(detailCrop(view(2.1), page, shown)).toBeNull();
    expect(detailCrop(view(4), page, shown)?.zoom).toBe(16);
    expect(detailCrop(view(2, 2048), page, shown)?.box).toMatchObject({ minX: 1948, maxX: 2048 });
  });

  test('fits a texture on the largest screens', () => {
    const { box, zoom } = detailCrop(view(8, 1000, { width: 3840, height: 2160 }), page)!;
    expect((box.maxX - box.minX) * zoom).toBeLessThanOrEqual(4096);
  });

  test('is drawn once per rest for any number of viewers, and leaves no files', async () => {
    jest.useFakeTimers();
    const base = baseServices();
    const rasterisePdf = jest.fn(async () => ({
      ...(await storePicture(base, 'png', { uri: 'patch', width: 1, height: 1 })),
      pageSize: { width: 1, height: 1 },
    }));
    const settled = createSignal(view(0.2));
    const detail = createPageDetail({ ...base, rasterisePdf }, page, settled);
    const leavers = [detail.subscribe(() => {}), detail.subscribe(() => {})];

    for (const scale of [1, 4, 16]) {
      settled.set(view(scale));
      settled.set(view(scale * 1.5));
      await jest.runAllTimersAsync();
    }
    expect(rasterisePdf).toHaveBeenCalledTimes(3);
    expect(base.files.scratch.size).toBe(2);
    leavers.forEach((leave) => leave());
    expect(base.files.scratch.size).toBe(0);
    jest.useRealTimers();
  });
});
