// Traces nearly elliptical contours along edges. Where round objects overlap or lie on another
// object, no threshold separates them, but each still has an edge most of the way round.
import type { Point } from '@/types/geometry.types';

import { fitRingEllipse, getEllipseArea, getMinorRadius } from './ellipses';
import type { Field } from './field';
import type { Ellipse } from './moments';
import { clampToField, sampleField } from './sampleField';

const RAY_COUNT = 32;
const COSINES = Float64Array.from({ length: RAY_COUNT }, (_, ray) =>
  Math.cos((2 * Math.PI * ray) / RAY_COUNT),
);
const SINES = COSINES.map((_, ray) => Math.sin((2 * Math.PI * ray) / RAY_COUNT));
/** The positions along a ray, as multiples of the ellipse's radius. */
const POSITION_COUNT = 17;
const POSITION_RATIO = 1.075;
const MIDDLE_POSITION = (POSITION_COUNT - 1) / 2;
const getRadius = (position: number): number => POSITION_RATIO ** (position - MIDDLE_POSITION);
const RADII = Float64Array.from({ length: POSITION_COUNT }, (_, position) => getRadius(position));
/** Each position lies between two samples. */
const SAMPLE_RADII = Float64Array.from({ length: POSITION_COUNT + 1 }, (_, sample) =>
  getRadius(sample - 0.5),
);
/** Per squared position, between neighbouring rays and from the ellipse, in mean edge strengths. */
const COSTS = { jump: 0.03, deviation: 0.004 };
const MAX_JUMP = 2;
/** The path runs this far beyond each end of one turn, so that the turn's ends meet. */
const OVERLAP_RAY_COUNT = 6;
const PATH_LENGTH = RAY_COUNT + 2 * OVERLAP_RAY_COUNT;
/** The share of a contour that needs an edge, and that edge's least strength relative to the mean. */
const SUPPORT = { minShare: 0.6, minStrength: 0.4 };
const PASS_COUNT = 3;
const MIN_AREA_CELLS = 10;
const MAX_ASPECT_RATIO = 5.5;
/** Contours whose centres and areas differ by about this share are duplicates. */
const DUPLICATE_TOLERANCE = 0.25;

const strengths = new Float64Array(RAY_COUNT * POSITION_COUNT);
const totals = new Float64Array((PATH_LENGTH + 1) * POSITION_COUNT);
const finalTotals = totals.subarray(-POSITION_COUNT);
const predecessors = new Uint8Array(PATH_LENGTH * POSITION_COUNT);

/** From the centre of an ellipse to its edge. `depth` is its length along the edge's normal. */
interface Ray extends Point {
  depth: number;
}

function listRays({ xx, xy, yy }: Ellipse): Ray[] {
  // The Cholesky factor, which maps the unit circle to the ellipse.
  const scaleX = 2 * Math.sqrt(xx);
  const shear = (4 * xy) / scaleX;
  const scaleY = Math.sqrt(4 * yy - shear * shear);
  const rays: Ray[] = [];
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const normalX = scaleY * COSINES[ray] - shear * SINES[ray];
    const normalY = scaleX * SINES[ray];
    rays.push({
      x: scaleX * COSINES[ray],
      y: shear * COSINES[ray] + scaleY * SINES[ray],
      depth: (scaleX * scaleY) / Math.sqrt(normalX * normalX + normalY * normalY),
    });
  }
  return rays;
}

/**
 * Fills `strengths` with the root of the outward fall, which makes an edge all the way round worth
 * more than a stronger one on a part. Returns the mean of the rays' maxima.
 */
function measureStrengths(field: Field, centre: Point, rays: Ray[]): number {
  let sum = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const { x, y, depth } = rays[ray];
    let inner = sampleField(field, centre.x + x * SAMPLE_RADII[0], centre.y + y * SAMPLE_RADII[0]);
    let max = 0;
    for (let position = 0; position < POSITION_COUNT; position++) {
      const radius = SAMPLE_RADII[position + 1];
      const outer = sampleField(field, centre.x + x * radius, centre.y + y * radius);
      const slope = (inner - outer) / (depth * (radius - SAMPLE_RADII[position]));
      const strength = slope > 0 ? Math.sqrt(slope) : -Math.sqrt(-slope);
      strengths[ray * POSITION_COUNT + position] = strength;
      if (strength > max) max = strength;
      inner = outer;
    }
    sum += max;
  }
  return sum / RAY_COUNT;
}

