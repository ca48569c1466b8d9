import { containsBox } from '@/core/geometry/boxes';
import { createViewport, visibleBox } from '@/core/surfaces/viewport';
import type { Viewport } from '@/types/geometry.types';

/** Returns `viewport` with `margin` screen points added on each side. */
export const expandViewport = ({ surface, camera, size }: Viewport, margin: number): Viewport =>
  createViewport(surface, camera, {
    width: size.width + 2 * margin,
    height: size.height + 2 * margin,
  });

/** True if `outer` has the scale of `inner` and shows everything that `inner` shows. */
export const containsViewport = (outer: Viewport, inner: Viewport): boolean =>
  outer.camera.scale === inner.camera.scale && containsBox(visibleBox(outer), visibleBox(inner));
