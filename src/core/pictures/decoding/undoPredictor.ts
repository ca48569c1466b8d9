import type { IFD } from 'utif2';

import { getTag, PREDICTOR } from './tiffTags';

interface RowFormat {
  samplesPerPixel: number;
  sampleBytes: number;
  isLittleEndian: boolean;
}

/** Each 32-bit sample of `row` is stored as its difference from the pixel before. */
function undoHorizontalPredictor(row: Uint8Array, format: RowFormat): void {
  const { samplesPerPixel, sampleBytes, isLittleEndian } = format;
  const view = new DataView(row.buffer, row.byteOffset, row.length);
  const pixelBytes = samplesPerPixel * sampleBytes;
  for (let offset = pixelBytes; offset < row.length; offset += sampleBytes) {
    const previous = view.getUint32(offset - pixelBytes, isLittleEndian);
    view.setUint32(offset, previous + view.getUint32(offset, isLittleEndian), isLittleEndian);
  }
}

/** The bytes of `row` are grouped by significance, highest first, and stored as differences. */
function undoFloatPredictor(row: Uint8Array, format: RowFormat): void {
  const { samplesPerPixel, sampleBytes, isLittleEndian } = format;
  const grouped = row.slice();
  for (let index = samplesPerPixel; index < row.length; index++) {
    grouped[index] += grouped[index - samplesPerPixel];
  }
  const sampleCount = row.length / sampleBytes;
  for (let byte = 0; byte < sampleBytes; byte++) {
    const group = isLittleEndian ? sampleBytes - 1 - byte : byte;
    for (let sample = 0; sample < sampleCount; sample++) {
      row[sample * sampleBytes + byte] = grouped[group * sampleCount + sample];
    }
  }
}

/** Restores `plane.data` in place, for samples of 32 or 64 bits. UTIF handles 8 and 16. */
export function undoPredictor(plane: IFD, predictor: number): void {
  if (predictor <= PREDICTOR.none) return;
  const format: RowFormat = {
    samplesPerPixel: getTag(plane, 'samplesPerPixel', 1),
    sampleBytes: getTag(plane, 'bitsPerSample', 0) / 8,
    isLittleEndian: Boolean(plane.isLE),
  };
  const undoRow = predictor === PREDICTOR.float ? undoFloatPredictor : undoHorizontalPredictor;
  const rowBytes =
    getTag(plane, 'tileWidth', plane.width) * format.samplesPerPixel * format.sampleBytes;
  for (let start = 0; start < plane.data.length; start += rowBytes) {
    undoRow(plane.data.subarray(start, start + rowBytes), format);
  }
}
