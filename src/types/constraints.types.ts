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

/** A measurable part of a layer. */
export interface Dimension {
  kind: 'side' | Constraint['kind'];
  /** Vertex indices, ordered as `vertexIds`. A side's first index is also that of its segment. */
  indices: number[];
}

export interface Measurement extends Dimension {
  /** In the units of `Constraint.value`. */
  value: number;
}

export interface MeasurementPlan {
  /** The shape's remaining degrees of freedom. */
  missingCount: number;
  /** The next few dimensions to measure, the best first. */
  suggestions: Dimension[];
}
