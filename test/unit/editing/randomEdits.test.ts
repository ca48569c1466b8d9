import { freeze } from 'immer';

import { findChanges } from '@/core/history/findChanges';
import { surfaceOf } from '@/core/surfaces/surfaceOf';

import { countingIds } from '../../support/baseServices';
import { findModelFaults } from '../../support/modelFaults';
import { imageProject } from '../../support/projects';
import { randomEdits } from '../../support/randomEdits';
import { workOn } from '../../support/touches';
import { mapAt } from './Desk';

test.each([
  ['a picture', imageProject()],
  ['a picture with no scale', imageProject([], null)],
  ['a garden', mapAt(51.5, -0.12, 18)],
  ['the 180th meridian', mapAt(-16.8, 180, 12)],
  ['a continent', mapAt(60, 100, 2)],
])('on %s, any edits keep the model valid and alter nothing in place', (_, project) => {
  const newId = countingIds();
  let changed = 0;
  for (let seed = 1; seed <= 5; seed++) {
    let work = workOn(project);
    randomEdits(seed, 100).forEach((edit, step) => {
      const next = edit(freeze(work, true), { surface: surfaceOf(work.project), newId });
      expect([seed, step, ...findModelFaults(next.project, next.focus)]).toEqual([seed, step]);
      if (findChanges(work.project, next.project).length > 0) changed++;
      work = next;
    });
  }
  expect(changed).toBeGreaterThan(250);
});
