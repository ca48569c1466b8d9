import { freeze } from 'immer';

import { findChanges } from '@/core/history/findChanges';
import { getSurface } from '@/core/surfaces/getSurface';

import { countingIds } from '../../support/baseServices';
import { findModelFaults } from '../../support/modelFaults';
import { createImageSheet } from '../../support/projects';
import { randomEdits } from '../../support/randomEdits';
import { createEditState } from '../../support/touches';
import { mapAt } from './Desk';

test.each([
  ['a picture', createImageSheet()],
  ['a picture with no scale', createImageSheet([], null)],
  ['a garden', mapAt(51.5, -0.12, 18)],
  ['the 180th meridian', mapAt(-16.8, 180, 12)],
  ['a continent', mapAt(60, 100, 2)],
])('on %s, any edits keep the model valid and alter nothing in place', (_, sheet) => {
  const newId = countingIds();
  let changed = 0;
  for (let seed = 1; seed <= 6; seed++) {
    let editState = createEditState(sheet);
    randomEdits(seed, 100).forEach((edit, step) => {
      const next = edit(freeze(editState, true), { surface: getSurface(editState.sheet), newId });
      expect([seed, step, ...findModelFaults(next.sheet, next.focus)]).toEqual([seed, step]);
      if (findChanges(editState.sheet, next.sheet).length > 0) changed++;
      editState = next;
    });
  }
  expect(changed).toBeGreaterThan(250);
});
