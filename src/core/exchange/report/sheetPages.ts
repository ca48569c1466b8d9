import { describeSource } from '@/core/drawing/describeSource';
import { areaFigure, inOneLine } from '@/core/results/wording';
import { formatSheetDate } from '@/core/sheets/sheetDate';
import { palette } from '@/theme';
import type { Sheet, SheetSource } from '@/types/drawing.types';
import type { SheetResults } from '@/types/figures.types';
import type { Box } from '@/types/geometry.types';
import type { PaintScene } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { longSide, sizeOf } from '../markup/frames';
import { easelFor, frameWithPicture, markUp, pictureOn } from '../markup/markUp';
import { planOf } from '../markup/planOf';
import { LEGEND_HEIGHT } from '../markup/scaleBars';
import { counted } from '../wording';
import { LINE, MARGIN, PageFlow, TEXT_SIZES } from './PageFlow';
import { addLayerTable } from './tables';

/** The picture under a sheet's drawing. */
export interface Backdrop {
  scene: PaintScene;
  area: Box;
  pageIndex: number;
}

// In points.
/** The drawing shrinks this far to keep the tables on its page. */
const MIN_DRAWING_HEIGHT = 300;
const MIN_TABLE_HEIGHT = 160;

/** How far around the shapes the picture is shown, as a part of their size. */
const PICTURE_REACH = 0.35;
/** About 300 dots to the inch. */
const BACKDROP_PIXELS = 2100;

/** A map sheet keeps the last place that was looked at, which may be far from its shapes. */
function getDrawnSite(sheet: Sheet): SheetSource {
  const corner = sheet.layers.find(({ vertices }) => vertices.length > 0)?.vertices[0];
  if (sheet.source !== 'map' || !corner || !('lat' in corner)) return sheet;
  return { source: 'map', map: { ...sheet.map, centerLat: corner.lat, centerLng: corner.lng } };
}

export function formatSheetDetails(sheet: Sheet, { decimalMark }: Notation): string {
  const details = describeSource(getDrawnSite(sheet), decimalMark);
  return (sheet.date ? [formatSheetDate(sheet.date), ...details] : details).join(' · ');
}

function addDrawing(
  flow: PageFlow,
  height: number,
  sheet: Sheet,
  notation: Notation,
): Backdrop | null {
  const plan = planOf(sheet);
  const content = frameWithPicture(plan, PICTURE_REACH);
  const whole = sizeOf(content);
  const scale = Math.min(flow.width / whole.width, (height - LEGEND_HEIGHT) / whole.height);
  const slack = (flow.width / scale - whole.width) / 2;
  const frame = { ...content, minX: content.minX - slack, maxX: content.maxX + slack };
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
  return picture && { scene, area: easel.area, pageIndex: flow.pages.length - 1 };
}

export function addSheetFigures(flow: PageFlow, results: SheetResults, notation: Notation): void {
  addLayerTable(flow, results, notation);
  if (!results.hasScale) return;
  const { count, mean, standardDeviation } = results.statistics;
  const { covers } = results.totals;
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
  if (results.sheet.source === 'map') {
    flow.note(
      'Areas are measured on a sphere. WGS84 is the net area on the ellipsoid that GPS uses.',
    );
  }
}

/** Adds the drawing of `sheet` and then its tables, on the same page if they fit. */
export function addDrawingWithTables(
  flow: PageFlow,
  sheet: Sheet,
  notation: Notation,
  addTables: (flow: PageFlow) => void,
): Backdrop | null {
  const dryRun = new PageFlow({ ...flow.paper, height: Infinity });
  addTables(dryRun);
  const spareHeight = flow.room - dryRun.top - 1;
  const height = spareHeight >= MIN_DRAWING_HEIGHT ? spareHeight : flow.room;
  const backdrop = addDrawing(flow, height, sheet, notation);
  flow.turnFor(Math.min(dryRun.top, MIN_TABLE_HEIGHT));
  addTables(flow);
  return backdrop;
}

/** Starts a new page for one sheet of a project that has several. */
export function addSheetPages(
  flow: PageFlow,
  results: SheetResults,
  notation: Notation,
): Backdrop | null {
  const { sheet } = results;
  flow.turnFor(Infinity);
  flow.top += LINE;
  flow.text(sheet.name, 0, -2, { size: TEXT_SIZES.heading, bold: true });
  flow.note(formatSheetDetails(sheet, notation));
  flow.top += LINE;
  return addDrawingWithTables(flow, sheet, notation, (target) =>
    addSheetFigures(target, results, notation),
  );
}
