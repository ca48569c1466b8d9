import { distanceBetween } from '@/core/geometry/vectors';
import type { PlanGeometry } from '@/types/plan.types';

import type { Arc } from './findArcs';

const TYPICAL_DOOR_WIDTH = 860;
const USUAL_DOOR_WIDTHS = { min: 550, max: 1300 };
const MIN_DOOR_COUNT = 3;
/** A door at 1:200 on an A0 sheet. */
const MIN_SWING_PIXELS = 7;
/** A door's leaf is drawn within this many segments of its swing. */
const LEAF_SEARCH_SPAN = 40;

function hasLeaf(
  { center, radius, points, firstSegment }: Arc,
  { coordinates }: PlanGeometry,
): boolean {
  const tips = [points[0], points[points.length - 1]];
  const end = firstSegment + points.length + LEAF_SEARCH_SPAN;
  for (let index = Math.max(0, firstSegment - LEAF_SEARCH_SPAN); index < end; index++) {
    const ends = [0, 2].map((offset) => ({
      x: coordinates[4 * index + offset],
      y: coordinates[4 * index + offset + 1],
    }));
    const joins = [[center], tips].every((targets) =>
      targets.some((target) => ends.some((point) => distanceBetween(point, target) < 0.1 * radius)),
    );
    if (joins) return true;
  }
  return false;
}

/**
 * Returns the millimetres per pixel that the page's door swings imply, or null if they are too few
 * or agree with `scale`. Walls are recognised by their real sizes, so a wrong scale would hide them.
 */
export function estimateScale(geometry: PlanGeometry, arcs: Arc[], scale: number): number | null {
  const radii = arcs
    .filter(
      (arc) =>
        arc.radius >= MIN_SWING_PIXELS &&
        Math.abs(arc.sweep - Math.PI / 2) < 0.15 &&
        hasLeaf(arc, geometry),
    )
    .map((arc) => arc.radius)
    .sort((a, b) => a - b);
  const usualCount = radii.filter(
    (radius) => radius * scale >= USUAL_DOOR_WIDTHS.min && radius * scale <= USUAL_DOOR_WIDTHS.max,
  ).length;
  if (radii.length < MIN_DOOR_COUNT || usualCount >= radii.length / 5) return null;
  return TYPICAL_DOOR_WIDTH / radii[Math.floor(0.6 * radii.length)];
}
