import type { Pen } from '@/types/plan.types';

import { indexItems } from '../collections';
import { getBandLength, getBandThickness, getCoveredLength, type Band } from './axes';
import { createLine, groupByPenAndAxis, type Line } from './mergeLines';

/** The space between two parallel lines of one pen, which may be a wall. */
export interface Strip extends Band {
  pen: Pen;
  /** The lines at `minY` and at `maxY`. */
  faces: [Line, Line];
}

/** Glazing and cubicle partitions. */
const MIN_STRIP_THICKNESS = 8;
export const MIN_WALL_THICKNESS = 58;
export const MIN_STUD_THICKNESS = 70;
export const MAX_WALL_THICKNESS = 520;
const MAX_MASONRY_THICKNESS = 850;
const MIN_STRIP_LENGTH = 30;
/** Shorter lines of a light pen are lettering, symbols and the hatching within walls. */
const MIN_LIGHT_LINE_LENGTH = 90;

function getUncoveredParts(strip: Strip, occluders: Strip[]): Strip[] {
  const parts: Strip[] = [];
  let { minX } = strip;
  for (const occluder of [...occluders].sort((a, b) => a.minX - b.minX)) {
    parts.push({ ...strip, minX, maxX: Math.min(occluder.minX, strip.maxX) });
    minX = Math.max(minX, occluder.maxX);
  }
  return [...parts, { ...strip, minX }].filter((part) => getBandLength(part) >= MIN_STRIP_LENGTH);
}

function pairLines(parallel: Line[], isHeavy: boolean): Strip[] {
  if (parallel.length < 2) return [];
  const { pen, axis } = parallel[0];
  const maxThickness = isHeavy ? MAX_MASONRY_THICKNESS : MAX_WALL_THICKNESS;
  const search = indexItems(parallel, (line) => line);

  return parallel.flatMap((lower) => {
    if (lower.filledSide < 0) return [];
    const neighbours = search({
      minX: lower.minX + MIN_STRIP_LENGTH / 2,
      minY: lower.offset + (pen.isFill ? 1 : MIN_STRIP_THICKNESS),
      maxX: lower.maxX - MIN_STRIP_LENGTH / 2,
      maxY: lower.offset + maxThickness,
    }).sort((a, b) => a.offset - b.offset);
    const strips: Strip[] = [];
    const occluders: Strip[] = [];
    for (const upper of neighbours) {
      const strip: Strip = {
        pen,
        axis,
        minX: Math.max(lower.minX, upper.minX),
        maxX: Math.min(lower.maxX, upper.maxX),
        minY: lower.offset,
        maxY: upper.offset,
        faces: [lower, upper],
      };
      if (getBandLength(strip) - getCoveredLength(occluders, strip) < MIN_STRIP_LENGTH) continue;
      // A post that is drawn within a wall does not break it. A fill or a deeper pair may span a closet.
      const isUnbroken = !pen.isFill && getBandThickness(strip) <= MAX_WALL_THICKNESS;
      const parts = isUnbroken ? [strip] : getUncoveredParts(strip, occluders);
      if (upper.filledSide <= 0) strips.push(...parts);
      // A plaster line does not hide the wall's other face.
      if (pen.isFill || strip.maxY - strip.minY >= MIN_WALL_THICKNESS) occluders.push(strip);
    }
    return strips;
  });
}

/** Pairs each line with the nearest parallel lines of its pen. */
export const findStrips = (lines: Line[], isHeavy: boolean): Strip[] =>
  groupByPenAndAxis(
    lines.filter(
      (line) => getBandLength(line) >= (isHeavy ? MIN_STRIP_LENGTH : MIN_LIGHT_LINE_LENGTH),
    ),
  ).flatMap((parallel) => pairLines(parallel, isHeavy));

/** Pairs `strokes` whatever their pens. Each strip has the pen of its first face. */
export function findStripsAcrossPens(strokes: Line[]): Strip[] {
  const originals = new Map(
    strokes.map((line) => [createLine({ ...line, pen: strokes[0].pen }), line]),
  );
  return findStrips([...originals.keys()], false).map((strip) => {
    const [lower, upper] = strip.faces.map((face) => originals.get(face) ?? face);
    return { ...strip, pen: lower.pen, faces: [lower, upper] };
  });
}
