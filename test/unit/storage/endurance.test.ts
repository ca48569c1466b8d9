import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { measureProject } from '@/core/measure/measureProject';
import { editProject, redo, undo } from '@/store/editor/editProject';

import { createDisk, cutOffAfter, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';
import { modelFaults } from '../../support/modelFaults';
import { imageProject, mapProject } from '../../support/projects';
import { anyEdit } from '../../support/randomEdits';

// Small chunks, so that small drawings split, share and drop them as very large ones do.
jest.mock('@/core/storage/chunks', () => ({
  ...jest.requireActual('@/core/storage/chunks'),
  CHUNK_SIZE: 2000,
}));

const SEEDS = Array.from({ length: Number(process.env.ENDURANCE_SEEDS ?? 3) }, (_, at) => at + 1);

/** Too few to fill the undo stack, so that undoing everything leads back to the start. */
const MOVES = 120;

const moves = fc.oneof(
  { weight: 12, arbitrary: anyEdit },
  { weight: 4, arbitrary: fc.constantFrom('undo', 'redo') },
  { weight: 3, arbitrary: fc.constant('save') },
  { weight: 1, arbitrary: fc.constantFrom('restart', 'kill') },
);

/** A copy that no cache knows. */
const plain = (value) => JSON.parse(JSON.stringify(value));
const drawingOf = ({ updatedAt, ...drawing }) => plain(drawing);

/** Jest's own comparison takes seconds over these, so it only explains a difference. */
function expectSame(found, wanted) {
  if (!isDeepStrictEqual(found, wanted)) expect(found).toEqual(wanted);
}

describe.each([
  ['an image', imageProject],
  ['a map', mapProject],
])('random edits, undos, redos, saves and restarts on %s', (_, newProject) => {
  test.each(SEEDS)('keep the model, the figures and the way back (seed %i)', async (seed) => {
    let disk = createDisk();
    let app = await launch(disk);
    const id = await app.begin(newProject());
    let saved = plain(app.work());
    // The reference: a whole copy of the drawing for each undo step.
    let timeline = [drawingOf(app.work().project)];
    let now = 0;
    let savedPosition = { timeline, now };

    async function save() {
      await app.save();
      if (app.status() !== 'saved') return;
      saved = plain(app.work());
      savedPosition = { timeline, now };
    }

    async function restart() {
      await save();
      disk = leftBehindOn(disk);
      app = await launch(disk);
      expectSame(plain(await app.open(id)), saved);
      expect(app.state().library.summaries[id].total).toBe(measureProject(saved.project).total);
      ({ timeline, now } = savedPosition);
    }

    const sequence = fc.sample(moves, { seed, numRuns: MOVES, unbiased: true });
    for (const [at, move] of sequence.entries()) {
      const lastStep = app.work().history.past.at(-1);
      if (move === 'undo') {
        if (lastStep && app.state().editor.focus.anchors.length === 0) now--;
        app.dispatch(undo());
      } else if (move === 'redo') {
        now = Math.min(now + 1, timeline.length - 1);
        app.dispatch(redo());
      } else if (move === 'save') {
        await save();
        expect(app.status()).toBe('saved');
      } else if (typeof move === 'string') {
        if (move === 'kill') cutOffAfter(disk, at % 6);
        await restart();
      } else {
        app.dispatch(editProject(move));
        if (app.work().history.past.at(-1) === lastStep) continue;
        timeline = [...timeline.slice(0, ++now), drawingOf(app.work().project)];
      }

      const { project, focus } = app.state().editor;
      expect(modelFaults(project, focus)).toEqual([]);
      expectSame(measureProject(project), measureProject(plain(project)));
      if (typeof move === 'string') expectSame(drawingOf(project), timeline[now]);
    }

    await restart();
    const { past, future } = app.work().history;
    expect([past.length, future.length]).toEqual([now, timeline.length - 1 - now]);
    past.forEach(() => app.dispatch(undo()));
    expectSame(drawingOf(app.work().project), timeline[0]);
    [...past, ...future].forEach(() => app.dispatch(redo()));
    expectSame(drawingOf(app.work().project), timeline.at(-1));
  });
});
