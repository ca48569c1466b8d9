import { getTotalWarnings } from '@/core/results/formatResults';
import { getProjectResultsInSteps } from '@/core/results/getProjectResults';
import { getWgs84TotalInSteps } from '@/core/results/shapeFigures';
import { NEEDS_SCALE } from '@/core/results/wording';
import { chainSteps, scaleProgress } from '@/core/steps';
import { palette } from '@/theme';
import type { ExportJob } from '@/types/exchange.types';
import type { Figure, ProjectResults } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import { wrapText } from '../markup/marks';
import { counted } from '../wording';
import { formatAreaFigure, formatLengthFigure } from './figures';
import { formatSheetDetails } from './formatSheetDetails';
import { getPaperSize, LINE, MARGIN, PageFlow, TEXT_SIZES, WARNING } from './PageFlow';
import { addDrawingWithTables, addSheetFigures, addSheetPages } from './sheetPages';
import { addGroupTable, addMaterialTable, addSheetTable } from './tables';

/** In points. */
const GAP = 10;

function addBanner(flow: PageFlow, { project, sheet, notation, madeAt }: ExportJob): void {
  const { width } = flow;
  const title = wrapText(project.name, TEXT_SIZES.title, width);
  const sheetCount = project.sheets.length;
  const subtitle =
    sheetCount > 1 ? counted(sheetCount, 'sheet') : formatSheetDetails(sheet, notation);
  const details = wrapText(subtitle, TEXT_SIZES.body, width);
  const height = 56 + (2 * title.length + details.length) * LINE;
  flow.box(-MARGIN, 0, { width: flow.paper.width, height }, { fill: palette.navy });
  flow.box(-MARGIN, height, { width: flow.paper.width, height: 3 }, { fill: palette.action });

  flow.top = 32;
  const date = madeAt.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  flow.text('Ambit area report', 0, 0, { color: palette.action, bold: true });
  flow.text(date, width, 0, { color: palette.sky, align: 'right' });
  for (const line of title) {
    flow.top += 2 * LINE;
    flow.text(line, 0, 3, { size: TEXT_SIZES.title, color: palette.white, bold: true });
  }
  details.forEach((line, at) => flow.text(line, 0, 9 + (at + 1) * LINE, { color: palette.sky }));
  flow.top = height + 3 + GAP;
}

function* formatTotalFigures(
  { hasScale, totals, sheets }: ProjectResults,
  notation: Notation,
): Steps<Figure[]> {
  if (!hasScale) return [{ caption: 'Total area', values: [NEEDS_SCALE] }];
  const { net, gross, surface, covers, perimeter } = totals;
  const wgs84 = yield* getWgs84TotalInSteps(sheets);
  return [
    formatAreaFigure('Total area', net, notation),
    surface > net && formatAreaFigure('Surface area', surface, notation),
    wgs84 !== null && formatAreaFigure('WGS84 area', wgs84, notation),
    gross > net && formatAreaFigure('Before cut-outs', gross, notation),
    covers !== null && formatAreaFigure('Covers', covers, notation),
    formatLengthFigure('Total perimeter', perimeter, notation),
  ].filter((figure) => figure !== false);
}

/** Value chips in a row, the first in navy. */
function addChips(flow: PageFlow, figures: readonly Figure[]): void {
  const width = (flow.width + GAP) / figures.length - GAP;
  figures.forEach(({ caption, values }, index) => {
    const left = index * (width + GAP);
    const [fill, color] =
      index === 0 ? [palette.navy, palette.white] : [palette.hairline, palette.navy];
    const centred = { align: 'center', maxWidth: width - GAP } as const;
    flow.text(caption, left + width / 2, 12, centred);
    flow.box(left, 17, { width, height: 38 }, { fill });
    const style = { ...centred, color, size: TEXT_SIZES.figure, bold: index === 0 };
    values.forEach((value, at) =>
      flow.text(value, left + width / 2, 47 + 14 * at - 7 * values.length, style),
    );
  });
  flow.top += 55 + GAP;
}

function addWarnings(flow: PageFlow, results: ProjectResults): void {
  const warnings = getTotalWarnings(results);
  if (warnings.length === 0 || !results.hasScale) return;
  flow.top -= GAP / 2;
  for (const warning of warnings) flow.note(warning, WARNING);
  flow.top += GAP;
}

function* addProjectTables(flow: PageFlow, results: ProjectResults, notation: Notation): Steps {
  yield* addGroupTable(flow, results, notation);
  yield* addMaterialTable(flow, results, notation);
}

function addSingleSheetBody(flow: PageFlow, results: ProjectResults, notation: Notation): Steps {
  const [sheetResults] = results.sheets;
  return addDrawingWithTables(flow, sheetResults, notation, function* addTables(target) {
    yield* addSheetFigures(target, sheetResults, notation);
    yield* addProjectTables(target, results, notation);
  });
}

/** A summary of the project, and then the pages of each sheet that has a drawing. */
function* addMultiSheetBody(flow: PageFlow, results: ProjectResults, notation: Notation): Steps {
  yield* scaleProgress(0, 0, addSheetTable(flow, results, notation));
  yield* scaleProgress(0, 0, addProjectTables(flow, results, notation));
  const drawnSheets = results.sheets.filter(({ rows }) => rows.length > 0);
  yield* chainSteps(drawnSheets, (sheetResults) => addSheetPages(flow, sheetResults, notation));
}

export function* layOutReport(job: ExportJob): Steps<PageFlow> {
  const { project, notation } = job;
  const results = yield* scaleProgress(0, 0.1, getProjectResultsInSteps(project));
  const flow = new PageFlow(getPaperSize(notation));
  addBanner(flow, job);
  addChips(flow, yield* scaleProgress(0.1, 0.3, formatTotalFigures(results, notation)));
  addWarnings(flow, results);
  yield;
  const addBody = project.sheets.length > 1 ? addMultiSheetBody : addSingleSheetBody;
  yield* scaleProgress(0.3, 1, addBody(flow, results, notation));
  flow.addFooters(project.name);
  return flow;
}
