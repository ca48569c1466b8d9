import { randomUUID } from 'node:crypto';

import { shapeThrough } from '@/core/drawing/layers';
import { addImportedLayers } from '@/core/exchange/importedLayers';
import { renameFiles } from '@/core/storage/fileNames';
import { editSheet, redo, undo } from '@/store/editor/editProject';
import { deleteProject, duplicateProject } from '@/store/library/projectActions';

import { PROJECT_IDS, saveCompleteLibrary } from '../../support/completeLibrary';
import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';
import { layerOf, createMapSheet } from '../../support/projects';

/** `savedSnapshots` is each project as it was in memory when it was closed. */
async function createLibrary() {
  const disk = createDisk();
  const app = await launch(disk);
  const savedSnapshots = {};
  const recordAndClose = () => {
    savedSnapshots[app.snapshot().project.id] = app.snapshot();
    return app.close();
  };
  await saveCompleteLibrary({ ...app, close: recordAndClose });
  return { disk, app, savedSnapshots };
}

describe.each(PROJECT_IDS)('every field of the %s project', (id) => {
  test('survives a restart, with the undo stack', async () => {
    const { disk, savedSnapshots } = await createLibrary();
    const restarted = await launch(disk);
    expect(await restarted.open(id)).toEqual(savedSnapshots[id]);
  });

  test('is copied to a duplicate', async () => {
    const { disk, app, savedSnapshots } = await createLibrary();
    await app.dispatch(duplicateProject(app.place(id)));
    const restarted = await launch(disk);
    const listedIds = Object.keys(restarted.state().library.summaries);
    const copyId = listedIds.find((listedId) => !PROJECT_IDS.includes(listedId));
    expect((await restarted.open(copyId)).project).toEqual({
      ...savedSnapshots[id].project,
      id: copyId,
      name: `${savedSnapshots[id].project.name} copy`,
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  test('is restored from a backup on another device, with its files', async () => {
    const { app, savedSnapshots } = await createLibrary();
    await app.exportBackup('all');
    const otherDisk = createDisk();
    const otherApp = await launch(otherDisk);
    await otherApp.restoreBackup(app.shared[0].bytes);

    const { project } = await otherApp.open(id);
    const readOriginalName = (name) => new TextDecoder().decode(otherDisk.files.get(name));
    expect(renameFiles(project, readOriginalName)).toEqual(savedSnapshots[id].project);
  });
});

test('a file that only the undo stack references is kept', async () => {
  const { disk } = await createLibrary();
  await launch(disk);
  expect(disk.files.has('straightened-1.jpeg')).toBe(true);
});

test('deleting a project keeps the PDF that its sibling shares', async () => {
  const { disk, app } = await createLibrary();
  await app.dispatch(deleteProject(app.place('plan')));
  expect([disk.files.has('page-1.png'), disk.files.has('house.pdf')]).toEqual([false, true]);
});

test('deleting every project leaves only the settings', async () => {
  const { disk, app } = await createLibrary();
  for (const id of PROJECT_IDS) await app.dispatch(deleteProject(app.place(id)));
  expect([...disk.keys(), ...disk.files.keys()]).toEqual(['ambit:preferences']);
});

describe('an import of 200,000 vertices', () => {
  const VERTEX_COUNT = 200_000;
  const disk = createDisk();
  const project = createMapSheet();
  let layersJson: string;

  beforeAll(async () => {
    const corners = Array.from({ length: VERTEX_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / VERTEX_COUNT;
      return { lat: 45 + Math.sin(angle), lng: 7 + Math.cos(angle) };
    });
    const layers = [layerOf([], shapeThrough(corners, true, randomUUID))];
    layersJson = JSON.stringify(layers);
    const app = await launch(disk);
    await app.begin(project);
    app.dispatch(editSheet(addImportedLayers(layers)));
    await app.close();
  });

  test('is stored in values of under 200 kB', () => {
    const sizes = [...disk.values.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThan(200_000);
  });

  test('shares its chunks with its undo step', () => {
    const totalLength = [...disk.values.values()].reduce((sum, { length }) => sum + length, 0);
    expect(totalLength / layersJson.length).toBeCloseTo(1, 1);
  });

  test('is undone and redone in one step after a restart', async () => {
    const app = await launch(disk);
    await app.open(project.id);
    app.dispatch(undo());
    expect(app.snapshot().project.sheets[0].layers).toEqual(project.layers);
    app.dispatch(redo());
    // Compared as a boolean, because a diff of two 40 MB strings would not finish.
    expect(JSON.stringify(app.snapshot().project.sheets[0].layers) === layersJson).toBe(true);
    await app.close();
  });
});
