import { cross, distanceBetween, dot, subtract } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import { findMaxIndex, getPerimeter, resampleRing } from './rings';

/** A notch's arc is at least this many times as long as its chord. A right angle's is 1.4 times. */
const MIN_NOTCH_RATIO = 2.4;
/** The space beyond a door is at least this many times as wide as the door. */
const MIN_PROTRUSION_WIDENING = 1.35;
/** The weight of chord length against arc length, which keeps a cut perpendicular to the wall. */
const CHORD_WEIGHT = 12;

/** The arc between two indices of a contour, closed by its chord. */
interface Loop {
  from: number;
  to: number;
  chord: number;
  isConcave: boolean;
}

const resampleAtUnitSteps = (ring: readonly Point[]): Point[] =>
  resampleRing(ring, Math.ceil(getPerimeter(ring)));

/** Replaces the loops with the highest total score by their chords. `ring` has unit spacing. */
function pruneLoops(
  ring: readonly Point[],
  maxChord: number,
  scoreLoop: (loop: Loop) => number,
): Point[] {
  const shoelaceSums = [0];
  for (let index = 1; index < ring.length; index++) {
    shoelaceSums.push(shoelaceSums[index - 1] + cross(ring[index - 1], ring[index]));
  }

  // Dynamic programming: the best score from each index onwards, and the successor that gives it.
  const scores = new Float64Array(ring.length);
  const successors = ring.map((_, index) => index + 1);
  for (let from = ring.length - 2; from >= 0; from--) {
    scores[from] = scores[from + 1];
    for (let to = from + 2; to < ring.length; to++) {
      const chord = distanceBetween(ring[from], ring[to]);
      // An arc must exceed twice its chord, and a chord changes by at most 1 per step.
      const skipCount = Math.max(chord - maxChord, (2 * chord - (to - from)) / 3);
      if (skipCount > 0) {
        to += Math.floor(skipCount);
        continue;
      }
      const isConcave = shoelaceSums[to] - shoelaceSums[from] + cross(ring[to], ring[from]) < 0;
      const score = scoreLoop({ from, to, chord, isConcave }) + scores[to];
      if (score > scores[from]) [scores[from], successors[from]] = [score, to];
    }
  }
  const pruned: Point[] = [];
  for (let index = 0; index < ring.length; index = successors[index]) pruned.push(ring[index]);
  return pruned;
}

/** Removes the narrow notches that a vein, a line or a label leaves where it meets the edge. */
export const removeNotches = (contour: readonly Point[], maxWidth: number): Point[] =>
  pruneLoops(resampleAtUnitSteps(contour), maxWidth, ({ from, to, chord, isConcave }) =>
    isConcave ? to - from - MIN_NOTCH_RATIO * chord : 0,
  );

/** The angle swept around `centre` up to each point. An arc that encloses it sweeps over π. */
function accumulateAngles(ring: readonly Point[], centre: Point): number[] {
  const angles = [0];
  for (let index = 1; index < ring.length; index++) {
    const [a, b] = [subtract(ring[index - 1], centre), subtract(ring[index], centre)];
    angles.push(angles[index - 1] + Math.atan2(cross(a, b), dot(a, b)));
  }
  return angles;
}

/** Cuts the room around `centre` at doors into spaces too shallow for the watershed to split off. */
export function removeProtrusions(
  contour: readonly Point[],
  centre: Point,
  maxWidth: number,
): Point[] {
  const first = findMaxIndex(contour, (point) => -distanceBetween(point, centre));
  const ring = resampleAtUnitSteps([...contour.slice(first), ...contour.slice(0, first)]);
  const angles = accumulateAngles(ring, centre);
  const pruned = pruneLoops(ring, maxWidth, ({ from, to, chord, isConcave }) => {
    const depth = Math.ceil(chord);
    const isDoor =
      !isConcave &&
      to - from > 3 * depth &&
      angles[to] - angles[from] < Math.PI &&
      distanceBetween(ring[from + depth], ring[to - depth]) > MIN_PROTRUSION_WIDENING * chord;
    return isDoor ? to - from + CHORD_WEIGHT * (maxWidth - chord) : 0;
  });
  // A narrower neck beyond a door is cut first, so the door needs another pass.
  return pruned.length < ring.length ? removeProtrusions(pruned, centre, maxWidth) : pruned;
}
