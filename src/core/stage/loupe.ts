import { createViewport } from '@/core/surfaces/viewport';
import type { Point, Size, Viewport } from '@/types/geometry.types';

export const LOUPE = { power: 3, side: 128, fingerRoom: 44, edgeRoom: 4 } as const;
export const LOUPE_SIZE: Size = { width: LOUPE.side, height: LOUPE.side };

export const loupeViewport = (stage: Viewport, cursor: Point): Viewport =>
  createViewport(
    stage.surface,
    { center: stage.toWorld(cursor), scale: stage.camera.scale * LOUPE.power },
    LOUPE_SIZE,
  );

/** The loupe's top left corner: above the finger or, near the top, beside it. */
export function loupeCorner({ x, y }: Point, stage: Size): Point {
  const { side, fingerRoom, edgeRoom } = LOUPE;
  const above = Math.min(y, stage.height) - fingerRoom - side;
  const beside = x > stage.width / 2 ? x - fingerRoom - side : x + fingerRoom;
  const left = above >= edgeRoom ? x - side / 2 : beside;
  return {
    x: Math.max(edgeRoom, Math.min(stage.width - side - edgeRoom, left)),
    y: Math.max(edgeRoom, above),
  };
}
