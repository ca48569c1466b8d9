import type { CallOptions } from './bridge.types';
import type { Homography, Point, Size } from './geometry.types';
import type { FoundOutline, OutlineQuery, OutlineResult, SimilarQuery } from './outline.types';
import type { LuminanceLevel } from './snap.types';

/** Opaque RGBA pixels, row by row. The pixel (x, y) covers x to x + 1 and y to y + 1. */
export interface Raster extends Size {
  data: Uint8ClampedArray;
}

export interface Warp extends Size {
  /** The original's name in the file store. */
  localUri: string;
  fromOriginal: Homography;
}

export interface OutlineRequest extends OutlineQuery {
  localUri: string;
  /** The picture serves only this request, and must not displace the cached one. */
  isTemporary?: boolean;
}

export interface SimilarRequest extends SimilarQuery {
  localUri: string;
}

/** Filled by the even-odd rule, and stroked with round joins. */
export interface PathMark {
  kind: 'path';
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  dash?: number[];
  /** A path that the mark is confined to. */
  clip?: string;
}

export interface Words {
  text: string;
  color: string;
  bold?: boolean;
}

/** `y` is the baseline. Text that is wider than `maxWidth` is squeezed. */
export interface TextMark extends Words, Point {
  kind: 'text';
  size: number;
  align?: 'left' | 'center' | 'right';
  /** Clockwise about (`x`, `y`), in radians. */
  angle?: number;
  maxWidth?: number;
}

export type Mark = PathMark | TextMark;

/** Marks over a picture on white. The picture is placed in the scene's pixels. */
export interface PaintScene extends Size {
  picture: (Point & Size & { localUri: string }) | null;
  marks: Mark[];
  /** Pixels per unit of `marks`. By default, 1. */
  markScale?: number;
  format: 'png' | 'jpeg';
}

export interface PaintedWords extends Size {
  /** Transparent around the letters. */
  png: Uint8Array;
  baseline: number;
}

/** All of it runs in a worker or a web view, off the interface's thread. */
export interface PixelServices {
  /** Decodes a picture ahead of the first `findOutline` on it. */
  prepareOutlines(localUri: string): Promise<void>;
  findOutline(request: OutlineRequest, options?: CallOptions): Promise<OutlineResult>;
  findSimilar(request: SimilarRequest, options?: CallOptions): Promise<FoundOutline[]>;
  /** The picture in greyscale, from fine to coarse. Snapping looks for walls in it. */
  readLuminanceLevels(localUri: string, options?: CallOptions): Promise<LuminanceLevel[]>;
  /** The straightened picture as a JPEG. */
  warpPicture(warp: Warp, options?: CallOptions): Promise<Uint8Array>;
  paintScene(scene: PaintScene, options?: CallOptions): Promise<Uint8Array>;
  paintWords(lines: Words[], size: number): Promise<PaintedWords[]>;
}
