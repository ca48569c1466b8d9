import { buf as crc32 } from 'crc-32';
import { strToU8, zipSync, type Zippable } from 'fflate';

import { listFileNames } from '@/core/storage/fileNames';
import { toRecords, withoutHistory } from '@/core/storage/records';
import { formatVersion } from '@/core/storage/versions';
import type { Project } from '@/types/drawing.types';

import {
  BACKUP_FORMAT,
  FILE_ENTRIES,
  INDEX_ENTRY,
  LARGEST_BACKUP_BYTES,
  PROJECT_ENTRIES,
  VOLUME_BYTES,
  type BackupIndex,
} from './backupFormat';

/** Pictures are compressed already. */
const STORED = 0;
const FASTEST = 1;

export interface BackupWriter {
  /** Resolves to false if the project went in without one of its files. */
  add(project: Project): Promise<boolean>;
  isFull(): boolean;
  finish(): Uint8Array;
}

/** A backup may be handed to someone else, so it holds neither the owner nor the undo stack. */
export function createBackupWriter(readFile: (name: string) => Promise<Uint8Array>): BackupWriter {
  const index: BackupIndex = { format: BACKUP_FORMAT, version: formatVersion(), entries: {} };
  const contents: Zippable = {};
  let size = 0;

  function put(path: string, bytes: Uint8Array, level: typeof STORED | typeof FASTEST): void {
    contents[path] = [bytes, { level }];
    index.entries[path] = crc32(bytes) >>> 0;
    size += bytes.length;
  }

  return {
    async add(project) {
      const snapshot = withoutHistory({ ...project, ownerId: null });
      const json = strToU8(JSON.stringify(toRecords(snapshot)));
      put(`${PROJECT_ENTRIES}${project.id}.json`, json, FASTEST);
      let isWhole = true;
      for (const name of listFileNames(snapshot)) {
        if (FILE_ENTRIES + name in contents) continue;
        const bytes = await readFile(name).catch(() => null);
        if (bytes) put(FILE_ENTRIES + name, bytes, STORED);
        else isWhole = false;
      }
      return isWhole;
    },
    isFull: () => size >= VOLUME_BYTES,
    finish() {
      if (size > LARGEST_BACKUP_BYTES) throw new RangeError('This backup could not be restored');
      return zipSync({ [INDEX_ENTRY]: strToU8(JSON.stringify(index)), ...contents });
    },
  };
}
