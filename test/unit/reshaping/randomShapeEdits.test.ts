import fc from 'fast-check';
import { freeze } from 'immer';

import { clearStaleLocks } from '@/core/editing/shapes/locks';
import { measureSheet } from '@/core/measure/measureSheet';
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

describe.each([
  ['a picture', createImageSheet()],
  ['a map', createMapSheet()],
  ['the grid', createGridSheet()],
])('on %s', (_, initialSheet) => {
  test.each([12, 13, 17, 20])(
    'reshaping keeps the project valid and storable (seed %i)',
    (seed) => {
      const newId = countingIds();
      const edits = fc.sample(fc.oneof(anyEdit, anyShapeEdit), {
        seed,
        numRuns: 100,
        unbiased: true,
      });
      let editState = createEditState(initialSheet);
      edits.forEach((edit, step) => {
        const next = edit(freeze(editState, true), { surface: getSurface(editState.sheet), newId });
        // As `editSheet` does.
        const sheet = clearStaleLocks(next.sheet, ({ id }) => id === next.focus.layerId);
        const project = createTestProject(sheet, { materials: [EDGING] });

        expect([step, ...findModelFaults(sheet, next.focus, [EDGING])]).toEqual([step]);
        expect(() => checkRecords({ project, history: { past: [], future: [] } })).not.toThrow();
        expect(measureSheet(sheet).total).toBeGreaterThanOrEqual(0);
        editState = { ...next, sheet };
      });
    },
  );
});
