import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';

import { BackupError } from '@/core/backup/backupFormat';
import { measureSheet } from '@/core/measure/measureSheet';
import { describeRestoreError } from '@/store/library/backupMessages';

import { createDisk, fillUp } from '../../support/disk';
import { launch, PICTURE } from '../../support/launch';
import { createImageSheet, layerOf, createMapSheet, places } from '../../support/projects';
import { draw, ring, room } from './drawings';

const field = () => createMapSheet([layerOf(places([45, -93], [45, -92.999], [45.001, -92.999]))]);

// File names have the local date.
jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);

async function backedUp() {
  const disk = createDisk();
  const app = await launch(disk);
  const originals = [createImageSheet([layerOf(ring(7))], 1 / 3), field()];
  await app.begin(originals[0], '=1+1 <b>"Küche" 🌿');
  await app.begin(originals[1], 'Field');
  await app.exportBackup('all');
  return { disk, app, originals, zip: app.shared[0].bytes };
}

/** A backup with other contents whose checksums are right, as another program might write it. */
function rewritten(zip, change: (text: string) => string) {
  const { 'backup.json': indexBytes, ...entries } = unzipSync(zip);
  const index = JSON.parse(change(strFromU8(indexBytes)));
  for (const path of Object.keys(entries).filter((name) => name.endsWith('.json'))) {
    entries[path] = strToU8(change(strFromU8(entries[path])));
    index.entries[path] = crc32(entries[path]);
  }
  return zipSync({ ...entries, 'backup.json': strToU8(JSON.stringify(index)) });
}

const replacing = (from, to) => (zip) => rewritten(zip, (text) => text.replace(from, to));

test('a backup takes every project, area and picture to another device and account', async () => {
  const { app, originals, zip } = await backedUp();
  const other = await launch(createDisk(), 'bob');
  expect(await other.restoreBackup(zip)).toEqual({ restoredCount: 2, alreadyHereCount: 0 });
  expect(other.names()).toEqual(app.names());
  for (const original of [...originals].reverse()) {
    const { project } = await other.open(original.id);
    expect(project.sheets[0].layers).toEqual(original.layers);
    expect(measureSheet(project.sheets[0]).total).toBe(measureSheet(original).total);
  }
  expect(await other.files.read(other.snapshot().project.sheets[0].image.localUri)).toEqual(
    PICTURE,
  );
});

test.each([
  ['a trial', null],
  ['work that could not be saved', 'ann'],
])('%s can be backed up, without its owner or undo stack', async (_, user) => {
  const disk = createDisk();
  const app = await launch(disk, user);
  await app.begin(room(), 'a/b: plan');
  fillUp(disk);
  draw(app, 3);
  await app.exportBackup('open');
  const [{ name, bytes }] = app.shared;
  const records = JSON.parse(
    strFromU8(unzipSync(bytes)[`projects/${app.snapshot().project.id}.json`]),
  );
  expect(name).toBe('a-b- plan backup 2027-01-01.zip');
  expect(records).toMatchObject({ project: { ownerId: null }, history: { past: [], future: [] } });
  expect(records.project.sheets[0].layers.map(({ vertices }) => vertices.length)).toEqual([4, 3]);
});

test('restoring skips what is here, and puts a changed or damaged project beside it', async () => {
  const { disk, app, originals, zip } = await backedUp();
  expect(await app.restoreBackup(zip)).toEqual({ restoredCount: 0, alreadyHereCount: 2 });

  app.edit(() => ({ metricUnit: 'ha' }));
  await app.close();
  disk.values.set(disk.keys(`ambit:chunk:ann:${originals[0].id}:`)[0], '{');
  const before = disk.snapshot();
  expect(await app.restoreBackup(zip)).toEqual({ restoredCount: 2, alreadyHereCount: 0 });
  expect(app.names().slice(2)).toEqual(['Field', 'Field restored']);
  expect([...disk.values]).toEqual(expect.arrayContaining([...before.values]));
  expect([...disk.files]).toEqual(expect.arrayContaining([...before.files]));
});

test('a backup says what it had to leave out', async () => {
  const { disk, app, originals } = await backedUp();
  await app.close();
  disk.files.clear();
  disk.values.set(`ambit:project:ann:${originals[1].id}`, '{');
  const report = await app.exportBackup('all');
  expect(report).toEqual({
    projectCount: 1,
    fileCount: 1,
    unreadCount: 1,
    withoutPictureCount: 1,
    delivery: 'saved',
  });
  const other = await launch(createDisk());
  expect((await other.restoreBackup(app.shared[1].bytes)).restoredCount).toBe(1);
});

