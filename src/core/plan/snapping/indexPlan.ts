import { boxesMeet } from '@/core/geometry/boxes';
import { multiply } from '@/core/geometry/vectors';
import type { PackedSegments, PlanGeometry } from '@/types/plan.types';

import { isWhite } from '../extraction/pens';
import { scaleBox } from '../planeMath';
import { alignFaces } from '../rooms/alignFaces';
import { getRingEdges } from '../rooms/regions';
import { traceWallFaces } from '../rooms/traceRoom';
import {
  createEdgeBand,
  getBandBounds,
  projectBand,
  type Band,
  type BandSearch,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { createBoxSearch, packSegments, SEGMENT_STRIDE } from './segmentIndex';

/** In picture pixels. Shorter segments are lettering and stipple. */
const MIN_SEGMENT_LENGTH = 0.5;
/** In picture pixels. A long diagonal is cut up, so that its boxes lie close to it. */
const MAX_BOX_WIDTH = 48;
const MAX_EXTRA_PIECES = 200_000;

/** Every visible line of the page. They are all in group 0. */
export function indexLines({ visible, pens }: PlanGeometry): PackedSegments | null {
  const { coordinates, penIndices } = visible;
  const isInvisible = pens.map(isWhite);
  const values = new Float32Array(SEGMENT_STRIDE * (penIndices.length + MAX_EXTRA_PIECES));
  let [length, extraPieces] = [0, 0];
  for (let index = 0; index < penIndices.length; index++) {
    const x = coordinates[4 * index];
    const y = coordinates[4 * index + 1];
    const dx = coordinates[4 * index + 2] - x;
    const dy = coordinates[4 * index + 3] - y;
    if (isInvisible[penIndices[index]] || !(dx * dx + dy * dy >= MIN_SEGMENT_LENGTH ** 2)) continue;
    const cutCount = Math.floor(Math.min(Math.abs(dx), Math.abs(dy)) / MAX_BOX_WIDTH);
    const pieceCount = 1 + Math.min(cutCount, MAX_EXTRA_PIECES - extraPieces);
    extraPieces += pieceCount - 1;
    for (let piece = 0; piece < pieceCount; piece++) {
      values[length++] = x + (dx * piece) / pieceCount;
      values[length++] = y + (dy * piece) / pieceCount;
      values[length++] = x + (dx * (piece + 1)) / pieceCount;
      values[length++] = y + (dy * (piece + 1)) / pieceCount;
      values[length++] = 0;
    }
  }
  return packSegments(values.subarray(0, length));
}

/** Searches `lines` in millimetres of the building, of which a picture pixel has `scale`. */
function createLineSearch(lines: PackedSegments, scale: number): BandSearch<Band> {
  const searchBox = createBoxSearch(lines);
  return (zone) =>
    searchBox(scaleBox(getBandBounds(zone), 1 / scale))
      .map(({ from, to }) =>
        createEdgeBand({ from: multiply(from, scale), to: multiply(to, scale) }),
      )
      .filter((line) => boxesMeet(zone, projectBand(zone.axis, line)));
}

/** The wall faces, each with open floor on its positive side. A segment's group is its room. */
export function indexWallFaces(
  model: WallModel,
  lines: PackedSegments | null,
): PackedSegments | null {
  if (!model.hasWalls || !lines) return null;
  // The model's lines include hidden ones, so its faces are aligned again with the visible lines.
  const searchLines = createLineSearch(lines, model.scale);
  const values = traceWallFaces(model).flatMap((region, roomIndex) =>
    region
      .flatMap((ring) => getRingEdges(alignFaces(ring, searchLines)))
      .flatMap(({ from, to }) => [
        ...[from.x, from.y, to.x, to.y].map((value) => value / model.scale),
        roomIndex,
      ]),
  );
  return packSegments(Float32Array.from(values));
}
