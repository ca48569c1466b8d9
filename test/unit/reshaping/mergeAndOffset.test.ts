import { measureSheet } from '@/core/measure/measureSheet';
import { findNeighbours, mergeLayers } from '@/core/reshaping/mergeLayers';
import { offsetLayer } from '@/core/reshaping/offsetLayer';

import {
  createImageSheet,
  createMapSheet,
  layerOf,
  places,
  points,
  rectangle,
} from '../../support/projects';
import {
  closeToEach,
  createContext,
  focusFirstLayer,
  listNetAreas,
  splitFirstLayer,
} from './support';

const lawn = layerOf(rectangle(0, 0, 1000, 1000), { name: 'Lawn' });
const createHole = (corners) => layerOf(corners, { role: 'cutout', cutFromId: lawn.id });

describe('merging', () => {
  const mergeFirstTwo = (sheet) =>
    mergeLayers(focusFirstLayer(sheet), createContext(sheet), sheet.layers[1]);

  test('is offered for layers that touch and have the same slope', () => {
    const touching = layerOf(rectangle(1000, 200, 1200, 400));
    const separate = layerOf(rectangle(1010, 500, 1200, 700));
    const sloped = layerOf(rectangle(0, 1000, 200, 1200), { slope: 1 });
    expect(findNeighbours(createImageSheet([lawn, touching, separate, sloped]), lawn)).toEqual([
      touching,
    ]);
  });

  test('the parts of a split map field restores its corners and its area', () => {
    const whole = createMapSheet([
      layerOf(places([52, -106], [52.0002, -105.99], [52.007, -105.991], [52.006, -106.001])),
    ]);
    const { sheet } = mergeFirstTwo(splitFirstLayer(whole, { kind: 'count', count: 2 })).value;
    expect(sheet.layers.map(({ vertices }) => vertices.length)).toEqual([4]);
    expect(measureSheet(sheet).total).toBeCloseTo(measureSheet(whole).total, 3);
  });

  test('keeps both halves of a hole that a split divided', () => {
    const whole = createImageSheet([lawn, createHole(rectangle(400, 400, 600, 600))]);
    const { sheet } = mergeFirstTwo(splitFirstLayer(whole, { kind: 'count', count: 2 })).value;
    expect(listNetAreas(sheet)).toEqual(closeToEach([96]));
  });

  test('turns ground that the two enclose into a cut-out', () => {
    const bracket = layerOf(
      points(
        [1000, 0],
        [1200, 0],
        [1200, 300],
        [1000, 300],
        [1000, 200],
        [1100, 200],
        [1100, 100],
        [1000, 100],
      ),
    );
    const { sheet } = mergeFirstTwo(createImageSheet([lawn, bracket])).value;
    expect(listNetAreas(sheet)).toEqual(closeToEach([105]));
  });

  test('fills the hole that the other layer covers', () => {
    const corners = rectangle(400, 400, 600, 600);
    const { sheet } = mergeFirstTwo(
      createImageSheet([lawn, layerOf(corners), createHole(corners)]),
    ).value;
    expect(listNetAreas(sheet)).toEqual(closeToEach([100]));
  });

  test('is refused for layers that meet only at a corner', () => {
    const diagonal = layerOf(rectangle(1000, 1000, 1200, 1200));
    expect(mergeFirstTwo(createImageSheet([lawn, diagonal])).ok).toBe(false);
  });
});

describe('an offset', () => {
  function offsetFirst(layers, distance, keepsMargin = false) {
    const sheet = createImageSheet(layers);
    return offsetLayer(focusFirstLayer(sheet), createContext(sheet), { distance, keepsMargin });
  }

  test.each([
    [1, false, [144]],
    [-1, false, [64]],
    [1, true, [100, 44]],
    [-1, true, [64, 36]],
  ])('of a 10 m square by %d m, margin %s, gives %j', (distance, keepsMargin, expected) => {
    expect(listNetAreas(offsetFirst([lawn], distance, keepsMargin).value.sheet)).toEqual(
      closeToEach(expected),
    );
  });

  test('deducts a hole from the margin that it lies in', () => {
    const { sheet } = offsetFirst([lawn, createHole(rectangle(50, 400, 150, 600))], -1, true).value;
    expect(listNetAreas(sheet)).toEqual(closeToEach([63, 35]));
  });

  test('that removes a neck leaves a layer for each end', () => {
    const dumbbell = points(
      [0, 0],
      [900, 0],
      [900, 400],
      [500, 400],
      [500, 100],
      [400, 100],
      [400, 400],
      [0, 400],
    );
    expect(listNetAreas(offsetFirst([layerOf(dumbbell)], -1).value.sheet)).toEqual(
      closeToEach([4, 4]),
    );
  });

  test('that leaves nothing is refused', () => {
    expect(offsetFirst([lawn], -6)).toEqual({
      ok: false,
      reason: 'That would leave nothing of the shape',
    });
  });
});
