import { sumOf } from '@/core/results/statisticsOf';
import type { Pen } from '@/types/plan.types';

import { groupBy } from '../collections';
import { createPointBand, getBandLength, isInBand, type Band } from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { isRoomDoor } from '../walls/findDoors';
import type { MeasuredLine } from './measureLines';

/** How a pen is used around the tap. The values are relative, so that they compare between offices. */
export interface PenUsage {
  /** The fraction of its length that is wall faces. */
  purity: number;
  /** Its length of wall faces, over that of the pen that has the most. */
  faceShare: number;
  /** The fraction of the doors that have one of its lines at both jambs. */
  doorShare: number;
  /** The sum of the three above, and more than 0. */
  strength: number;
  /** Its length over that of all strokes. */
  lengthShare: number;
  /** The fraction of its length that is lines which cross a wall. */
  crossingFraction: number;
  arcsPerLine: number;
  /** The fraction of the strokes' length that is thinner. */
  widthRank: number;
  /** Its width over the mean width of the wall faces. */
  widthRatio: number;
  /** How much lighter it is than the wall faces, from -1 to 1. */
  lightness: number;
}

interface PenTotals {
  pen: Pen;
  lines: MeasuredLine[];
  /** Outside the walls. */
  length: number;
  faceLength: number;
}

/** Keep the ratios near a neutral value where there is little to measure. `width` is picture pixels. */
const PRIOR = { length: 500, width: 0.1, doorShare: 0.3 };
const JAMB = { radius: 120, minLineLength: 300 };

/** From 0 for black to 1 for white. A pattern counts as mid-grey. */
const getLightness = ({ color }: Pen): number =>
  color === 'pattern'
    ? 0.5
    : sumOf([1, 3, 5], (start) => parseInt(color.slice(start, start + 2), 16)) / (3 * 255);

const getFaceMean = (totals: PenTotals[], getValue: (pen: Pen) => number): number =>
  sumOf(totals, ({ pen, faceLength }) => faceLength * getValue(pen)) /
    sumOf(totals, ({ faceLength }) => faceLength) || 0;

/** For each door in `window`, the pens that have a line at its hinge and at its closed tip. */
function findJambPens(model: WallModel, window: Band): Pen[][] {
  return model.doors
    .filter((door) => isRoomDoor(door) && isInBand(window, door.hinge))
    .map(({ hinge, bareTips, leafLines }) => {
      const [atHinge, ...atTips] = [hinge, ...bareTips].map((point) =>
        model
          .searchLines(createPointBand(point, JAMB.radius))
          .filter((line) => getBandLength(line) > JAMB.minLineLength && !leafLines.includes(line))
          .map(({ pen }) => pen),
      );
      return atHinge.filter((pen) => atTips.some((pens) => pens.includes(pen)));
    });
}

export function measurePens(
  measuredLines: MeasuredLine[],
  model: WallModel,
  window: Band,
): { lines: MeasuredLine[]; usage: PenUsage }[] {
  const totals = [...groupBy(measuredLines, ({ line }) => line.pen)].map(([pen, lines]) => ({
    pen,
    lines,
    length: sumOf(lines, ({ length, lengthInWalls }) => length - lengthInWalls),
    faceLength: sumOf(lines, ({ faceLength }) => faceLength),
  }));
  const strokes = totals.filter(({ pen }) => !pen.isFill);
  const strokeLength = sumOf(strokes, ({ length }) => length) + PRIOR.length;
  const faceWidth = getFaceMean(strokes, ({ width }) => width);
  const faceLightness = getFaceMean(totals, getLightness);
  const maxFaceLength = totals.reduce((max, { faceLength }) => Math.max(max, faceLength), 1);
  const jambPens = findJambPens(model, window);
  const arcsByPen = groupBy(
    model.arcs.filter(({ points }) => isInBand(window, points[0])),
    ({ pen }) => pen,
  );
  const getWidthRank = ({ width }: Pen): number =>
    sumOf(strokes, ({ pen, length }) => (length * (1 + Math.sign(width - pen.width))) / 2) /
    strokeLength;

  return totals.map(({ pen, lines, length, faceLength }) => {
    const purity = faceLength / (length + PRIOR.length);
    const faceShare = faceLength / maxFaceLength;
    const doorCount = jambPens.filter((pens) => pens.includes(pen)).length;
    const doorShare = (doorCount + PRIOR.doorShare) / (jambPens.length + 1);
    const crossingLength = sumOf(lines, (line) => (line.crossesWall ? line.length : 0));
    return {
      lines,
      usage: {
        purity,
        faceShare,
        doorShare,
        strength: purity + faceShare + doorShare,
        lengthShare: length / strokeLength,
        crossingFraction: crossingLength / sumOf(lines, (line) => line.length),
        arcsPerLine: (arcsByPen.get(pen)?.length ?? 0) / lines.length,
        widthRank: pen.isFill ? 1 : getWidthRank(pen),
        widthRatio: pen.isFill ? 1 : (pen.width + PRIOR.width) / (faceWidth + PRIOR.width),
        lightness: getLightness(pen) - faceLightness,
      },
    };
  });
}
