import { Unzip, UnzipInflate } from 'fflate';

import { LIMITS } from '@/constants/limits';

import { Refusal, TOO_LARGE } from './Refusal';

/** Deflate packs at most 1032 to 1, so one slice cannot unpack to far beyond the limit. */
const SLICE_BYTES = 16 * 1024;

export const isArchive = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

/** The KML files of an archive. They are counted as they unpack, since a stated size can lie. */
export function unpackKmz(bytes: Uint8Array): Uint8Array[] {
  const files: Uint8Array[][] = [];
  let size = 0;
  const archive = new Unzip((entry) => {
    if (!/\.kml$/i.test(entry.name) || entry.name.startsWith('__MACOSX/')) return;
    const chunks: Uint8Array[] = [];
    files.push(chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (size > LIMITS.fileBytes) throw new Refusal(`${TOO_LARGE} when unpacked.`);
  }
  if (files.length === 0) {
    throw new Refusal('It holds no KML. Save a spreadsheet as CSV, and a shapefile as GeoJSON.');
  }
  return files.map(joined);
}