test('a backup that was unzipped and zipped again in a folder restores', async () => {
  const entries = Object.entries(unzipSync((await backedUp()).zip));
  const zip = zipSync({
    '__MACOSX/Ambit/._backup.json': Uint8Array.of(0),
    ...Object.fromEntries(entries.map(([path, bytes]) => [`Ambit/${path}`, bytes])),
  });
  expect((await (await launch(createDisk())).restoreBackup(zip)).restoredCount).toBe(2);
});

test("a backup's file names never reach the file store", async () => {
  const disk = createDisk();
  const app = await launch(disk);
  await app.restoreBackup(replacing('"plan.png"', '"../secret.png"')((await backedUp()).zip));
  expect(app.names()).toHaveLength(2);
  expect([...disk.values.values()].join()).not.toContain('secret');
});

function withFlippedPicture(zip) {
  const spoilt = Buffer.from(zip);
  spoilt[spoilt.indexOf(PICTURE) + 9] ^= 1;
  return spoilt;
}

function claimingGigabytes(zip) {
  const padding = [new Uint8Array(2e6), { level: 0 }];
  const spoilt = Buffer.from(zipSync({ ...unzipSync(zip), padding }));
  spoilt.writeUInt32LE(2e9, spoilt.lastIndexOf('PK\x01\x02') + 24);
  return spoilt;
}

test.each([
  ['an empty file', () => new Uint8Array(), /isn't an Ambit backup/],
  ['a picture', () => PICTURE, /isn't an Ambit backup/],
  ['another zip', () => zipSync({ 'doc.kml': PICTURE }), /isn't an Ambit backup/],
  ['half a backup', (zip) => zip.subarray(0, zip.length / 2), /damaged/],
  ['one wrong bit in a picture', withFlippedPicture, /damaged/],
  ['a zip that unpacks to gigabytes', claimingGigabytes, /larger than/],
  ['a newer version', replacing(/"version":\d+/, '"version":99'), /newer version/],
  ['a latitude of 95', replacing('"lat":45,', '"lat":95,'), /damaged/],
  ['an infinite coordinate', replacing('"x":100,', '"x":1e999,'), /damaged/],
  ['markup for a colour', replacing(/"color":"[^"]+"/, '"color":"<b>"'), /damaged/],
  ['a missing segment', replacing(/"segments":\[\{.*?\},/, '"segments":['), /damaged/],
  ['a scale of zero', replacing(/"metersPerPixel":[\d.]+/, '"metersPerPixel":0'), /damaged/],
  ['an id that is no key', replacing(/"id":"[^"]+"/, '"id":"a:b"'), /damaged/],
])('%s is refused and changes nothing', async (_, spoil, reason) => {
  const disk = createDisk();
  const app = await launch(disk);
  const zip = spoil((await backedUp()).zip);
  expect(await app.restoreBackup(zip).catch(describeRestoreError)).toMatch(reason);
  expect(disk.snapshot()).toEqual(createDisk().snapshot());
});

test('a backup with any one byte changed is refused, or restores exactly', async () => {
  const { zip, originals } = await backedUp();
  const flip = [fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 })] as const;
  const property = fc.asyncProperty(...flip, async (at, bits) => {
    const app = await launch(createDisk());
    const ok = await app
      .restoreBackup(zip.map((byte, index) => (index === at ? byte ^ bits : byte)))
      .catch((error) => expect(error).toBeInstanceOf(BackupError));
    expect(app.names()).toHaveLength(ok ? 2 : 0);
    for (const { id, layers } of ok ? originals : []) {
      expect((await app.open(id)).project.sheets[0].layers).toEqual(layers);
    }
    expect([...app.files.kept.values()]).toEqual(ok ? [PICTURE] : []);
  });
  await fc.assert(property, { seed: 1, numRuns: 250 });
});

test('a disk that fills at any step of a restore is left as it was', async () => {
  const { zip } = await backedUp();
  for (let room = 0, isRestored = false; !isRestored; room++) {
    const disk = createDisk();
    const app = await launch(disk);
    let writes = 0;
    disk.beforeWrite = () => writes++ >= room && Promise.reject(new Error('Full'));
    isRestored = await app.restoreBackup(zip).then(Boolean, () => false);
    if (isRestored) expect(app.names()).toHaveLength(2);
    else expect(disk.snapshot()).toEqual(createDisk().snapshot());
    expect(app.files.scratch.size).toBe(0);
  }
});
