import { decodeImage, type IFD } from 'utif2';

import { damagedFile, PictureFault } from '@/core/pictures/PictureFault';
import type { SampleGrid } from '@/core/pictures/renderSamples';
import { MAX_DECODED_BYTES } from '@/core/pictures/workingSize';

import { getTag, getTagValues, TAGS } from './tiffTags';

const PHOTOMETRIC = { whiteIsZero: 0, blackIsZero: 1, rgb: 2, palette: 3, cmyk: 5 };
const SAMPLE_FORMAT = { unsigned: 1, signed: 2, float: 3 };
const FAX_COMPRESSIONS = [2, 3, 4];
/** None, fax, LZW, two codes each for JPEG and Deflate, and PackBits. */
const COMPRESSIONS = [1, ...FAX_COMPRESSIONS, 5, 6, 7, 8, 32946, 32773];
const JPEG_COMPRESSION = 7;
const PLANAR = 2;
/** A0 at 400 dpi, which only a 1-bit scan reaches within `MAX_DECODED_BYTES`. */
const MAX_PIXEL_COUNT = 250e6;

type GetSample = SampleGrid['getSample'];

const refuseEncoding = (cause: string): PictureFault =>
  new PictureFault(
    'unusable',
    `Ambit can't read this TIFF's ${cause}. Save it as an 8-bit or 16-bit grey or RGB TIFF, with LZW or no compression.`,
  );

/** UTIF returns zeros for data that it cannot decode, so such a page is refused first. */
function checkPage(page: IFD, fileSize: number): void {
  const bits = getTag(page, 'bitsPerSample', 1);
  const isFloat = getTag(page, 'sampleFormat', 1) === SAMPLE_FORMAT.float;
  const predictor = getTag(page, 'predictor', 1);
  const hasKnownPredictor = predictor <= 1 || (predictor === 2 && (bits === 8 || bits === 16));
  const compression = getTag(page, 'compression', 1);
  const hasKnownBitOrder =
    getTag(page, 'fillOrder', 1) === 1 || FAX_COMPRESSIONS.includes(compression);
  const isCmykJpeg =
    compression === JPEG_COMPRESSION && getTag(page, 'photometric', 0) === PHOTOMETRIC.cmyk;
  if (
    !COMPRESSIONS.includes(compression) ||
    !hasKnownPredictor ||
    !hasKnownBitOrder ||
    isCmykJpeg
  ) {
    throw refuseEncoding('compression');
  }
  const hasKnownDepth = bits === 32 || (isFloat ? bits === 64 : bits >= 1 && bits <= 16);
  if (!hasKnownDepth || getTagValues(page, 'bitsPerSample').some((value) => value !== bits)) {
    throw refuseEncoding('bit depth');
  }
  const pixelCount = getTag(page, 'width', 0) * getTag(page, 'height', 0);
  const byteCount = (pixelCount * getTag(page, 'samplesPerPixel', 1) * bits) / 8;
  if (pixelCount > MAX_PIXEL_COUNT || byteCount > MAX_DECODED_BYTES) {
    throw new PictureFault('unusable', 'It has too many pixels. Choose a smaller picture.');
  }
  const offsets = [...getTagValues(page, 'tileOffsets'), ...getTagValues(page, 'stripOffsets')];
  const lengths = [
    ...getTagValues(page, 'tileByteCounts'),
    ...getTagValues(page, 'stripByteCounts'),
  ];
  if (
    offsets.length === 0 ||
    offsets.some((offset, index) => offset + (lengths[index] ?? 0) > fileSize)
  ) {
    throw damagedFile();
  }
}

/** UTIF makes 16-bit samples little-endian, and leaves the other depths as the file has them. */
function createSampleReader(page: IFD): GetSample {
  const { data, width } = page;
  const bits = getTag(page, 'bitsPerSample', 1);
  const sampleCount = getTag(page, 'samplesPerPixel', 1);
  const format = getTag(page, 'sampleFormat', SAMPLE_FORMAT.unsigned);
  const isSigned = format === SAMPLE_FORMAT.signed;
  const isLittleEndian = Boolean(page.isLE);
  const rowBytes = Math.ceil((width * sampleCount * bits) / 8);
  if (data.length < rowBytes * page.height) throw damagedFile();
  const view = new DataView(data.buffer, data.byteOffset, data.length);

  return (x, y, channel) => {
    const bitOffset = (x * sampleCount + channel) * bits;
    const offset = y * rowBytes + (bitOffset >>> 3);
    if (bits === 8) return isSigned ? view.getInt8(offset) : data[offset];
    if (bits === 16) return isSigned ? view.getInt16(offset, true) : view.getUint16(offset, true);
    if (bits < 16) {
      const threeBytes = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
      return (threeBytes >>> (24 - bits - (bitOffset & 7))) & ((1 << bits) - 1);
    }
    if (bits === 64) return view.getFloat64(offset, isLittleEndian);
    if (format === SAMPLE_FORMAT.float) return view.getFloat32(offset, isLittleEndian);
    return isSigned
      ? view.getInt32(offset, isLittleEndian)
      : view.getUint32(offset, isLittleEndian);
  };
}

