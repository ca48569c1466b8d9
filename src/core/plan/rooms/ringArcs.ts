import {
  add,
  cross,
  distanceBetween,
  dot,
  midpoint,
  multiply,
  subtract,
} from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { OutlineRing } from '@/types/outline.types';

import { findMaxBy } from '../collections';
import { findCircumcenter } from '../planeMath';

/** The edges of a ring from vertex `start` to vertex `end`, which approximate a circular arc. */
export interface RingArc {
  start: number;
  end: number;
  center: Point;
  /** In radians, signed. */
  sweep: number;
}

const MIN_ARC_EDGES = 4;
const RADIAL_TOLERANCE = 9;
const MAX_EDGE_SWEEP = (24 * Math.PI) / 180;
const MIN_SAGITTA = 50;
/** A quadratic Bézier curve is within 0.02% of a circular arc of this sweep. */
const MAX_CURVE_SWEEP = Math.PI / 6 + 0.01;

/** Starts `ring` at its sharpest corner, so that no arc wraps around the end of the array. */
export function rotateToCorner(ring: Point[]): Point[] {
  const start = findMaxBy(ring.keys(), (index) => {
    const before = subtract(ring[index], ring[(index || ring.length) - 1]);
    const after = subtract(ring[(index + 1) % ring.length], ring[index]);
    const isCorner =
      Math.abs(Math.atan2(cross(before, after), dot(before, after))) > MAX_EDGE_SWEEP;
    return isCorner ? Number.MAX_VALUE : dot(after, after);
  });
  return [...ring.slice(start), ...ring.slice(0, start)];
}

function fitArc(points: Point[]): Pick<RingArc, 'center' | 'sweep'> | null {
  const last = points.length - 1;
  const isNearlyClosed =
    distanceBetween(points[0], points[last]) < distanceBetween(points[0], points[last >> 1]);
  const third = isNearlyClosed ? Math.floor((2 * last) / 3) : last;
  const center = findCircumcenter(points[0], points[third >> 1], points[third]);
  const radius = distanceBetween(center, points[0]);
  let sweep = 0;
  for (let index = 1; index <= last; index++) {
    const [from, to] = [subtract(points[index - 1], center), subtract(points[index], center)];
    const step = Math.atan2(cross(from, to), dot(from, to));
    const isOnCircle = Math.abs(Math.hypot(to.x, to.y) - radius) <= RADIAL_TOLERANCE;
    if (!isOnCircle || Math.abs(step) > MAX_EDGE_SWEEP) return null;
    sweep += step;
  }
  return { center, sweep };
}

/** `ring` must come from `rotateToCorner`. */
export function findRingArcs(ring: Point[]): RingArc[] {
  const closed = [...ring, ring[0]];
  const arcs: RingArc[] = [];
  for (let start = 0; start + MIN_ARC_EDGES < closed.length; start++) {
    let longest: RingArc | undefined;
    for (let end = start + MIN_ARC_EDGES; end < closed.length; end++) {
      const fit = fitArc(closed.slice(start, end + 1));
      if (!fit) break;
      longest = { start, end, ...fit };
    }
    if (!longest) continue;
    const radius = distanceBetween(longest.center, ring[start]);
    const chords = closed
      .slice(start, longest.end)
      .map((point, index) => distanceBetween(point, closed[start + index + 1]));
    // A circle also passes through both ends of one long wall and the short edges beside them.
    const isEven = Math.max(...chords) < 0.4 * radius * Math.abs(longest.sweep);
    if (!isEven || radius * (1 - Math.cos(longest.sweep / 2)) < MIN_SAGITTA) continue;
    arcs.push(longest);
    start = longest.end - 1;
  }
  return arcs;
}

function rotateAround(center: Point, point: Point, angle: number): Point {
  const { x, y } = subtract(point, center);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return add(center, { x: x * cosine - y * sine, y: x * sine + y * cosine });
}

/** Replaces each run of short edges along a circle by quadratic Bézier curves. */
export function fitCurves(polygon: Point[]): Required<OutlineRing> {
  const ring = rotateToCorner(polygon);
  const arcs = findRingArcs(ring);
  const outline: Required<OutlineRing> = { corners: [], controls: [] };
  ring.forEach((corner, index) => {
    const arc = arcs.find(({ start, end }) => index >= start && index < end);
    if (!arc) {
      outline.corners.push(corner);
      outline.controls.push(null);
    } else if (index === arc.start) {
      const count = Math.ceil(Math.abs(arc.sweep) / MAX_CURVE_SWEEP);
      const getPoint = (step: number): Point =>
        rotateAround(arc.center, corner, (arc.sweep * step) / count);
      for (let step = 0; step < count; step++) {
        outline.corners.push(getPoint(step));
        outline.controls.push(
          subtract(multiply(getPoint(step + 0.5), 2), midpoint(getPoint(step), getPoint(step + 1))),
        );
      }
    }
  });
  return outline;
}
