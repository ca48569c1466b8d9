import { getSheet } from '@/core/drawing/sheets';
import { scaledSize } from '@/core/pictures/workingSize';
import { createQueue } from '@/core/storage/createQueue';
import type { AppThunk } from '@/store/createAppStore';

import { thumbnailStored } from './editorSlice';

const THUMBNAIL_EDGE = 192;

/** Only one full picture is decoded at a time. */
const enqueue = createQueue();

/** Stores a small copy of a sheet's picture, so that showing it never decodes the picture again. */
export const createThumbnail =
  (sheetId: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  (dispatch, getState, { paintScene, files, device }) =>
    enqueue(async () => {
      const { project } = getState().editor;
      const sheet = project && getSheet(project, sheetId);
      if (signal.aborted || sheet?.source !== 'image' || sheet.thumbnailUri !== null) return;

      const { localUri, widthPx: width, heightPx: height } = sheet.image;
      const size = scaledSize({ width, height }, THUMBNAIL_EDGE / Math.max(width, height));
      const picture = { localUri, x: 0, y: 0, ...size };
      const jpeg = await paintScene({ ...size, picture, marks: [], format: 'jpeg' }, { signal });
      const thumbnailUri = `${device.newId()}.jpeg`;
      await files.write(thumbnailUri, jpeg);
      if (signal.aborted) await files.release(thumbnailUri);
      else dispatch(thumbnailStored({ localUri, thumbnailUri }));
    });
