import type { CallOptions } from './bridge.types';
import type { Box, Size } from './geometry.types';
import type { FoundOutline, OutlineAttempt, OutlineQuery, RoomsQuery } from './outline.types';

/** The graphics state that a set of segments shares. */
export interface Pen {
  /** The segments are the edges of filled areas, with the interior on their positive side. */
  isFill: boolean;
  /** In picture pixels. 0 for a fill or a hairline. */
  width: number;
  /** `#rrggbb`, or `pattern`. */
  color: string;
  opacity: number;
  isDashed: boolean;
  /** The id of the optional content group, or the empty string. */
  layerId: string;
}

/** Line segments in drawing order and in picture pixels. */
export interface PlanSegments {
  /** `x1, y1, x2, y2` of each segment. */
  coordinates: Float32Array;
  /** Each segment's index in the page's `pens`. */
  penIndices: Uint32Array;
}

/** The paths of a PDF page. Its own segments continue under small masks, such as a tag's. */
export interface PlanGeometry extends PlanSegments {
  size: Size;
  /** The segments without any part that a later fill hides. */
  visible: PlanSegments;
  pens: Pen[];
  /** The bounds of the page's large raster images. */
  imageBoxes: Box[];
}

export interface PlanScale {
  millimetresPerPixel: number;
  /** The sheet has no scale yet. */
  isAssumed: boolean;
}

/** `uri` is the PDF's name in the file store. */
export interface PlanPage {
  uri: string;
  page: number;
  scale: PlanScale;
}

/** Line segments in picture pixels with their R-tree, as bytes that can cross between threads. */
export interface PackedSegments {
  values: Uint8Array;
  tree: Uint8Array;
}

export interface PlanIndex {
  segments: PackedSegments | null;
  /** The page has too many segments for this index. */
  isOverLimit: boolean;
}

/** Reads the paths of a PDF page. The last page's geometry is cached in memory, and never stored. */
export interface PlanServices {
  indexPlanLines(page: PlanPage, options?: CallOptions): Promise<PlanIndex>;
  indexPlanWalls(page: PlanPage, options?: CallOptions): Promise<PlanIndex>;
  /** Resolves to false if the page has no walls among its paths. */
  preparePlanRooms(page: PlanPage): Promise<boolean>;
  outlinePlanRoom(
    page: PlanPage,
    query: OutlineQuery,
    options?: CallOptions,
  ): Promise<OutlineAttempt>;
  outlinePlanRooms(
    page: PlanPage,
    query: RoomsQuery,
    options?: CallOptions,
  ): Promise<FoundOutline[]>;
}
