import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { measureSheet } from '@/core/measure/measureSheet';
import { editProject, editSheet, redo, undo } from '@/store/editor/editProject';

import { createDisk, cutOffAfter, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';
import { findModelFaults } from '../../support/modelFaults';
import { createImageSheet, createMapSheet } from '../../support/projects';
import { anyEdit } from '../../support/randomEdits';
import { anyProjectEdit } from '../../support/randomProjectEdits';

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
  { weight: 11, arbitrary: anyEdit.map((edit) => editSheet(edit)) },
  { weight: 1, arbitrary: anyProjectEdit.map((edit) => editProject(edit)) },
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
  ['an image', createImageSheet],
  ['a map', createMapSheet],
])('random edits, undos, redos, saves and restarts on %s', (_, createSheet) => {
  test.each(SEEDS)('match a snapshot-based reference (seed %i)', async (seed) => {
    let disk = createDisk();
    let app = await launch(disk);
    const id = await app.begin(createSheet());
    // The reference history: one snapshot per undo step, and the index of the current one.
    let snapshots = [takeSnapshot(app.snapshot().project)];
    let currentIndex = 0;
    let saved = { snapshot: cloneJson(app.snapshot()), snapshots, currentIndex };

    async function saveProject() {
      await app.save();
      if (app.status() === 'saved')
        saved = { snapshot: cloneJson(app.snapshot()), snapshots, currentIndex };
    }

    async function restartApp() {
      await saveProject();
      disk = leftBehindOn(disk);
      app = await launch(disk);
      expectDeepEqual(cloneJson(await app.open(id)), saved.snapshot);
      const { totalArea } = app.state().library.summaries[id];
      expect(totalArea).toBe(measureSheet(saved.snapshot.project.sheets[0]).total);
      ({ snapshots, currentIndex } = saved);
    }

    const commands = fc.sample(anyCommand, { seed, numRuns: COMMAND_COUNT, unbiased: true });
    for (const [commandIndex, command] of commands.entries()) {
      const lastStep = app.snapshot().history.past.at(-1);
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
        app.dispatch(command);
        if (app.snapshot().history.past.at(-1) === lastStep) continue;
        currentIndex++;
        snapshots = [...snapshots.slice(0, currentIndex), takeSnapshot(app.snapshot().project)];
      }

      const { project, focus } = app.state().editor;
      const [sheet] = project.sheets;
      expect(findModelFaults(sheet, focus, project.materials)).toEqual([]);
      expectDeepEqual(measureSheet(sheet), measureSheet(cloneJson(sheet)));
      expectDeepEqual(takeSnapshot(project), snapshots[currentIndex]);
    }

    await restartApp();
    const { past, future } = app.snapshot().history;
    expect(past).toHaveLength(currentIndex);
    expect(future).toHaveLength(snapshots.length - 1 - currentIndex);
    past.forEach(() => app.dispatch(undo()));
    expectDeepEqual(takeSnapshot(app.snapshot().project), snapshots[0]);
    [...past, ...future].forEach(() => app.dispatch(redo()));
    expectDeepEqual(takeSnapshot(app.snapshot().project), snapshots.at(-1));
  });
});
