import { carryScale } from '@/core/pictures/carryScale';
import { NO_SCALES } from '@/core/scale/findPrintedScales';
import { scaleFromLine } from '@/core/scale/scaleFromLine';

import { A3, findScalesInLines } from '../../support/pageScales';
import { createImageSheet, points } from '../../support/projects';

const createPhoto = (widthPx: number, heightPx: number, fields = {}) => ({
  image: { ...createImageSheet().image, widthPx, heightPx, ...fields },
  printed: NO_SCALES,
});
const createPage = (lines: string[], pageSize = A3) => ({
  ...createPhoto(2048, 1448, { pageSize }),
  printed: findScalesInLines(lines, pageSize),
});
const createScale = (ratio: number) =>
  scaleFromLine('line', points([0, 0], [2048, 0]), A3.width * ratio, 'm');

test.each([
  ['the same stated scale', 50.3, ['1:50'], ['1:50 and 1:20'], true],
  ['no stated scale', 50, ['1:50'], ['Roof'], true],
  ['a set saved at half size', 100, ['1:50'], ['1:50'], true],
  ['the same scale, stated for larger paper', 100, ['Scale 1:100'], ['Scale 1:50 @ A1'], true],
  ['a detail that is not to scale', 100, ['Scale 1:100'], ['Plan 1:100', 'Detail NTS'], true],
  ['another stated scale', 50, ['1:50 and 1:20'], ['1:20'], false],
  ['a key plan at the scale in use', 100, ['Scale 1:100'], ['Key plan 1:100', 'Scale 1:50'], false],
  ["a detail's scale", 20, ['Scale 1:50', 'Detail 1:20'], ['Scale 1:50'], false],
  ['"NOT TO SCALE"', 100, ['Scale 1:100'], ['NOT TO SCALE'], false],
])('whether a scale holds for a page with %s', (_, ratio, from, to, isKept) => {
  const scale = createScale(ratio);
  expect(carryScale(scale, createPage(from), createPage(to))).toBe(isKept ? scale : null);
});

test.each([
  ['other paper', createPage([]), createPage([], { width: 0.594, height: 0.42 }), false],
  ['a photo held the other way', createPhoto(400, 300), createPhoto(300, 400), true],
  ['another camera', createPhoto(4096, 3072), createPhoto(4096, 3072, { reduction: 2 }), false],
  [
    'a photo after a straightened one',
    createPhoto(9, 9, { straightening: {} }),
    createPhoto(9, 9),
    false,
  ],
  ['a photo after a page', createPage([]), createPhoto(2048, 1448), false],
])('whether a scale holds for %s', (_, from, to, isKept) => {
  const scale = createScale(50);
  expect(carryScale(scale, from, to)).toBe(isKept ? scale : null);
});

describe('a pixel size', () => {
  const scale = scaleFromLine('pixel', points([0, 0], [1, 0]), 0.107e-6, 'µm');

  test('follows the reduction of the next picture', () => {
    const next = createPhoto(4096, 4096, { reduction: 2 });
    expect(carryScale(scale, createPhoto(550, 660), next)).toEqual(
      scaleFromLine('pixel', points([0, 0], [0.5, 0]), 0.107e-6, 'µm'),
    );
  });

  test('is not kept for a file that states another', () => {
    const [from, to] = [0.107e-6, 0.214e-6].map((metres) =>
      createPhoto(512, 512, { pixelSize: { metres, kind: 'calibration' } }),
    );
    expect(carryScale(scale, from, to)).toBeNull();
  });
});
