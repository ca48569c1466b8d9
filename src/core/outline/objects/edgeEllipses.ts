// Fits ellipses to edges. Where round objects overlap or lie on another object, no threshold
// separates them, but each still has an edge most of the way round.
import type { Point } from '@/types/geometry.types';

import { getQuantile } from '../quantile';
import type { Field } from './field';

const SAMPLE_COUNT = 32;
const COSINES = Float64Array.from({ length: SAMPLE_COUNT }, (_, sample) =>
  Math.cos((2 * Math.PI * sample) / SAMPLE_COUNT),
);
const SINES = COSINES.map((_, sample) => Math.sin((2 * Math.PI * sample) / SAMPLE_COUNT));
/** Half of the distance over which an edge's step is measured: in radii, within limits in cells. */
const STEP_SPAN = { radii: 0.12, min: 1, max: 1.4 };
/** A sample has an edge if its step reaches this share of the upper quartile. */
const MIN_STEP_SHARE = 0.1;
/** In radii. The climb halves its stride from the first to the last. */
const STRIDES = [0.16, 0.08, 0.04];
const PARAMETERS = ['x', 'y', 'radiusA', 'radiusB', 'angle'] as const;

/** In the coordinates of a field, in which a cell's centre has its column and row. */
export interface EdgeEllipse extends Point {
  radiusA: number;
  radiusB: number;
  angle: number;
  /** The mean square root of the steps across its edge. */
  score: number;
}

export const getMinorRadius = ({ radiusA, radiusB }: EdgeEllipse): number =>
  Math.min(radiusA, radiusB);

export const getStepSpan = (radius: number): number =>
  Math.max(STEP_SPAN.min, Math.min(STEP_SPAN.max, STEP_SPAN.radii * radius));

/** Bilinear interpolation, clamped to the field. */
export function sampleField({ cells, width, height }: Field, x: number, y: number): number {
  const u = Math.max(0, Math.min(width - 1.001, x));
  const v = Math.max(0, Math.min(height - 1.001, y));
  const index = (v | 0) * width + (u | 0);
  const weight = u - (u | 0);
  const above = cells[index] + (cells[index + 1] - cells[index]) * weight;
  const below = cells[index + width] + (cells[index + width + 1] - cells[index + width]) * weight;
  return above + (below - above) * (v - (v | 0));
}

/** Writes the fall of `field` across the ellipse's edge, at each sample, to `steps`. */
function measureSteps(field: Field, ellipse: EdgeEllipse, steps: Float64Array): Float64Array {
  const span = getStepSpan(getMinorRadius(ellipse));
  const cos = Math.cos(ellipse.angle);
  const sin = Math.sin(ellipse.angle);
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const u = ellipse.radiusA * COSINES[sample];
    const v = ellipse.radiusB * SINES[sample];
    const x = ellipse.x + u * cos - v * sin;
    const y = ellipse.y + u * sin + v * cos;
    const dx = span * (COSINES[sample] * cos - SINES[sample] * sin);
    const dy = span * (COSINES[sample] * sin + SINES[sample] * cos);
    steps[sample] = sampleField(field, x - dx, y - dy) - sampleField(field, x + dx, y + dy);
  }
  return steps;
}

/** The root makes an edge all the way round worth more than a stronger one on a part. */
export function scoreSteps(steps: Float64Array): number {
  let sum = 0;
  for (let sample = 0; sample < steps.length; sample++) {
    const step = steps[sample];
    sum += step > 0 ? Math.sqrt(step) : -Math.sqrt(-step);
  }
  return sum / steps.length;
}

const stepBuffer = new Float64Array(SAMPLE_COUNT);

export function createEllipse(
  field: Field,
  { x, y }: Point,
  radiusA: number,
  radiusB: number,
  angle: number,
): EdgeEllipse {
  const ellipse = { x, y, radiusA, radiusB, angle, score: NaN };
  ellipse.score = scoreSteps(measureSteps(field, ellipse, stepBuffer));
  return ellipse;
}

/** The share of the ellipse's perimeter that has an edge. */
export function measureSupport(field: Field, ellipse: EdgeEllipse): number {
  const steps = measureSteps(field, ellipse, stepBuffer);
  const minStep = MIN_STEP_SHARE * Math.abs(getQuantile(steps, 0.75));
  return steps.filter((step) => step > minStep).length / SAMPLE_COUNT;
}

/** Coordinate ascent from `initial` to the best ellipse nearby that `isAllowed`. */
export function refineEllipse(
  field: Field,
  initial: EdgeEllipse,
  isAllowed: (ellipse: EdgeEllipse) => boolean,
): EdgeEllipse {
  const best = { ...initial };
  function tryMove(parameter: (typeof PARAMETERS)[number], change: number): boolean {
    best[parameter] += change;
    const score = isAllowed(best) ? scoreSteps(measureSteps(field, best, stepBuffer)) : -Infinity;
    const isBetter = score > best.score;
    if (isBetter) best.score = score;
    else best[parameter] -= change;
    return isBetter;
  }

  for (const stride of STRIDES) {
    for (let hasMoved = true; hasMoved;) {
      hasMoved = false;
      for (const parameter of PARAMETERS) {
        const change = stride * (parameter === 'angle' ? 1.5 : getMinorRadius(best));
        if (tryMove(parameter, change) || tryMove(parameter, -change)) hasMoved = true;
      }
    }
  }
  return best;
}

/** The distance of (x, y) from the ellipse's centre, scaled to be 1 on its edge. */
export function getRelativeDistance(ellipse: EdgeEllipse, x: number, y: number): number {
  const cos = Math.cos(ellipse.angle);
  const sin = Math.sin(ellipse.angle);
  const u = ((x - ellipse.x) * cos + (y - ellipse.y) * sin) / ellipse.radiusA;
  const v = ((y - ellipse.y) * cos - (x - ellipse.x) * sin) / ellipse.radiusB;
  return Math.sqrt(u * u + v * v);
}

/** Points along the ellipse, clockwise. */
export function sampleEllipse({ x, y, radiusA, radiusB, angle }: EdgeEllipse): Point[] {
  return Array.from(COSINES, (cosine, sample) => {
    const [u, v] = [radiusA * cosine, radiusB * SINES[sample]];
    return {
      x: x + u * Math.cos(angle) - v * Math.sin(angle),
      y: y + u * Math.sin(angle) + v * Math.cos(angle),
    };
  });
}
