import { findProjects } from '@/core/storage/findProjects';
import { undo } from '@/store/editor/editProject';
import {
  deleteProject,
  deleteProjectsOf,
  duplicateProject,
  renameProject,
} from '@/store/library/projectActions';

import { createDisk, cutOffAfter, fillUp, leftBehindOn } from '../../support/disk';
import { launch } from '../../support/launch';
import { createImageSheet, layerOf, rectangle } from '../../support/projects';
import { draw, room, swapPicture } from './drawings';

async function oneProject() {
  const disk = createDisk();
  const app = await launch(disk);
  const id = await app.begin(room(), 'Lawn');
  draw(app, 2);
  const snapshot = app.snapshot();
  await app.close();
  return { disk, app, id, snapshot };
}

const traces = (disk) => [
  ...disk.keys().filter((key) => !/preferences/.test(key)),
  ...disk.files.keys(),
];

test('the list gives each total, and the last opened project, without reading a chunk', async () => {
  const { disk, app, id } = await oneProject();
  const unscaled = await app.begin(createImageSheet([layerOf(rectangle(0, 0, 9, 9))], null));
  const keysRead = [];
  disk.beforeRead = (key) => keysRead.push(key);
  const { library, preferences } = (await launch(disk)).state();
  expect(library.summaries[id].totalArea).toBeCloseTo(2, 12);
  expect(library.summaries[unscaled].totalArea).toBeNull();
  expect(preferences.lastProjectId).toBe(unscaled);
  expect(keysRead.join()).not.toContain('chunk');
});

test('signing out hides projects, and another account never sees them', async () => {
  const { app } = await oneProject();
  const seen = [];
  for (const user of [null, 'an', 'ann:x', 'ann']) {
    await app.signIn(user);
    seen.push(app.names());
  }
  expect(seen).toEqual([[], [], [], ['Lawn']]);
});

test('renaming keeps the undo stack', async () => {
  const { disk, app, id, snapshot } = await oneProject();
  await app.dispatch(renameProject(app.place(id), 'Back lawn'));
  const next = await launch(disk);
  expect([app.names(), next.names()]).toEqual([['Back lawn'], ['Back lawn']]);
  expect((await next.open(id)).history).toEqual(snapshot.history);
});

test('deleting a project with a damaged manifest deletes its picture', async () => {
  const disk = createDisk();
  const app = await launch(disk);
  const id = await app.begin(room());
  await app.close();
  disk.values.set(`ambit:project:ann:${id}`, '{');
  await app.dispatch(deleteProject(app.place(id)));
  expect([...disk.files.keys()]).toEqual([]);
});

test('a shared picture goes only with the last project that uses it', async () => {
  const { disk, app, id, snapshot } = await oneProject();
  await app.dispatch(duplicateProject(app.place(id)));
  await app.dispatch(deleteProject(app.place(id)));
  const [copy] = Object.values(app.state().library.summaries);
  expect(app.names()).toEqual(['Lawn copy']);
  expect((await app.open(copy.id)).project.sheets[0].layers).toEqual(
    snapshot.project.sheets[0].layers,
  );
  expect(disk.files.has('plan.png')).toBe(true);
  await app.close();
  await app.dispatch(deleteProject(copy));
  expect(traces(disk)).toEqual([]);
});

test('a picture is kept for as long as an undo or a redo could bring it back', async () => {
  const { disk, app, id } = await oneProject();
  await app.open(id);
  await swapPicture(app, 'straight.png');
  app.dispatch(undo());
  await app.close();
  expect([...disk.files.keys()]).toEqual(['plan.png', 'straight.png']);
  await app.open(id);
  app.edit(() => ({ metricUnit: 'cm' }));
  await app.close();
  expect([...disk.files.keys()]).toEqual(['plan.png']);
});

test('a project whose picture is gone can still be duplicated', async () => {
  const { disk, app, id } = await oneProject();
  disk.files.clear();
  await app.dispatch(duplicateProject(app.place(id)));
  expect((await launch(disk)).names()).toEqual(['Lawn', 'Lawn copy']);
});

test('deleting works on a full disk', async () => {
  const { disk, app, id } = await oneProject();
  fillUp(disk);
  await app.dispatch(deleteProject(app.place(id)));
  expect(traces(disk)).toEqual([]);
});

test('a deletion that is cut off is either undone or finished by the next launch', async () => {
  for (let steps = 0, wasCut = true; wasCut; steps++) {
    const { disk, app, id, snapshot } = await oneProject();
    const cut = cutOffAfter(disk, steps);
    await app.dispatch(deleteProject(app.place(id))).catch(() => undefined);
    wasCut = cut.wasReached;
    const survivor = leftBehindOn(disk);
    const next = await launch(survivor);
    if (next.names().length === 0) expect(traces(survivor)).toEqual([]);
    else expect([await next.open(id), survivor.files.size]).toEqual([snapshot, 1]);
  }
});

test("deleting an account's projects leaves another's", async () => {
  const { disk, app } = await oneProject();
  await app.signIn('bob');
  await app.begin(room(), 'Shed');
  await app.close();
  await app.dispatch(deleteProjectsOf('ann'));
  expect(disk.keys().filter((key) => key.includes(':ann:'))).toEqual([]);
  expect((await launch(disk, 'bob')).names()).toEqual(['Shed']);
  expect(disk.files.size).toBe(1);
});

describe('two tabs with one project open', () => {
  async function twoTabs() {
    const { disk, app, id } = await oneProject();
    const other = await launch(disk);
    await Promise.all([app.open(id), other.open(id)]);
    return { disk, app, other, id };
  }

  test('keep the work of both', async () => {
    const { disk, app, other, id } = await twoTabs();
    draw(app, 5);
    draw(other, 7);
    await Promise.all([app.save(), other.save()]);
    expect([app.status(), other.status()]).toEqual(['saved', 'saved']);
    expect(other.state().saving.news).toContain('Lawn copy');

    const next = await launch(disk);
    expect(next.names()).toEqual(['Lawn', 'Lawn copy']);
    expect(await next.open(id)).toEqual(app.snapshot());
    expect(await next.open(other.snapshot().project.id)).toEqual(other.snapshot());
  });

  test('need no copy when they are used in turn', async () => {
    const { disk, app, other } = await twoTabs();
    draw(app, 5);
    await app.setForeground(false);
    await other.setForeground(true);
    expect(other.snapshot()).toEqual(app.snapshot());
    draw(other, 7);
    await other.save();
    expect((await launch(disk)).names()).toEqual(['Lawn']);
  });

  test('bring it back if one deletes it and the other draws on', async () => {
    const { disk, app, other, id } = await twoTabs();
    await app.close();
    await app.dispatch(deleteProject(app.place(id)));
    draw(other, 7);
    await other.save();
    expect(await (await launch(disk)).open(id)).toEqual(other.snapshot());
  });
});

test.each([
  ['', ['Zoë’s back lawn', 'FRONT LAWN', 'Küche']],
  [' lawn ', ['Zoë’s back lawn', 'FRONT LAWN']],
  ["lawn zoe's", ['Zoë’s back lawn']],
  ['KUCHE', ['Küche']],
  ['.*', []],
])('searching for "%s" finds %j, newest first', (query, names) => {
  const summaries = ['Küche', 'FRONT LAWN', 'Zoë’s back lawn'].map((name, at) => ({
    name,
    updatedAt: new Date(at * 1000).toISOString(),
  }));
  expect(findProjects(summaries, query).map(({ name }) => name)).toEqual(names);
});
