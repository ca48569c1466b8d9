import { distanceBetween, multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { PlanGeometry } from '@/types/plan.types';

import { getBandLength } from './axes';
import type { Swing } from './findDoors';
import type { Line } from './mergeLines';

/** True if a short segment passes through the picture pixel at `x, y`. */
type ChordMask = (x: number, y: number) => boolean;

/** In picture pixels and radians. `turn` is a right angle, with the sign of its direction. */
interface Quadrant {
  center: Point;
  radius: number;
  startAngle: number;
  turn: number;
}

const LEAF_LENGTH = { min: 550, max: 1300 };
const MAX_CHORD_LENGTH = 400;
const SECTORS = [0, 1, 2, 3, 4, 5, 6, 7];
/** As a fraction of the radius. */
const RADIAL_TOLERANCE = 0.03;
/** Stipple and furniture also have segments at these multiples of the radius. */
const CLEAR_RADII = [0.85, 1.15];
const MAX_CLUTTERED_SECTORS = 4;
const MIN_SWING_DISTANCE = 150;

function createChordMask(
  { coordinates, size }: PlanGeometry,
  isSkipped: Uint8Array,
  maxLength: number,
): ChordMask {
  const columnCount = Math.ceil(size.width) + 1;
  const cells = new Uint8Array(columnCount * Math.ceil(size.height));
  const getCellIndex = (x: number, y: number): number =>
    Math.floor(y) * columnCount + Math.floor(x);
  for (let index = 0; index < isSkipped.length; index++) {
    const x = coordinates[4 * index];
    const y = coordinates[4 * index + 1];
    const dx = coordinates[4 * index + 2] - x;
    const dy = coordinates[4 * index + 3] - y;
    const stepCount = Math.ceil(Math.sqrt(dx * dx + dy * dy));
    if (isSkipped[index] || stepCount > maxLength) continue;
    for (let step = 0; step <= stepCount; step++) {
      cells[getCellIndex(x + (dx * step) / stepCount, y + (dy * step) / stepCount)] = 1;
    }
  }
  return (x, y) => cells[getCellIndex(x, y)] === 1;
}

/** Only the middle half of the sector is read, so that a line across the quadrant marks few of them. */
function hasChordInSector(
  { center, radius, startAngle, turn }: Quadrant,
  sector: number,
  hasChord: ChordMask,
): boolean {
  const stepCount = Math.ceil((radius * Math.abs(turn)) / SECTORS.length / 2);
  const reach = Math.ceil(RADIAL_TOLERANCE * radius);
  for (let step = 0; step <= stepCount; step++) {
    const angle = startAngle + (turn * (sector + 0.25 + step / stepCount / 2)) / SECTORS.length;
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    for (let offset = -reach; offset <= reach; offset++) {
      if (hasChord(center.x + (radius + offset) * cosine, center.y + (radius + offset) * sine))
        return true;
    }
  }
  return false;
}

const isDrawn = (quadrant: Quadrant, hasChord: ChordMask): boolean =>
  SECTORS.every((sector) => hasChordInSector(quadrant, sector, hasChord)) &&
  CLEAR_RADII.flatMap((ratio) =>
    SECTORS.filter((sector) =>
      hasChordInSector({ ...quadrant, radius: ratio * quadrant.radius }, sector, hasChord),
    ),
  ).length <= MAX_CLUTTERED_SECTORS;

/** The four ways in which `leaf` could swing. */
const getQuadrants = (leaf: Line, scale: number): Quadrant[] =>
  [leaf.from, leaf.to].flatMap((hinge, index) =>
    [-Math.PI / 2, Math.PI / 2].map((turn) => ({
      center: multiply(hinge, 1 / scale),
      radius: getBandLength(leaf) / scale,
      startAngle: Math.atan2(leaf.axis.y, leaf.axis.x) + index * Math.PI,
      turn,
    })),
  );

const createSwing = (
  { pen }: Line,
  { center, radius, startAngle, turn }: Quadrant,
  scale: number,
): Swing => ({
  pen,
  center: multiply(center, scale),
  radius: radius * scale,
  sweep: Math.abs(turn),
  points: [0, 0.5, 1].map((fraction) => ({
    x: scale * (center.x + radius * Math.cos(startAngle + fraction * turn)),
    y: scale * (center.y + radius * Math.sin(startAngle + fraction * turn)),
  })),
});

/**
 * Finds, from their leaves, the swings that are not a run of consecutive chords: those that a 3D
 * modeller writes in depth order, and those that a printer driver writes as dots or thin fills.
 */
export function findScatteredSwings(
  geometry: PlanGeometry,
  isSkipped: Uint8Array,
  lines: Line[],
  scale: number,
): Swing[] {
  const hasChord = createChordMask(geometry, isSkipped, MAX_CHORD_LENGTH / scale);
  const swings = lines
    .filter(
      (line) => getBandLength(line) >= LEAF_LENGTH.min && getBandLength(line) <= LEAF_LENGTH.max,
    )
    .flatMap((leaf) =>
      getQuadrants(leaf, scale)
        .filter((quadrant) => isDrawn(quadrant, hasChord))
        .map((quadrant) => createSwing(leaf, quadrant, scale)),
    );
  // Both sides of a leaf, and its threshold, give the same swing.
  return swings.filter(
    (swing) =>
      swings.find(
        ({ points }) => distanceBetween(points[1], swing.points[1]) < MIN_SWING_DISTANCE,
      ) === swing,
  );
}
