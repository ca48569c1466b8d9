import { buf as crc32 } from 'crc-32';
import { Deflate, Zip, type ZipInputFile } from 'fflate';

import type { WriteChunk } from '@/types/files.types';

export const COMPRESSION_METHODS = { stored: 0, deflated: 8 } as const;

const EMPTY_CHUNK = new Uint8Array();

export interface ZipWriter {
  /** Resolves to the entry's CRC-32. Calls must not overlap. */
  addEntry(
    path: string,
    method: keyof typeof COMPRESSION_METHODS,
    writeContent: (writeChunk: WriteChunk) => Promise<void>,
  ): Promise<number>;
  writeDirectory(): void;
}

/** fflate's own entry classes compute a CRC-32 at half the speed of `crc-32` without a JIT. */
export function createZipWriter(writeChunk: WriteChunk): ZipWriter {
  // `Zip` catches what its callback throws, so chunks are written outside the callback.
  const pendingChunks: Uint8Array[] = [];
  const flushChunks = (): void => pendingChunks.splice(0).forEach((chunk) => writeChunk(chunk));
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });

  return {
    async addEntry(path, method, writeContent) {
      const compression = COMPRESSION_METHODS[method];
      const entry: ZipInputFile = { filename: path, compression, size: 0, crc: 0 };
      zip.add(entry);
      const emitChunk = (chunk: Uint8Array, isLast: boolean): void =>
        entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isLast);
      const encoder =
        method === 'stored' ? { push: emitChunk } : new Deflate({ level: 1 }, emitChunk);
      await writeContent((chunk) => {
        entry.size += chunk.length;
        entry.crc = crc32(chunk, entry.crc);
        encoder.push(chunk, false);
        flushChunks();
      });
      encoder.push(EMPTY_CHUNK, true);
      return entry.crc >>> 0;
    },
    writeDirectory() {
      zip.end();
      flushChunks();
    },
  };
}
