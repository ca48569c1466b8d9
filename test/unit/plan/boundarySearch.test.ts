import { polygonArea } from 'd3-polygon';
import fc from 'fast-check';

import boundaryModel from '@/core/plan/boundary/boundaryModel.json';
import { applyEdit, findBestEdit } from '@/core/plan/boundary/findBestEdit';
import { createGrid, getMaskArea, isBorderCell } from '@/core/plan/boundary/grid';
import { selectPart } from '@/core/plan/boundary/improveMask';
import { createRingMask, findCrossedSides } from '@/core/plan/boundary/rasterize';
import { createScoreTable, scoreMask } from '@/core/plan/boundary/scoreTable';
import { FEATURE_NAMES } from '@/core/plan/boundary/sideFeatures';
import { traceMask } from '@/core/plan/boundary/traceMask';
import { createPredictor } from '@/core/plan/boundary/trees';
import { createBoxBand, createEdgeBand } from '@/core/plan/walls/axes';

import { fitTrees } from '../../../dev/boundary/fitTrees';

const X_CUTS = [0, 50, 400, 900, 1000, 1450, 1500];
const Y_CUTS = [0, 50, 300, 700, 1150, 1200];
const grid = createGrid(
  createBoxBand({ minX: 0, minY: 0, maxX: 1500, maxY: 1200 }),
  X_CUTS,
  Y_CUTS,
);
const SEED_CELL = 2 * grid.columnCount + 2;
const OPTIONS = { seed: 16, numRuns: 60 };

const createScores = (length) =>
  fc
    .array(fc.integer({ min: -9, max: 9 }), { minLength: length, maxLength: length })
    .map((values) => Float32Array.from(values));
const anyTerms = fc.record({
  boundary: createScores(4 * grid.cellCount),
  interior: createScores(4 * grid.cellCount),
  cell: createScores(grid.cellCount),
  corner: createScores(grid.cellCount),
});
const anyMask = createScores(grid.cellCount).map((values) =>
  Uint8Array.from(values, (value, cell) => Number(value > -3 && !isBorderCell(grid, cell))),
);

const getRingArea = (ring) => Math.abs(polygonArea(ring.map(({ x, y }) => [x, y])));

function listRanges(count) {
  const indices = Array.from({ length: count - 2 }, (_, index) => index + 1);
  return indices.flatMap((first) => indices.slice(first - 1).map((last) => [first, last]));
}

test('the score of a mask is the sum of the terms of its cells and their sides', () => {
  const property = fc.property(anyTerms, anyMask, (terms, mask) => {
    let expected = 0;
    mask.forEach((isSet, cell) => {
      if (!isSet) return;
      expected += terms.cell[cell];
      grid.steps.forEach((step, direction) => {
        expected += (mask[cell + step] ? terms.interior : terms.boundary)[4 * cell + direction];
      });
    });
    const table = createScoreTable(grid, { ...terms, corner: new Float32Array(grid.cellCount) });
    expect(scoreMask(grid, table, mask)).toBe(expected);
  });
  fc.assert(property, OPTIONS);
});

test.each([0, 1] as const)('the best edit to %d gains as much as an exhaustive search', (value) => {
  const property = fc.property(anyTerms, anyMask, (terms, mask) => {
    const table = createScoreTable(grid, terms);
    const getGain = (edit) =>
      scoreMask(grid, table, applyEdit(grid, mask, edit)) - scoreMask(grid, table, mask);
    const gains = listRanges(grid.rowCount).flatMap(([firstRow, lastRow]) =>
      listRanges(grid.columnCount).map(([firstColumn, lastColumn]) =>
        getGain({ value, firstRow, lastRow, firstColumn, lastColumn }),
      ),
    );
    const best = findBestEdit(grid, table, mask, value);
    const expected = Math.max(0, ...gains);
    expect([best.gain, getGain(best)]).toEqual([expected, expected]);
  });
  fc.assert(property, OPTIONS);
});

test('the outline of a connected mask has the area of its cells', () => {
  const property = fc.property(anyMask, (mask) => {
    const part = selectPart(grid, mask.with(SEED_CELL, 1), SEED_CELL);
    expect(getRingArea(traceMask(grid, part, new Map()))).toBeCloseTo(getMaskArea(grid, part));
  });
  fc.assert(property, OPTIONS);
});

test('a staircase along an oblique line is traced as that line', () => {
  const ring = [
    { x: 50, y: 50 },
    { x: 1450, y: 50 },
    { x: 1450, y: 300 },
    { x: 400, y: 1150 },
    { x: 50, y: 1150 },
  ];
  const edge = { from: ring[3], to: ring[2] };
  const steps = new Map(findCrossedSides(grid, createEdgeBand(edge)).map((side) => [side, edge]));
  const traced = traceMask(grid, createRingMask(grid, ring), steps);
  expect(getRingArea(traced)).toBeCloseTo(getRingArea(ring));
});

test('the stored model was fitted to the present features', () => {
  expect(boundaryModel.featureNames).toEqual(FEATURE_NAMES);
});

test('fitted trees classify nine in ten new points of a disc', () => {
  const uniform = fc.noBias(fc.nat(999_999)).map((value) => value / 1e6);
  const numbers = fc.sample(uniform, { seed: 16, numRuns: 70_000 });
  const random = () => numbers.pop()!;
  const createSample = () => {
    const features = Float32Array.of(random(), random(), random());
    const isPositive = Math.hypot(features[0] - 0.5, features[1] - 0.5) < 0.4;
    return { features, isPositive, weight: 1 };
  };
  const predictLogit = createPredictor(
    fitTrees(Array.from({ length: 1500 }, createSample), 40, random),
  );
  const errors = Array.from({ length: 500 }, createSample).filter(
    ({ features, isPositive }) => predictLogit(features) > 0 !== isPositive,
  );
  expect(errors.length).toBeLessThan(50);
});
