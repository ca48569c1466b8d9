import type { Box, Point } from './geometry.types';

/** A simple closed ring in the sheet's picture pixels, in either direction. */
export interface OutlineRing {
  corners: Point[];
  /** `controls[i]` is the quadratic Bézier control point of the segment from `corners[i]`. */
  controls?: (Point | null)[];
}

export interface FoundOutline extends OutlineRing {
  /** Each becomes a cut-out of the outline's layer. */
  holes?: OutlineRing[];
  /** The layer's name, such as a room's printed one. */
  name?: string;
  /** The area that the drawing states, in m². */
  printedArea?: number;
  /** Shown dashed, and made a layer only if the user confirms it. */
  isUnsure?: boolean;
  /** The object continues beyond the picture. */
  isCutByBorder?: boolean;
}

/** `border` is an object that is enclosed only by the picture's border. */
export type OutlineFailure = 'leak' | 'tiny' | 'outside' | 'border';

export type OutlineResult =
  { ok: true; outline: FoundOutline } | { ok: false; failure: OutlineFailure };

/**
 * Null leaves the query to the next method. So does `overLimit`, for a page of so many lines that an
 * outline from its pixels must be confirmed.
 */
export type OutlineAttempt = OutlineResult | 'overLimit' | null;

export interface OutlineSettings {
  /** From 0, where only bold edges stop the outline, to 100, where faint ones do. */
  sensitivity: number;
  findsHoles: boolean;
  /** Lets the picture's border close a region. */
  isBorderEdge: boolean;
}

export interface OutlineQuery extends OutlineSettings {
  seed: Point;
  /** A `piece` is the smallest enclosed region at `seed`, to add to or remove from an outline. */
  extent: 'whole' | 'piece';
}

export interface RoomsQuery extends OutlineSettings {
  /** The part of the picture that is in view. */
  box: Box;
}

export interface SimilarQuery extends OutlineSettings {
  /** The object to match, which may be on another sheet's picture. */
  example: { localUri: string; corners: Point[] };
}
