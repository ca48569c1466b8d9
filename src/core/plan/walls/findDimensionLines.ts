import { cross } from '@/core/geometry/vectors';

import { expandBand, getBandLength, indexBands } from './axes';
import type { Line } from './mergeLines';

const TICK = { minLength: 50, maxLength: 450, minSine: 0.6, maxSine: 0.88 };
/** A dimension line may pass its last tick by this length. */
const MAX_OVERSHOOT = 300;
/** More ticks at one end are the hatching on a wall's centre line. */
const MAX_TICK_COUNT = 2;

/** Finds the lines that have an oblique tick centred on each end. Hatching ends at a face instead. */
export function findDimensionLines(lines: Line[], tolerance: number): Line[] {
  const searchTickCenters = indexBands(
    lines
      .filter(
        (line) => getBandLength(line) >= TICK.minLength && getBandLength(line) <= TICK.maxLength,
      )
      .map((tick) => expandBand(tick, -getBandLength(tick) / 2, 0)),
  );
  function hasTick({ axis, minY, maxY }: Line, minX: number): boolean {
    const zone = expandBand({ axis, minX, minY, maxX: minX + MAX_OVERSHOOT, maxY }, tolerance);
    const ticks = searchTickCenters(zone).filter((tick) => {
      const sine = Math.abs(cross(tick.axis, axis));
      return sine >= TICK.minSine && sine <= TICK.maxSine;
    });
    return ticks.length > 0 && ticks.length <= MAX_TICK_COUNT;
  }
  return lines.filter(
    (line) =>
      getBandLength(line) > 2 * MAX_OVERSHOOT &&
      hasTick(line, line.minX) &&
      hasTick(line, line.maxX - MAX_OVERSHOOT),
  );
}
