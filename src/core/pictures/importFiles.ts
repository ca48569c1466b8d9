import type { SheetDraft } from '@/types/drawing.types';
import type { PickedFile } from '@/types/files.types';
import type { PictureOrigin, SkippedFile } from '@/types/pictures.types';

import { importPicture } from './importPicture';
import { ask, type ImportSession } from './importSession';
import { checkSheetCount, faultOf, refuseForAccess } from './PictureFault';

const MIME_TYPES = {
  files: ['image/png', 'image/jpeg', 'image/gif', 'application/pdf'],
  otherFiles: ['image/tiff', 'image/webp', 'image/heic', 'image/heif', 'image/avif'],
};

async function pickFiles(
  { services }: ImportSession,
  origin: PictureOrigin,
): Promise<PickedFile[]> {
  if (origin === 'photos' || origin === 'camera') return services.pickPhotos(origin);
  const pendingFiles = services.pickDocuments(MIME_TYPES[origin]);
  // pdf.js loads while the user browses for the file.
  services.preloadPdfReader('import');
  // A document picker returns its files in no defined order.
  return (await pendingFiles).sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

/** Makes `session` show the progress of the whole batch in place of one file's. */
const withBatchProgress = (
  session: ImportSession,
  index: number,
  count: number,
): ImportSession => ({
  ...session,
  show: (step) =>
    session.show(
      step.kind === 'working' ? { kind: 'working', label: `File ${index + 1} of ${count}…` } : step,
    ),
});

/** A file that fails is skipped, and the user is told before the others are used. */
async function importBatch(
  session: ImportSession,
  files: PickedFile[],
  origin: PictureOrigin,
): Promise<SheetDraft[]> {
  const { made, services, signal } = session;
  const drafts: SheetDraft[] = [];
  const skipped: SkippedFile[] = [];
  for (const [index, file] of files.entries()) {
    if (signal.aborted) return [];
    const storedCount = made.length;
    try {
      drafts.push(
        ...(await importPicture(withBatchProgress(session, index, files.length), file, origin)),
      );
    } catch (error) {
      skipped.push({ name: file.name, reason: faultOf(error).message });
      if (skipped.length === files.length) throw error;
      await Promise.all(made.splice(storedCount).map((name) => services.files.release(name)));
    }
  }
  if (skipped.length > 0)
    await ask(session, (onAnswer) => ({ kind: 'skipped', files: skipped, onAnswer }));
  return drafts;
}

/** Opens a picker and imports what is picked. Resolves to null if nothing is. */
export async function importFiles(
  session: ImportSession,
  origin: PictureOrigin,
  existingSheetCount = 0,
): Promise<SheetDraft[] | null> {
  const files = await pickFiles(session, origin).catch(refuseForAccess);
  if (files.length === 0) return null;
  try {
    checkSheetCount(existingSheetCount + files.length);
    const drafts = await (files.length === 1
      ? importPicture(session, files[0], origin)
      : importBatch(session, files, origin));
    checkSheetCount(existingSheetCount + drafts.length);
    return drafts;
  } finally {
    for (const file of files) file.discard();
  }
}
