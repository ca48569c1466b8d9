export const BACKUP_FORMAT = 'ambit-backup';
export const INDEX_ENTRY = 'backup.json';
export const PROFILE_ENTRY = 'profile.json';
export const PROJECT_ENTRIES = 'projects/';
export const FILE_ENTRIES = 'files/';

const MEGABYTE = 1024 * 1024;

/** A backup that grows past this continues in another file, so that each is practical to send. */
export const VOLUME_BYTES = 200 * MEGABYTE;
/** Of one backup file, compressed or not. */
export const MAX_BACKUP_BYTES = 1500 * MEGABYTE;
/** Of one JSON entry, which is parsed into memory. */
export const MAX_JSON_BYTES = 200 * MEGABYTE;

/** Hermes computes the CRC-32 of a chunk of this size in about 10 ms. */
export const FILE_CHUNK_BYTES = 256 * 1024;

export interface BackupIndex {
  format: typeof BACKUP_FORMAT;
  version: number;
  /** The CRC-32 of every other entry, by its path. */
  entries: Record<string, number>;
}

export type BackupErrorKind = 'foreign' | 'tooLarge' | 'newer' | 'damaged';

export class BackupError extends Error {
  readonly kind: BackupErrorKind;

  constructor(kind: BackupErrorKind, cause?: unknown) {
    super(`Unusable backup: ${kind}`, { cause });
    this.kind = kind;
  }
}

/** Runs a synchronous decoder, and rethrows its error as a `BackupError`. */
export function decodeBackupData<Value>(decode: () => Value): Value {
  try {
    return decode();
  } catch (error) {
    throw new BackupError('damaged', error);
  }
}
