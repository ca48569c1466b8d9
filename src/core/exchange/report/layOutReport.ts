import { isImperial } from '@/constants/units';
import { describeSource } from '@/core/drawing/describeSource';
import { getSheetResults } from '@/core/results/getSheetResults';
import { areaFigure, inOneLine, lengthFigure, NEEDS_SCALE } from '@/core/results/wording';
import { palette } from '@/theme';
import type { SheetSource, Sheet } from '@/types/drawing.types';
import type { ExportJob } from '@/types/exchange.types';
import type { Figure, Results } from '@/types/figures.types';
import type { Box, Size } from '@/types/geometry.types';
import type { Mark, PaintScene } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { longSide, sizeOf } from '../markup/frames';
import { wrapText } from '../markup/marks';
import { easelFor, frameWithPicture, markUp, pictureOn } from '../markup/markUp';
import { planOf } from '../markup/planOf';
import { LEGEND_HEIGHT } from '../markup/scaleBars';
import { counted, printable } from '../wording';
import { LINE, MARGIN, PageFlow, TEXT_SIZES } from './PageFlow';
import { addLayerTable, addMaterialTable } from './tables';

/** The picture under the drawing on the first page. */
export interface Backdrop {
  scene: PaintScene;
  area: Box;
}

interface Report {
  paper: Size;
  pages: Mark[][];
  backdrop: Backdrop | null;
}

// In points.
const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };
const GAP = 10;
/** The drawing shrinks this far to keep the tables on its page. */
const LOWEST_DRAWING = 300;
const LOWEST_TABLE = 160;

/** How far around the shapes the picture is shown, as a part of their size. */
const PICTURE_REACH = 0.35;
/** About 300 dots to the inch. */
const BACKDROP_PIXELS = 2100;

/** A map project keeps the last place that was looked at, which may be far from its shapes. */
function siteOf(sheet: Sheet): SheetSource {
  const corner = sheet.layers.find(({ vertices }) => vertices.length > 0)?.vertices[0];
  if (sheet.source === 'image' || !corner || !('lat' in corner)) return sheet;
  return { source: 'map', map: { ...sheet.map, centerLat: corner.lat, centerLng: corner.lng } };
}

function addBanner(flow: PageFlow, { project, sheet, notation, madeAt }: ExportJob): void {
  const { width } = flow;
  const title = wrapText(project.name, TEXT_SIZES.title, width);
  const ground = describeSource(siteOf(sheet), notation.decimalMark).join(' · ');
  const details = wrapText(ground, TEXT_SIZES.body, width);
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

function totalFigures({ hasScale, totals }: Results, notation: Notation): Figure[] {
  if (!hasScale) return [{ caption: 'Total area', values: [NEEDS_SCALE] }];
  const { net, gross, wgs84, covers, perimeter } = totals;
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

function addDrawing(flow: PageFlow, height: number, { sheet, notation }: ExportJob) {
  const plan = planOf(sheet);
  const wanted = frameWithPicture(plan, PICTURE_REACH);
  const whole = sizeOf(wanted);
  const scale = Math.min(flow.width / whole.width, (height - LEGEND_HEIGHT) / whole.height);
  const slack = (flow.width / scale - whole.width) / 2;
  const frame = { ...wanted, minX: wanted.minX - slack, maxX: wanted.maxX + slack };
  const easel = { ...easelFor(frame, scale, { x: MARGIN, y: flow.top }), point: 1 };
  for (const mark of markUp(plan, easel, notation)) flow.add(mark);

  const size = sizeOf(easel.area);
  const border = { stroke: palette.stage, strokeWidth: 0.75 };
  flow.box(0, 0, size, border);
  flow.box(0, size.height, { ...size, height: LEGEND_HEIGHT }, border);
  flow.top += size.height + LEGEND_HEIGHT;

  const raster = easelFor(frame, BACKDROP_PIXELS / longSide(frame));
  const picture = pictureOn(raster, plan);
  const pixels = { width: Math.ceil(raster.area.maxX), height: Math.ceil(raster.area.maxY) };
  const scene: PaintScene = { ...pixels, picture, marks: [], format: 'jpeg' };
  return picture && { scene, area: easel.area };
}

function addFigures(flow: PageFlow, results: Results, notation: Notation): void {
  addLayerTable(flow, results, notation);
  if (!results.hasScale) return;
  const { count, mean, standardDeviation } = results.statistics;
  const { covers, wgs84 } = results.totals;
  flow.top += 2;
  if (mean !== null && standardDeviation !== null) {
    const spread = [
      areaFigure('mean', mean, notation),
      areaFigure('standard deviation', standardDeviation, notation),
    ];
    flow.note(`${counted(count, 'area')}: ${spread.map(inOneLine).join('; ')}.`);
  }
  if (results.rows.some(({ layer }) => layer.role === 'cutout')) {
    flow.note(
      'A cut-out is deducted only where it lies on an area, and once where cut-outs overlap.',
    );
  }
  if (covers !== null) flow.note('“Covers” counts ground once where shapes overlap or cross.');
  if (wgs84 !== null) {
    flow.note(
      'Areas are measured on a sphere. WGS84 is the net area on the ellipsoid that GPS uses.',
    );
  }
  addMaterialTable(flow, results, notation);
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

export function layOutReport(job: ExportJob): Report {
  const { project, sheet, notation } = job;
  const results = getSheetResults(sheet, project.materials);
  const paper = isImperial(notation.leadingUnit) ? LETTER : A4;
  const flow = new PageFlow(paper);
  addBanner(flow, job);
  addChips(flow, totalFigures(results, notation));

  const rehearsal = new PageFlow({ ...paper, height: Infinity });
  addFigures(rehearsal, results, notation);
  const spare = flow.room - rehearsal.top - 1;
  const backdrop = addDrawing(flow, spare >= LOWEST_DRAWING ? spare : flow.room, job);
  flow.turnFor(Math.min(rehearsal.top, LOWEST_TABLE));
  addFigures(flow, results, notation);
  addFooters(flow, project.name);
  return { paper, pages: flow.pages, backdrop };
}
