import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { measureProject } from '@/core/measure/measureProject';
import { editProject, redo, undo } from '@/store/editor/editProject';

import { createDisk, cutOffAfter, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';
import { findModelFaults } from '../../support/modelFaults';
import { imageProject, mapProject } from '../../support/projects';
import { anyEdit } from '../../support/randomEdits';

// With small chunks, small projects split, share and delete chunks as very large ones do.
jest.mock('@/core/storage/chunks', () => ({
  ...jest.requireActual('@/core/storage/chunks'),
  CHUNK_SIZE: 2000,
}));

const SEED_COUNT = Number(process.env.ENDURANCE_SEEDS ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

/** Too few edits to overflow the undo stack, so undoing everything restores the initial project. */
const COMMAND_COUNT = 120;

const anyCommand = fc.oneof(
  { weight: 12, arbitrary: anyEdit },
  { weight: 4, arbitrary: fc.constantFrom('undo', 'redo') },
  { weight: 3, arbitrary: fc.constant('save') },
  { weight: 1, arbitrary: fc.constantFrom('restart', 'kill') },
);

/** The clone has new identities, so it misses every measurement cache. */
const cloneJson = (value) => JSON.parse(JSON.stringify(value));
const takeSnapshot = ({ updatedAt, ...fields }) => cloneJson(fields);

/** `toEqual` takes seconds on these values, so it runs only to report a difference. */
function expectDeepEqual(actual, expected) {
  if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected);
}

describe.each([
  ['an image', imageProject],
  ['a map', mapProject],
])('random edits, undos, redos, saves and restarts on %s', (_, createProject) => {
  test.each(SEEDS)('match a snapshot-based reference (seed %i)', async (seed) => {
    let disk = createDisk();
    let app = await launch(disk);
    const id = await app.begin(createProject());
    // The reference history: one snapshot per undo step, and the index of the current one.
    let snapshots = [takeSnapshot(app.work().project)];
    let currentIndex = 0;
    let saved = { work: cloneJson(app.work()), snapshots, currentIndex };

    async function saveProject() {
      await app.save();
      if (app.status() === 'saved')
        saved = { work: cloneJson(app.work()), snapshots, currentIndex };
    }

    async function restartApp() {
      await saveProject();
      disk = leftBehindOn(disk);
      app = await launch(disk);
      expectDeepEqual(cloneJson(await app.open(id)), saved.work);
      const { totalArea } = app.state().library.summaries[id];
      expect(totalArea).toBe(measureProject(saved.work.project).total);
      ({ snapshots, currentIndex } = saved);
    }

    const commands = fc.sample(anyCommand, { seed, numRuns: COMMAND_COUNT, unbiased: true });
    for (const [commandIndex, command] of commands.entries()) {
      const lastStep = app.work().history.past.at(-1);
      if (command === 'undo') {
        if (lastStep && app.state().editor.focus.anchors.length === 0) currentIndex--;
        app.dispatch(undo());
      } else if (command === 'redo') {
        currentIndex = Math.min(currentIndex + 1, snapshots.length - 1);
        app.dispatch(redo());
      } else if (command === 'save') {
        await saveProject();
        expect(app.status()).toBe('saved');
      } else if (command === 'restart') {
        await restartApp();
      } else if (command === 'kill') {
        cutOffAfter(disk, commandIndex % 6);
        await restartApp();
      } else {
        app.dispatch(editProject(command));
        if (app.work().history.past.at(-1) === lastStep) continue;
        currentIndex++;
        snapshots = [...snapshots.slice(0, currentIndex), takeSnapshot(app.work().project)];
      }

      const { project, focus } = app.state().editor;
      expect(findModelFaults(project, focus)).toEqual([]);
      expectDeepEqual(measureProject(project), measureProject(cloneJson(project)));
      expectDeepEqual(takeSnapshot(project), snapshots[currentIndex]);
    }

    await restartApp();
    const { past, future } = app.work().history;
    expect(past).toHaveLength(currentIndex);
    expect(future).toHaveLength(snapshots.length - 1 - currentIndex);
    past.forEach(() => app.dispatch(undo()));
    expectDeepEqual(takeSnapshot(app.work().project), snapshots[0]);
    [...past, ...future].forEach(() => app.dispatch(redo()));
    expectDeepEqual(takeSnapshot(app.work().project), snapshots.at(-1));
  });
});
