import { appendVertex, deleteVertex, moveVertex } from '@/core/editing/edits';
import { editSheet, undo } from '@/store/editor/editProject';
import { projectClosed } from '@/store/editor/editorSlice';

import { createDisk, cutOffAfter, fillUp, mend, leftBehindOn } from '../../support/disk';
import { launch, PICTURE } from '../../support/launch';
import { createImageSheet, layerOf } from '../../support/projects';
import { draw, ring, room, swapPicture } from './drawings';

describe('60 vertices of an open shape', () => {
  test.each([
    ['going back', (app) => app.close()],
    ['going to the background', (app) => app.setForeground(false)],
    [
      'doing nothing',
      async (app) => {
        while (app.status() !== 'saved') await app.settle();
      },
    ],
  ])('remain after %s and being killed, and drawing continues', async (_, leave) => {
    const disk = createDisk();
    const app = await launch(disk);
    const id = await app.begin(createImageSheet());
    draw(app, 60);
    const drawn = app.snapshot();
    expect(app.status()).toBe('saving');
    await leave(app);

    const next = await launch(disk);
    expect(await next.open(id)).toEqual(drawn);
    expect(await next.files.read('plan.png')).toEqual(PICTURE);
    next.dispatch(editSheet(appendVertex({ x: 5, y: 5 })));
    expect(next.snapshot().project.sheets[0].layers.map(({ vertices }) => vertices.length)).toEqual(
      [61],
    );
  });
});

test('40 layers and 100 undo steps come back from a store that cannot read over 2 MB', async () => {
  const disk = createDisk();
  const app = await launch(disk);
  const start = createImageSheet(
    Array.from({ length: 40 }, (_, at) => layerOf(ring(20, at * 300))),
  );
  await app.begin(start);
  draw(app, 100);
  await app.save();

  const next = await launch(disk);
  expect(await next.open(start.id)).toEqual(app.snapshot());
  expect(next.snapshot().history.past).toHaveLength(100);
  for (let step = 0; step < 100; step++) next.dispatch(undo());
  expect(next.snapshot().project.sheets[0].layers).toEqual(start.layers);
});

test('a shape of 30,000 vertices is stored in small values, and an edit writes few', async () => {
  const disk = createDisk();
  const app = await launch(disk);
  const other = await app.begin(room());
  const id = await app.begin(createImageSheet());
  app.edit(() => ({ layers: [layerOf(ring(30_000))] }));
  await app.save();
  const lengths = [...disk.values.values()].map(({ length }) => length);
  const total = lengths.reduce((sum, length) => sum + length);
  expect(total).toBeGreaterThan(4e6);
  expect(Math.max(...lengths)).toBeLessThan(1e5);

  const next = await launch(disk);
  await next.open(id);
  const written = new Map<string, string>();
  disk.beforeWrite = (key, value) => written.set(key, value);
  next.dispatch(editSheet(moveVertex(10_000, { x: 0, y: 0 })));
  next.dispatch(editSheet(deleteVertex(20)));
  await next.save();
  expect([...written.values()].join('').length).toBeLessThan(total / 15);
  expect([...written.keys()].filter((key) => !key.includes(id))).toEqual([]);

  const last = await launch(disk);
  expect(JSON.stringify((await last.open(id)).project.sheets[0].layers)).toBe(
    JSON.stringify(next.snapshot().project.sheets[0].layers),
  );
  expect((await last.open(other)).project.sheets[0].layers).toHaveLength(1);
});

test('a save that is cut off at any step leaves the old work or the new, and no litter', async () => {
  const outcomes = new Set<string>();
  for (let steps = 0, wasCut = true; wasCut; steps++) {
    const disk = createDisk();
    const app = await launch(disk);
    const id = await app.begin(createImageSheet([layerOf(ring(900))]));
    const before = app.snapshot();
    await swapPicture(app, 'straight.png');
    app.edit(() => ({ layers: [layerOf(ring(1000))] }));
    const after = app.snapshot();
    const cut = cutOffAfter(disk, steps);
    await app.save();
    wasCut = cut.wasReached;

    const survivor = leftBehindOn(disk);
    const next = await launch(survivor);
    const found = await next.open(id);
    const isNew = found.history.past.length > 0;
    outcomes.add(isNew ? 'new' : 'old');
    expect(found).toEqual(isNew ? after : before);
    expect([...survivor.files.keys()]).toEqual(isNew ? ['plan.png', 'straight.png'] : ['plan.png']);

    for (let step = 0; step <= 100; step++) next.edit(() => ({ layers: [layerOf(ring(3))] }));
    await next.close();
    expect([...survivor.values.values()].join()).not.toContain(
      before.project.sheets[0].layers[0].vertices[0].id,
    );
    expect(survivor.keys('ambit:chunk:').length).toBeLessThanOrEqual(5);
    expect(survivor.keys('ambit:gc-candidate:')).toEqual([]);
  }
  expect([...outcomes]).toEqual(['old', 'new']);
});

