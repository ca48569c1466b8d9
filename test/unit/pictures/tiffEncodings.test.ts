import { deflateSync } from 'node:zlib';

import sharp from 'sharp';

import { decodeTiffPage } from '@/core/pictures/decoding/decodeTiff';
import { listTiffPages, TAGS } from '@/core/pictures/decoding/tiffTags';
import { renderSamples } from '@/core/pictures/renderSamples';

const HEADER = Buffer.from('II*\0\0\0\0\0');

/** Decodes a little-endian page of 2 × 1 grey bytes, but for `tags`. */
function decodeStrips(tags: Record<string, number>, ...strips: ArrayLike<number>[]) {
  const parts = [HEADER, ...strips.map((strip) => Uint8Array.from(strip))];
  const values = {
    ...{ width: 2, height: 1, bitsPerSample: 8, photometric: 1, ...tags },
    stripOffsets: strips.map((_, index) => Buffer.concat(parts.slice(0, index + 1)).length),
    stripByteCounts: strips.map(({ length }) => length),
  };
  const page = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [TAGS[name], [value].flat()]),
  );
  return decodeTiffPage(new Uint8Array(Buffer.concat(parts)).buffer, page);
}

const getRow = ({ width, getSample }, y = 0) =>
  Array.from({ length: width }, (_, x) => getSample(x, y, 0));

const createPicture = (background: string) =>
  sharp({ create: { width: 16, height: 16, channels: 3, background } });

test('a last Deflate strip that runs past the last row is decoded', () => {
  const strips = [Buffer.of(1, 2, 3, 4), Buffer.of(5, 6, 0, 0)].map((rows) => deflateSync(rows));
  const grid = decodeStrips({ height: 3, rowsPerStrip: 2, compression: 8 }, ...strips);
  expect([grid.height, getRow(grid, 2)]).toEqual([3, [5, 6]]);
});

test('premultiplied alpha is applied once', () => {
  const grid = decodeStrips({ width: 1, samplesPerPixel: 2, extraSamples: 1 }, [100, 128]);
  expect(renderSamples(grid, grid)[0]).toBe(100 + 127);
});

test('the components of a JPEG that is tagged RGB are not converted from YCbCr', async () => {
  // The stream's components for this grey are 64, 128 and 128.
  const jpeg = await createPicture('#404040').jpeg({ quality: 100 }).toBuffer();
  const tags = { width: 16, height: 16, samplesPerPixel: 3, photometric: 2, compression: 7 };
  const grid = decodeStrips(tags, jpeg);
  expect([...renderSamples(grid, grid).subarray(0, 3)]).toEqual([64, 128, 128]);
});

test('a scan that fills each byte from its low bit is decoded', () => {
  const grid = decodeStrips({ width: 4, bitsPerSample: 1, fillOrder: 2 }, [0b0000_1011]);
  expect(getRow(grid)).toEqual([1, 1, 0, 1]);
});

test('the horizontal predictor is undone on 32-bit samples', () => {
  const strip = deflateSync(Int32Array.of(70_000, -5));
  const grid = decodeStrips({ bitsPerSample: 32, predictor: 2, compression: 8 }, strip);
  expect(getRow(grid)).toEqual([70_000, 69_995]);
});

test('the floating-point predictor is undone', () => {
  // 1.5 is 3F C0 00 00, and 2 is 40 00 00 00.
  const strip = deflateSync(Buffer.of(0x3f, 0x01, 0x80, 0x40, 0, 0, 0, 0));
  const tags = { bitsPerSample: 32, sampleFormat: 3, predictor: 3, compression: 8 };
  expect(getRow(decodeStrips(tags, strip))).toEqual([1.5, 2]);
});

test('a BigTIFF is decoded', async () => {
  const tiff = createPicture('#102030').tiff({ bigtiff: true, compression: 'lzw' });
  const { buffer } = new Uint8Array(await tiff.toBuffer());
  const grid = decodeTiffPage(buffer, listTiffPages(buffer)[0]);
  expect([...renderSamples(grid, { width: 1, height: 1 })]).toEqual([0x10, 0x20, 0x30, 255]);
});

test.each([
  ['a fax without end-of-line codes', { bitsPerSample: 1, compression: 3 }, [0x1d], 'compression'],
  ['LZW from before TIFF 6.0', { compression: 5 }, [0, 1, 0], 'compression'],
  ['a 12-bit JPEG', { bitsPerSample: 12, compression: 7 }, [0xff, 0xd8], 'bit depth'],
  ['complex data', { width: 1, bitsPerSample: 32, sampleFormat: 5 }, [1, 0, 1, 0], 'bit depth'],
])('%s is refused', (_, tags, strip, cause) => {
  expect(() => decodeStrips(tags, strip)).toThrow(`can't read this TIFF's ${cause}`);
});
