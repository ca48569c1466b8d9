import { MIGRATIONS } from '@/core/storage/migrations';
import { faultOf } from '@/core/storage/UnreadableError';
import { deleteProject, renameProject } from '@/store/library/projectActions';

import { createDisk, mend } from '../../support/disk';
import { launch } from '../../support/launch';
import { draw, room } from './drawings';

jest.mock('@/core/storage/migrations', () => ({ MIGRATIONS: [] }));
afterEach(() => void MIGRATIONS.splice(0));

async function diskWithTwoProjects() {
  const disk = createDisk();
  const app = await launch(disk);
  const bad = await app.begin(room(), 'Bad');
  const good = await app.begin(room(), 'Good');
  const [manifest] = disk.keys(`ambit:project:ann:${bad}`);
  const [chunk] = disk.keys(`ambit:chunk:ann:${bad}:`);
  return { disk, bad, good, keys: { manifest, chunk } };
}

const failRead = (disk, key) => {
  disk.beforeRead = (read) => read === key && Promise.reject(new Error('I/O error'));
};
const rewrite = (from, to) => (disk, key) => {
  expect(disk.values.get(key)).toMatch(from);
  disk.values.set(key, disk.values.get(key).replace(from, to));
};
const failMigration = () =>
  MIGRATIONS.push((records) => {
    if (records.project.name === 'Bad') throw new Error('Unexpected record');
    return records;
  });

test.each([
  ['a read fails', 'manifest', failRead, 'failed'],
  ['a read fails', 'chunk', failRead, 'failed'],
  ['JSON is cut short', 'manifest', rewrite(/.{20}$/, ''), 'damaged'],
  ['JSON is cut short', 'chunk', rewrite(/.{20}$/, ''), 'damaged'],
  ['JSON has another shape', 'manifest', rewrite(/.+/, '[]'), 'damaged'],
  ['a coordinate is text', 'chunk', rewrite(/"x":200/, '"x":"200"'), 'damaged'],
  ['a value is missing', 'chunk', (disk, key) => disk.values.delete(key), 'damaged'],
  ['a migration throws', 'chunk', failMigration, 'damaged'],
  ['the version is newer', 'manifest', rewrite(/"version":1/, '"version":7'), 'newer'],
])(
  'when %s (%s), the bytes stay, the fault is named and others open',
  async (_, part, spoil, fault) => {
    const { disk, bad, good, keys } = await diskWithTwoProjects();
    spoil(disk, keys[part]);
    const bytesOfBad = () => Object.values(keys).map((key) => disk.values.get(key));
    const before = bytesOfBad();

    const app = await launch(disk);
    expect(app.state().library.unread).toEqual(part === 'manifest' ? [{ id: bad, fault }] : []);
    expect(await app.open(bad).catch(faultOf)).toBe(fault);
    await expect(app.dispatch(renameProject(app.place(bad), 'Worse'))).rejects.toThrow();

    await app.open(good);
    draw(app, 3);
    await app.save();
    expect(app.status()).toBe('saved');
    await app.close();
    await app.dispatch(deleteProject(app.place(good)));
    expect(bytesOfBad()).toEqual(before);
    expect(disk.files.has('plan.png')).toBe(true);
  },
);

test('a slow read holds up no other project, and ends in the whole project', async () => {
  const { disk, bad, good, keys } = await diskWithTwoProjects();
  const app = await launch(disk);
  let answer;
  disk.beforeRead = (key) => key === keys.chunk && new Promise((resolve) => (answer = resolve));
  const opening = app.open(bad);

  await app.open(good);
  draw(app, 3);
  await app.save();
  expect(app.status()).toBe('saved');
  answer();
  expect((await opening).project.sheets[0].layers[0].vertices).toHaveLength(4);
});

test('storage that does not answer at launch is not taken for empty', async () => {
  const { disk } = await diskWithTwoProjects();
  const before = disk.snapshot();
  const keysUnder = jest.spyOn(disk.storage, 'keysUnder').mockRejectedValue(new Error('Locked'));
  disk.beforeRead = () => Promise.reject(new Error('Locked'));
  const app = await launch(disk);
  expect(app.state().library.status).toBe('failed');
  keysUnder.mockRestore();
  mend(disk);
  await app.setForeground(false);
  expect(disk.snapshot()).toEqual(before);
  await app.signIn('ann');
  expect(app.names()).toEqual(['Bad', 'Good']);
});

test('migrations run in order, once, and are stored only with the next edit', async () => {
  const { disk, good } = await diskWithTwoProjects();
  for (const suffix of [' 2', ' 3']) {
    MIGRATIONS.push(({ project, ...rest }) => ({
      ...rest,
      project: { ...project, name: project.name + suffix },
    }));
  }
  const storedVersion = () => JSON.parse(disk.values.get(`ambit:project:ann:${good}`)).version;
  const app = await launch(disk);
  expect((await app.open(good)).project.name).toBe('Good 2 3');
  await app.save();
  expect(storedVersion()).toBe(1);

  draw(app, 1);
  await app.save();
  expect(storedVersion()).toBe(3);
  expect((await (await launch(disk)).open(good)).project.name).toBe('Good 2 3');
});
