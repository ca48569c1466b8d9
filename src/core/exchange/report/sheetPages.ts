import { inOneLine } from '@/core/results/wording';
import { scaleProgress } from '@/core/steps';
import type { SheetResults } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import { counted } from '../wording';
import { addDrawing } from './addDrawing';
import { formatAreaFigure } from './figures';
import { formatSheetDetails } from './formatSheetDetails';
import { LINE, PageFlow, TEXT_SIZES } from './PageFlow';
import { addLayerTable } from './tables';

// In points.
/** The drawing shrinks this far to keep the tables on its page. */
const MIN_DRAWING_HEIGHT = 360;
const MIN_TABLE_HEIGHT = 160;

type AddTables = (flow: PageFlow) => Steps;

export function* addSheetFigures(flow: PageFlow, results: SheetResults, notation: Notation): Steps {
  yield* addLayerTable(flow, results, notation);
  if (!results.hasScale) return;
  const { count, sample, mean, standardDeviation } = results.statistics;
  const { covers } = results.totals;
  flow.top += 2;
  if (mean !== null && standardDeviation !== null) {
    const spread = [
      formatAreaFigure('mean', mean, notation),
      formatAreaFigure('standard deviation', standardDeviation, notation),
    ];
    flow.note(`${counted(sample.length, 'area')}: ${spread.map(inOneLine).join('; ')}.`);
    if (sample.length < count)
      flow.note(`This leaves out ${count - sample.length} cut by the border.`);
  }
  if (results.rows.some(({ layer }) => layer.role === 'cutout')) {
    flow.note(
      'A cut-out is deducted only where it lies on an area, and once where cut-outs overlap.',
    );
  }
  if (covers !== null) flow.note('“Covers” counts ground once where shapes overlap or cross.');
  if (results.sheet.source === 'map') {
    flow.note(
      'Areas are measured on a sphere. WGS84 is the net area on the ellipsoid that GPS uses.',
    );
  }
}

function* measureTableHeight({ paper }: PageFlow, addTables: AddTables): Steps<number> {
  const dryRun = new PageFlow({ ...paper, height: Infinity });
  yield* scaleProgress(0, 0, addTables(dryRun));
  return dryRun.top;
}

/** Adds the drawing and then its tables, on the same page if they fit. The layer table is its key. */
export function* addDrawingWithTables(
  flow: PageFlow,
  results: SheetResults,
  notation: Notation,
  addTables: AddTables,
): Steps {
  const mayFit = results.rows.length * LINE < flow.room;
  const tableHeight = mayFit ? yield* measureTableHeight(flow, addTables) : Infinity;
  const spareHeight = flow.room - tableHeight;
  const height = spareHeight >= MIN_DRAWING_HEIGHT ? spareHeight : flow.room;
  yield* scaleProgress(0, 0.5, addDrawing(flow, results, height, { notation }));
  flow.turnFor(Math.min(tableHeight, MIN_TABLE_HEIGHT));
  yield* scaleProgress(0.5, 1, addTables(flow));
}

/** Starts a new page for one sheet of a project that has several. */
export function* addSheetPages(flow: PageFlow, results: SheetResults, notation: Notation): Steps {
  const { sheet } = results;
  flow.turnFor(Infinity);
  flow.top += LINE;
  flow.text(sheet.name, 0, -2, { size: TEXT_SIZES.heading, bold: true });
  flow.note(formatSheetDetails(sheet, notation));
  flow.top += LINE;
  yield* addDrawingWithTables(flow, results, notation, (target) =>
    addSheetFigures(target, results, notation),
  );
}
