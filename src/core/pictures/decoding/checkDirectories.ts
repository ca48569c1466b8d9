import { damagedFile } from '@/core/pictures/PictureFault';

const ENTRY_BYTES = 12;
/** SubIFDs, ExifIFD and GPSInfo, whose value is the offset of another directory. */
const POINTER_TAGS = [330, 34665, 34853];

/** UTIF trusts a file's offsets and counts, so a cycle or a huge count would exhaust memory. */
export function checkDirectories(buffer: ArrayBuffer): void {
  const view = new DataView(buffer);
  const isLittleEndian = view.getUint8(0) === 'I'.charCodeAt(0);
  const offsets = new Set([view.getUint32(4, isLittleEndian)]);

  function addDirectory(offset: number, parentOffset: number): void {
    // Pages may share one Exif directory, but nothing may point back to itself.
    if (offset === parentOffset) throw damagedFile();
    if (offset > 0 && offset + ENTRY_BYTES < view.byteLength) offsets.add(offset);
  }

  for (const offset of offsets) {
    const end = offset + 2 + ENTRY_BYTES * view.getUint16(offset, isLittleEndian);
    if (end > view.byteLength) throw damagedFile();
    for (let entry = offset + 2; entry < end; entry += ENTRY_BYTES) {
      const count = view.getUint32(entry + 4, isLittleEndian);
      if (count > view.byteLength) throw damagedFile();
      if (count === 1 && POINTER_TAGS.includes(view.getUint16(entry, isLittleEndian))) {
        addDirectory(view.getUint32(entry + 8, isLittleEndian), offset);
      }
    }
    const nextOffset = end + 4 <= view.byteLength ? view.getUint32(end, isLittleEndian) : 0;
    if (offsets.has(nextOffset)) throw damagedFile();
    addDirectory(nextOffset, offset);
  }
}
