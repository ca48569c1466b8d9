import { readFile } from 'node:fs/promises';

import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { storePicture } from '@/services/pictures/storePicture';
import type { PdfServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

const PRINTED_RATIO = 50;

/** For tests that have no web view: every page of every PDF is the sample plan, printed at 1:50. */
export function createFixedPdf(base: BaseServices, pageCount = 1): PdfServices {
  const { widthPx: width, heightPx: height, pixelsPerMetre } = SAMPLE_PLAN;
  const onPaper = (pixels: number): number => pixels / pixelsPerMetre / PRINTED_RATIO;
  return {
    preloadPdfReader() {},
    openPdf: async () => pageCount,
    async rasterisePdf() {
      const bytes = await readFile('src/assets/sample-plan.png');
      return {
        ...(await storePicture(base, 'png', { width, height, bytes })),
        pageSize: { width: onPaper(width), height: onPaper(height) },
      };
    },
    readPageText: async () => [`Scale 1:${PRINTED_RATIO}`],
  };
}