test('a first save that is cut off leaves the whole project or nothing', async () => {
  for (let steps = 0, wasCut = true; wasCut; steps++) {
    const disk = createDisk();
    const app = await launch(disk);
    const cut = cutOffAfter(disk, steps);
    const id = await app.begin(room());
    wasCut = cut.wasReached;

    const survivor = leftBehindOn(disk);
    const next = await launch(survivor);
    if (next.names().length > 0) expect(await next.open(id)).toEqual(app.snapshot());
    else expect([...survivor.keys('ambit:chunk'), ...survivor.files.keys()]).toEqual([]);
  }
});

describe('on a full disk', () => {
  async function failToSave() {
    const disk = createDisk();
    const app = await launch(disk);
    const id = await app.begin(room());
    const stored = disk.snapshot();
    fillUp(disk);
    draw(app, 5);
    await app.save();
    return { disk, app, id, stored, drawn: app.snapshot() };
  }

  test('the user is told, the stored project stays whole, and a retry saves', async () => {
    const { disk, app, id, stored, drawn } = await failToSave();
    expect(app.status()).toBe('failed');
    expect(app.state().saving.news).toMatch(/Couldn't save/);
    expect(disk.snapshot()).toEqual(stored);

    mend(disk);
    await app.save();
    expect(app.status()).toBe('saved');
    expect(await (await launch(disk)).open(id)).toEqual(drawn);
  });

  test('unsaved work and its new picture outlast closing and signing out', async () => {
    const { disk, app, id } = await failToSave();
    await swapPicture(app, 'straight.png');
    const drawn = app.snapshot();
    await app.close();
    expect(await app.open(id)).toEqual(drawn);

    await app.signIn('bob');
    expect(app.names()).toEqual([]);
    await expect(app.open(id)).rejects.toThrow();
    mend(disk);
    await app.setForeground(false);
    expect(app.names()).toEqual([]);
    expect(await (await launch(disk)).open(id)).toEqual(drawn);
    expect(disk.files.has('straight.png')).toBe(true);
  });

  test('a manifest that was stored despite its error makes no copy', async () => {
    const { disk, app, id, drawn } = await failToSave();
    disk.beforeWrite = (key, value) => {
      if (!key.startsWith('ambit:project:')) return;
      disk.values.set(key, value);
      throw new Error('Failed to write manifest file');
    };
    await app.save();
    expect(app.status()).toBe('failed');
    mend(disk);
    await app.save();
    expect(app.names()).toEqual(['Untitled']);
    expect(await (await launch(disk)).open(id)).toEqual(drawn);
  });
});

test('edits made during a slow save, and just before another project opens, are saved', async () => {
  const disk = createDisk();
  const app = await launch(disk);
  const id = await app.begin(createImageSheet());
  let finishWrite;
  disk.beforeWrite = () => new Promise((resolve) => (finishWrite = resolve));
  draw(app, 3);
  const slowSave = app.save();
  await app.settle();
  app.dispatch(editSheet(appendVertex({ x: 1, y: 1 })));
  const drawn = app.snapshot();
  mend(disk);
  finishWrite();
  await slowSave;
  app.dispatch(projectClosed());
  await app.begin(room());

  expect(await (await launch(disk)).open(id)).toEqual(drawn);
  expect(Object.keys(app.state().saving.revisions)).not.toContain(id);
});

test('work that could not be read back never replaces a good save', async () => {
  const disk = createDisk();
  const app = await launch(disk);
  const id = await app.begin(room());
  const good = app.snapshot();
  app.edit(() => ({ layers: [layerOf([...ring(3), { x: NaN, y: 0 }])] }));
  await app.save();
  expect(app.status()).toBe('failed');
  expect(await (await launch(disk)).open(id)).toEqual(good);
});
