import sharp from 'sharp';

import { decodeTiffPage } from '@/core/pictures/decoding/decodeTiff';
import { listTiffPages, readTiffPixelSize } from '@/core/pictures/decoding/tiffTags';
import { readResolution } from '@/core/pictures/readResolution';
import { renderSamples } from '@/core/pictures/renderSamples';
import { findStatedPixelSize } from '@/core/pictures/statedPixelSize';

import { create12BitPage, createTiff } from '../../support/createTiff';

const SIZE = { width: 48, height: 32 };

const createPicture = () =>
  sharp(
    Uint8Array.from(
      { length: 3 * 48 * 32 },
      (_, index) => Math.floor((index % 144) / 3) * (2 + (index % 3)) + Math.floor(index / 144),
    ),
    { raw: { ...SIZE, channels: 3 } },
  );

function renderTiff(bytes: Buffer, size?) {
  const { buffer } = new Uint8Array(bytes);
  const grid = decodeTiffPage(buffer, listTiffPages(buffer)[0]);
  return renderSamples(grid, size ?? grid);
}

function readPixelSize(description: string, pixelsPerUnit?: number) {
  const [page] = listTiffPages(
    new Uint8Array(createTiff([create12BitPage(0)], description, pixelsPerUnit)).buffer,
  );
  return readTiffPixelSize(page, page)?.metres;
}

describe('a TIFF', () => {
  test.each([
    ['srgb', { compression: 'none' }],
    ['srgb', { compression: 'lzw' }],
    ['srgb', { compression: 'deflate' }],
    ['srgb', { compression: 'packbits' }],
    ['srgb', { compression: 'jpeg' }],
    ['b-w', { compression: 'jpeg' }],
    ['b-w', { compression: 'ccittfax4', bitdepth: 1 }],
    ['rgb16', { compression: 'lzw' }],
  ])('in %s with %j matches libtiff', async (colourspace, options) => {
    const tiff = await createPicture().toColourspace(colourspace).tiff(options).toBuffer();
    const expected = await sharp(tiff).toColourspace('srgb').ensureAlpha().raw().toBuffer();
    const errors = [...renderTiff(tiff)].map((level, index) => Math.abs(level - expected[index]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(options.compression === 'jpeg' ? 4 : 1);
  });

  test('with an unknown compression is refused', async () => {
    const tiff = await createPicture().tiff({ compression: 'webp' }).toBuffer();
    expect(() => renderTiff(tiff)).toThrow("can't read this TIFF's compression");
  });

  test('that is truncated is refused', () => {
    expect(() => renderTiff(createTiff([create12BitPage(50)]).subarray(0, 9000))).toThrow(
      'damaged',
    );
  });

  test.each([
    ['whose pages form a cycle', 130, 8],
    ['with a huge count of values', 14, 0xffff_ffff],
  ])('%s is refused', (_, offset, value) => {
    const tiff = createTiff([create12BitPage(50)]);
    tiff.writeUInt32BE(value, offset);
    expect(() => renderTiff(tiff)).toThrow('damaged');
  });

  test('of 12-bit data spans black to white, despite a hot pixel', () => {
    const samples = create12BitPage(50);
    samples[9999] = 65_535;
    const rgba = renderTiff(createTiff([samples]));
    expect([rgba[0], rgba[4 * 99]]).toEqual([255, 0]);
  });

  test('is reduced by averaging', () => {
    expect([...renderTiff(createTiff([create12BitPage(20)]), { width: 1, height: 1 })]).toEqual([
      51, 51, 51, 255,
    ]);
  });
});

describe('the stated pixel size', () => {
  test.each([
    ['ImageJ=1.54f\nunit=micron\n', 8, 0.125e-6],
    ['ImageJ=1.54f\nunit=\\u00B5m\n', 8, 0.125e-6],
    ['ImageJ=1.54f\nunit=nm\n', 0.5, 2e-9],
    ['<OME><Pixels ID="0" PhysicalSizeX="0.65" PhysicalSizeY="0.65">', 1, 0.65e-6],
    [
      '<OME><Pixels PhysicalSizeX="0.2" PhysicalSizeXUnit="µm" PhysicalSizeY="200" PhysicalSizeYUnit="nm">',
      1,
      0.2e-6,
    ],
  ])('of %j at %d px a unit is %d m', (description, pixelsPerUnit, metres) => {
    expect(readPixelSize(description, pixelsPerUnit)).toBeCloseTo(metres, 15);
  });

  test.each([
    ['ImageJ=1.54f\nunit=inch\n', 72],
    ['ImageJ=1.54f\nunit=pixel\n', 1],
    ['ImageJ=1.54f\n', 1],
    ['<OME><Pixels PhysicalSizeX="1.0" PhysicalSizeY="1.0">', 1],
    [
      '<OME><Pixels PhysicalSizeX="0.2" PhysicalSizeY="0.2"><Pixels PhysicalSizeX="0.4" PhysicalSizeY="0.4">',
      1,
    ],
  ])('of %j at %d px a unit is unknown', (description, pixelsPerUnit) => {
    expect(readPixelSize(description, pixelsPerUnit)).toBeUndefined();
  });

  test('of Micro-Manager is per centimetre, whatever its description says', () => {
    const metadata = {
      description: 'ImageJ=1.51\nunit=um\n',
      pixelsPerUnit: 20_000,
      metresPerUnit: 0.01,
      isFromCamera: false,
    };
    expect(findStatedPixelSize(metadata)).toEqual({ metres: 0.5e-6, kind: 'calibration' });
  });

  test.each([
    ['a JPEG scan', 'jpeg', 300, {}, 300],
    ['a PNG scan', 'png', 600, {}, 600],
    ['a JPEG at the default', 'jpeg', 72, {}, undefined],
    ['a PNG at the default', 'png', 96, {}, undefined],
    ["a camera's photo", 'jpeg', 300, { IFD2: { FocalLength: '35/1' } }, undefined],
  ])('of %s', async (_, format, density, exif, expectedDpi) => {
    const bytes = await createPicture()
      .withMetadata({ density })
      .withExifMerge(exif)
      .toFormat(format)
      .toBuffer();
    const size = await readResolution({ size: bytes.length, read: async () => bytes });
    expect(size && Math.round(0.0254 / size.metres)).toBe(expectedDpi);
  });
});
