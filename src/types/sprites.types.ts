import type { Point } from './geometry.types';

export type VertexRole = 'plain' | 'start' | 'selected';

export type SpriteContent =
  | { kind: 'segment'; index: number; color: string; isDashed: boolean }
  | { kind: 'length'; index: number }
  | { kind: 'vertex'; index: number; color: string; role: VertexRole }
  | { kind: 'snap' };

/** In screen points and degrees. */
export interface SpritePlacement extends Point {
  angle: number;
  /** A segment's extent along `angle`. Other sprites have 0. */
  length: number;
}

/** A part of a preview that is painted once, and then only transformed. */
export interface Sprite {
  /** Equal for sprites with equal `content`. */
  id: string;
  content: SpriteContent;
  /** Null while it is hidden. */
  placement: SpritePlacement | null;
}

export interface SpriteScene {
  /** In painting order. */
  sprites: Sprite[];
  /** The point at the loupe's centre. */
  cursor: Point;
}
