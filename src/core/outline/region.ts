import { add, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { clearanceOf } from './clearance';
import { contourOf, withoutInlets } from './contour';
import { encloseRoom, type Enclosure } from './gaps';
import { floorPlanOf, forCellsIn } from './grid';
import { clearIslands } from './islands';
import type { Patch } from './patch';
import { quantile } from './quantile';

/** A leaf's lobe is no room behind a door, so a solid's necks must be this much narrower to part. */
const SOLID_GAPS = 0.45;
// In radii of the largest circle that fits the region.
const THICKEST_WALL = 0.5;
const WIDEST_INLET = { drawn: 0.16, solid: 0.03 };
const NARROWEST_INLET_CELLS = 3;

export interface Region {
  /** Clockwise, in pixels, and right to about a cell. */
  ring: Point[];
  cell: number;
  /** Bounded by lines, as a room is, and not by another surface, as a leaf is. */
  isDrawn: boolean;
}

export interface RegionRules {
  threshold: number;
  /** In pixels. Marks that stand free are passed over up to this height. */
  labelHeight: number;
  gapShare: number;
}

/** Beyond a line the contrast falls again, while beyond a solid's edge it stays. */
function isBoundedByLines(patch: Patch, { blot, radius }: Enclosure): boolean {
  const margin = Math.ceil(THICKEST_WALL * radius) + 2;
  const outer = {
    minX: Math.max(0, blot.minX - margin),
    minY: Math.max(0, blot.minY - margin),
    maxX: Math.min(patch.width - 1, blot.maxX + margin),
    maxY: Math.min(patch.height - 1, blot.maxY + margin),
  };
  const beyond: number[] = [];
  const rowPeaks = new Uint8Array(patch.height);
  forCellsIn(patch, outer, (at, x, y) => {
    if (patch.cells[at] > rowPeaks[y]) rowPeaks[y] = patch.cells[at];
    if (x === outer.minX || x === outer.maxX || y === outer.minY || y === outer.maxY) {
      beyond.push(patch.cells[at]);
    }
  });
  return quantile(beyond, 0.5) < quantile(rowPeaks.subarray(blot.minY, blot.maxY + 1), 0.5) / 2.5;
}

/** The enclosed region around a patch's start, or null if it runs out of the patch. */
export function regionIn(patch: Patch, rules: RegionRules): Region | null {
  const { start, origin, cell } = patch;
  const plan = floorPlanOf(patch, rules.threshold);
  clearIslands(plan, start, rules.labelHeight / cell);
  const clearance = clearanceOf(plan);

  let room = encloseRoom(plan, clearance, start, rules.gapShare);
  const isDrawn = room !== null && isBoundedByLines(patch, room);
  if (room?.hasGaps && !isDrawn) {
    room = encloseRoom(plan, clearance, start, rules.gapShare * SOLID_GAPS);
  }
  if (!room) return null;

  const widestInlet =
    NARROWEST_INLET_CELLS + room.radius * WIDEST_INLET[isDrawn ? 'drawn' : 'solid'];
  const ring = withoutInlets(contourOf(room), widestInlet);
  return { ring: ring.map((point) => multiply(add(point, origin), cell)), cell, isDrawn };
}
