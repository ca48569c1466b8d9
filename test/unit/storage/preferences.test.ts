import { preferencesChanged } from '@/store/preferences/preferencesSlice';

import { createDisk, mend } from '../../support/disk';
import { launch } from '../../support/launch';

const KEY = 'ambit:preferences';

async function choose(app, change) {
  app.dispatch(preferencesChanged(change));
  await app.setForeground(false);
}

async function diskWithChoice() {
  const disk = createDisk();
  await choose(await launch(disk, null), { metricUnit: 'µm' });
  return disk;
}

test('two tabs that change different settings keep both', async () => {
  const disk = createDisk();
  const [first, second] = [await launch(disk), await launch(disk)];
  await choose(first, { metricUnit: 'km' });
  await choose(second, { snapStepDeg: 45 });
  const { preferences } = (await launch(disk)).state();
  expect(preferences).toMatchObject({ metricUnit: 'km', snapStepDeg: 45, imperialUnit: 'ft' });
});

test('a read that takes a minute is waited for', async () => {
  const disk = await diskWithChoice();
  const before = disk.snapshot();
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  disk.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 60_000));
  const launching = launch(disk, null);
  await jest.advanceTimersByTimeAsync(61_000);
  jest.useRealTimers();
  expect((await launching).state().preferences.metricUnit).toBe('µm');
  expect(disk.snapshot()).toEqual(before);
});

test('after a read that failed, a change keeps the other stored settings', async () => {
  const disk = await diskWithChoice();
  disk.beforeRead = () => Promise.reject(new Error('I/O error'));
  const app = await launch(disk);
  mend(disk);
  await choose(app, { imperialUnit: 'yd' });
  const { preferences } = (await launch(disk)).state();
  expect(preferences).toMatchObject({ metricUnit: 'µm', imperialUnit: 'yd' });
});

test.each([
  ['bad JSON', /.$/, ''],
  ['an unknown unit', 'µm', 'furlong'],
  ['a newer version', 'version\\":1', 'version\\":2'],
])('settings with %s are left as they are, and the user is told', async (_, from, to) => {
  const complaint = jest.spyOn(console, 'error').mockImplementation();
  const disk = await diskWithChoice();
  disk.values.set(KEY, disk.values.get(KEY).replace(from, to));
  const before = disk.snapshot();
  const app = await launch(disk);
  expect(app.state().preferences.metricUnit).toBe('m');
  await choose(app, { metricUnit: 'cm' });
  expect(disk.snapshot()).toEqual(before);
  expect(app.state().saving.news).toMatch(/Couldn't save your settings/);
  complaint.mockRestore();
});
