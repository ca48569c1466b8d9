/** What a typed split asks for. An area is in square metres, and a fraction is between 0 and 1. */
export type SplitTarget =
  | { kind: 'area'; area: number }
  | { kind: 'fraction'; fraction: number }
  | { kind: 'count'; count: number };

/** The side of the shape, on screen, from which typed parts are measured. */
export type SplitSide = 'left' | 'top' | 'right' | 'bottom';

/** A split of the focused layer that is being set up. Its drawn line is the focus's `anchors`. */
export interface PendingSplit {
  text: string;
  /** Null unless `text` is valid. The drawn line then gives only the direction. */
  target: SplitTarget | null;
  /** Applies while no line is drawn. */
  side: SplitSide;
}
