import { parseChunked } from '@discoveryjs/json-ext';
import { buf as crc32 } from 'crc-32';

import { checkProfile } from '@/core/profile/profileStorage';
import { fromRecords } from '@/core/storage/records';
import { UnreadableError } from '@/core/storage/UnreadableError';
import { expectKnownVersion, formatVersion } from '@/core/storage/versions';
import type { Project } from '@/types/drawing.types';
import type { ByteSource, WriteChunk } from '@/types/files.types';
import type { Profile } from '@/types/quote.types';
import type { TaskContext } from '@/types/tasks.types';

import {
  BACKUP_FORMAT,
  BackupError,
  decodeBackupData,
  FILE_ENTRIES,
  INDEX_ENTRY,
  MAX_BACKUP_BYTES,
  MAX_JSON_BYTES,
  PROFILE_ENTRY,
  PROJECT_ENTRIES,
  type BackupIndex,
} from './backupFormat';
import { readZipDirectory, readZipEntry } from './readZip';

/** Each read verifies its entry's checksum, and rejects with a `BackupError` if it is invalid. */
export interface BackupReader {
  projectPaths: string[];
  readProject(path: string): Promise<Project>;
  /** Resolves to null if the backup has none. */
  readProfile(): Promise<Profile | null>;
  /** `name` is a file name that a project uses. */
  hasFile(name: string): boolean;
  readFile(name: string, writeChunk: WriteChunk): Promise<void>;
}

/** Reads only the index. Later reads report their share of the whole backup to `task`. */
export async function openBackup(zip: ByteSource, task: TaskContext): Promise<BackupReader> {
  if (String.fromCharCode(...(await zip.read(2))) !== 'PK') throw new BackupError('foreign');
  if (zip.size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  const entries = await readZipDirectory(zip);
  // Safari unzips a download, and zipping it again puts everything in a folder.
  const indexPath = [...entries.keys()].find((path) => path.split('/').at(-1) === INDEX_ENTRY);
  if (indexPath === undefined) throw new BackupError('foreign');
  const folder = indexPath.slice(0, -INDEX_ENTRY.length);
  const totalSize = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
  if (totalSize > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');

  let checksums: BackupIndex['entries'] | null = null;
  let readSize = 0;

  async function* readEntry(path: string, maxSize: number): AsyncGenerator<Uint8Array> {
    const entry = entries.get(folder + path);
    if (!entry) throw new BackupError('damaged');
    if (entry.size > maxSize) throw new BackupError('tooLarge');
    let checksum = 0;
    for await (const chunk of readZipEntry(zip, entry)) {
      checksum = crc32(chunk, checksum);
      readSize += chunk.length;
      yield chunk;
      await task.checkpoint(readSize / totalSize);
    }
    if (checksums && checksum >>> 0 !== checksums[path]) throw new BackupError('damaged');
  }

  const readJson = (path: string): Promise<unknown> =>
    parseChunked(readEntry(path, MAX_JSON_BYTES)).catch((error: Error) => {
      const isMalformed = error.name === 'SyntaxError' || error.name === 'TypeError';
      throw isMalformed ? new BackupError('damaged', error) : error;
    });

  const index = (await readJson(INDEX_ENTRY)) as BackupIndex | null;
  if (index?.format !== BACKUP_FORMAT) throw new BackupError('foreign');
  if (index.version > formatVersion()) throw new BackupError('newer');
  decodeBackupData(() => expectKnownVersion(index.version));
  checksums = index.entries;
  const paths = decodeBackupData(() => Object.keys(index.entries));
  const projectPaths = paths.filter((path) => path.startsWith(PROJECT_ENTRIES));
  const hasProfile = paths.includes(PROFILE_ENTRY);
  const isEmpty = projectPaths.length === 0 && !hasProfile;
  if (isEmpty || !paths.every((path) => entries.has(folder + path))) {
    throw new BackupError('damaged');
  }

  return {
    projectPaths,
    async readProject(path) {
      const records = await readJson(path);
      try {
        return (await fromRecords(records, index.version, task)).project;
      } catch (error) {
        throw error instanceof UnreadableError ? new BackupError('damaged', error) : error;
      }
    },
    async readProfile() {
      if (!hasProfile) return null;
      const profile = await readJson(PROFILE_ENTRY);
      return decodeBackupData(() => checkProfile(profile));
    },
    hasFile: (name) => FILE_ENTRIES + name in index.entries,
    async readFile(name, writeChunk) {
      for await (const chunk of readEntry(FILE_ENTRIES + name, MAX_BACKUP_BYTES)) writeChunk(chunk);
    },
  };
}
