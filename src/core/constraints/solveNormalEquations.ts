import { dot } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';

import type { Gradient } from './gradients';

/** Keeps the equations solvable when measurements are redundant. */
const DAMPING = 1e-10;

/** Returns the upper triangle of J·Jᵀ. Only measurements that share a vertex give an entry. */
function buildNormalMatrix(gradients: Gradient[]): Float64Array[] {
  const matrix = gradients.map(() => new Float64Array(gradients.length));
  const termsByVertex = new Map<number, { row: number; derivative: Point }[]>();
  gradients.forEach((gradient, column) => {
    for (const { index, derivative } of gradient) {
      const terms = termsByVertex.get(index) ?? [];
      terms.push({ row: column, derivative });
      termsByVertex.set(index, terms);
      for (const term of terms) matrix[term.row][column] += dot(term.derivative, derivative);
    }
    matrix[column][column] *= 1 + DAMPING;
  });
  return matrix;
}

/**
 * Solves J·Jᵀ·x = `residuals`, where the rows of J are `gradients`. Returns null if it is singular.
 * The elimination skips zeros, which a dense matrix library does not, and phones have no JIT.
 */
export function solveNormalEquations(gradients: Gradient[], residuals: number[]): number[] | null {
  const size = gradients.length;
  const matrix = buildNormalMatrix(gradients);
  const solution = residuals.slice();
  for (let pivot = 0; pivot < size; pivot++) {
    const pivotRow = matrix[pivot];
    if (!(pivotRow[pivot] > 0)) return null;
    for (let rowIndex = pivot + 1; rowIndex < size; rowIndex++) {
      if (pivotRow[rowIndex] === 0) continue;
      const row = matrix[rowIndex];
      const factor = pivotRow[rowIndex] / pivotRow[pivot];
      for (let column = rowIndex; column < size; column++) row[column] -= factor * pivotRow[column];
      solution[rowIndex] -= factor * solution[pivot];
    }
  }
  for (let rowIndex = size - 1; rowIndex >= 0; rowIndex--) {
    const row = matrix[rowIndex];
    for (let column = rowIndex + 1; column < size; column++) {
      solution[rowIndex] -= row[column] * solution[column];
    }
    solution[rowIndex] /= row[rowIndex];
  }
  return solution;
}
