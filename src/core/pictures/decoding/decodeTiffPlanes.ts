import { decodeImage, type IFD } from 'utif2';

import { refuseEncoding } from './checkTiffPage';
import {
  COMPRESSION,
  getPaddedSize,
  getTag,
  getTagValues,
  isJpeg,
  listBlockOffsets,
  PHOTOMETRIC,
  PREDICTOR,
  TAGS,
} from './tiffTags';
import { undoPredictor } from './undoPredictor';

const PLANAR = 2;
const FILL_ORDER = { highBitFirst: 1, lowBitFirst: 2 };
const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
/** An APP14 segment, "Adobe", with colour transform 0: the components are not YCbCr. */
const JPEG_RGB_SEGMENT = [0xff, 0xee, 0, 14, 0x41, 0x64, 0x6f, 0x62, 0x65, 0, 100, 0, 0, 0, 0, 0];
const REVERSED_BYTES = Uint8Array.from({ length: 256 }, (_, byte) =>
  parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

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

function decodeJpegPlane(buffer: ArrayBuffer, plane: IFD): void {
  const isOldJpeg = getTag(plane, 'compression', 0) === COMPRESSION.oldJpeg;
  // UTIF writes every JPEG as RGB, into a buffer that it sizes by this tag.
  plane[TAGS.samplesPerPixel] = [3];
  if (!isOldJpeg && getTag(plane, 'photometric', 0) === PHOTOMETRIC.rgb) {
    // UTIF takes the colour model from the JPEG stream, where the default is YCbCr.
    const tables = getTagValues(plane, 'jpegTables').slice(JPEG_START.length, -JPEG_END.length);
    plane[TAGS.jpegTables] = [...JPEG_START, ...JPEG_RGB_SEGMENT, ...tables, ...JPEG_END];
  }
  try {
    decodeImage(buffer, plane);
  } catch (error) {
    // UTIF reads only some of the layouts of old-style JPEG.
    throw isOldJpeg ? refuseEncoding('compression') : error;
  }
}

function decodeLosslessPlane(buffer: ArrayBuffer, plane: IFD): void {
  const { width, height } = getPaddedSize(plane);
  // UTIF drops a Deflate strip that runs past the last row, and `undoPredictor` needs whole tiles.
  plane[TAGS.width] = [width];
  plane[TAGS.height] = [height];
  const predictor = getTag(plane, 'predictor', PREDICTOR.none);
  const isBeyondUtif = getTag(plane, 'bitsPerSample', 1) > 16;
  if (isBeyondUtif) plane[TAGS.predictor] = [PREDICTOR.none];
  decodeImage(buffer, plane);
  if (isBeyondUtif) undoPredictor(plane, predictor);

  // UTIF finds the rows of a Group 3 fax by their end-of-line codes, which start with a zero byte.
  const lacksEndOfLine =
    getTag(plane, 'compression', 0) === COMPRESSION.fax3 &&
    new Uint8Array(buffer)[listBlockOffsets(plane)[0]] !== 0;
  if (lacksEndOfLine && plane.data.every((byte) => byte === 0)) throw refuseEncoding('compression');
}

/** Keeps the first two bytes, from which UTIF reads the byte order. */
const reverseBits = (buffer: ArrayBuffer): ArrayBuffer =>
  new Uint8Array(buffer).map((byte, index) => (index < 2 ? byte : REVERSED_BYTES[byte])).buffer;

/** Returns the planes of `page`, each with `data` that may extend beyond the page's size. */
export function decodeTiffPlanes(buffer: ArrayBuffer, page: IFD): IFD[] {
  if (!isJpeg(page) && getTag(page, 'fillOrder', 0) === FILL_ORDER.lowBitFirst) {
    const reversedPage = { ...page, [TAGS.fillOrder]: [FILL_ORDER.highBitFirst] };
    return decodeTiffPlanes(reverseBits(buffer), reversedPage);
  }
  const planes = splitPlanes(page);
  const decodePlane = isJpeg(page) ? decodeJpegPlane : decodeLosslessPlane;
  for (const plane of planes) decodePlane(buffer, plane);
  return planes;
}
