import { isImperial } from '@/constants/units';
import { getProjectResults } from '@/core/results/getProjectResults';
import { getWgs84Total } from '@/core/results/shapeFigures';
import { areaFigure, lengthFigure, NEEDS_SCALE } from '@/core/results/wording';
import { palette } from '@/theme';
import type { ExportJob } from '@/types/exchange.types';
import type { Figure, ProjectResults } from '@/types/figures.types';
import type { Size } from '@/types/geometry.types';
import type { Mark } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { wrapText } from '../markup/marks';
import { counted, printable } from '../wording';
import { LINE, MARGIN, PageFlow, TEXT_SIZES } from './PageFlow';
import {
  addDrawingWithTables,
  addSheetFigures,
  addSheetPages,
  formatSheetDetails,
  type Backdrop,
} from './sheetPages';
import { addGroupTable, addMaterialTable, addSheetTable } from './tables';

interface Report {
  paper: Size;
  pages: Mark[][];
  backdrops: Backdrop[];
}

// In points.
const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };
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

function formatTotalFigures(
  { hasScale, totals, sheets }: ProjectResults,
  notation: Notation,
): Figure[] {
  if (!hasScale) return [{ caption: 'Total area', values: [NEEDS_SCALE] }];
  const { net, gross, covers, perimeter } = totals;
  const wgs84 = getWgs84Total(sheets);
  return [
    areaFigure('Total area', net, notation),
    wgs84 !== null && areaFigure('WGS84 area', wgs84, notation),
    gross > net && areaFigure('Before cut-outs', gross, notation),
    covers !== null && areaFigure('Covers', covers, notation),
    lengthFigure('Total perimeter', perimeter, notation),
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

function addFooters({ pages, paper }: PageFlow, name: string): void {
  const look = { y: paper.height - 28, size: TEXT_SIZES.small, color: palette.grey };
  pages.forEach((marks, index) => {
    const text = `Page ${index + 1} of ${pages.length}`;
    marks.push(
      { ...look, kind: 'text', text: printable(name), x: MARGIN, maxWidth: paper.width * 0.7 },
      { ...look, kind: 'text', text, x: paper.width - MARGIN, align: 'right' },
    );
  });
}

function addProjectTables(flow: PageFlow, results: ProjectResults, notation: Notation): void {
  addGroupTable(flow, results, notation);
  addMaterialTable(flow, results, notation);
}

function addSingleSheetBody(
  flow: PageFlow,
  results: ProjectResults,
  notation: Notation,
): Backdrop[] {
  const [sheetResults] = results.sheets;
  const backdrop = addDrawingWithTables(flow, sheetResults.sheet, notation, (target) => {
    addSheetFigures(target, sheetResults, notation);
    addProjectTables(target, results, notation);
  });
  return backdrop ? [backdrop] : [];
}

/** A summary of the project, and then the pages of each sheet that has a drawing. */
function addMultiSheetBody(
  flow: PageFlow,
  results: ProjectResults,
  notation: Notation,
): Backdrop[] {
  addSheetTable(flow, results, notation);
  addProjectTables(flow, results, notation);
  return results.sheets
    .filter(({ rows }) => rows.length > 0)
    .flatMap((sheetResults) => addSheetPages(flow, sheetResults, notation) ?? []);
}

export function layOutReport(job: ExportJob): Report {
  const { project, notation } = job;
  const results = getProjectResults(project);
  const paper = isImperial(notation.leadingUnit) ? LETTER : A4;
  const flow = new PageFlow(paper);
  addBanner(flow, job);
  addChips(flow, formatTotalFigures(results, notation));
  const addBody = project.sheets.length > 1 ? addMultiSheetBody : addSingleSheetBody;
  const backdrops = addBody(flow, results, notation);
  addFooters(flow, project.name);
  return { paper, pages: flow.pages, backdrops };
}
