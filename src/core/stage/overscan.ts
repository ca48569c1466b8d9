import { createViewport, visibleBox } from '@/core/surfaces/viewport';
import type { Viewport } from '@/types/geometry.types';

/** Returns `viewport` with `margin` screen points added on each side. */
export const expandViewport = ({ surface, camera, size }: Viewport, margin: number): Viewport =>
  createViewport(surface, camera, {
    width: size.width + 2 * margin,
    height: size.height + 2 * margin,
  });

/** True if `outer` has the scale of `inner` and shows everything that `inner` shows. */
export function containsViewport(outer: Viewport, inner: Viewport): boolean {
  const outerBox = visibleBox(outer);
  const innerBox = visibleBox(inner);
  return (
    outer.camera.scale === inner.camera.scale &&
    outerBox.minX <= innerBox.minX &&
    outerBox.minY <= innerBox.minY &&
    outerBox.maxX >= innerBox.maxX &&
    outerBox.maxY >= innerBox.maxY
  );
}
