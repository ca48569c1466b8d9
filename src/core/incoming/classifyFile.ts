import { INDEX_ENTRY } from '@/core/backup/backupFormat';
import { readZipDirectory } from '@/core/backup/readZip';
import { isPictureFile } from '@/core/pictures/identifyFile';
import type { PickedFile } from '@/types/files.types';

export type FileKind = 'picture' | 'boundaries' | 'backup';

async function isBackupZip(file: PickedFile): Promise<boolean> {
  try {
    const paths = [...(await readZipDirectory(file)).keys()];
    return paths.some((path) => path.split('/').at(-1) === INDEX_ENTRY);
  } catch {
    return file.name.includes(' backup ');
  }
}

/** Chooses the importer by content, since a sender need not give a name. That importer may refuse it. */
export async function classifyFile(file: PickedFile): Promise<FileKind> {
  const isZip = String.fromCharCode(...(await file.read(2))) === 'PK';
  if (isZip) return (await isBackupZip(file)) ? 'backup' : 'boundaries';
  return (await isPictureFile(file)) ? 'picture' : 'boundaries';
}
