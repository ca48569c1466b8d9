import { formatScaleWarning } from '@/core/outline/editing/wording';
import { getTotalWarnings } from '@/core/results/formatResults';
import { getProjectResults } from '@/core/results/getProjectResults';
import { getSheetResults } from '@/core/results/getSheetResults';
import { countInBins } from '@/core/results/histogram';

import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';

const DETECTION = { seed: null, sensitivity: 50, printedArea: null, isCutByBorder: false };

/** One layer of each area in m², with the detection fields that follow it. */
const createSheet = (...rows: [number, object?][]) =>
  createImageSheet(
    rows.map(([area, fields], index) =>
      layerOf(rectangle(0, 200 * index, 100 * area, 200 * index + 100), {
        detection: { ...DETECTION, ...fields },
      }),
    ),
  );

test('an object that the border cuts is in the total but not in the statistics', () => {
  const { totals, statistics } = getSheetResults(
    createSheet([4], [2], [1, { isCutByBorder: true }]),
  );
  expect(totals.net).toBe(7);
  expect(statistics).toMatchObject({ sample: [2, 4], mean: 3 });
});

test('a hairline overlap between two outlines gives no "Covers"', () => {
  const layers = [rectangle(0, 0, 100.001, 100), rectangle(100, 0, 200, 100)].map((ring) =>
    layerOf(ring),
  );
  expect(getSheetResults(createImageSheet(layers)).totals.covers).toBeNull();
});

test('the median of an even count lies between the middle two', () => {
  expect(getSheetResults(createSheet([9], [1], [2], [4])).statistics.median).toBe(3);
});

test('a histogram has equal bins, and its last bin holds the maximum', () => {
  expect(countInBins([0, 1, 1, 2, 3, 5, 5, 5, 9, 10])).toEqual([3, 2, 3, 0, 2]);
});

describe('printed areas', () => {
  const getWarning = (...printedAreas: number[]) =>
    formatScaleWarning(
      createSheet(...printedAreas.map((printedArea): [number, object] => [8, { printedArea }])),
      '.',
    );

  test('warn of a wrong scale if their ratio to the measured ones is steady', () => {
    expect(getWarning(2, 2, 1.98)).toBe('Rooms measure 4 times their printed areas');
  });

  test('warn beside the total too, and name their sheet', () => {
    const attic = {
      ...createSheet([8, { printedArea: 2 }], [4, { printedArea: 1 }]),
      name: 'Attic',
    };
    const project = createTestProject(attic, { sheets: [attic, createSheet([3])] });
    expect(getTotalWarnings(getProjectResults(project))).toEqual([
      'Rooms differ from their printed areas; check the scale of Attic',
    ]);
  });

  test('do not warn of one room that disagrees', () => {
    expect(getWarning(8, 8.1, 2)).toBeNull();
  });
});
