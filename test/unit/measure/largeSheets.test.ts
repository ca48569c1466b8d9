import fc from 'fast-check';

import { getSignedArea, isInPolygon } from '@/core/geometry/polygons';
import { measureSheet, measureSheetInSteps } from '@/core/measure/measureSheet';
import { getNetOutlinesInSteps, netOutlines } from '@/core/measure/netOutlines';
import { runStepsInTask, TaskCancelledError } from '@/core/tasks';
import type { Sheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import {
  createHoleSheet,
  createStripSheet,
  rotate45,
  STRIP_LENGTH,
  STRIP_WIDTH,
  toLatLng,
} from '../../support/largeSheets';
import { moveVertex } from '../../support/moveVertex';
import { createImageSheet, layerOf, rectangle } from '../../support/projects';
import { createTestTask } from '../../support/tasks';
import { createCutout, expectClose, measureFirstLayer } from './support';

const countSteps = (steps: Steps<unknown>) => [...steps].length;

/** Moves a corner of the middle strip 1 m into its neighbour. */
function widenMiddleStrip(sheet: Sheet) {
  const index = sheet.layers.length / 2;
  return moveVertex(sheet, index, 0, toLatLng(rotate45({ x: index * STRIP_WIDTH - 1, y: 0 })));
}

describe('slanted strips', () => {
  test('adjacent strips do not overlap', () => {
    const { total, covers } = measureSheet(createStripSheet(200));
    expectClose(total, 200 * STRIP_WIDTH * STRIP_LENGTH, { relative: 1e-6 });
    expect(covers).toBeNull();
  });

  test('a moved vertex overlaps the next strip by a triangle', () => {
    const sheet = createStripSheet(200);
    measureSheet(sheet);
    const { total, covers } = measureSheet(widenMiddleStrip(sheet));
    expectClose(covers, total - STRIP_LENGTH / 2, { absolute: 0.01 });
  });

  test('the work of an edit does not depend on the number of strips', () => {
    const [smallCount, largeCount] = [100, 400].map((stripCount) => {
      const sheet = createStripSheet(stripCount);
      measureSheet(sheet);
      return countSteps(measureSheetInSteps(widenMiddleStrip(sheet)));
    });
    expect(largeCount).toBeLessThan(2 * smallCount);
  });

  test('a cancelled measurement leaves nothing partial in the caches', async () => {
    const sheet = widenMiddleStrip(createStripSheet(100));
    const stepCount = countSteps(measureSheetInSteps(structuredClone(sheet)));
    const measuring = runStepsInTask(measureSheetInSteps(sheet), createTestTask(stepCount - 20));
    await expect(measuring).rejects.toThrow(TaskCancelledError);
    expect(measureSheet(sheet)).toEqual(measureSheet(structuredClone(sheet)));
  });
});

const GRID_SIZE = 24;

/** Whole-number boxes share edges, nest and stack, and their union can be counted in cells. */
const gridBox = (maxSide: number) =>
  fc
    .tuple(
      fc.nat(GRID_SIZE),
      fc.nat(GRID_SIZE),
      fc.integer({ min: 1, max: maxSide }),
      fc.integer({ min: 1, max: maxSide }),
    )
    .map(([x, y, width, height]) => [x, y, x + width, y + height] as const);
type GridBox = readonly [number, number, number, number];

function listCells(boxes: readonly GridBox[]) {
  const cells = new Set<string>();
  for (const [left, top, right, bottom] of boxes) {
    for (let x = left; x < right; x++) for (let y = top; y < bottom; y++) cells.add(`${x} ${y}`);
  }
  return cells;
}

test('after each insertion, replacement and removal, a long list covers the cells of its union', () => {
  const shape = fc.record({ box: gridBox(16), isCutout: fc.boolean() }).map((fields) => {
    const [x, y] = fields.box;
    return fields.isCutout ? { ...fields, box: [x, y, x + 3, y + 2] as const } : fields;
  });
  const edit = fc.tuple(fc.nat(79), fc.nat(1), fc.array(shape, { maxLength: 1 }));
  const shapes = fc.array(shape, { minLength: 90, maxLength: 90 });
  const property = fc.property(shapes, fc.array(edit, { minLength: 8 }), (initial, edits) => {
    const withLayer = ({ box, isCutout }: (typeof initial)[number]) => ({
      box,
      layer: layerOf(rectangle(...box).map(rotate45), { role: isCutout ? 'cutout' : 'area' }),
    });
    const items = initial.map(withLayer);
    const emptySheet = createImageSheet([], 1);
    for (const [index, removedCount, inserted] of edits) {
      items.splice(index, removedCount, ...inserted.map(withLayer));
      const [areaCells, cutoutCells] = ['area', 'cutout'].map((role) =>
        listCells(items.filter(({ layer }) => layer.role === role).map(({ box }) => box)),
      );
      const expected = [...areaCells].filter((cell) => !cutoutCells.has(cell)).length;
      const layers = items.map(({ layer }) => layer);
      const { total, covers } = measureSheet({ ...emptySheet, layers });
      expectClose(covers ?? total, expected, { relative: 1e-5 });
    }
  });
  fc.assert(property, { seed: 14, numRuns: 5 });
});

test('removing one of two layers that share their vertices keeps the other', () => {
  const layers = Array.from({ length: 40 }, (_, x) => layerOf(rectangle(x, 0, x + 2, 1)));
  const sheet = createImageSheet([...layers, { ...layers[20], id: 'twin' }], 1);
  measureSheet(sheet);
  expectClose(measureSheet({ ...sheet, layers }).covers, 41);
});

describe('many holes', () => {
  test('separate holes keep their own vertices', () => {
    const sheet = createHoleSheet(100);
    const [[, ...holes]] = netOutlines(sheet).get(sheet.layers[0].id)!;
    const vertices = sheet.layers.slice(1).flatMap((layer) => layer.vertices);
    expect(holes).toHaveLength(100);
    expect(new Set([...holes.flat(), ...vertices]).size).toBe(vertices.length);
  });

  test('moving a corner of the boundary past some holes stops subtracting them', () => {
    const sheet = createHoleSheet(100);
    measureSheet(sheet);
    const edited = moveVertex(sheet, 0, 0, toLatLng({ x: 22, y: 31 }));
    expectClose(measureFirstLayer(edited).net, measureFirstLayer(structuredClone(edited)).net);
  });

  test('the number of steps grows linearly with the number of holes', () => {
    const [smallCount, largeCount] = [100, 1000].map((holeCount) =>
      countSteps(getNetOutlinesInSteps(createHoleSheet(holeCount))),
    );
    expectClose(largeCount / smallCount, 10, { relative: 0.1 });
  });

  test('holes that share an edge become one hole', () => {
    const cutouts = Array.from({ length: 20 }, (_, x) => createCutout(rectangle(x, 0, x + 1, 1)));
    const sheet = createImageSheet([layerOf(rectangle(-50, -50, 50, 50)), ...cutouts], 1);
    const [polygon] = netOutlines(sheet).get(sheet.layers[0].id) as Point[][][];
    expect(polygon.map(getSignedArea)).toEqual([10_000, -20]);
  });

  test('the net outline holds exactly the cells that no cut-out covers', () => {
    const boundary = [-20, -20, GRID_SIZE, 60] as const;
    const cutout = fc.tuple(gridBox(4), fc.boolean());
    const property = fc.property(fc.array(cutout, { minLength: 20, maxLength: 60 }), (cutouts) => {
      const layers = cutouts.map(([box, isReversed]) =>
        createCutout(isReversed ? rectangle(...box).reverse() : rectangle(...box)),
      );
      const sheet = createImageSheet([layerOf(rectangle(...boundary)), ...layers], 1);
      const polygons = netOutlines(sheet).get(sheet.layers[0].id) as Point[][][];
      const cutoutCells = listCells(cutouts.map(([box]) => box));
      const wrongCells = [...listCells([[0, 0, GRID_SIZE, 30]])].filter((cell) => {
        const [x, y] = cell.split(' ').map((text) => Number(text) + 0.5);
        return polygons.some((polygon) => isInPolygon(polygon, { x, y })) === cutoutCells.has(cell);
      });
      expect(wrongCells).toEqual([]);
      const area = polygons.flat().reduce((sum, ring) => sum + getSignedArea(ring), 0);
      expectClose(area, measureFirstLayer(sheet).net);
    });
    fc.assert(property, { seed: 14, numRuns: 20 });
  });
});
