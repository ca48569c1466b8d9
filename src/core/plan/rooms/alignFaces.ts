import type { Point } from '@/types/geometry.types';

import type { Edge } from '../planeMath';
import {
  createEdgeBand,
  expandBand,
  fromAxisFrame,
  getBandLength,
  getBandThickness,
  getCoveredLength,
  projectBand,
  type Band,
  type BandSearch,
} from '../walls/axes';
import { getRingEdges } from './regions';
import { joinSides } from './tidyRing';

/** All in millimetres of the building. */
const MIN_FACE_LENGTH = 500;
const MAX_SHIFT = 90;
const COLLINEAR_TOLERANCE = 4;

const MAX_PARALLEL_SLOPE = 0.002;
/** The fraction of a face that a line must cover. Doorways and windows may take up the rest. */
const MIN_COVERAGE = 0.2;

/** Returns `face` itself if it lies on a drawn line, or if there is none beside it. */
function alignFace(face: Edge, searchLines: BandSearch<Band>): Edge {
  const band = createEdgeBand(face);
  if (!(getBandLength(band) >= MIN_FACE_LENGTH)) return face;
  const parallels = searchLines(expandBand(band, 0, MAX_SHIFT))
    .map((line) => projectBand(band.axis, line))
    .filter((line) => getBandThickness(line) <= MAX_PARALLEL_SLOPE * getBandLength(line));
  const isDrawn = (offset: number): boolean => {
    const collinear = parallels.filter(
      ({ minY, maxY }) => Math.max(minY - offset, offset - maxY) <= COLLINEAR_TOLERANCE,
    );
    return getCoveredLength(collinear, band) >= MIN_COVERAGE * getBandLength(band);
  };
  if (isDrawn(band.minY)) return face;

  const offset = parallels
    .map(({ minY, maxY }) => (minY + maxY) / 2)
    .sort((a, b) => Math.abs(a - band.minY) - Math.abs(b - band.minY))
    .find(isDrawn);
  if (offset === undefined) return face;
  return {
    from: fromAxisFrame(band.axis, band.minX, offset),
    to: fromAxisFrame(band.axis, band.maxX, offset),
  };
}

/** Moves each side of `ring` that trim has pushed off its wall onto the nearest drawn line. */
export function alignFaces(ring: Point[], searchLines: BandSearch<Band>): Point[] {
  const faces = getRingEdges(ring).map((face) => alignFace(face, searchLines));
  return faces.flatMap((face, index) => {
    const next = faces[(index + 1) % faces.length];
    return face.to === next.from ? face.to : joinSides(face, next, face.to);
  });
}
