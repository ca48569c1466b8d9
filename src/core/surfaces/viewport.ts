import type { Box, Camera, Size, Surface, Viewport } from '@/types/geometry.types';

export function createViewport(surface: Surface, camera: Camera, size: Size): Viewport {
  const { scale } = camera;
  const center = surface.toPlane(camera.center);
  const origin = { x: center.x - size.width / 2 / scale, y: center.y - size.height / 2 / scale };
  return {
    surface,
    camera,
    size,
    origin,
    toScreen(position) {
      const { x, y } = surface.toPlane(position);
      return { x: (x - origin.x) * scale, y: (y - origin.y) * scale };
    },
    toWorld: ({ x, y }) => surface.fromPlane({ x: origin.x + x / scale, y: origin.y + y / scale }),
  };
}

/** The part of the plane that a viewport shows. */
export const visibleBox = ({ origin, size, camera }: Viewport): Box => ({
  minX: origin.x,
  minY: origin.y,
  maxX: origin.x + size.width / camera.scale,
  maxY: origin.y + size.height / camera.scale,
});

/** Converts `box` from plane units to screen points. */
export const toScreenBox = (box: Box, { origin, camera: { scale } }: Viewport): Box => ({
  minX: (box.minX - origin.x) * scale,
  minY: (box.minY - origin.y) * scale,
  maxX: (box.maxX - origin.x) * scale,
  maxY: (box.maxY - origin.y) * scale,
});
