import type { Point } from './geometry.types';

/** A typed value other than a side's length, which is its segment's `lockedLength`. */
export interface Constraint {
  kind: 'diagonal' | 'angle';
  /** A diagonal's two ends, or an angle's previous, own and next vertex. */
  vertexIds: string[];
  /** Metres, or radians from the next side clockwise to the previous one. */
  value: number;
}

/** The shape before values were typed. It decides between shapes that fit the same values. */
export interface LayerSketch {
  /** One for each vertex, in metres from the first. */
  points: Point[];
  /** The sum of the layer's chords in metres after the last typed value. It detects later edits. */
  checksum: number;
}
