import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';

/** Relative. It exceeds the solver's tolerance, so no solvable shape is rejected. */
const MIN_EXCESS = 1e-5;

type LengthsByVertex = ReadonlyMap<number, Measurement[]>;

function hasShorterPath(
  lengths: LengthsByVertex,
  { indices: [start, end], value }: Measurement,
): boolean {
  const maxDistance = value * (1 - MIN_EXCESS);
  const distances = new Map([[start, 0]]);
  const queue = [{ vertex: start, distance: 0 }];
  for (let index = 0; index < queue.length; index++) {
    const current = queue[index];
    for (const length of lengths.get(current.vertex) ?? []) {
      const vertex = length.indices[length.indices[0] === current.vertex ? 1 : 0];
      const distance = current.distance + length.value;
      if (distance >= (distances.get(vertex) ?? maxDistance)) continue;
      if (vertex === end) return true;
      distances.set(vertex, distance);
      queue.push({ vertex, distance });
    }
  }
  return false;
}

/**
 * True if a straight typed length exceeds a path of other typed lengths between its ends. No shape
 * satisfies such measurements, and the solver is slowest when it fails.
 */
export function hasOverlongLength(layer: Layer, measurements: readonly Measurement[]): boolean {
  const lengths = measurements.filter(({ kind }) => kind !== 'angle');
  const lengthsByVertex = new Map<number, Measurement[]>();
  for (const length of lengths) {
    for (const vertex of length.indices) {
      lengthsByVertex.set(vertex, [...(lengthsByVertex.get(vertex) ?? []), length]);
    }
  }
  return lengths
    .filter(({ kind, indices }) => kind === 'diagonal' || !layer.segments[indices[0]].control)
    .some((length) => hasShorterPath(lengthsByVertex, length));
}
