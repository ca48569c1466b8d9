import { fromByteArray } from 'base64-js';

import { identifyFile } from '@/core/pictures/identifyFile';
import type { ImportSession } from '@/core/pictures/importSession';
import { PictureFault, refuseForAccess, refuseForRoom } from '@/core/pictures/PictureFault';
import { scaledSize } from '@/core/pictures/workingSize';
import type { PickedFile } from '@/types/files.types';
import type { Logo, SitePhoto } from '@/types/quote.types';

import { QUOTE_LIMITS } from './quoteEdits';

export type PhotoOrigin = 'photos' | 'camera';

/** In pixels. Each prints at over 300 dots to the inch. */
const MAX_EDGES = { photo: 1200, logo: 600 };

interface Jpeg {
  bytes: Uint8Array;
  widthPx: number;
  heightPx: number;
}

/** Returns an upright JPEG of `file` on white, without metadata such as its location. */
async function convertToJpeg(
  { services, signal }: ImportSession,
  file: PickedFile,
  maxEdge: number,
): Promise<Jpeg> {
  const header = await identifyFile(file, 'photos').catch(refuseForAccess);
  if (header.mime === 'pdf' || header.mime === 'tiff') {
    throw new PictureFault('unusable', 'Choose a JPG or a PNG.');
  }
  const { localUri, widthPx, heightPx } = await services.makeWorkingCopy(file.uri, header);
  try {
    const factor = Math.min(1, maxEdge / Math.max(widthPx, heightPx));
    const size = scaledSize({ width: widthPx, height: heightPx }, factor);
    const picture = { localUri, x: 0, y: 0, ...size };
    const scene = { ...size, picture, marks: [], format: 'jpeg' as const };
    const bytes = await services.paintScene(scene, { signal });
    return { bytes, widthPx: size.width, heightPx: size.height };
  } finally {
    await services.files.release(localUri);
  }
}

/** Runs `importFiles` on what the user picks from `origin`. Resolves to null if that is nothing. */
async function importPicked<Result>(
  { services, show }: ImportSession,
  origin: PhotoOrigin,
  importFiles: (files: PickedFile[]) => Promise<Result>,
): Promise<Result | null> {
  const files = await services.pickPhotos(origin).catch(refuseForAccess);
  if (files.length === 0) return null;
  try {
    show({ kind: 'working', label: 'Preparing the picture…' });
    return await importFiles(files);
  } finally {
    for (const file of files) file.discard();
  }
}

export const importLogo = (session: ImportSession): Promise<Logo | null> =>
  importPicked(session, 'photos', async ([file]) => {
    const { bytes, ...size } = await convertToJpeg(session, file, MAX_EDGES.logo);
    return { ...size, jpegBase64: fromByteArray(bytes) };
  });

export const importSitePhotos = (
  session: ImportSession,
  origin: PhotoOrigin,
  existingCount: number,
): Promise<SitePhoto[] | null> =>
  importPicked(session, origin, async (files) => {
    if (existingCount + files.length > QUOTE_LIMITS.photos) {
      const message = `A quote holds up to ${QUOTE_LIMITS.photos} photos. Choose fewer.`;
      throw new PictureFault('unusable', message);
    }
    const photos: SitePhoto[] = [];
    for (const file of files) {
      const { bytes, ...size } = await convertToJpeg(session, file, MAX_EDGES.photo);
      const localUri = `${session.services.device.newId()}.jpeg`;
      session.made.push(localUri);
      await session.services.files.write(localUri, bytes).catch(refuseForRoom);
      photos.push({ localUri, ...size, caption: '' });
    }
    return photos;
  });
