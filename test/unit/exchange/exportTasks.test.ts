import { createExportFiles, EXPORT_FORMATS, type Extension } from '@/core/exchange/exportFormats';
import { createTaskContext, TaskCancelledError } from '@/core/tasks';

import { createExportJob, exportFiles } from '../../support/exports';
import { createHoleSheet } from '../../support/largeSheets';

// The quantities CSV has a row for each material, so it does not grow with the layers.
const EXTENSIONS = Object.keys(EXPORT_FORMATS).filter(
  (name) => name !== 'quantities',
) as Extension[];

/** Each reading of its clock takes 5 ms, so the task reports its progress every 6 steps. */
function createCountingTask(signal, onProgress) {
  let time = 0;
  return createTaskContext(
    { now: () => (time += 5), yieldToEventLoop: async () => {} },
    signal,
    onProgress,
  );
}

test.each(EXTENSIONS)('a %s export reports progress that only rises', async (extension) => {
  const percentages: number[] = [];
  const task = createCountingTask(new AbortController().signal, (fraction) =>
    percentages.push(Number((fraction * 100).toFixed(6))),
  );
  await exportFiles(extension, createHoleSheet(100), { task });
  expect(percentages).toEqual([...percentages].sort((a, b) => a - b));
  expect(percentages[0]).toBeLessThan(10);
  expect(percentages.at(-1)).toBeGreaterThan(80);
});

test.each(EXTENSIONS)('a %s export stops when it is cancelled halfway', async (extension) => {
  const controller = new AbortController();
  const task = createCountingTask(
    controller.signal,
    (fraction) => fraction > 0.5 && controller.abort(),
  );
  await expect(exportFiles(extension, createHoleSheet(100), { task })).rejects.toThrow(
    TaskCancelledError,
  );
});

test('a large text file is written in chunks', async () => {
  const [{ bytes }] = await createExportFiles('kml', createExportJob(createHoleSheet(1000)));
  const chunkSizes: number[] = [];
  await bytes((chunk) => chunkSizes.push(chunk.length));
  expect(chunkSizes.length).toBeGreaterThan(2);
  expect(Math.max(...chunkSizes)).toBeLessThan(300_000);
});
