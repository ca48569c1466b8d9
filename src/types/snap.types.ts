import type { Layer } from './drawing.types';
import type { Point, Position, Size, Viewport } from './geometry.types';

/** `point` and both radii are in screen points. */
export interface SnapQuery {
  point: Point;
  viewport: Viewport;
  vertexRadius: number;
  edgeRadius: number;
  /** The visible layers, without the one being edited. The same array for a whole touch. */
  layers: readonly Layer[];
  /** The positions that the point will be joined to. */
  neighbours: readonly Position[];
}

export interface SnapTarget {
  position: Position;
  /** Identifies the vertex or the line. A new value gives a haptic tick. */
  snappedTo: string;
  /** The straight piece that `position` lies on. A vertex target has none. */
  edge?: [Position, Position];
}

/** Returns the best target within the query's radii. It runs on every move of a touch. */
export type SnapSource = (query: SnapQuery) => SnapTarget | null;

/** A greyscale copy of a picture: one byte a pixel, row by row. */
export interface LuminanceLevel extends Size {
  data: Uint8Array;
  /** Picture pixels per pixel of this level. */
  pixelSize: number;
}
