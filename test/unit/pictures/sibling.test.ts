import { carryScale } from '@/core/pictures/carryScale';
import { siblingName } from '@/core/pictures/siblingName';
import { scaleFromLine } from '@/core/scale/scaleFromLine';

import { createImageSheet, points } from '../../support/projects';

const A3 = { width: 0.42, height: 0.297 };

const photo = (widthPx: number, heightPx: number, rest = {}) => ({
  image: { ...createImageSheet().image, widthPx, heightPx, ...rest },
  lines: [],
});
const page = (text: string, pageSize = A3) => ({
  ...photo(2048, 1448, { pageSize }),
  lines: [text],
});
const atRatio = (ratio: number) =>
  scaleFromLine('line', points([0, 0], [2048, 0]), A3.width * ratio, 'm');

test.each([
  ['the same stated scale', 50.3, page('1:50'), page('1:50 and 1:20'), true],
  ['no stated scale', 50, page('1:50'), page('Roof'), true],
  ['a set saved at half size', 100, page('1:50'), page('1:50'), true],
  ['another stated scale', 50, page('1:50 and 1:20'), page('1:20'), false],
  ['other paper', 50, page(''), page('', { width: 0.594, height: 0.42 }), false],
  ['a photo held the other way', 50, photo(400, 300), photo(300, 400), true],
  ['another camera', 50, photo(4096, 3072), photo(4096, 3072, { reduction: 2 }), false],
  ['a photo after a straightened one', 50, photo(9, 9, { straightening: {} }), photo(9, 9), false],
  ['a photo after a page', 50, page(''), photo(2048, 1448), false],
])('whether a scale holds for %s', (_, ratio, from, to, holds) => {
  expect(carryScale(atRatio(ratio), from, to)).toEqual(holds ? atRatio(ratio) : null);
});

test('a pixel size follows the reduction of the next picture', () => {
  const scale = scaleFromLine('pixel', points([0, 0], [1, 0]), 0.107e-6, 'µm');
  expect(carryScale(scale, photo(550, 660), photo(4096, 4096, { reduction: 2 }))).toEqual(
    scaleFromLine('pixel', points([0, 0], [0.5, 0]), 0.107e-6, 'µm'),
  );
});

test.each([
  ['House', 2, 'House, page 2'],
  ['House, page 2', 3, 'House, page 3'],
  ['Cells', null, 'Cells 2'],
  ['Slide 009', null, 'Slide 010'],
  ['Survey 2027', null, 'Survey 2027 2'],
  ['x'.repeat(60), 12, `${'x'.repeat(51)}, page 12`],
])('the sibling of %s', (name, number, expected) => {
  expect(siblingName(name, number)).toBe(expected);
});
