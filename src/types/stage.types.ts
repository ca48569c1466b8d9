import type { FC, ReactNode } from 'react';

import type { Box, Camera, Point, Size, Viewport } from './geometry.types';
import type { Signal, WritableSignal } from './signal.types';

/** One step of a pan or a pinch: the ground under `from` goes to `to`, and grows by `zoom`. */
export interface CameraMove {
  from: Point;
  to: Point;
  zoom: number;
}

/** The part of a `Viewport` that is plain numbers, and so can be shared with the UI thread. */
export interface Pose {
  origin: Point;
  camera: { scale: number };
  size: Size;
}

/** The range of a camera. Its centre stays within `bounds`, in plane units. */
export interface CameraLimits {
  bounds: Box;
  minScale: number;
  maxScale: number;
  /** Keeps the whole frame between `bounds.minY` and `bounds.maxY`, as MapLibre Native does. */
  fillsFrame: boolean;
}

/** A stage's camera. Its viewports place things on screen; measure with `getSurface` instead. */
export interface StageView {
  /** Applies from the next change of the camera. */
  limits: WritableSignal<CameraLimits>;
  /** Changes on every frame of a gesture. Subscribe to it, and never render from it. */
  live: Signal<Viewport>;
  /** The value of `live` at the end of the last gesture. Shapes are rendered for this one. */
  settled: Signal<Viewport>;
  /** The last value of `live` that the UI thread did not compute, and therefore has to adopt. */
  requested: Signal<Viewport>;
  /** Sets `live` from a pose that a gesture computed on the UI thread. */
  adoptPose(pose: Pose): void;
  move(move: CameraMove): void;
  settle(): void;
  jumpTo(camera: Camera): void;
  resize(size: Size): void;
}

/** A backdrop fills its frame with the ground. The loupe holds a second one. */
export interface BackdropProps {
  /** What this frame shows. Subscribe to it: rendering on each change would be too slow. */
  live: Signal<Viewport>;
  /** The stage's own settled view, in the loupe too. */
  settled: Signal<Viewport>;
  inLoupe: boolean;
}

export interface UnderlayProps {
  /** What to draw for: the settled view, or in the loupe an area around the cursor. */
  viewport: Viewport;
  inLoupe: boolean;
}

/** What one pointer does on a stage, in screen points. */
export interface StageTouch {
  /** A drag pans the view instead, and only a tap reaches `release`. */
  pans?: boolean;
  /** Reports the pointer at its start for as long as the touch can still be a tap. */
  ignoresTapJitter?: boolean;
  /** Omits `move`, and so the loupe, for as long as the touch can still be a tap. */
  skipsTapPreview?: boolean;
  /**
   * Called at most once a frame. `skippedPoints` are the positions between the last call and
   * `point`. Returns the point for the loupe to show, if any.
   */
  move(point: Point, skippedPoints: readonly Point[]): Point | undefined;
  release(point: Point, skippedPoints: readonly Point[]): void;
  /** Discards the preview. `move` is called again if the pointer returns to the stage. */
  cancel(): void;
}

/** Returns null to let the pointer pan. */
export type PressHandler = (point: Point) => StageTouch | null;

/** What the UI thread reports to the JavaScript thread. */
export type StageEvent =
  | { type: 'press'; point: Point; touchId: number }
  | { type: 'move' | 'release'; point: Point }
  | { type: 'camera'; pose: Pose }
  | { type: 'cancel' | 'settle' };

/** What changes on every frame of a touch. The loupe shows it too. */
export interface StagePreview {
  /** SVG in the screen points of the settled view. It is mounted only while it has `bounds`. */
  drawing: ReactNode;
  bounds: Signal<Box | null>;
  /** Views over `drawing`. */
  Sprites?: FC<{ inLoupe: boolean }>;
}
