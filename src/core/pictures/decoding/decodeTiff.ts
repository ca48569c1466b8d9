import type { IFD } from 'utif2';

import { damagedFile } from '@/core/pictures/PictureFault';
import type { SampleGrid } from '@/core/pictures/renderSamples';

import { checkTiffPage, refuseEncoding } from './checkTiffPage';
import { decodeTiffPlanes } from './decodeTiffPlanes';
import { getTag, getTagValues, PHOTOMETRIC, SAMPLE_FORMAT } from './tiffTags';

const EXTRA_SAMPLE = { unspecified: 0, premultipliedAlpha: 1 };

type GetSample = SampleGrid['getSample'];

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

export function decodeTiffPage(buffer: ArrayBuffer, page: IFD): SampleGrid {
  checkTiffPage(page, new Uint8Array(buffer));
  const planes = decodeTiffPlanes(buffer, page);
  const readers = planes.map(createSampleReader);
  const getSample: GetSample =
    readers.length === 1 ? readers[0] : (x, y, channel) => readers[channel](x, y, 0);

  const sampleCount = getTag(planes.length > 1 ? page : planes[0], 'samplesPerPixel', 1);
  const isUnsigned =
    getTag(page, 'sampleFormat', SAMPLE_FORMAT.unsigned) === SAMPLE_FORMAT.unsigned;
  const fullScale = isUnsigned ? 2 ** getTag(page, 'bitsPerSample', 1) - 1 : 1;
  const extraSample = getTag(page, 'extraSamples', EXTRA_SAMPLE.unspecified);
  const hasAlpha = extraSample !== EXTRA_SAMPLE.unspecified;

  function createGrid(colorSampleCount: number, fields: Partial<SampleGrid>): SampleGrid {
    if (sampleCount < colorSampleCount) throw damagedFile();
    const getAlpha = (x: number, y: number): number =>
      getSample(x, y, colorSampleCount) / fullScale;
    return {
      width: getTag(page, 'width', 0),
      height: getTag(page, 'height', 0),
      channelCount: 3,
      maxValue: isUnsigned ? fullScale : null,
      getSample,
      getAlpha: hasAlpha && sampleCount > colorSampleCount ? getAlpha : undefined,
      isPremultiplied: extraSample === EXTRA_SAMPLE.premultipliedAlpha,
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
