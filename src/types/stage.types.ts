import type { Camera, Point, Size, Viewport } from './geometry.types';
import type { Signal } from './signal.types';

/** One step of a pan or a pinch: the ground under `from` goes to `to`, and grows by `zoom`. */
export interface CameraMove {
  from: Point;
  to: Point;
  zoom: number;
}

/** A stage's camera. Its viewports place things on screen; measure with `getSurface` instead. */
export interface StageView {
  /** Follows the fingers on every frame. */
  live: Signal<Viewport>;
  /** Catches up with `live` now and then during a gesture, and at its end. */
  settled: Signal<Viewport>;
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

/** What one finger does on a stage, in screen points. */
export interface StageTouch {
  /** A drag pans the view instead, and only a tap reaches `release`. */
  pans?: boolean;
  /** Returns the point for the loupe to show, if any. */
  move(point: Point): Point | undefined;
  release(point: Point): void;
  /** A second finger came down, or the system took the touch. */
  cancel(): void;
}