/** Viterbi's algorithm over `strengths`: the position at each step of the strongest smooth path. */
function findBestPath(meanStrength: number): Uint8Array {
  const jumpCost = COSTS.jump * meanStrength;
  const deviationCost = COSTS.deviation * meanStrength;
  for (let step = 0; step < PATH_LENGTH; step++) {
    const row = step * POSITION_COUNT;
    const strengthRow = (step % RAY_COUNT) * POSITION_COUNT;
    for (let position = 0; position < POSITION_COUNT; position++) {
      const last = Math.min(POSITION_COUNT - 1, position + MAX_JUMP);
      let best = -Infinity;
      for (let from = Math.max(0, position - MAX_JUMP); from <= last; from++) {
        const total = totals[row + from] - jumpCost * (from - position) * (from - position);
        if (total <= best) continue;
        best = total;
        predecessors[row + position] = from;
      }
      const deviation = position - MIDDLE_POSITION;
      totals[row + POSITION_COUNT + position] =
        best + strengths[strengthRow + position] - deviationCost * deviation * deviation;
    }
  }
  const path = new Uint8Array(PATH_LENGTH);
  for (let position = 1; position < POSITION_COUNT; position++) {
    if (finalTotals[position] > finalTotals[path[PATH_LENGTH - 1]])
      path[PATH_LENGTH - 1] = position;
  }
  for (let step = PATH_LENGTH - 1; step > 0; step--) {
    path[step - 1] = predecessors[step * POSITION_COUNT + path[step]];
  }
  return path;
}

/** The share of the steps of `path` that lie on an edge. */
function measureSupport(path: Uint8Array, meanStrength: number): number {
  let edgeCount = 0;
  for (let step = 0; step < PATH_LENGTH; step++) {
    const strength = strengths[(step % RAY_COUNT) * POSITION_COUNT + path[step]];
    if (strength > SUPPORT.minStrength * meanStrength) edgeCount++;
  }
  return edgeCount / PATH_LENGTH;
}

/** Null if much of the best contour near `ellipse` has no edge. */
function traceAround(field: Field, ellipse: Ellipse): Point[] | null {
  const rays = listRays(ellipse);
  const meanStrength = measureStrengths(field, ellipse, rays);
  const path = findBestPath(meanStrength);
  if (measureSupport(path, meanStrength) < SUPPORT.minShare) return null;
  return rays.map((_, index) => {
    const step = index + OVERLAP_RAY_COUNT;
    const radius = (RADII[path[step - 1]] + 2 * RADII[path[step]] + RADII[path[step + 1]]) / 4;
    const { x, y } = rays[step % RAY_COUNT];
    return clampToField(field, { x: ellipse.x + radius * x, y: ellipse.y + radius * y });
  });
}

function isPlausible(ellipse: Ellipse): boolean {
  const area = getEllipseArea(ellipse);
  return (
    area >= MIN_AREA_CELLS && area <= MAX_ASPECT_RATIO * Math.PI * getMinorRadius(ellipse) ** 2
  );
}

function getDuplicateKey(ellipse: Ellipse): string {
  const sizeBin = Math.round(Math.log(getEllipseArea(ellipse)) / DUPLICATE_TOLERANCE);
  const spacing = DUPLICATE_TOLERANCE * Math.exp((sizeBin * DUPLICATE_TOLERANCE) / 2);
  return `${sizeBin} ${Math.round(ellipse.x / spacing)} ${Math.round(ellipse.y / spacing)}`;
}

/**
 * Clockwise contours in `field`, near `seeds`. Each pass starts from the ellipses of the previous
 * one's contours. Those of the first pass still resemble their seeds, and are not returned.
 */
export function traceEdgeContours(field: Field, seeds: Ellipse[]): Point[][] {
  const contours = new Map<string, Point[]>();
  const visitedKeys = new Set<string>();
  for (let ellipse of seeds) {
    for (let pass = 0; pass < PASS_COUNT; pass++) {
      const contour = traceAround(field, ellipse);
      if (!contour) break;
      ellipse = fitRingEllipse(contour);
      if (!isPlausible(ellipse)) break;
      const key = getDuplicateKey(ellipse);
      if (pass > 0) contours.set(key, contour);
      if (visitedKeys.has(key)) break;
      visitedKeys.add(key);
    }
  }
  return [...contours.values()];
}
