import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createThumbnail } from '@/store/editor/createThumbnail';
import type { Sheet } from '@/types/drawing.types';

/** Returns the URI of the sheet's thumbnail, which is created on first use, or null without one. */
export function useThumbnail(sheet: Sheet): string | null {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const [located, setLocated] = useState<{ fileName: string; uri: string } | null>(null);
  const sheetId = sheet.id;
  const fileName = sheet.source === 'image' ? sheet.thumbnailUri : null;

  useEffect(() => {
    const controller = new AbortController();
    const job =
      fileName === null
        ? dispatch(createThumbnail(sheetId, controller.signal))
        : files.locate(fileName).then((uri) => setLocated({ fileName, uri }));
    // An icon stands in for a thumbnail that fails.
    job.catch(() => null);
    return () => controller.abort();
  }, [dispatch, files, sheetId, fileName]);

  return located?.fileName === fileName ? located.uri : null;
}
