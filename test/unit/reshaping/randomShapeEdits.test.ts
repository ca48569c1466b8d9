import fc from 'fast-check';
import { freeze } from 'immer';

import { clearStaleLocks } from '@/core/editing/shapes/locks';
import { applyChanges, revertChanges } from '@/core/history/applyChanges';
import { findChanges } from '@/core/history/findChanges';
import { measureSheet } from '@/core/measure/measureSheet';
import { countOverlapsOnce } from '@/core/reshaping/takeOut';
import { checkRecords } from '@/core/storage/checkRecords';
import { getSurface } from '@/core/surfaces/getSurface';

import { countingIds } from '../../support/baseServices';
import { findModelFaults } from '../../support/modelFaults';
import {
  createGridSheet,
  createImageSheet,
  createMapSheet,
  createTestProject,
} from '../../support/projects';
import { anyEdit } from '../../support/randomEdits';
import { anyShapeEdit, EDGING } from '../../support/randomShapeEdits';
import { createEditState } from '../../support/touches';

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** Returns the initial state, and the state after each of 100 edits. */
function applyRandomEdits(initialSheet, seed) {
  const newId = countingIds();
  const edits = fc.sample(fc.oneof(anyEdit, anyShapeEdit), { seed, numRuns: 100, unbiased: true });
  const states = [createEditState(initialSheet)];
  for (const edit of edits) {
    const editState = freeze(states.at(-1), true);
    const { sheet, focus } = edit(editState, { surface: getSurface(editState.sheet), newId });
    // As `editSheet` does.
    states.push({ sheet: clearStaleLocks(sheet, ({ id }) => id === focus.layerId), focus });
  }
  return states;
}

describe.each([
  ['a picture', 12, createImageSheet()],
  ['a picture', 13, createImageSheet()],
  ['a picture', 20, createImageSheet()],
  ['a map', 12, createMapSheet()],
  ['a map', 13, createMapSheet()],
  ['the grid', 17, createGridSheet()],
])('random reshaping on %s with seed %i', (_, seed, initialSheet) => {
  let states;
  beforeAll(() => {
    states = applyRandomEdits(initialSheet, seed);
  });

  test('keeps the model valid', () => {
    states.forEach(({ sheet, focus }, step) => {
      expect([step, ...findModelFaults(sheet, focus, [EDGING])]).toEqual([step]);
    });
  });

  test('keeps the project storable', () => {
    for (const { sheet } of states) {
      const project = createTestProject(sheet, { materials: [EDGING] });
      expect(() => checkRecords({ project, history: { past: [], future: [] } })).not.toThrow();
    }
  });

  test('can be undone and redone from stored steps', () => {
    const steps = states
      .slice(1)
      .map(({ sheet }, index) => findChanges(states[index].sheet, sheet));
    const [first, last] = [states[0], states.at(-1)].map(({ sheet }) => cloneJson(sheet));
    const undone = cloneJson(steps).reduceRight(revertChanges, last);
    expect(undone).toEqual(first);
    expect(cloneJson(steps).reduce(applyChanges, undone)).toEqual(last);
  });

  test('lets "Count once" remove no more than the overlap', () => {
    for (const editState of [states[25], states[45], states[59]]) {
      const { total, overlap } = measureSheet(editState.sheet);
      const resolved = measureSheet(countOverlapsOnce(editState).sheet);
      expect(resolved.total).toBeGreaterThanOrEqual((total - overlap) * (1 - 1e-6));
    }
  });
});
