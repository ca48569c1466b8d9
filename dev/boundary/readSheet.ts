import { readFileSync } from 'node:fs';

import { RASTER_EDGE } from '@/core/pictures/workingSize';
import { extractGeometry } from '@/core/plan/extraction/extractGeometry';
import { packOperatorsInSteps } from '@/core/plan/extraction/packOperators';
import { runSteps } from '@/core/tasks';
import type { PlanGeometry } from '@/types/plan.types';

interface SheetGeometry {
  geometry: PlanGeometry;
  /** Millimetres of paper per picture pixel. */
  paperScale: number;
}

const MILLIMETRES_PER_POINT = 25.4 / 72;

/** Reads the paths of the first page of the PDF at `path`. */
export async function readSheet(path: string): Promise<SheetGeometry> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({ data: new Uint8Array(readFileSync(path)), verbosity: 0 });
  const document = await task.promise;
  const page = await document.getPage(1);
  const layers = await document.getOptionalContentConfig();
  const paper = page.getViewport({ scale: 1 });
  const scale = RASTER_EDGE / Math.max(paper.width, paper.height);
  const { transform, width, height } = page.getViewport({ scale });
  const steps = packOperatorsInSteps({
    ...(await page.getOperatorList()),
    codes: OPS,
    transform,
    size: { width, height },
    isVisible: (content) => layers.isVisible(content),
  });
  const geometry = extractGeometry(runSteps(steps));
  await task.destroy();
  if (!geometry) throw new Error(`${path} has more than MAX_PLAN_SEGMENTS segments`);
  return { geometry, paperScale: MILLIMETRES_PER_POINT / scale };
}
