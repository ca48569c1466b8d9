import { boxAround, boxesMeet, expandBox } from '@/core/geometry/boxes';

import { findMaxBy } from '../collections';
import {
  createBoxBand,
  getBandCorners,
  expandBand,
  getBandThickness,
  indexBands,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import type { OpeningKind } from '../walls/classifyGap';
import {
  findAlongBoundary,
  findFaces,
  MAX_SLOT_WIDTH,
  MIN_CLEAR_WIDTH,
  splitFace,
} from './findSpaces';
import {
  getRegionArea,
  getRegionPerimeter,
  intersectRings,
  splitAtNecks,
  SQUARE_METRE,
  subtractRings,
  type Region,
} from './regions';

/** A part of a space between its partitions that is a room of its own, or the outside. */
export interface RoomCore {
  cell: Region;
  /** The core with the furniture, fittings and alcoves around it. */
  expand(): { region: Region; dividers: Band[] };
}

/** In m², by what leads into the cell. Smaller cells are cubicles, showers, baths and beds. */
const MIN_ROOM_AREAS: Record<OpeningKind, number> = {
  door: 1.5,
  doorway: 1.5,
  archway: 2.5,
  swing: 3.3,
  passage: 4,
  window: 7,
  glazing: 7,
};
const MIN_CLOSED_ROOM_AREA = 7;
/** Twice the area over the perimeter, which is the width of a long, narrow cell. */
const MIN_ROOM_BREADTH = 400;
/** Reaches the far lines of a glazed screen from the room on one side of it. */
const MAX_DIVIDER_DEPTH = 220;
/** How far past its core a room may extend through cubicles and stairs. */
const MAX_ANNEX_DEPTH = 4500;

export function isRoomLike(cell: Region, model: WallModel): boolean {
  const area = getRegionArea(cell);
  if ((2 * area) / getRegionPerimeter(cell) < MIN_ROOM_BREADTH) return false;
  const minAreas = findAlongBoundary(cell, model.searchOpenings, 100).map(
    ({ kind }) => MIN_ROOM_AREAS[kind],
  );
  return area >= SQUARE_METRE * Math.min(MIN_CLOSED_ROOM_AREA, ...minAreas);
}

const widenPastSlot = (band: Band): Band =>
  expandBand(band, 0, Math.max(0, MAX_SLOT_WIDTH + 4 - getBandThickness(band)) / 2);

/** Cuts `space` by `candidates`, and keeps those of them that have a room on each side. */
export function divideSpace(
  space: Region,
  candidates: Band[],
  isRoom: (cell: Region) => boolean,
): RoomCore[] {
  const cells = (candidates.length === 0 ? [] : findFaces(space, candidates))
    .filter((face) => getRegionArea(face) >= SQUARE_METRE)
    .flatMap((face) => splitAtNecks(face, MIN_CLEAR_WIDTH))
    .filter(isRoom);
  if (cells.length < 2) return [{ cell: space, expand: () => ({ region: space, dividers: [] }) }];

  const searchCandidates = indexBands(candidates);
  const searchMiddles = indexBands(
    candidates.map((band) => ({ ...expandBand(band, 0, -getBandThickness(band) / 2), band })),
  );
  const dividersByCell = cells.map((cell) => [
    ...findAlongBoundary(cell, searchCandidates, MAX_SLOT_WIDTH),
    ...findAlongBoundary(cell, searchMiddles, MAX_DIVIDER_DEPTH).map(({ band }) => band),
  ]);
  return cells.map((cell, index) => ({
    cell,
    expand() {
      const reach = createBoxBand(expandBox(boxAround(cell[0]), MAX_ANNEX_DEPTH));
      const others = new Set(dividersByCell.filter((_, other) => other !== index).flat());
      const kept = searchCandidates(reach).filter((band) => others.has(band));
      const selectAtCell = (regions: Region[]): Region => {
        const large = regions.filter((region) => getRegionArea(region) >= getRegionArea(cell) / 2);
        if (large.length === 1) return large[0];
        return (
          findMaxBy(large, (region) => getRegionArea(intersectRings(region, cell).flat())) ?? cell
        );
      };
      const neighbours = cells.filter(
        (other) => other !== cell && boxesMeet(reach, boxAround(other[0])),
      );
      const inReach = intersectRings(space, [getBandCorners(reach)]).flat();
      const nearby = selectAtCell(subtractRings(inReach, neighbours.flat()));
      const region = selectAtCell(
        splitFace(selectAtCell(findFaces(nearby, kept.map(widenPastSlot)))),
      );
      return { region, dividers: findAlongBoundary(region, indexBands(kept), MAX_SLOT_WIDTH) };
    },
  }));
}
