import { directionTo, quarterTurn } from '@/core/editing/shapes/directions';
import { add, dot, multiply, subtract } from '@/core/geometry/vectors';
import type { Dimension } from '@/types/constraints.types';
import type { Point } from '@/types/geometry.types';

/** A sparse row of the Jacobian: a dimension's derivative by each vertex that it involves. */
export type Gradient = { index: number; derivative: Point }[];

export function computeGradient(points: readonly Point[], { kind, indices }: Dimension): Gradient {
  const [first, second, third] = indices;
  if (kind !== 'angle') {
    const direction = directionTo(points[first], points[second]);
    return [
      { index: first, derivative: multiply(direction, -1) },
      { index: second, derivative: direction },
    ];
  }
  const previousArm = subtract(points[first], points[second]);
  const nextArm = subtract(points[third], points[second]);
  const byPrevious = multiply(quarterTurn(previousArm), 1 / dot(previousArm, previousArm));
  const byNext = multiply(quarterTurn(nextArm), -1 / dot(nextArm, nextArm));
  return [
    { index: first, derivative: byPrevious },
    { index: second, derivative: multiply(add(byPrevious, byNext), -1) },
    { index: third, derivative: byNext },
  ];
}

export const getSquaredNorm = (gradient: Gradient): number =>
  gradient.reduce((sum, { derivative }) => sum + dot(derivative, derivative), 0);
