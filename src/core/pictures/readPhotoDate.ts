import { toIsoDate } from '@/core/sheets/sheetDate';
import type { ByteSource } from '@/types/files.types';

/** Cameras write their metadata ahead of the pixels. */
export const METADATA_BYTES = 256 * 1024;

export const toLocalDate = (moment: Date): string | null =>
  toIsoDate(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

/** Resolves to the day that the photo's EXIF data says it was taken, or to null if it says none. */
export async function readPhotoDate(file: ByteSource): Promise<string | null> {
  try {
    const { load } = await import('exifreader');
    const { buffer } = new Uint8Array(await file.read(METADATA_BYTES));
    const tags = load(buffer, { includeTags: { exif: ['DateTimeOriginal'] } });
    const [year, month, day] = tags.DateTimeOriginal?.description.split(/\D/).map(Number) ?? [];
    return toIsoDate(year, month, day);
  } catch {
    // Damaged metadata must not keep the picture from opening.
    return null;
  }
}