/** UTIF reads only interleaved samples, so each plane of a planar page becomes a grey page. */
function splitPlanes(page: IFD): IFD[] {
  const planeCount = getTag(page, 'samplesPerPixel', 1);
  if (getTag(page, 'planarConfiguration', 1) !== PLANAR) return [{ ...page }];
  return Array.from({ length: planeCount }, (_, index) => {
    const plane: IFD = { ...page, [TAGS.samplesPerPixel]: [1] };
    for (const name of [
      'stripOffsets',
      'stripByteCounts',
      'tileOffsets',
      'tileByteCounts',
    ] as const) {
      const values = getTagValues(page, name);
      const count = values.length / planeCount;
      if (count > 0) plane[TAGS[name]] = values.slice(index * count, (index + 1) * count);
    }
    return plane;
  });
}

export function decodeTiffPage(buffer: ArrayBuffer, page: IFD): SampleGrid {
  checkPage(page, buffer.byteLength);
  const planes = splitPlanes(page);
  for (const plane of planes) {
    // UTIF writes every JPEG as RGB, into a buffer that it sizes by this tag.
    if (getTag(plane, 'compression', 1) === JPEG_COMPRESSION) plane[TAGS.samplesPerPixel] = [3];
    decodeImage(buffer, plane);
  }
  const readers = planes.map(createSampleReader);
  const getSample: GetSample =
    readers.length === 1 ? readers[0] : (x, y, channel) => readers[channel](x, y, 0);

  const { width, height } = planes[0];
  const sampleCount = getTag(planes.length > 1 ? page : planes[0], 'samplesPerPixel', 1);
  const isUnsigned =
    getTag(page, 'sampleFormat', SAMPLE_FORMAT.unsigned) === SAMPLE_FORMAT.unsigned;
  const fullScale = isUnsigned ? 2 ** getTag(page, 'bitsPerSample', 1) - 1 : 1;
  const hasAlpha = getTag(page, 'extraSamples', 0) !== 0;

  function createGrid(colorSampleCount: number, fields: Partial<SampleGrid>): SampleGrid {
    if (sampleCount < colorSampleCount) throw damagedFile();
    const getAlpha = (x: number, y: number): number =>
      getSample(x, y, colorSampleCount) / fullScale;
    return {
      width,
      height,
      channelCount: 3,
      maxValue: isUnsigned ? fullScale : null,
      getSample,
      getAlpha: hasAlpha && sampleCount > colorSampleCount ? getAlpha : undefined,
      ...fields,
    };
  }

  // Decoding a JPEG changes the tag from YCbCr to RGB.
  switch (getTag(planes[0], 'photometric', fullScale === 1 ? 0 : 1)) {
    case PHOTOMETRIC.whiteIsZero:
      return createGrid(1, { channelCount: 1, isInverted: true });
    case PHOTOMETRIC.blackIsZero:
      return createGrid(1, { channelCount: 1 });
    case PHOTOMETRIC.rgb:
      return sampleCount < 3 ? createGrid(1, { channelCount: 1 }) : createGrid(3, {});
    case PHOTOMETRIC.palette: {
      const colorMap = getTagValues(page, 'colorMap');
      return createGrid(1, {
        maxValue: 255,
        getSample: (x, y, channel) => colorMap[channel * (fullScale + 1) + getSample(x, y, 0)] >> 8,
      });
    }
    case PHOTOMETRIC.cmyk:
      return createGrid(4, {
        getSample: (x, y, channel) =>
          (fullScale - getSample(x, y, channel)) * (1 - getSample(x, y, 3) / fullScale),
      });
    default:
      throw refuseEncoding('colour model');
  }
}
