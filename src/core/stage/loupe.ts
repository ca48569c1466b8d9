import { createViewport } from '@/core/surfaces/viewport';
import type { Point, Size, Viewport } from '@/types/geometry.types';
import type { SpritePlacement } from '@/types/sprites.types';

export const LOUPE = { power: 3, side: 128 } as const;
export const LOUPE_SIZE: Size = { width: LOUPE.side, height: LOUPE.side };

/** The loupe's minimum distances, in screen points. `top` clears the hint and its readout. */
const MARGIN = { pointer: 44, side: 4, top: 40 } as const;

export const createLoupeViewport = (stage: Viewport, cursor: Point): Viewport =>
  createViewport(
    stage.surface,
    { center: stage.toWorld(cursor), scale: stage.camera.scale * LOUPE.power },
    LOUPE_SIZE,
  );

/** Maps `placement` from the stage into a loupe that shows `cursor`. Null if it is out of view. */
export function magnifyPlacement(
  placement: SpritePlacement,
  cursor: Point,
): SpritePlacement | null {
  const { power, side } = LOUPE;
  const [x, y] = [(placement.x - cursor.x) * power, (placement.y - cursor.y) * power];
  if (Math.hypot(x, y) > side) return null;
  const length = placement.length * power;
  return { x: x + side / 2, y: y + side / 2, angle: placement.angle, length };
}

/** Returns the loupe's top left corner: above `pointer` or, near the top of `stage`, beside it. */
export function getLoupePosition(pointer: Point, stage: Size): Point {
  'worklet';
  const offset = MARGIN.pointer + LOUPE.side;
  const topIfAbove = Math.min(pointer.y, stage.height) - offset;
  const leftIfBeside = pointer.x + (pointer.x > stage.width / 2 ? -offset : MARGIN.pointer);
  const left = topIfAbove >= MARGIN.top ? pointer.x - LOUPE.side / 2 : leftIfBeside;
  return {
    x: Math.max(MARGIN.side, Math.min(stage.width - LOUPE.side - MARGIN.side, left)),
    y: Math.max(MARGIN.top, topIfAbove),
  };
}
