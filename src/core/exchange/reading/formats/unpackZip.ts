import { Unzip, UnzipInflate } from 'fflate';

import { LIMITS } from '@/constants/limits';
import type { ReadContext } from '@/types/import.types';

import { ImportError, TOO_LARGE } from '../ImportError';

/** Deflate packs at most 1032 to 1, so one slice cannot unpack to far beyond the limit. */
const SLICE_BYTES = 16 * 1024;
const MACOS_METADATA = /(^|\/)(__MACOSX\/|\._)/;
const DAMAGED = 'The archive is damaged, cut short or locked with a password.';

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The files whose path matches. Their size is counted as they unpack, since a stated size can lie. */
export async function unpackZip(
  bytes: Uint8Array,
  pathPattern: RegExp,
  { checkpoint }: ReadContext,
): Promise<Map<string, Uint8Array>> {
  const files = new Map<string, Uint8Array>();
  let byteCount = 0;
  let openEntryCount = 0;
  const archive = new Unzip((entry) => {
    if (!pathPattern.test(entry.name) || MACOS_METADATA.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    openEntryCount++;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (!isFinal) return;
      openEntryCount--;
      files.set(entry.name, concatenateChunks(chunks.splice(0)));
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    try {
      archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    } catch {
      throw new ImportError(DAMAGED);
    }
    if (byteCount > LIMITS.fileBytes) throw new ImportError(`${TOO_LARGE} when unpacked.`);
    await checkpoint();
  }
  if (openEntryCount > 0) throw new ImportError(DAMAGED);
  return files;
}
