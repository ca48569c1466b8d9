import { multiply } from '@/core/geometry/vectors';

import {
  CHAMFER_UNIT,
  computeDistanceTransform,
  type DistanceMap,
} from '../raster/distanceTransform';
import { toPoint, type Grid } from '../raster/grid';
import { BACKGROUND, fillComponent, FILLED } from '../raster/mask';
import type { GapRule } from '../raster/watershed';
import { closeGaps, type Enclosure } from './closeGaps';

/** In cells of the halved mask. In a narrower region, half a cell can decide what is a gap. */
const MIN_HALVED_RADIUS = 24;
/** In the same cells. A seed that is nearer to a line is probably in a narrow region. */
const MIN_SEED_CLEARANCE = 10;
/** A leak on the halved mask is certain if it persists with a rule that is this much laxer. */
const RULE_MARGIN = 1.12;

/** Foreground where all four cells are, so that no line is lost. */
function halveMask(mask: Grid): Grid {
  const { cells: source, width: stride } = mask;
  const [width, height] = [mask.width >> 1, mask.height >> 1];
  const cells = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0, index = 2 * y * stride; x < width; x++, index += 2) {
      cells[y * width + x] =
        source[index] & source[index + 1] & source[index + stride] & source[index + stride + 1];
    }
  }
  return { cells, width, height };
}

/** Converts an enclosure of `halved` to the cells of `mask`, with those that halving took from it. */
function doubleEnclosure(enclosure: Enclosure, halved: Grid, mask: Grid): Enclosure | null {
  const { cells: filled, width, component: box } = enclosure;
  const doubled = { ...mask, cells: new Uint8Array(mask.cells.length) };
  for (let y = 2 * box.minY - 1; y <= 2 * box.maxY + 2; y++) {
    for (let x = 2 * box.minX - 1; x <= 2 * box.maxX + 2; x++) {
      const index = (y >> 1) * width + (x >> 1);
      const beside = x & 1 ? 1 : -1;
      const across = index + (y & 1 ? width : -width);
      const nearest =
        halved.cells[index] === BACKGROUND
          ? filled[index + beside] | filled[across] | filled[across + beside]
          : filled[index];
      if (nearest & FILLED) doubled.cells[y * mask.width + x] = mask.cells[y * mask.width + x];
    }
  }
  const centre = multiply(enclosure.centre, 2);
  const component = fillComponent(doubled, centre.y * mask.width + centre.x, FILLED);
  if (component.touchesBorder) return null;
  return { ...enclosure, ...doubled, component, centre, radius: 2 * enclosure.radius };
}

/** `closeGaps` for one mask and seed. It runs at half resolution where the region is wide. */
export function createEncloser(mask: Grid, seedIndex: number): (rule: GapRule) => Enclosure | null {
  const halved = halveMask(mask);
  const halvedDistances = computeDistanceTransform(halved);
  const { x, y } = toPoint(mask, seedIndex);
  const halvedSeed =
    Math.min(y >> 1, halved.height - 1) * halved.width + Math.min(x >> 1, halved.width - 1);
  const clearance = halvedDistances.cells[halvedSeed] / CHAMFER_UNIT;
  let distances: DistanceMap | undefined;

  return (rule) => {
    if (clearance >= MIN_SEED_CLEARANCE) {
      const enclosure = closeGaps(halved, halvedDistances, halvedSeed, rule);
      if (enclosure && enclosure.radius >= MIN_HALVED_RADIUS)
        return doubleEnclosure(enclosure, halved, mask);
      const lenientRule = {
        maxGapRatio: rule.maxGapRatio * RULE_MARGIN,
        minWidening: rule.minWidening / RULE_MARGIN,
      };
      if (!enclosure && !closeGaps(halved, halvedDistances, halvedSeed, lenientRule)) return null;
    }
    distances ??= computeDistanceTransform(mask);
    return closeGaps(mask, distances, seedIndex, rule);
  };
}
