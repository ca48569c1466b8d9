import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { StoredPicture } from '@/types/pictures.types';

const PAGES_PER_BATCH = 8;
/** Of the 2048 px raster. A decoded page then takes about 8 MB. */
const PREVIEW_ZOOM = 0.8;

interface PreviewState {
  pages: StoredPicture[];
  /** `partial` means that the PDF has more pages than were asked for. */
  status: 'loading' | 'partial' | 'complete' | 'failed';
}

const LOADING: PreviewState = { pages: [], status: 'loading' };

/** Rasterises the PDF in `bytes` into scratch files, which are released when they are outdated. */
export function useQuotePreview(bytes: Uint8Array): PreviewState & { handleShowMore: () => void } {
  const { files, device, openPdf, rasterisePdf } = useServices();
  const [state, setState] = useState(LOADING);
  const [pageLimit, setPageLimit] = useState(PAGES_PER_BATCH);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const pdfUri = `${device.newId()}.pdf`;
    const pages: StoredPicture[] = [];

    function publishStatus(status: PreviewState['status']): void {
      if (!signal.aborted) setState({ pages: [...pages], status });
    }

    async function rasterisePages(): Promise<void> {
      await files.write(pdfUri, bytes);
      const pageCount = await openPdf(pdfUri, { signal });
      for (let page = 1; page <= Math.min(pageCount, pageLimit) && !signal.aborted; page++) {
        pages.push(await rasterisePdf(pdfUri, page, { crop: { zoom: PREVIEW_ZOOM }, signal }));
        publishStatus('loading');
      }
      publishStatus(pageCount > pageLimit ? 'partial' : 'complete');
    }

    const rasterising = rasterisePages().catch(() => publishStatus('failed'));
    return () => {
      controller.abort();
      void rasterising.then(() => {
        const names = [pdfUri, ...pages.map(({ localUri }) => localUri)];
        return Promise.allSettled(names.map((name) => files.release(name)));
      });
    };
  }, [bytes, pageLimit, files, device, openPdf, rasterisePdf]);

  return { ...state, handleShowMore: () => setPageLimit(2 * pageLimit) };
}
