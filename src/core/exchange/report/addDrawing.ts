import { mapInSteps, scaleProgress } from '@/core/steps';
import { palette } from '@/theme';
import type { Sheet } from '@/types/drawing.types';
import type { SheetResults } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';

import { createPlan, getCroppedFrame } from '../markup/createPlan';
import { drawPlan, type DrawingOptions } from '../markup/drawPlan';
import { boxAt, fitPlanView, sizeOf, type PlanView } from '../markup/frames';
import { paintOverPicture } from '../markup/paintOverPicture';
import { SCALE_STRIP_HEIGHT } from '../markup/scaleBars';
import { addUnlabelledNote, createKeyEntry, type KeyEntry } from './addKey';
import { LINE, type PageFlow, type PagePicture } from './PageFlow';

const PIXELS_PER_POINT = 300 / 72;

function createBackdrop(sheet: Sheet, { area, frame }: PlanView): PagePicture {
  const width = Math.ceil(sizeOf(area).width * PIXELS_PER_POINT);
  const height = Math.ceil(sizeOf(area).height * PIXELS_PER_POINT);
  return {
    area,
    paintJpeg: (job) =>
      paintOverPicture(job, sheet, frame, { width, height, marks: [], format: 'jpeg' }),
  };
}

/**
 * Adds a sheet's picture, shapes, labels and scale bars across the page, in at most `maxHeight`.
 * Returns an entry for `addKey` for each shape that is labelled only by its number.
 */
export function* addDrawing(
  flow: PageFlow,
  results: SheetResults,
  maxHeight: number,
  options: DrawingOptions,
): Steps<KeyEntry[]> {
  const plan = yield* scaleProgress(0, 0.4, createPlan(results));
  const maxSize = { width: flow.width, height: Math.floor(maxHeight - SCALE_STRIP_HEIGHT - LINE) };
  const view = fitPlanView(getCroppedFrame(plan), boxAt({ x: flow.margin, y: flow.top }, maxSize));
  const drawing = yield* scaleProgress(0.4, 0.99, drawPlan(plan, view, options));
  if (plan.sheet.source === 'image') flow.page.pictures.push(createBackdrop(plan.sheet, view));
  flow.addMarks(drawing.marks);

  const size = sizeOf(view.area);
  const border = { stroke: palette.stage, strokeWidth: 0.75 };
  flow.box(0, 0, size, border);
  flow.box(0, size.height, { ...size, height: SCALE_STRIP_HEIGHT }, border);
  flow.top += size.height + SCALE_STRIP_HEIGHT;
  addUnlabelledNote(flow, drawing);

  const numbers = drawing.labels.filter(({ kind }) => kind === 'number');
  const keySteps = mapInSteps(numbers, (label) => createKeyEntry(label, plan, options.notation));
  return yield* scaleProgress(0.99, 1, keySteps);
}
