import { selectSaveFailure } from '@/store/persistence/savingSelectors';

import { createDisk } from '../../support/disk';
import { launch } from '../../support/launch';
import { draw, room } from './drawings';

async function openSavedProject() {
  const disk = createDisk();
  const app = await launch(disk);
  await app.begin(room());
  return { disk, app };
}

test.each([
  ['full', new DOMException('', 'QuotaExceededError')],
  ['full', [new Error('database or disk is full (code 13 SQLITE_FULL)')]],
  ['full', [new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640')]],
  ['full', new Error('write failed: ENOSPC (No space left on device)')],
  ['unavailable', new DOMException('Connection to Indexed Database server lost', 'UnknownError')],
  ['unavailable', [new Error('database is locked (code 5 SQLITE_BUSY)')]],
])('a save fails with the kind %s after %s', async (kind, error) => {
  const { disk, app } = await openSavedProject();
  disk.beforeWrite = () => Promise.reject(error);
  draw(app, 3);
  await app.save();
  expect(selectSaveFailure(app.state())).toEqual({ kind });
});

test('the message for an invalid value names its field', async () => {
  const { app } = await openSavedProject();
  app.edit(({ scale }) => ({ scale: { ...scale, metersPerPixel: 1e-60 } }));
  await app.save();
  expect(app.state().saving.news).toBe(
    "Couldn't save. The scale has a value that can't be stored (metersPerPixel). Change it, or undo.",
  );
});

test('an oversized record fails with the kind tooLarge', async () => {
  const { app } = await openSavedProject();
  app.edit(() => ({ name: 'x'.repeat(600_000) }));
  await app.save();
  expect(selectSaveFailure(app.state())).toEqual({ kind: 'tooLarge' });
});
