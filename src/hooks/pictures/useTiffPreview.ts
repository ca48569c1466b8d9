import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createQueue } from '@/core/storage/createQueue';

const TIFF_PREVIEW_EDGE = 768;

/** Pages are drawn one at a time, so that those that are skipped are never started. */
const enqueue = createQueue();

interface PagePreview {
  page: number;
  /** Null if the page could not be drawn. */
  uri: string | null;
}

/** A small picture of a page, or null while it is being drawn. */
export function useTiffPreview(tiffUri: string, page: number): PagePreview | null {
  const { files, decodePicture } = useServices();
  const [preview, setPreview] = useState<PagePreview | null>(null);

  useEffect(() => {
    const job = new AbortController();
    const drawing = enqueue(async () => {
      if (job.signal.aborted) throw new Error(`The preview of page ${page} was cancelled`);
      return decodePicture(
        { uri: tiffUri, mime: 'tiff', page, maxEdge: TIFF_PREVIEW_EDGE },
        { signal: job.signal },
      );
    });
    const showing = drawing
      .then(({ localUri }) => files.locate(localUri))
      .catch(() => null)
      .then((uri) => job.signal.aborted || setPreview({ page, uri }));
    return () => {
      job.abort();
      setPreview(null);
      void Promise.all([drawing, showing]).then(
        ([{ localUri }]) => files.release(localUri),
        () => null,
      );
    };
  }, [files, decodePicture, tiffUri, page]);

  return preview?.page === page ? preview : null;
}
