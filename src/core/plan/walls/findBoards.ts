import { boxAroundBoth } from '@/core/geometry/boxIndex';
import type { Box } from '@/types/geometry.types';

import { getBandThickness } from './axes';
import { MAX_WALL_THICKNESS, MIN_WALL_THICKNESS, type Strip } from './findStrips';
import { findComponents, groupByFace, MAX_PARTITION_THICKNESS } from './stripNetworks';

const WIDTH_TOLERANCE = 10;

/** Floorboards and treads: strips of one width that lie side by side, deeper in total than a wall. */
export function findBoards(strips: Strip[]): Set<Strip> {
  const narrow = strips.filter(
    (strip) =>
      getBandThickness(strip) >= MIN_WALL_THICKNESS &&
      getBandThickness(strip) <= MAX_PARTITION_THICKNESS,
  );
  const [above, below] = groupByFace(narrow);
  const stacks = findComponents(narrow, (strip) =>
    [...(below.get(strip.faces[0]) ?? []), ...(above.get(strip.faces[1]) ?? [])].filter(
      (other) => Math.abs(getBandThickness(other) - getBandThickness(strip)) <= WIDTH_TOLERANCE,
    ),
  );
  const getDepth = (stack: Strip[]): number =>
    getBandThickness(stack.reduce<Box>(boxAroundBoth, stack[0]));
  return new Set(stacks.filter((stack) => getDepth(stack) > MAX_WALL_THICKNESS).flat());
}
