import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { findPrintedScales } from '@/core/scale/findPrintedScales';
import type { ImageSource } from '@/types/pictures.types';

/** The scales that a PDF page states. A scan, or a page that is locked, states none. */
export function usePrintedScales(image: ImageSource): string[] {
  const { readPageText } = useServices();
  const [found, setFound] = useState<string[]>([]);

  useEffect(() => {
    if (image.pdfUri === null) return;
    void readPageText(image)
      .then(findPrintedScales, () => [])
      .then(setFound);
  }, [image, readPageText]);

  return found;
}
