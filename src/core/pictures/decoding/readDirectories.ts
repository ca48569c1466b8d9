import type { IFD, TiffTag } from 'utif2';

import { damagedFile } from '@/core/pictures/PictureFault';

const BIG_TIFF_VERSION = 43;
const FIELD_TYPES = { ascii: 2, rational: 5 };
/** By field type: BYTE, ASCII, SHORT, LONG, RATIONAL, UNDEFINED, SSHORT, SLONG, IFD, LONG8, IFD8. */
const VALUE_BYTES: Record<number, number | undefined> = {
  1: 1,
  2: 1,
  3: 2,
  4: 4,
  5: 8,
  7: 1,
  8: 2,
  9: 4,
  13: 4,
  16: 8,
  18: 8,
};
const EXIF_DIRECTORY_TAG = 34665;
export const FOCAL_LENGTH_TAG = 37386;

/** Tags 254 to 530 describe the pixels. Makers' private tags are often malformed, and are skipped. */
const isRequiredTag = (tag: number): boolean =>
  (tag >= 254 && tag <= 530) || tag === EXIF_DIRECTORY_TAG || tag === FOCAL_LENGTH_TAG;

/**
 * Returns the directories of a TIFF or BigTIFF with the keys that UTIF's `decodeImage` reads. UTIF's
 * own parser lacks BigTIFF, and exhausts memory on a cycle or a huge count.
 */
export function readDirectories(buffer: ArrayBuffer): IFD[] {
  const view = new DataView(buffer);
  const isLittleEndian = view.getUint8(0) === 'I'.charCodeAt(0);

  function readInteger(offset: number, byteCount: number): number {
    if (offset + byteCount > view.byteLength) throw damagedFile();
    if (byteCount === 2) return view.getUint16(offset, isLittleEndian);
    if (byteCount === 4) return view.getUint32(offset, isLittleEndian);
    return Number(view.getBigUint64(offset, isLittleEndian));
  }

  const isBigTiff = readInteger(2, 2) === BIG_TIFF_VERSION;
  const offsetBytes = isBigTiff ? 8 : 4;
  const entryCountBytes = isBigTiff ? 8 : 2;
  const entryBytes = 4 + 2 * offsetBytes;

  function readValues(entry: number): TiffTag | Uint8Array | undefined {
    const type = readInteger(entry + 2, 2);
    const valueBytes = VALUE_BYTES[type];
    if (!valueBytes) return undefined;
    const count = readInteger(entry + 4, offsetBytes);
    const field = entry + 4 + offsetBytes;
    const start = count * valueBytes <= offsetBytes ? field : readInteger(field, offsetBytes);
    if (start + count * valueBytes > view.byteLength) {
      // The pixels can be decoded without a text or a resolution.
      if (type === FIELD_TYPES.ascii || type === FIELD_TYPES.rational) return undefined;
      throw damagedFile();
    }
    if (valueBytes === 1) return new Uint8Array(buffer, start, count);
    return Array.from({ length: count }, (_, index) => {
      const offset = start + index * valueBytes;
      return type === FIELD_TYPES.rational
        ? readInteger(offset, 4) / readInteger(offset + 4, 4)
        : readInteger(offset, valueBytes);
    });
  }

  const getEntriesEnd = (offset: number): number =>
    offset + entryCountBytes + entryBytes * readInteger(offset, entryCountBytes);
  const isInFile = (offset: number): boolean => offset > 0 && offset + entryBytes < view.byteLength;

  function readDirectory(offset: number): IFD {
    const directory = {} as IFD;
    const end = getEntriesEnd(offset);
    for (let entry = offset + entryCountBytes; entry < end; entry += entryBytes) {
      const tag = readInteger(entry, 2);
      const values = isRequiredTag(tag) && !directory[`t${tag}`] && readValues(entry);
      if (values) directory[`t${tag}`] = values;
    }
    return directory;
  }

  const directories = new Map<number, IFD>();
  let offset = readInteger(offsetBytes, offsetBytes);
  while (isInFile(offset)) {
    if (directories.has(offset)) throw damagedFile();
    const directory = readDirectory(offset);
    const [exifOffset = 0] = (directory[`t${EXIF_DIRECTORY_TAG}`] ?? []) as number[];
    const focalLength = isInFile(exifOffset) && readDirectory(exifOffset)[`t${FOCAL_LENGTH_TAG}`];
    if (focalLength) directory[`t${FOCAL_LENGTH_TAG}`] = focalLength;
    directories.set(offset, directory);
    const end = getEntriesEnd(offset);
    offset = end + offsetBytes <= view.byteLength ? readInteger(end, offsetBytes) : 0;
  }
  return [...directories.values()];
}
