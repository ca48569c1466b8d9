import type { Position } from './geometry.types';

/** Metres and square metres, or pixels for an image that has no scale. */
export interface LayerFigures {
  /** The spec's area. Zero until the layer is closed. */
  gross: number;
  /** The gross area less its cut-outs. */
  net: number;
  /** For an open layer, its length so far. */
  perimeter: number;
  /** Where the outline crosses or touches itself. */
  crossings: Position[];
}

export interface ProjectFigures {
  layers: ReadonlyMap<string, LayerFigures>;
  /** The net areas of the closed, visible area layers. */
  total: number;
  /** The ground really covered, where overlaps or crossings make it differ from the total. */
  covers: number | null;
}
