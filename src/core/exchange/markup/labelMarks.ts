import { polygonContains } from 'd3-polygon';

import { describeLayer } from '@/core/drawing/describeLayer';
import { segmentEnds, segmentLength, segmentMiddle } from '@/core/geometry/sampling';
import { distanceBetween } from '@/core/geometry/vectors';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { formatLength } from '@/core/units/format';
import { leadingUnit } from '@/core/units/projectUnits';
import { palette } from '@/theme';
import type { Box, Point } from '@/types/geometry.types';
import type { TextMark } from '@/types/pixels.types';
import type { Notation } from '@/types/units.types';

import { printable } from '../wording';
import { boxAt, sizeOf } from './frames';
import { roughWidth, wrapText } from './marks';
import type { Easel } from './markUp';
import type { Plan, PlanShape } from './planOf';

// In points.
const NAME_SIZE = 8.5;
const SMALL_SIZE = 7;
const WIDEST_LABEL = 130;
const CELL = 3;

const LINE_HEIGHT = 1.25;
/** With more layers or sides than this, labels beside the shapes and on their sides are clutter. */
const FEW = 24;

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

  function place(lines: string[], points: number, centre: Point, room = sizeOf(area)): boolean {
    const size = points * point;
    const width = Math.max(...lines.map((line) => roughWidth(line, size)));
    const height = lines.length * size * LINE_HEIGHT;
    if (width > room.width || height > room.height) return false;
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
        bold: index === 0 && points === NAME_SIZE,
        color: palette.navy,
        halo: palette.white,
        maxWidth: width * 1.1,
      }),
    );
    return true;
  }

  return { marks, place };
}

/** Places above and below a shape's anchor that are still inside it. */
function otherSpots({ anchor, box, points }: PlanShape): Point[] {
  const ring = points.map(({ x, y }): [number, number] => [x, y]);
  return [-0.2, 0.2, -0.3, 0.3]
    .map((part) => ({ x: anchor.x, y: anchor.y + part * sizeOf(box).height }))
    .filter(({ x, y }) => polygonContains(ring, [x, y]));
}

/** Each shape gets as much as there is room for: its name and figure, its name, or its number. */
export function labelMarks(plan: Plan, easel: Easel, notation: Notation): TextMark[] {
  const { project, shapes, flatten } = plan;
  const { toSheet, scale, point } = easel;
  const { marks, place } = createLabeller(easel);
  const surface = surfaceOf(project);
  const unit = leadingUnit(project, notation);
  const lengthOf = (metres: number): string => formatLength(metres, unit, notation.decimalMark);

  function wordsFor({ row, box }: PlanShape) {
    const { width, height } = sizeOf(box);
    const name = wrapText(printable(row.layer.name), NAME_SIZE, WIDEST_LABEL);
    const figure = describeLayer(row.layer, row, unit, notation.decimalMark);
    const room = { width: width * scale, height: height * scale };
    return { name, full: surface.hasScale ? [...name, figure] : name, room };
  }

  const isSparse = shapes.length <= FEW;
  // Small shapes choose first: a large one has other spots.
  const bySize = [...shapes].sort((a, b) => a.row.gross - b.row.gross);
  const cramped = bySize.filter((shape) => {
    const { full, room } = wordsFor(shape);
    const isFree = isSparse && !shape.row.layer.closed;
    const placeAt = (spot: Point): boolean =>
      place(full, NAME_SIZE, toSheet(spot), isFree ? undefined : room);
    return !placeAt(shape.anchor) && !(isSparse && otherSpots(shape).some(placeAt));
  });

  for (const shape of cramped) {
    const { name, full, room } = wordsFor(shape);
    const centre = toSheet(shape.anchor);
    const reach = (full.length * NAME_SIZE * LINE_HEIGHT + 2 * CELL) * (point / 2);
    const below = toSheet({ x: 0, y: shape.box.maxY }).y + reach;
    const above = toSheet({ x: 0, y: shape.box.minY }).y - reach;
    const isNamed =
      (isSparse && [below, above].some((y) => place(full, NAME_SIZE, { x: centre.x, y }))) ||
      place(name, SMALL_SIZE, centre, room);
    if (!isNamed) place([String(shape.number)], SMALL_SIZE, centre);
  }

  for (const { layer } of isSparse && surface.hasScale ? shapes.map(({ row }) => row) : []) {
    const count = layer.segments.length;
    for (let index = 0; index < count && count > 1 && count <= FEW; index++) {
      const [from, to] = segmentEnds(layer, index).map(flatten);
      place(
        [lengthOf(segmentLength(surface, layer, index))],
        SMALL_SIZE,
        toSheet(flatten(segmentMiddle(surface, layer, index))),
        { width: distanceBetween(from, to) * scale * 0.55, height: Infinity },
      );
    }
  }
  return marks;
}
