import { getBoxExtent } from '@/core/geometry/boxes';
import { getSheetResultsInSteps } from '@/core/results/getSheetResults';
import { scaleProgress } from '@/core/steps';
import { runStepsInTask } from '@/core/tasks';
import type { Sheet } from '@/types/drawing.types';
import type { ExportJob, Writer } from '@/types/exchange.types';
import type { Steps } from '@/types/tasks.types';

import { createPlan, getCroppedFrame, getFullFrame } from '../markup/createPlan';
import { paintOverPicture } from '../markup/paintOverPicture';
import { layOutSheetImage, type SheetImage } from '../report/layOutSheetImage';

// The drawing's long side, in pixels.
/** A small picture is enlarged so that its labels are sharp. */
const MIN_PHOTO_SIDE = 1400;
const MAX_PHOTO_SIDE = 3960;
const PLAN_SIDE = 2400;

/** An iOS canvas holds at most 16.7 megapixels. */
const MAX_PIXEL_COUNT = 16_500_000;

/** A photo is exported whole. On a PDF page, the shapes are often too small a part to label. */
const isPhoto = (sheet: Sheet): boolean => sheet.source === 'image' && sheet.image.pdfPage === null;

function* layOutPng(job: ExportJob): Steps<SheetImage> {
  const results = yield* scaleProgress(0, 0.1, getSheetResultsInSteps(job.sheet));
  const plan = yield* scaleProgress(0.1, 0.4, createPlan(results));
  const frame = isPhoto(job.sheet) ? getFullFrame(plan) : getCroppedFrame(plan);
  return yield* scaleProgress(0.4, 0.9, layOutSheetImage(job, { results, plan, frame }));
}

function getPixelsPerPoint(sheet: Sheet, { view, width, height }: SheetImage): number {
  const drawingSide = isPhoto(sheet)
    ? Math.min(MAX_PHOTO_SIDE, Math.max(MIN_PHOTO_SIDE, getBoxExtent(view.frame)))
    : PLAN_SIDE;
  return Math.min(
    drawingSide / getBoxExtent(view.area),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
}

export const writePng: Writer = async (job) => {
  const image = await runStepsInTask(layOutPng(job), job.task);
  const width = Math.round(image.width * getPixelsPerPoint(job.sheet, image));
  const markScale = width / image.width;
  const height = Math.floor(image.height * markScale);
  const scene = { width, height, marks: image.marks, markScale, format: 'png' } as const;
  return [await paintOverPicture(job, job.sheet, image.view.frame, scene)];
};
