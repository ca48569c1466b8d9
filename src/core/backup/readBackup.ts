import { buf as crc32 } from 'crc-32';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';

import { fromRecords } from '@/core/storage/records';
import { expectIntact, faultOf } from '@/core/storage/UnreadableError';
import { expectKnownVersion } from '@/core/storage/versions';
import type { Project } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { Parsed } from '@/types/units.types';

import {
  BACKUP_FORMAT,
  FILE_ENTRIES,
  INDEX_ENTRY,
  LARGEST_BACKUP_BYTES,
  LARGEST_BACKUP_MB,
  PROJECT_ENTRIES,
  type BackupIndex,
} from './backupFormat';

const REFUSALS = {
  foreign: "This file isn't an Ambit backup.",
  large: `This file is larger than a backup can be (${LARGEST_BACKUP_MB} MB).`,
  newer: 'This backup is from a newer version of Ambit. Update the app to restore it.',
  damaged: 'This backup is damaged or incomplete. Try another copy of it.',
} as const;

export interface Backup {
  projects: Project[];
  /** By the names that the projects use. */
  files: Map<string, Uint8Array>;
}

const refuse = (why: keyof typeof REFUSALS): Parsed<never> => ({
  ok: false,
  reason: REFUSALS[why],
});

function unpack(zip: Uint8Array): Parsed<Backup> {
  const paths: string[] = [];
  let unpackedSize = 0;
  unzipSync(zip, {
    filter({ name, size, originalSize }) {
      paths.push(name);
      unpackedSize += Math.max(size, originalSize);
      return false;
    },
  });
  // Safari unzips a download, and zipping it again puts everything in a folder.
  const indexPath = paths.find((path) => path.split('/').at(-1) === INDEX_ENTRY);
  if (indexPath === undefined) return refuse('foreign');
  if (unpackedSize > LARGEST_BACKUP_BYTES) return refuse('large');

  const contents: Partial<Unzipped> = unzipSync(zip);
  const index: BackupIndex = JSON.parse(strFromU8(contents[indexPath] as Uint8Array));
  if (index.format !== BACKUP_FORMAT) return refuse('foreign');
  expectKnownVersion(index.version);

  const folder = indexPath.slice(0, -INDEX_ENTRY.length);
  const backup: Backup = { projects: [], files: new Map() };
  for (const [path, checksum] of Object.entries(index.entries)) {
    const bytes = contents[folder + path];
    // fflate does not check a zip's own checksums.
    expectIntact(bytes !== undefined && crc32(bytes) >>> 0 === checksum);
    if (path.startsWith(PROJECT_ENTRIES)) {
      backup.projects.push(fromRecords(JSON.parse(strFromU8(bytes)), index.version).project);
    } else backup.files.set(path.slice(FILE_ENTRIES.length), bytes);
  }
  expectIntact(backup.projects.length > 0);
  return { ok: true, value: backup };
}

/** Checks the whole file before it gives any of it. */
export async function readBackup(file: Pick<PickedFile, 'size' | 'read'>): Promise<Parsed<Backup>> {
  if (String.fromCharCode(...(await file.read(2))) !== 'PK') return refuse('foreign');
  if (file.size > LARGEST_BACKUP_BYTES) return refuse('large');
  const zip = await file.read();
  try {
    return unpack(zip);
  } catch (error) {
    return refuse(faultOf(error) === 'newer' ? 'newer' : 'damaged');
  }
}
