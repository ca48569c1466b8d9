import { distanceBetween } from '@/core/geometry/vectors';
import { createSignal } from '@/core/signal';
import { mapSurfaceAround } from '@/core/surfaces/getSurface';
import { createImageSurface } from '@/core/surfaces/imageSurface';
import { createViewport } from '@/core/surfaces/viewport';
import type { Camera, Size, Viewport } from '@/types/geometry.types';
import type { StageView } from '@/types/stage.types';

import {
  cameraAfter,
  fitCameraToBox,
  MAP_LIMITS,
  pictureLimits,
  withinLimits,
  type CameraLimits,
} from './camera';

/** How far the view may move before the drawing, cut off or blurred by then, is made again. */
const STALE_SHIFT = 96;
const STALE_ZOOM = Math.log(1.5);

const NO_SIZE: Size = { width: 0, height: 0 };
const PICTURE_PLANE = createImageSurface(null);

function hasDrifted(settled: Viewport, live: Viewport): boolean {
  const { center, scale } = settled.camera;
  return (
    settled.surface !== live.surface ||
    Math.abs(Math.log(live.camera.scale / scale)) > STALE_ZOOM ||
    distanceBetween(settled.toScreen(center), live.toScreen(center)) > STALE_SHIFT
  );
}

function createStageView(limits: CameraLimits, opening: (size: Size) => Camera): StageView {
  const viewportOf = (camera: Camera, size: Size): Viewport => {
    const { center } = camera;
    const surface = 'lng' in center ? mapSurfaceAround(center.lng) : PICTURE_PLANE;
    return createViewport(surface, withinLimits(surface, camera, size, limits), size);
  };
  const live = createSignal(viewportOf(opening(NO_SIZE), NO_SIZE));
  const settled = createSignal(live.get());
  const settle = (): void => settled.set(live.get());
  let hasMoved = false;

  return {
    live,
    settled,
    settle,
    move(move) {
      hasMoved = true;
      live.set(viewportOf(cameraAfter(live.get(), move, limits), live.get().size));
      if (hasDrifted(settled.get(), live.get())) settle();
    },
    jumpTo(camera) {
      hasMoved = true;
      live.set(viewportOf(camera, live.get().size));
      settle();
    },
    resize(size) {
      const before = live.get();
      // When only a panel below grows or shrinks, the ground must not slide under a finger.
      const held = {
        ...before.camera,
        center: before.toWorld({ x: size.width / 2, y: size.height / 2 }),
      };
      const turned = hasMoved ? before.camera : opening(size);
      live.set(viewportOf(size.width === before.size.width ? held : turned, size));
      settle();
    },
  };
}

export const wholePicture = (picture: Size, size: Size): Camera =>
  fitCameraToBox(PICTURE_PLANE, pictureLimits(picture).bounds, size);

export const createPictureView = (picture: Size): StageView =>
  createStageView(pictureLimits(picture), (size) => wholePicture(picture, size));

export const createMapView = (camera: Camera): StageView =>
  createStageView(MAP_LIMITS, () => camera);
