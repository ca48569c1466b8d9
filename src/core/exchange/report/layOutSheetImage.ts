import { getBoxExtent } from '@/core/geometry/boxes';
import { isSignificantOverlap } from '@/core/measure/findOverlaps';
import { getLayerWarnings } from '@/core/results/formatResults';
import { inOneLine, OVERLAP_WARNING } from '@/core/results/wording';
import { palette } from '@/theme';
import type { ExportJob } from '@/types/exchange.types';
import type { SheetResults } from '@/types/figures.types';
import type { Box, Size } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import type { Plan } from '../markup/createPlan';
import { drawPlan } from '../markup/drawPlan';
import { boxAt, fitPlanView, sizeOf, type PlanView } from '../markup/frames';
import { wrapText, type DrawingMark } from '../markup/marks';
import { SCALE_STRIP_HEIGHT } from '../markup/scaleBars';
import { getSheetTitle } from '../wording';
import { addKey, addUnlabelledNote, createKeyEntry } from './addKey';
import { formatAreaFigure } from './figures';
import { formatSheetDetails } from './formatSheetDetails';
import { LINE, PageFlow, TEXT_SIZES, WARNING } from './PageFlow';

/** A drawing that stands alone, above its title, total, warnings and key. Sizes are in points. */
export interface SheetImage extends Size {
  view: PlanView;
  marks: DrawingMark[];
}

interface SheetImageInput {
  results: SheetResults;
  plan: Plan;
  /** The part of `plan` to show. */
  frame: Box;
  stepsPerPoint?: number;
}

// In points.
const DRAWING_LONG_SIDE = 600;
const MIN_WIDTH = 330;
const MARGIN = 10;
const TOTAL_WIDTH = 110;
const TITLE_LINE = 16;

const MAX_KEY_ENTRY_COUNT = 120;
const MAX_WARNING_NAME_COUNT = 5;

function addTitleBand(
  flow: PageFlow,
  { project, notation }: ExportJob,
  results: SheetResults,
): void {
  const { sheet, hasScale, totals, statistics } = results;
  const maxWidth = flow.width - TOTAL_WIDTH;
  const title = wrapText(getSheetTitle(project, sheet), TEXT_SIZES.heading, maxWidth);
  const details = wrapText(formatSheetDetails(sheet, notation), TEXT_SIZES.body, maxWidth);
  const titleHeight = 3 + title.length * TITLE_LINE;
  const height = titleHeight + (details.length + 1) * LINE;
  const large = { size: TEXT_SIZES.heading, color: palette.white, bold: true, maxWidth };
  const small = { color: palette.sky, maxWidth };

  flow.box(-MARGIN, 0, { width: flow.paper.width, height }, { fill: palette.navy });
  flow.box(-MARGIN, 0, { width: flow.paper.width, height: 2 }, { fill: palette.action });
  title.forEach((line, index) => flow.text(line, 0, 3 + (index + 1) * TITLE_LINE, large));
  details.forEach((line, index) => flow.text(line, 0, titleHeight + 2 + (index + 1) * LINE, small));
  if (hasScale && statistics.count > 0) {
    const [leading, other] = formatAreaFigure('Total', totals.net, notation).values;
    const right = { align: 'right', maxWidth: TOTAL_WIDTH - 4 } as const;
    flow.text(`Total ${leading}`, flow.width, 3 + TITLE_LINE, { ...large, ...right });
    flow.text(other, flow.width, 5 + TITLE_LINE + LINE, { ...small, ...right });
  }
  flow.top += height;
}

/** Returns each warning once, followed by the layers that it is about. */
function formatWarnings({ rows, totals }: SheetResults): string[] {
  const namesByWarning = new Map<string, string[]>();
  for (const row of rows.filter(({ layer }) => layer.visible)) {
    for (const warning of getLayerWarnings(row)) {
      const names = namesByWarning.get(warning) ?? [];
      names.push(row.layer.name);
      namesByWarning.set(warning, names);
    }
  }
  const warnings = [...namesByWarning].map(([warning, names]) => {
    const restCount = names.length - MAX_WARNING_NAME_COUNT;
    const rest = restCount > 0 ? ` and ${restCount} more` : '';
    return `${warning}: ${names.slice(0, MAX_WARNING_NAME_COUNT).join(', ')}${rest}`;
  });
  return isSignificantOverlap(totals.overlap, totals.net)
    ? [...warnings, OVERLAP_WARNING]
    : warnings;
}

export function* layOutSheetImage(job: ExportJob, input: SheetImageInput): Steps<SheetImage> {
  const { results, plan, frame, stepsPerPoint } = input;
  const { notation } = job;
  const width = Math.max(
    MIN_WIDTH,
    (DRAWING_LONG_SIDE * sizeOf(frame).width) / getBoxExtent(frame),
  );
  const view = fitPlanView(frame, boxAt({ x: 0, y: 0 }, { width, height: DRAWING_LONG_SIDE }));
  const drawing = yield* drawPlan(plan, view, { notation, stepsPerPoint });
  const flow = new PageFlow({ width, height: Infinity }, MARGIN);
  flow.addMarks(drawing.marks);
  flow.top = view.area.maxY + SCALE_STRIP_HEIGHT;
  addTitleBand(flow, job, results);
  const bandBottom = flow.top;
  yield;

  for (const warning of formatWarnings(results)) flow.note(warning, WARNING);
  const { covers } = results.totals;
  if (results.hasScale && covers !== null) {
    const figure = inOneLine(formatAreaFigure('Covers', covers, notation));
    flow.note(`${figure}, counting ground once where shapes overlap or cross.`);
  }
  yield;

  const numbers = drawing.labels.filter(({ kind }) => kind === 'number');
  const keyed = numbers.slice(0, MAX_KEY_ENTRY_COUNT);
  addKey(
    flow,
    keyed.map((label) => createKeyEntry(label, plan, notation)),
  );
  if (numbers.length > keyed.length) {
    flow.note('The PDF report and the CSV list the other shapes by their numbers.');
  }
  addUnlabelledNote(flow, drawing);
  const height = flow.top > bandBottom ? flow.top + MARGIN / 2 : bandBottom;
  return { width, height, view, marks: flow.page.marks };
}
