import { Inflate, strFromU8 } from 'fflate';

import type { ByteSource } from '@/types/files.types';

import { BackupError, decodeBackupData, FILE_CHUNK_BYTES } from './backupFormat';
import { COMPRESSION_METHODS } from './createZipWriter';

// fflate's streaming reader scans for signatures, which a stored picture can contain. Other
// random-access readers need `DecompressionStream`, which Hermes lacks.

const END_RECORD = { signature: 0x06054b50, size: 22, maxCommentSize: 0xffff };
const DIRECTORY_HEADER_SIZE = 46;
const LOCAL_HEADER_SIZE = 30;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;
/** A project's JSON inflates to about 10 times this size. */
const DEFLATED_CHUNK_BYTES = 8 * 1024;

export interface ZipEntry {
  method: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function parseEndRecord(tail: Uint8Array): { size: number; offset: number } {
  const view = createView(tail);
  let start = tail.length - END_RECORD.size;
  while (view.getUint32(start, true) !== END_RECORD.signature) start--;
  return { size: view.getUint32(start + 12, true), offset: view.getUint32(start + 16, true) };
}

function parseDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  const view = createView(bytes);
  const entries = new Map<string, ZipEntry>();
  for (let start = 0; start < bytes.length;) {
    const pathStart = start + DIRECTORY_HEADER_SIZE;
    const pathEnd = pathStart + view.getUint16(start + 28, true);
    entries.set(strFromU8(bytes.subarray(pathStart, pathEnd)), {
      method: view.getUint16(start + 10, true),
      compressedSize: view.getUint32(start + 20, true),
      size: view.getUint32(start + 24, true),
      headerOffset: view.getUint32(start + 42, true),
    });
    const extraFieldSize = view.getUint16(start + 30, true);
    const commentSize = view.getUint16(start + 32, true);
    start = pathEnd + extraFieldSize + commentSize;
  }
  return entries;
}

/** Reads the central directory. Resolves to the entries by path. */
export async function readZipDirectory(zip: ByteSource): Promise<Map<string, ZipEntry>> {
  const tailSize = Math.min(zip.size, END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = await zip.read(tailSize, zip.size - tailSize);
  const { size, offset } = decodeBackupData(() => parseEndRecord(tail));
  if (size > MAX_DIRECTORY_BYTES || offset + size > zip.size) throw new BackupError('damaged');
  const directory = await zip.read(size, offset);
  return decodeBackupData(() => parseDirectory(directory));
}

async function findContentOffset(zip: ByteSource, { headerOffset }: ZipEntry): Promise<number> {
  if (headerOffset + LOCAL_HEADER_SIZE > zip.size) throw new BackupError('damaged');
  const header = createView(await zip.read(LOCAL_HEADER_SIZE, headerOffset));
  const pathSize = header.getUint16(26, true);
  const extraFieldSize = header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER_SIZE + pathSize + extraFieldSize;
}

/** Yields the uncompressed content of `entry`, and throws if it exceeds `entry.size`. */
export async function* readZipEntry(zip: ByteSource, entry: ZipEntry): AsyncGenerator<Uint8Array> {
  const start = await findContentOffset(zip, entry);
  const end = start + entry.compressedSize;
  if (end > zip.size) throw new BackupError('damaged');

  const isStored = entry.method === COMPRESSION_METHODS.stored;
  const chunkSize = isStored ? FILE_CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  const outputChunks: Uint8Array[] = [];
  const inflater = isStored ? null : new Inflate((chunk) => outputChunks.push(chunk));
  let outputSize = 0;
  for (let offset = start; offset < end; offset += chunkSize) {
    const input = await zip.read(Math.min(chunkSize, end - offset), offset);
    if (inflater) decodeBackupData(() => inflater.push(input, offset + chunkSize >= end));
    else outputChunks.push(input);
    for (const chunk of outputChunks.splice(0)) {
      outputSize += chunk.length;
      if (outputSize > entry.size) throw new BackupError('damaged');
      yield chunk;
    }
  }
}
