import { FileMode, type File } from 'expo-file-system';

const READ_BLOCK_BYTES = 4 * 1024 * 1024;

/**
 * Reads the first `limit` bytes of `file` in blocks. On Android, `File.bytes` buffers the file
 * twice on the Java heap, which a large backup would exhaust.
 */
export function readFileBytes(file: File, limit = Infinity): Uint8Array {
  const bytes = new Uint8Array(Math.min(limit, file.size));
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_BLOCK_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_BLOCK_BYTES, bytes.length - offset)), offset);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

/** Throws after a short write. On Android, `File.write` ignores the count of bytes written. */
export function writeFileBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
  }
}
