import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { withScale } from '@/core/editing/edits';
import {
  hasSquareCorners,
  isOppositeLocked,
  withTypedLength,
} from '@/core/editing/shapes/typedLength';
import { scaleFromLine } from '@/core/scale/scaleFromLine';

import { points } from '../../support/projects';
import { Desk, GROUNDS, mapAt } from './Desk';

const attempt = (desk: Desk, side: number, metres: number, keepsSquare = true) =>
  withTypedLength(desk.context.surface, desk.layer, side, metres, keepsSquare);
const type = (...given: Parameters<typeof attempt>) => given[0].accept(attempt(...given));
const locks = (desk: Desk) => desk.layer.segments.map(({ lockedLength }) => lockedLength);
const room = () => new Desk().drag('rectangle', [0, 0], [200, 100]);

test.each([
  [100, 200, true, 6],
  [200, 100, true, 3],
  [100, 200, false, 4],
  [200, 100, false, 2.5],
])('3 m on top of %d × %d px, keeping square: %s, gives %d m²', (x, y, keepsSquare, area) => {
  const desk = type(new Desk().drag('rectangle', [0, 0], [x, y]), 0, 3, keepsSquare);
  expect(desk.corners).toMatch(/^0,0 300,0/);
  expect(desk.figures.gross).toBeCloseTo(area, 12);
});

test('corners count as square within 3°, between straight sides that exist', () => {
  const isSquare = (desk: Desk, side = 0) =>
    hasSquareCorners(desk.context.surface, desk.layer, side);
  const leaning = (by) => new Desk().tap('line', [0, 0], [200, 0], [200 + by, 100], [0, 100]);
  expect(isSquare(leaning(5.1))).toBe(true);
  expect(isSquare(leaning(5.4))).toBe(false);
  expect(isSquare(leaning(0), 1)).toBe(false);
  expect(isSquare(leaning(0), 2)).toBe(false);
  expect(isSquare(room().tap('select', [200, 50]).press('Bend'))).toBe(false);
});

test('a lock lasts exactly as long as its length', () => {
  const desk = type(type(room(), 0, 3), 1, 2);
  expect([2, 3, 0].map((side) => isOppositeLocked(desk.layer, side))).toEqual([true, true, false]);
  expect(locks(desk.drag('select', [150, 100], [160.3, 110.7]))).toEqual([3, 2, null, null]);

  const rescale = (metres) =>
    withScale(scaleFromLine('line', points([0, 0], [300, 0]), metres, 'm'));
  expect(locks(desk.apply(rescale(3)))).toEqual([3, 2, null, null]);
  expect(locks(desk.drag('select', [10, 10], [40, 10]))).toEqual([null, 2, null, null]);
  expect(locks(type(desk, 3, 1, false))).toEqual([null, 2, null, 1]);
  expect(locks(desk.apply(rescale(4)))).toEqual([null, null, null, null]);
});

test.each([...GROUNDS, ['a continent', mapAt(50, 10, 3)] as const])(
  'on %s, a curve takes the length as its arc, and scales about its start',
  (_, ground) => {
    const desk = new Desk(ground).tap('curve', [0, 0], [40, 70], [100, 50]);
    const wanted = desk.sides[0] * 1.5;
    const { x, y } = desk.context.viewport.toScreen(type(desk, 0, wanted).layer.vertices[1]);
    expect(desk.figures.perimeter / wanted).toBeCloseTo(1, 8);
    expect(x / y).toBeCloseTo(2, 6);
  },
);

test('on a map the end follows the great circle, and the carried side keeps length and angle', () => {
  const sphere = new Geodesic.Geodesic(6_371_008.8, 0);
  const sidesOf = ({ layer: { vertices } }) =>
    [0, 1].map((at) =>
      sphere.Inverse(
        vertices[at].lat,
        vertices[at].lng,
        vertices[at + 1].lat,
        vertices[at + 1].lng,
      ),
    );
  const whole = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      whole(-70, 70),
      whole(-180, 180),
      whole(7, 21),
      whole(1, 30),
      (lat, lng, zoom, tenths) => {
        const desk = new Desk(mapAt(lat, lng, zoom)).tap(
          'rectangle',
          [150, 300],
          [250, 260],
          [280, 350],
        );
        const before = sidesOf(desk);
        const metres = (before[0].s12! * tenths) / 10;
        const after = sidesOf(type(desk, 0, metres));
        expect(after[0].s12! / metres).toBeCloseTo(1, 6);
        expect(after[0].azi1).toBeCloseTo(before[0].azi1!, 4);
        expect(after[1].s12! / before[1].s12!).toBeCloseTo(1, 6);
        expect(after[1].azi1! - after[0].azi2!).toBeCloseTo(before[1].azi1! - before[0].azi2!, 4);
      },
    ),
    { seed: 1 },
  );
});

test('a length that cannot be drawn is refused', () => {
  const field = new Desk(mapAt(0, 0, 16))
    .tap('line', [0, 0], [100, 0])
    .tap('curve', [130, 50], [100, 100]);
  const step = new Desk().tap('line', [0, 0], [100, 0], [100, 100], [200, 100]);
  expect(attempt(field, 0, 3e7)).toMatchObject({ reason: expect.stringMatching('too long') });
  expect(attempt(field, 1, 1e9)).toMatchObject({ reason: expect.stringMatching('too long') });
  expect(attempt(field, 1, 1e-12)).toMatchObject({ reason: expect.stringMatching('too short') });
  expect(attempt(step, 1, 1e-30)).toMatchObject({ ok: false });
  expect(attempt(step, 0, 2)).toMatchObject({ reason: expect.stringMatching('one spot') });
});
