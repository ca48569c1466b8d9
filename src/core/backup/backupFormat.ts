export const BACKUP_FORMAT = 'ambit-backup';
export const INDEX_ENTRY = 'backup.json';
export const PROJECT_ENTRIES = 'projects/';
export const FILE_ENTRIES = 'files/';

const MEGABYTE = 1024 * 1024;

/** A backup passes through memory whole, so one that grows past this goes on in a further file. */
export const VOLUME_BYTES = 200 * MEGABYTE;

export const LARGEST_BACKUP_MB = 500;
/** Packed or unpacked. */
export const LARGEST_BACKUP_BYTES = LARGEST_BACKUP_MB * MEGABYTE;

export interface BackupIndex {
  format: typeof BACKUP_FORMAT;
  version: number;
  /** The CRC-32 of every other entry, by its path. */
  entries: Record<string, number>;
}
