import { readFile } from 'node:fs/promises';

import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { findPrintedScales } from '@/core/scale/findPrintedScales';
import { storePicture } from '@/services/pictures/storePicture';
import type { PdfServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

const PRINTED_RATIO = 50;

/** For tests that have no web view: every page of every PDF is the sample plan, printed at 1:50. */
export function createFixedPdf(base: BaseServices, pageCount = 1): PdfServices {
  const { widthPx: width, heightPx: height, pixelsPerMetre } = SAMPLE_PLAN;
  const onPaper = (pixels: number): number => pixels / pixelsPerMetre / PRINTED_RATIO;
  const pageSize = { width: onPaper(width), height: onPaper(height) };
  const note = { text: `Scale 1:${PRINTED_RATIO}`, box: { minX: 0, minY: 0, maxX: 80, maxY: 16 } };
  return {
    preloadPdfReader() {},
    openPdf: async () => pageCount,
    async rasterisePdf() {
      const bytes = await readFile('src/assets/sample-plan.png');
      return {
        ...(await storePicture(base, 'png', { width, height, bytes })),
        pageSize,
        isIncomplete: false,
      };
    },
    indexPlanLines: async () => ({ segments: null, isOverLimit: false }),
    indexPlanWalls: async () => ({ segments: null, isOverLimit: false }),
    preparePlanRooms: async () => false,
    outlinePlanRoom: async () => null,
    outlinePlanRooms: async () => [],
    readPageLines: async () => [note],
    readPageScales: async ({ pdfUri }) =>
      findPrintedScales({ lines: pdfUri ? [note] : [], viewports: [], pageSize }),
  };
}
