import fc from 'fast-check';
import sharp from 'sharp';

import { identifyFile } from '@/core/pictures/identifyFile';
import { importNextPages } from '@/core/pictures/importPdf';
import { importFiles } from '@/core/pictures/importFiles';
import { runImport } from '@/core/pictures/importSession';
import { parsePageNumber } from '@/core/pictures/parsePageNumber';
import { PictureFault } from '@/core/pictures/PictureFault';
import { storePicture } from '@/services/pictures/storePicture';

import { createFixedPdf } from '../../../dev/pdf/fixedPdf';
import { baseServices } from '../../support/baseServices';

const UNUSABLE = "This file can't be used";
const UNOPENED = "Couldn't open file";
const PDF = Buffer.from('%PDF-1.7');

const blank = () => sharp({ create: { width: 30, height: 20, channels: 3, background: 'white' } });

const picked = (name: string, bytes: Uint8Array, size = bytes.length) => ({
  uri: `picked://${name}`,
  name,
  size,
  read: async (limit?: number) => bytes.subarray(0, limit),
  discard: jest.fn(),
});

async function pngClaiming(width: number, height: number) {
  const png = await blank().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return picked('claim.png', png);
}

describe('identifying a file', () => {
  test.each(['png', 'jpeg', 'gif'] as const)('goes by the bytes of a %s', async (mime) => {
    const file = picked('misnamed.pdf', await blank().toFormat(mime).toBuffer());
    expect(await identifyFile(file, 'files')).toEqual({ mime, width: 30, height: 20 });
  });

  test('finds a PDF that has no extension and starts with a mail header', async () => {
    const file = picked('attachment', Buffer.concat([Buffer.from('\uFEFFFrom: site\r\n'), PDF]));
    expect(await identifyFile(file, 'files')).toEqual({ mime: 'pdf' });
  });

  test("finds a JPEG's size behind a megabyte of metadata", async () => {
    const jpeg = await blank().jpeg().toBuffer();
    const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0xff, 0xff]), Buffer.alloc(0xfffd)]);
    const bytes = Buffer.concat([
      jpeg.subarray(0, 2),
      ...Array(16).fill(segment),
      jpeg.subarray(2),
    ]);
    expect(await identifyFile(picked('a.jpg', bytes), 'files')).toMatchObject({ width: 30 });
  });

  test.each(['webp', 'tiff'] as const)(
    'takes a %s from "Other file", where "Image" points',
    async (mime) => {
      const file = picked('saved.jpg', await blank().toFormat(mime).toBuffer());
      expect(await identifyFile(file, 'otherFiles')).toMatchObject({ mime });
      expect(await identifyFile(file, 'photos')).toMatchObject({ mime });
      await expect(identifyFile(file, 'files')).rejects.toThrow(
        `It is in ${mime.toUpperCase()} format. Open it with “Other file”.`,
      );
    },
  );

  test.each([
    [picked('notes.txt', Buffer.from('hello')), UNUSABLE],
    [picked('large.pdf', PDF, 50 * 2 ** 20 + 1), UNUSABLE],
    [picked('PLAN.PDF', Buffer.from('<html>Not found</html>')), UNOPENED],
    [picked('empty.png', Buffer.alloc(0)), UNOPENED],
  ])('refuses file %#', async (file, title) => {
    await expect(identifyFile(file, 'files')).rejects.toMatchObject({ title });
  });

  test('takes 50 MB and 108 megapixels, but no decompression bomb', async () => {
    const large = { ...(await pngClaiming(12_000, 9000)), size: 50 * 2 ** 20 };
    expect(await identifyFile(large, 'files')).toMatchObject({ width: 12_000 });
    const bomb = await pngClaiming(60_000, 60_000);
    await expect(identifyFile(bomb, 'files')).rejects.toThrow('120 megapixels');
  });

  test('gives a size or a fault for any bytes after a signature', async () => {
    const signatures = ['89504e470d0a1a0a0000000d49484452', 'ffd8ff', '474946383961', ''];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...signatures), fc.uint8Array(), async (start, rest) => {
        const file = picked('any.png', Buffer.concat([Buffer.from(start, 'hex'), rest]));
        const found = await identifyFile(file, 'files').catch((error) => error);
        return found instanceof PictureFault || found.width * found.height > 0;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('an import', () => {
  /** `react` plays the user, who sees each step and may cancel. */
  function importing(file, react = (_step, _cancel) => {}, pageCount = 3) {
    const base = baseServices();
    const job = new AbortController();
    const services = {
      ...base,
      ...createFixedPdf(base, pageCount),
      pickDocuments: async () => [file],
      pickPhotos: () => Promise.reject(new Error('Permission Denial: reading the media provider')),
      makeWorkingCopy: (uri) => storePicture(base, 'png', { uri, width: 4096, height: 3072 }),
    };
    const show = (step) => react(step, () => job.abort());
    const run = (editState = (session) => importFiles(session, 'files')) =>
      runImport({ services, signal: job.signal, show }, editState);
    return { run, files: base.files };
  }

  test('records by how much a picture was reduced', async () => {
    const [{ image }] = await importing(await pngClaiming(8192, 6144)).run();
    expect(image).toMatchObject({ mime: 'png', widthPx: 4096, reduction: 2 });
  });

  test("keeps the PDF and the chosen page, and drops the picker's copy", async () => {
    const file = picked('set.pdf', PDF);
    const { run, files } = importing(file, (step) => step.onAnswer?.([2]));
    const [{ image }] = await run();
    expect(image).toMatchObject({ mime: 'pdf', pdfPage: 2 });
    expect([...files.scratch.keys()]).toEqual([image?.pdfUri, image?.localUri]);
    expect(file.discard).toHaveBeenCalledTimes(1);
  });

  test.each([1, 2, 3])('leaves nothing behind when cancelled at step %i', async (last) => {
    let seen = 0;
    const file = picked('set.pdf', PDF);
    const { run, files } = importing(file, (step, cancel) =>
      ++seen === last ? cancel() : step.onAnswer?.([1]),
    );
    expect(await run()).toBeNull();
    expect(files.scratch.size).toBe(0);
    expect(file.discard).toHaveBeenCalledTimes(1);
  });

  test('of a next page suggests the one after, and spares the PDF when cancelled', async () => {
    const react = jest.fn((step, cancel) => step.kind === 'page' && cancel());
    const { run, files } = importing(null, react);
    await files.write('set.pdf', PDF);
    await run((session) =>
      importNextPages(session, { image: { pdfUri: 'set.pdf', pdfPage: 2 } }, []),
    );
    expect(react.mock.lastCall?.[0]).toMatchObject({ suggested: 3 });
    expect([...files.scratch.keys()]).toEqual(['set.pdf']);
  });

  test('blames neither a full disk nor a refused permission on the file', async () => {
    const { run, files } = importing(picked('set.pdf', PDF));
    files.adopt = () => Promise.reject(new Error('ENOSPC'));
    await expect(run()).rejects.toThrow('Free some space');
    const refused = run((session) => importFiles(session, 'photos'));
    await expect(refused).rejects.toMatchObject({ kind: 'denied' });
  });
});

test('a page number is a whole number within the PDF', () => {
  expect(parsePageNumber(' 04 ', 4)).toEqual({ ok: true, value: 4 });
  for (const text of ['', '0', '5', '-1', '1.5', '2a', '1e0']) {
    expect(parsePageNumber(text, 4)).toEqual({ ok: false, reason: 'Enter a page from 1 to 4' });
  }
});
