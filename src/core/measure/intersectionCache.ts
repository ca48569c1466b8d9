import { boxesMeet } from '@/core/geometry/boxes';
import { boxInBoth } from '@/core/geometry/boxIndex';
import type { Box, Position } from '@/types/geometry.types';
import type { OrientedBox, Region, Space } from '@/types/measure.types';

import { getOrCompute } from './getOrCompute';
import { measureRing, unchangedBetween } from './ring';

/** One region's intersections, keyed by the other operand. Null means that they are disjoint. */
type Intersections = WeakMap<Region, Region | null>;

/** Describes a region as it was before an edit, without keeping that region in memory. */
interface PreviousVersion {
  intersections: Intersections;
  box: Box;
  area: number;
  /** The two versions are identical outside this box. */
  dirtyBox: Box;
}

const intersectionsByRegion = new WeakMap<Region, Intersections>();
const previousVersions = new WeakMap<Region, PreviousVersion>();

const areBoxesEqual = (a: Box, b: Box): boolean =>
  a.minX === b.minX && a.minY === b.minY && a.maxX === b.maxX && a.maxY === b.maxY;

export function storeIntersection(region: Region, other: Region, result: Region | null): void {
  // A result that is the region itself is invalid after any edit of that region.
  if (result === region) return;
  getOrCompute(intersectionsByRegion, region, () => new WeakMap()).set(other, result);
}

/** Returns a loop outside which the two regions are identical, or null if there is no simple one. */
function findChangedLoop(region: Region, previous: Region): Position[] | null {
  if (region.rings.length > 1 || previous.rings.length > 1) return null;
  const oldPoints = previous.rings[0].points;
  const newPoints = region.rings[0].points;
  const { head, tail } = unchangedBetween(oldPoints, newPoints);
  if (head + tail === 0) return null;

  // The loop follows the old points out and the new ones back.
  const sliceChanged = (points: readonly Position[]): Position[] =>
    points.slice(head, points.length - tail);
  const start = newPoints[head === 0 ? newPoints.length - 1 : head - 1];
  const end = newPoints[tail === 0 ? 0 : newPoints.length - tail];
  return [start, ...sliceChanged(oldPoints), end, ...sliceChanged(newPoints).reverse()];
}

/** Returns bounds outside which the two regions are identical, or null if they are not known. */
export function findDirtyBounds(
  space: Space,
  region: Region,
  previous: Region,
): OrientedBox[] | null {
  const loop = findChangedLoop(region, previous);
  if (!loop) return null;
  // One moved vertex sweeps two thin triangles, whose common box can cover the whole region.
  const parts = loop.length === 4 ? [[loop[0], loop[1], loop[3]], loop.slice(1)] : [loop];
  return parts.map((points) => space.fitBounds(measureRing(space, points)));
}

/** Records that an edit turned `previous` into `region`, for `findReusableIntersection`. */
export function linkPreviousVersion(space: Space, region: Region, previous: Region): void {
  const intersections = intersectionsByRegion.get(previous);
  const loop = intersections && findChangedLoop(region, previous);
  if (!loop) return;
  const dirtyBox = measureRing(space, loop).box;
  previousVersions.set(region, { intersections, box: previous.box, area: previous.area, dirtyBox });
}

/** Returns the previous version's intersection with `other`, unless the edit can have changed it. */
export function findReusableIntersection(region: Region, other: Region): Region | null | undefined {
  const previous = previousVersions.get(region);
  if (!previous || boxesMeet(previous.dirtyBox, other.box)) return undefined;
  const result = previous.intersections.get(other);
  if (!result || result === other) return result;

  // The rounding of a clipped result depends on the clip bounds and on the order of the operands.
  const hasSameRounding =
    areBoxesEqual(boxInBoth(previous.box, other.box), boxInBoth(region.box, other.box)) &&
    Math.sign(previous.area - other.area) === Math.sign(region.area - other.area);
  return hasSameRounding ? result : undefined;
}
