import { useEffect, useState } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { getCoverSheet } from '@/core/storage/createCover';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createThumbnail } from '@/store/editor/createThumbnail';
import type { Sheet } from '@/types/drawing.types';

/** An icon stands in for a thumbnail that fails. */
const ignoreError = (): void => undefined;

function useThumbnailCreation(sheet: Sheet | null): void {
  const dispatch = useAppDispatch();
  const sheetId = sheet?.id;
  const pendingUri =
    sheet?.source === 'image' && sheet.thumbnailUri === null ? sheet.image.localUri : null;

  useEffect(() => {
    if (sheetId === undefined || pendingUri === null) return;
    const controller = new AbortController();
    dispatch(createThumbnail(sheetId, controller.signal)).catch(ignoreError);
    return () => controller.abort();
  }, [dispatch, sheetId, pendingUri]);
}

/** Returns the URI of the stored file `fileName`, or null until it is found. */
export function useThumbnailUri(fileName: string | null): string | null {
  const { files } = useServices();
  const [located, setLocated] = useState<{ fileName: string; uri: string } | null>(null);

  useEffect(() => {
    if (fileName !== null)
      files.locate(fileName).then((uri) => setLocated({ fileName, uri }), ignoreError);
  }, [files, fileName]);

  return located?.fileName === fileName ? located.uri : null;
}

/** Returns the URI of the sheet's thumbnail, which is created on first use, or null without one. */
export function useThumbnail(sheet: Sheet): string | null {
  useThumbnailCreation(sheet);
  return useThumbnailUri(sheet.source === 'image' ? sheet.thumbnailUri : null);
}

/** Creates the thumbnail that the open project's card shows. A trial has no card. */
export function useCoverThumbnail(): void {
  const project = useOpenProject();
  useThumbnailCreation(project.ownerId === null ? null : getCoverSheet(project));
}
