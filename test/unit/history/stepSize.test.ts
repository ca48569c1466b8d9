import fc from 'fast-check';

import { pickUp } from '@/core/editing/shapes/pickUp';
import { applyChanges, revertChanges } from '@/core/history/applyChanges';
import { findChanges } from '@/core/history/findChanges';
import { limitSteps } from '@/core/history/limitSteps';
import { getSurface } from '@/core/surfaces/getSurface';

import { createImageSheet, createMapSheet, layerOf } from '../../support/projects';

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

const VERTEX_COUNT = 2500;
const createCircle = (toPosition) =>
  layerOf(
    Array.from({ length: VERTEX_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / VERTEX_COUNT;
      return toPosition(Math.cos(angle), Math.sin(angle));
    }),
  );

describe.each([
  [
    'an image',
    createImageSheet([createCircle((x, y) => ({ x: 600 + 400 * x, y: 600 + 400 * y }))]),
    { x: 1017.3, y: 588.1 },
  ],
  [
    'a map',
    createMapSheet([createCircle((x, y) => ({ lat: 45 + y / 500, lng: 7 + x / 500 }))]),
    { lat: 45.0003, lng: 7.0024 },
  ],
])('moving a large shape on %s', (_, sheet, target) => {
  const [layer] = sheet.layers;
  const movedLayer = pickUp(getSurface(sheet), layer, layer.vertices[0])(target);
  const changes = cloneJson(findChanges(layer, movedLayer));

  test('takes under 12 characters a vertex', () => {
    expect(JSON.stringify(changes).length / VERTEX_COUNT).toBeLessThan(12);
  });

  test('is undone exactly', () => {
    expect(revertChanges(movedLayer, changes)).toEqual(layer);
  });

  test('is redone exactly', () => {
    expect(applyChanges(layer, changes)).toEqual(movedLayer);
  });
});

test('a move between any finite coordinates is undone exactly after being stored', () => {
  const anyCoordinate = fc.oneof(
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.constant(-0),
  );
  const anyShape = fc
    .array(fc.tuple(anyCoordinate, anyCoordinate), { minLength: 70, maxLength: 70 })
    .map((pairs) => ({ vertices: pairs.map(([x, y], index) => ({ id: `${index}`, x, y })) }));
  fc.assert(
    fc.property(anyShape, anyShape, (before, after) => {
      const changes = cloneJson(findChanges(before, after));
      expect(revertChanges(cloneJson(after), changes)).toEqual(cloneJson(before));
    }),
    { seed: 2027, numRuns: 30 },
  );
});

describe('the size limit of the undo stack', () => {
  const { vertices, segments } = createCircle((x, y) => ({ x, y }));
  const createDeletionStep = (id: string, layerCount: number) => ({
    id,
    changes: [
      {
        path: ['layers'],
        index: 0,
        removed: Array(layerCount).fill({ vertices, segments }),
        inserted: [],
      },
    ],
  });

  test('drops the oldest steps', () => {
    const steps = ['a', 'b', 'c', 'd'].map((id) => createDeletionStep(id, 100));
    expect(limitSteps(steps).map(({ id }) => id)).toEqual(['c', 'd']);
  });

  test('keeps the newest step, however large', () => {
    const steps = [createDeletionStep('small', 1), createDeletionStep('large', 1000)];
    expect(limitSteps(steps).map(({ id }) => id)).toEqual(['large']);
  });
});
