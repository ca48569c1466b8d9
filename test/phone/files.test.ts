import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomBytes } from 'node:crypto';

import { createPhoneFileServices, pickedOnPhone } from '@/services/files/phoneFileServices';
import { createPhoneFileStore } from '@/services/files/phoneFileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((file) => file.delete());
});

test('a durable file is found after the documents directory moves', async () => {
  const files = createPhoneFileStore();
  await files.write('plan.png', BYTES);
  await files.keep('plan.png');

  const newDocuments = new Directory(Paths.cache, 'container-2');
  newDocuments.create();
  for (const file of Paths.document.list()) await file.move(newDocuments);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocuments);

  const filesAfterUpdate = createPhoneFileStore();
  expect(await filesAfterUpdate.locate('plan.png')).toBe(`${newDocuments.uri}/plan.png`);
  expect(await filesAfterUpdate.read('plan.png')).toEqual(BYTES);
});

test('a scratch file is deleted at the next launch', async () => {
  await createPhoneFileStore().write('trial.png', BYTES);
  await expect(createPhoneFileStore().locate('trial.png')).rejects.toThrow('trial.png');
});

test('an interrupted copy is replaced by the next one', async () => {
  const files = createPhoneFileStore();
  await files.write('plan.png', BYTES);
  new File(Paths.document, 'plan.png.part').write(BYTES.subarray(0, 1));
  await files.keep('plan.png');
  expect(Paths.document.list().map((file) => [file.name, file.size])).toEqual([['plan.png', 3]]);
});

test('an interrupted copy is deleted with its file', async () => {
  new File(Paths.document, 'plan.png.part').write(BYTES);
  await createPhoneFileStore().remove('plan.png');
  expect(Paths.document.list()).toEqual([]);
});

test('a file truncated by a full disk is not shared', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
    write.call(this, bytes.subarray(0, 1));
  });
  const backup = { name: 'backup.zip', mimeType: 'application/zip', bytes: BYTES };
  await expect(createPhoneFileServices().shareFile(backup)).rejects.toThrow('Wrote 1 of 3 bytes');
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  [0, undefined, 0],
  [9_000_000, undefined, 9_000_000],
  [9_000_000, 2, 2],
  [10, 64, 10],
])('a picked file of %i bytes read with limit %s gives %i', async (size, limit, expectedSize) => {
  const content = randomBytes(size);
  const file = new File(Paths.cache, 'picked.zip');
  file.write(content);
  const bytes = await pickedOnPhone(file.uri, 'picked.zip').read(limit);
  expect(Buffer.compare(bytes, content.subarray(0, expectedSize))).toBe(0);
});
