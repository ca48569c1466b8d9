import type { ByteSource } from '@/types/files.types';
import type { StatedPixelSize } from '@/types/pictures.types';

import { METADATA_BYTES } from './readPhotoDate';
import { findStatedPixelSize, RESOLUTION_UNITS } from './statedPixelSize';

const PNG_UNIT_METRE = 1;

/** The resolution that a scanner saved in a JPEG, a PNG or another file with EXIF data. */
export async function readResolution(file: ByteSource): Promise<StatedPixelSize | undefined> {
  try {
    const { load } = await import('exifreader');
    const { buffer } = new Uint8Array(await file.read(METADATA_BYTES));
    const { exif, jfif, png } = load(buffer, { expanded: true, excludeTags: { xmp: true } });
    const isFromCamera = Boolean(exif?.FocalLength ?? exif?.ExposureTime ?? exif?.FNumber);
    const resolutions = [
      {
        pixelsPerUnit: png?.['Pixels Per Unit X']?.value,
        metresPerUnit: png?.['Pixel Units']?.value === PNG_UNIT_METRE ? 1 : undefined,
      },
      // JFIF numbers its units one lower than EXIF does.
      {
        pixelsPerUnit: jfif?.XResolution?.value,
        metresPerUnit: RESOLUTION_UNITS[(jfif?.['Resolution Unit']?.value ?? 0) + 1],
      },
      {
        pixelsPerUnit: Number(exif?.XResolution?.description),
        metresPerUnit: RESOLUTION_UNITS[exif?.ResolutionUnit?.value ?? 2],
      },
    ];
    return resolutions
      .map((resolution) => findStatedPixelSize({ ...resolution, isFromCamera }))
      .find(Boolean);
  } catch {
    // Damaged metadata must not keep the picture from opening.
    return undefined;
  }
}
