import { measureSheetInSteps } from '@/core/measure/measureSheet';
import { checkRecordsInSteps } from '@/core/storage/checkRecords';
import { packChunks } from '@/core/storage/packChunks';
import { withoutHistory } from '@/core/storage/records';

import { countingIds } from '../../support/baseServices';
import { createDisk } from '../../support/disk';
import { createStripSheet } from '../../support/largeSheets';
import { launch } from '../../support/launch';
import { createImageSheet, createTestProject, layerOf } from '../../support/projects';

const createLongLayer = () => layerOf(Array.from({ length: 5000 }, (_, x) => ({ x, y: x * x })));
const createRecords = (layer = createLongLayer()) =>
  withoutHistory(createTestProject(createImageSheet([layer])));

test('validation yields at least every 1,000 vertices of one layer', () => {
  expect([...checkRecordsInSteps(createRecords())].length).toBeGreaterThanOrEqual(10);
});

test('packing yields at least every 1,000 vertices of one layer', () => {
  expect([...packChunks(createRecords(), null, countingIds())].length).toBeGreaterThanOrEqual(10);
});

test('validation names the last vertex of a long layer', () => {
  const layer = createLongLayer();
  layer.vertices[4999] = { id: 'last', x: NaN, y: 0 };
  expect(() => [...checkRecordsInSteps(createRecords(layer))]).toThrow('vertices[4999].x');
});

test('an edit that is made while a save yields is saved too', async () => {
  const disk = createDisk();
  const app = await launch(disk);
  let time = 0;
  const yieldToEventLoop = jest
    .fn()
    .mockImplementationOnce(() => app.edit(() => ({ name: 'Late' })));
  disk.storage.scheduler = { now: () => (time += 1000), yieldToEventLoop };
  const id = await app.begin(createImageSheet([createLongLayer()]));
  await app.save();
  const { project } = await (await launch(disk)).open(id);
  expect(project.sheets[0].name).toBe('Late');
});

test('an opened project leaves nothing to measure during its first render', async () => {
  const disk = createDisk();
  const id = await (await launch(disk)).begin(createStripSheet(50));
  const { project } = await (await launch(disk)).open(id);
  expect(measureSheetInSteps(project.sheets[0]).next().done).toBe(true);
});
