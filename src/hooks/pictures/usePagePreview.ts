import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createQueue } from '@/core/storage/createQueue';
import type { StoredPicture } from '@/types/pictures.types';

const PREVIEW = { zoom: 0.25 };
const TIFF_PREVIEW_EDGE = 768;

/** Pages are drawn one at a time, so that those scrolled out of view are never started. */
const enqueue = createQueue();

interface PagePreview {
  page: number;
  /** Null if the page could not be drawn. */
  uri: string | null;
}

type DrawPage = (page: number, signal: AbortSignal) => Promise<StoredPicture>;

/** A small picture of a page, or null while it is being drawn. */
function usePreview(drawPage: DrawPage, page: number): PagePreview | null {
  const { files } = useServices();
  const [preview, setPreview] = useState<PagePreview | null>(null);

  useEffect(() => {
    const job = new AbortController();
    const drawing = enqueue(async () => {
      if (job.signal.aborted) throw new Error(`The preview of page ${page} was cancelled`);
      return drawPage(page, job.signal);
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
  }, [files, drawPage, page]);

  return preview?.page === page ? preview : null;
}

export function usePagePreview(pdfUri: string, page: number): PagePreview | null {
  const { rasterisePdf } = useServices();
  const drawPage = useCallback<DrawPage>(
    (pageNumber, signal) => rasterisePdf(pdfUri, pageNumber, { crop: PREVIEW, signal }),
    [rasterisePdf, pdfUri],
  );
  return usePreview(drawPage, page);
}

export function useTiffPreview(uri: string, page: number): PagePreview | null {
  const { decodePicture } = useServices();
  const drawPage = useCallback<DrawPage>(
    (pageNumber, signal) =>
      decodePicture(
        { uri, mime: 'tiff', page: pageNumber, maxEdge: TIFF_PREVIEW_EDGE },
        { signal },
      ),
    [decodePicture, uri],
  );
  return usePreview(drawPage, page);
}
