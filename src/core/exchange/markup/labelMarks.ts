import { polygonContains } from 'd3-polygon';

import { describeLayer } from '@/core/drawing/describeLayer';
import { segmentEnds, segmentLength, segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { formatLength } from '@/core/units/format';
import { palette } from '@/theme';
import type { Box, Point, Size } from '@/types/geometry.types';
import type { TextMark } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { printable } from '../wording';
import { boxAt, sizeOf, type Easel } from './frames';
import { roughWidth, wrapText } from './marks';
import type { Plan, PlanShape } from './planOf';

// In points.
const NAME_SIZE = 8.5;
const SMALL_SIZE = 7;
const MIN_LABEL_WIDTH = 75;
const MAX_LABEL_WIDTH = 130;
const CELL = 3;

const LINE_HEIGHT = 1.25;
/** With more layers or sides than this, labels beside the shapes and on their sides are clutter. */
const FEW = 24;

interface Label {
  lines: string[];
  /** In points. */
  fontSize: number;
  /** The number of leading `lines` that are bold. */
  boldLineCount: number;
}

const createSmallLabel = (...lines: string[]): Label => ({
  lines,
  fontSize: SMALL_SIZE,
  boldLineCount: 0,
});

/** Places labels on a grid of small cells, so that none covers another. */
function createLabeller({ area, point }: Easel) {
  const taken = new Set<string>();
  const marks: TextMark[] = [];

  function claim({ minX, minY, maxX, maxY }: Box): boolean {
    const step = CELL * point;
    const cells = [];
    for (let column = Math.floor(minX / step); column * step < maxX; column++) {
      for (let row = Math.floor(minY / step); row * step < maxY; row++) {
        if (taken.has(`${column} ${row}`)) return false;
        cells.push(`${column} ${row}`);
      }
    }
    for (const cell of cells) taken.add(cell);
    return true;
  }

  function placeLabel(label: Label, centre: Point, maxSize = sizeOf(area)): boolean {
    const { lines, fontSize, boldLineCount } = label;
    const size = fontSize * point;
    const width = Math.max(...lines.map((line) => roughWidth(line, size)));
    const height = lines.length * size * LINE_HEIGHT;
    if (width > maxSize.width || height > maxSize.height) return false;
    const x = Math.min(Math.max(centre.x - width / 2, area.minX), area.maxX - width);
    const y = Math.min(Math.max(centre.y - height / 2, area.minY), area.maxY - height);
    if (!claim(boxAt({ x, y }, { width, height }))) return false;
    lines.forEach((text, index) =>
      marks.push({
        kind: 'text',
        text,
        x: x + width / 2,
        y: y + size * (0.95 + index * LINE_HEIGHT),
        size,
        align: 'center',
        bold: index < boldLineCount,
        color: palette.navy,
        halo: palette.white,
        maxWidth: width * 1.1,
      }),
    );
    return true;
  }

  return { marks, placeLabel };
}

/** Places above and below a shape's anchor that are still inside it. */
function otherSpots({ anchor, box, points }: PlanShape): Point[] {
  const ring = points.map(({ x, y }): [number, number] => [x, y]);
  return [-0.2, 0.2, -0.3, 0.3]
    .map((part) => ({ x: anchor.x, y: anchor.y + part * sizeOf(box).height }))
    .filter(({ x, y }) => polygonContains(ring, [x, y]));
}

/** Each shape gets as much as there is room for: its name and figure, its name, or its number. */
export function createLabelMarks(plan: Plan, easel: Easel, notation: Notation): TextMark[] {
  const { sheet, shapes } = plan;
  const { toScene, scale, point } = easel;
  const { marks, placeLabel } = createLabeller(easel);
  const surface = getSurface(sheet);
  const unit = notation.leadingUnit;
  const lengthOf = (metres: number): string => formatLength(metres, unit, notation.decimalMark);

  function getSheetSize({ box }: PlanShape): Size {
    const { width, height } = sizeOf(box);
    return { width: width * scale, height: height * scale };
  }

  function wrapName(shape: PlanShape): string[] {
    const name = printable(shape.row.layer.name);
    const wordWidths = name.split(' ').map((word) => roughWidth(`${word} `, NAME_SIZE));
    const width = Math.max(MIN_LABEL_WIDTH, getSheetSize(shape).width / point, ...wordWidths);
    return wrapText(name, NAME_SIZE, Math.min(width, MAX_LABEL_WIDTH));
  }

  function createFullLabel(shape: PlanShape): Label {
    const nameLines = wrapName(shape);
    const figure = describeLayer(shape.row.layer, shape.row, unit, notation.decimalMark);
    const lines = surface.hasScale ? [...nameLines, figure] : nameLines;
    return { lines, fontSize: NAME_SIZE, boldLineCount: nameLines.length };
  }

  const isSparse = shapes.length <= FEW;
  // Small shapes choose first: a large one has other spots.
  const bySize = [...shapes].sort((a, b) => a.row.gross - b.row.gross);
  const unlabelled = bySize.filter((shape) => {
    const label = createFullLabel(shape);
    const maxSize = isSparse && !shape.row.layer.closed ? undefined : getSheetSize(shape);
    const placeAt = (spot: Point): boolean => placeLabel(label, toScene(spot), maxSize);
    return !placeAt(shape.anchor) && !(isSparse && otherSpots(shape).some(placeAt));
  });

  // Largest first, so that an area's number is not displaced by its cut-out's.
  for (const shape of unlabelled.reverse()) {
    const label = createFullLabel(shape);
    const centre = toScene(shape.anchor);
    const offset = (label.lines.length * NAME_SIZE * LINE_HEIGHT + 2 * CELL) * (point / 2);
    const below = toScene({ x: 0, y: shape.box.maxY }).y + offset;
    const above = toScene({ x: 0, y: shape.box.minY }).y - offset;
    const isNamed =
      (isSparse && [below, above].some((y) => placeLabel(label, { x: centre.x, y }))) ||
      placeLabel(createSmallLabel(...wrapName(shape)), centre, getSheetSize(shape));
    if (!isNamed) placeLabel(createSmallLabel(String(shape.number)), centre);
  }

  for (const { row, flatten } of isSparse && surface.hasScale ? shapes : []) {
    const { layer } = row;
    const count = layer.segments.length;
    for (let index = 0; index < count && count > 1 && count <= FEW; index++) {
      const [from, to] = segmentEnds(layer, index).map(flatten);
      placeLabel(
        createSmallLabel(lengthOf(segmentLength(getLayerSurface(sheet, layer), layer, index))),
        toScene(flatten(segmentMiddle(surface, layer, index))),
        { width: distanceBetween(from, to) * scale * 0.55, height: Infinity },
      );
    }
  }
  return marks;
}
