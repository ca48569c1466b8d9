import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { NO_SCALES } from '@/core/scale/findPrintedScales';
import type { ImageSource } from '@/types/pictures.types';
import type { PageScales } from '@/types/scale.types';

/** The scales that a PDF page states. A scan, or a page that is locked, states none. */
export function usePrintedScales(image: ImageSource): PageScales {
  const { readPageScales } = useServices();
  const [result, setResult] = useState<{ localUri: string; printed: PageScales }>();

  useEffect(() => {
    if (image.pdfUri === null) return;
    const controller = new AbortController();
    readPageScales(image, { signal: controller.signal }).then(
      (printed) => setResult({ localUri: image.localUri, printed }),
      () => null,
    );
    return () => controller.abort();
  }, [image, readPageScales]);

  return result?.localUri === image.localUri ? result.printed : NO_SCALES;
}
