import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { NO_SCALES } from '@/core/scale/findPrintedScales';
import type { ImageSource } from '@/types/pictures.types';
import type { PageScales } from '@/types/scale.types';

/** The scales that a PDF page states. A scan, or a page that is locked, states none. */
export function usePrintedScales(
  image: ImageSource,
  { isLowPriority = false } = {},
): PageScales & { isLoading: boolean } {
  const { readPageScales } = useServices();
  const [result, setResult] = useState<{ localUri: string; printed: PageScales }>();

  useEffect(() => {
    if (image.pdfUri === null) return;
    const controller = new AbortController();
    void readPageScales(image, { signal: controller.signal, isLowPriority })
      .catch(() => NO_SCALES)
      .then((printed) => {
        if (!controller.signal.aborted) setResult({ localUri: image.localUri, printed });
      });
    return () => controller.abort();
  }, [image, isLowPriority, readPageScales]);

  return result?.localUri === image.localUri
    ? { ...result.printed, isLoading: false }
    : { ...NO_SCALES, isLoading: image.pdfUri !== null };
}
