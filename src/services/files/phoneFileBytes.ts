import { FileMode, type File } from 'expo-file-system';

import type { ByteSource, FileBytes, WriteChunk } from '@/types/files.types';

const READ_BLOCK_BYTES = 4 * 1024 * 1024;

/**
 * Reads up to `limit` bytes of `file` from `start`, in blocks. On Android, `File.bytes` buffers the
 * file twice on the Java heap, which a large file would exhaust.
 */
function readFileBytes(file: File, limit = Infinity, start = 0): Uint8Array {
  const bytes = new Uint8Array(Math.max(0, Math.min(limit, file.size - start)));
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    for (let offset = 0; offset < bytes.length; offset += READ_BLOCK_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_BLOCK_BYTES, bytes.length - offset)), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

export const createFileSource = (file: File): ByteSource => ({
  size: file.size,
  read: async (limit, offset) => readFileBytes(file, limit, offset),
});

/** Replaces the content of `file`. After a failure, deletes `file` and rejects. */
export async function writeFileBytes(file: File, bytes: FileBytes): Promise<void> {
  let byteCount = 0;
  const writeChunk: WriteChunk = (chunk) => {
    file.write(chunk, { append: byteCount > 0 });
    byteCount += chunk.length;
  };
  try {
    if (typeof bytes === 'function') await bytes(writeChunk);
    else writeChunk(bytes);
    // On Android, `File.write` ignores the short write that a full disk causes.
    if (file.size !== byteCount) {
      throw new Error(`ENOSPC: Wrote ${file.size} of ${byteCount} bytes to ${file.uri}`);
    }
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}
