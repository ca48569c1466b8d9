import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { FILE_CHUNK_BYTES } from '@/core/backup/backupFormat';
import { TaskCancelledError } from '@/core/tasks';
import { exportBackup } from '@/store/library/exportBackup';

import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';
import { createImageSheet, layerOf } from '../../support/projects';
import { createTestTask } from '../../support/tasks';
import { draw, ring } from './drawings';

/** Several chunks long, and a zip itself, so that it contains every zip signature. */
const LARGE_PICTURE = zipSync({ noise: randomBytes(3 * FILE_CHUNK_BYTES) }, { level: 0 });

async function createBackup(vertexCount = 4) {
  const disk = createDisk();
  const app = await launch(disk);
  const sheet = createImageSheet([layerOf(ring(vertexCount), { name: '庭🌿'.repeat(20) })]);
  await app.begin(sheet, 'Lawn');
  await app.close();
  disk.files.set('plan.png', LARGE_PICTURE);
  await app.exportBackup('all');
  return { disk, app, sheet, zip: app.shared[0].bytes };
}

afterEach(() => jest.restoreAllMocks());

test('a project and a picture of many chunks are restored exactly', async () => {
  const { sheet, zip } = await createBackup(3000);
  const app = await launch(createDisk());
  await app.restoreBackup(zip);
  const [{ layers, image }] = (await app.open(sheet.id)).project.sheets;
  expect(layers).toEqual(sheet.layers);
  expect(Buffer.compare(await app.files.read(image.localUri), LARGE_PICTURE)).toBe(0);
});

test('a backup is written in chunks', async () => {
  const { app } = await createBackup();
  const chunkSizes = [];
  const sendFile = ({ bytes }) => bytes((chunk) => chunkSizes.push(chunk.length));
  await app.dispatch(exportBackup('all', sendFile, createTestTask()));
  expect(Math.max(...chunkSizes)).toBe(FILE_CHUNK_BYTES);
});

test('a cancelled backup shares no file', async () => {
  const { app } = await createBackup();
  await expect(app.exportBackup('all', createTestTask(4))).rejects.toThrow(TaskCancelledError);
  expect(app.shared).toHaveLength(1);
});

test('the progress of a restore rises to 1', async () => {
  const task = createTestTask();
  await (await launch(createDisk())).restoreBackup((await createBackup()).zip, task);
  expect(task.fractions).toEqual([...task.fractions].sort((a, b) => a - b));
  expect(task.fractions.at(-1)).toBe(1);
});

test('a restore that is cancelled at any checkpoint changes nothing', async () => {
  const { zip } = await createBackup();
  const completedTask = createTestTask();
  await (await launch(createDisk())).restoreBackup(zip, completedTask);
  for (let yieldCount = 1; yieldCount <= completedTask.fractions.length; yieldCount++) {
    const disk = createDisk();
    const restoring = (await launch(disk)).restoreBackup(zip, createTestTask(yieldCount));
    await expect(restoring).rejects.toThrow(TaskCancelledError);
    expect(disk.snapshot()).toEqual(createDisk().snapshot());
  }
});

test('restoring three times after an edit adds one copy', async () => {
  const { app, sheet, zip } = await createBackup();
  await app.open(sheet.id);
  draw(app, 3);
  await app.close();
  for (let count = 0; count < 3; count++) await app.restoreBackup(zip);
  expect(app.names()).toEqual(['Lawn', 'Lawn restored']);
});

test('restoring three times under a second account adds one copy', async () => {
  const { app, zip } = await createBackup();
  await app.signIn('bob');
  for (let count = 0; count < 3; count++) await app.restoreBackup(zip);
  expect(app.names()).toEqual(['Lawn']);
});

test('restoring a backup that lacks a picture twice adds one copy', async () => {
  const { disk, app } = await createBackup();
  disk.files.clear();
  await app.exportBackup('all');
  const otherApp = await launch(createDisk());
  for (let count = 0; count < 2; count++) await otherApp.restoreBackup(app.shared[1].bytes);
  expect(otherApp.names()).toEqual(['Lawn']);
});

test("a backup's name has the local date", async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(8 * 60);
  const { app } = await createBackup();
  expect(app.shared[0].name).toBe('Ambit backup 2026-12-31.zip');
});
