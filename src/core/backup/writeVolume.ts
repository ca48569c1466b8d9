import { stringifyChunked } from '@discoveryjs/json-ext';
import { strToU8 } from 'fflate';

import { formatVersion } from '@/core/storage/versions';
import type { ByteSource, WriteChunk } from '@/types/files.types';
import type { TaskContext } from '@/types/tasks.types';

import {
  BACKUP_FORMAT,
  BackupError,
  FILE_CHUNK_BYTES,
  FILE_ENTRIES,
  INDEX_ENTRY,
  MAX_BACKUP_BYTES,
  MAX_JSON_BYTES,
  PROFILE_ENTRY,
  PROJECT_ENTRIES,
  type BackupIndex,
} from './backupFormat';
import { createZipWriter } from './createZipWriter';
import type { Volume } from './planBackup';

/** Streams `volume` as a zip. Rejects with a `BackupError` if it would be too large to restore. */
export async function writeVolume(
  volume: Volume,
  writeChunk: WriteChunk,
  task: TaskContext,
): Promise<void> {
  if (volume.estimatedSize > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  const zip = createZipWriter(writeChunk);
  let writtenSize = 0;

  function countChunk({ length }: Uint8Array): Promise<void> {
    writtenSize += length;
    return task.checkpoint(Math.min(1, writtenSize / volume.estimatedSize));
  }

  const addJson = (path: string, value: object): Promise<number> =>
    zip.addEntry(path, 'deflated', async (writeEntryChunk) => {
      const maxWrittenSize = writtenSize + MAX_JSON_BYTES;
      for (const text of stringifyChunked(value)) {
        const chunk = strToU8(text);
        writeEntryChunk(chunk);
        await countChunk(chunk);
        if (writtenSize > maxWrittenSize) throw new BackupError('tooLarge');
      }
    });

  // Pictures and PDFs are compressed already.
  const addFile = (path: string, source: ByteSource): Promise<number> =>
    zip.addEntry(path, 'stored', async (writeEntryChunk) => {
      for (let offset = 0; offset < source.size; offset += FILE_CHUNK_BYTES) {
        const chunk = await source.read(FILE_CHUNK_BYTES, offset);
        writeEntryChunk(chunk);
        await countChunk(chunk);
      }
    });

  const index: BackupIndex = { format: BACKUP_FORMAT, version: formatVersion(), entries: {} };
  for (const loadRecords of volume.recordLoaders) {
    const records = await loadRecords();
    const path = `${PROJECT_ENTRIES}${records.project.id}.json`;
    index.entries[path] = await addJson(path, records);
  }
  for (const [name, source] of volume.files) {
    index.entries[FILE_ENTRIES + name] = await addFile(FILE_ENTRIES + name, source);
  }
  if (volume.profile) index.entries[PROFILE_ENTRY] = await addJson(PROFILE_ENTRY, volume.profile);
  await addJson(INDEX_ENTRY, index);
  zip.writeDirectory();
}
