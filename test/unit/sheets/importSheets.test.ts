import sharp from 'sharp';

import { LIMITS } from '@/constants/limits';
import { importFiles } from '@/core/pictures/importFiles';
import { importNextPages } from '@/core/pictures/importPdf';
import { runImport } from '@/core/pictures/importSession';
import { readPhotoDate } from '@/core/pictures/readPhotoDate';
import { storePicture } from '@/services/pictures/storePicture';

import { createFixedPdf } from '../../../dev/pdf/fixedPdf';
import { baseServices } from '../../support/baseServices';

const createPicture = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });

const createPickedFile = (name: string, bytes: Uint8Array) => ({
  name,
  uri: `picked/${name}`,
  size: bytes.length,
  read: async (limit = bytes.length, offset = 0) =>
    new Uint8Array(bytes.subarray(offset, offset + limit)),
  discard: jest.fn(),
});

async function createPngFiles(...names: string[]) {
  const bytes = await createPicture().png().toBuffer();
  return names.map((name) => createPickedFile(name, bytes));
}

/** `handleStep` stands for the user, who sees each step and may answer or cancel. */
function createImporter(pickedFiles, handleStep = (_step, _cancel) => {}) {
  const base = baseServices();
  const controller = new AbortController();
  const services = {
    ...base,
    ...createFixedPdf(base, 5),
    pickDocuments: async () => pickedFiles,
    makeWorkingCopy: (uri) => storePicture(base, 'png', { uri, width: 8, height: 8 }),
  };
  const show = (step) => handleStep(step, () => controller.abort());
  const run = (job = (session) => importFiles(session, 'files')) =>
    runImport({ services, signal: controller.signal, show }, job);
  return { run, files: base.files };
}

describe('several picked files', () => {
  test('become sheets in the numeric order of their names', async () => {
    const drafts = await createImporter(await createPngFiles('well10.png', 'well2.png')).run();
    expect(drafts).toMatchObject([
      { name: 'well2', fileName: 'well2.png' },
      { name: 'well10', fileName: 'well10.png' },
    ]);
  });

  test('are imported without a damaged one, which is named', async () => {
    const pickedFiles = [
      ...(await createPngFiles('a.png', 'c.png')),
      createPickedFile('b.png', new Uint8Array(9)),
    ];
    const handleStep = jest.fn((step) => step.onAnswer?.(true));
    const drafts = await createImporter(pickedFiles, handleStep).run();
    expect(drafts.map(({ name }) => name)).toEqual(['a', 'c']);
    expect(handleStep.mock.lastCall[0]).toMatchObject({
      kind: 'skipped',
      files: [{ name: 'b.png' }],
    });
  });

  test('leave no file behind when cancelled midway', async () => {
    const pickedFiles = await createPngFiles('a.png', 'b.png', 'c.png');
    const { run, files } = createImporter(
      pickedFiles,
      (step, cancel) => step.label === 'File 2 of 3…' && cancel(),
    );
    expect(await run()).toBeNull();
    expect(files.scratch.size).toBe(0);
    for (const file of pickedFiles) expect(file.discard).toHaveBeenCalledTimes(1);
  });

  test('are refused before any is read if they exceed the limit of sheets', async () => {
    const handleStep = jest.fn();
    const { run } = createImporter(await createPngFiles('a.png', 'b.png'), handleStep);
    await expect(
      run((session) => importFiles(session, 'files', LIMITS.sheets - 1)),
    ).rejects.toThrow('up to 500');
    expect(handleStep).not.toHaveBeenCalled();
  });
});

test('a page that is already a sheet is not imported again', async () => {
  const sheets = [1, 3].map((pdfPage) => ({
    source: 'image',
    fileName: 'set.pdf',
    image: { pdfUri: 'a.pdf', pdfPage },
  }));
  const { run } = createImporter([], (step) => step.onAnswer?.([3, 4]));
  expect(await run((session) => importNextPages(session, sheets[0], sheets))).toMatchObject({
    drafts: [{ fileName: 'set.pdf', image: { pdfPage: 4 } }],
    existingSheet: sheets[1],
  });
});

describe('the date of a photo', () => {
  const readDate = async (picture) =>
    readPhotoDate(createPickedFile('photo', await picture.toBuffer()));
  const createDatedPicture = (DateTimeOriginal: string) =>
    createPicture().withExif({ IFD2: { DateTimeOriginal } });

  test.each(['jpeg', 'png', 'webp'])('is read from the EXIF data of a %s', async (format) => {
    expect(await readDate(createDatedPicture('2027:03:14 23:59:00').toFormat(format))).toBe(
      '2027-03-14',
    );
  });

  test('is null without EXIF data', async () => {
    expect(await readDate(createPicture().jpeg())).toBeNull();
  });

  test('is null if the camera had no clock', async () => {
    expect(await readDate(createDatedPicture('0000:00:00 00:00:00').jpeg())).toBeNull();
  });
});
