import type { Dimension } from '@/types/constraints.types';
import type { Point } from '@/types/geometry.types';

import { computeGradient, getSquaredNorm, type Gradient } from './gradients';

/** A smaller independent share of a gradient is rounding error. */
const MIN_INDEPENDENCE = 1e-9;

/** The span of some dimensions' gradients: the deformations that measuring them rules out. */
export interface RowSpace {
  getRank(): number;
  /** Returns 0 if the added dimensions determine `dimension`, and 1 if they say nothing of it. */
  getIndependence(dimension: Dimension): number;
  addDimension(dimension: Dimension): void;
}

function projectGradient(gradient: Gradient, row: Float64Array): number {
  let sum = 0;
  for (const { index, derivative } of gradient) {
    sum += derivative.x * row[2 * index] + derivative.y * row[2 * index + 1];
  }
  return sum;
}

export function createRowSpace(points: Point[], dimensions: Dimension[]): RowSpace {
  // Orthonormal, by the Gram-Schmidt process.
  const basis: Float64Array[] = [];

  function getIndependence(dimension: Dimension): number {
    const gradient = computeGradient(points, dimension);
    const spanned = basis.reduce((sum, row) => sum + projectGradient(gradient, row) ** 2, 0);
    const independence = 1 - spanned / getSquaredNorm(gradient);
    return independence > MIN_INDEPENDENCE ? independence : 0;
  }

  function addDimension(dimension: Dimension): void {
    if (getIndependence(dimension) === 0) return;
    const gradient = computeGradient(points, dimension);
    const remainder = new Float64Array(2 * points.length);
    for (const { index, derivative } of gradient) {
      remainder.set([derivative.x, derivative.y], 2 * index);
    }
    for (const row of basis) {
      const weight = projectGradient(gradient, row);
      if (weight === 0) continue;
      for (let column = 0; column < row.length; column++) remainder[column] -= weight * row[column];
    }
    const norm = Math.sqrt(remainder.reduce((sum, value) => sum + value * value, 0));
    basis.push(remainder.map((value) => value / norm));
  }

  dimensions.forEach(addDimension);
  return { getRank: () => basis.length, getIndependence, addDimension };
}
