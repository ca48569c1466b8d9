import { createSignal } from '@/core/signal';
import { getImageSurface, getMapSurface } from '@/core/surfaces/getSurface';
import { WORLD_SIZE } from '@/core/surfaces/mercator';
import { createViewport } from '@/core/surfaces/viewport';
import type { Camera, Size, Viewport } from '@/types/geometry.types';
import type { CameraLimits, Pose, StageView } from '@/types/stage.types';

import {
  clampCamera,
  fitCameraToBox,
  getImageLimits,
  getPictureBox,
  MAP_LIMITS,
  movePose,
  type Insets,
} from './camera';

const NO_SIZE: Size = { width: 0, height: 0 };
const PICTURE_PLANE = getImageSurface(null);

export function createStageView(
  initialLimits: CameraLimits,
  getInitialCamera: (size: Size) => Camera,
): StageView {
  const limits = createSignal(initialLimits);

  function createClampedViewport(camera: Camera, size: Size): Viewport {
    const { center } = camera;
    const surface = 'lng' in center ? getMapSurface(center.lng) : PICTURE_PLANE;
    return createViewport(surface, clampCamera(surface, camera, size, limits.get()), size);
  }

  const live = createSignal(createClampedViewport(getInitialCamera(NO_SIZE), NO_SIZE));
  const settled = createSignal(live.get());
  const requested = createSignal(live.get());
  let hasMoved = false;
  // A gesture's pose continues past the antimeridian, where `live` wraps around.
  let isPoseUnwrapped = false;

  function moveToPose({ origin, camera: { scale } }: Pose): void {
    const { surface, size } = live.get();
    const center = surface.fromPlane({
      x: origin.x + size.width / 2 / scale,
      y: origin.y + size.height / 2 / scale,
    });
    hasMoved = true;
    live.set(createClampedViewport({ center, scale }, size));
  }

  function setViewport(viewport: Viewport): void {
    live.set(viewport);
    requested.set(viewport);
    settled.set(viewport);
  }

  return {
    limits,
    live,
    settled,
    requested,
    adoptPose(pose) {
      moveToPose(pose);
      isPoseUnwrapped = Math.abs(pose.origin.x - live.get().origin.x) > WORLD_SIZE / 2;
    },
    move(move) {
      moveToPose(movePose(live.get(), move, limits.get()));
      requested.set(live.get());
    },
    settle() {
      if (isPoseUnwrapped) requested.set(live.get());
      settled.set(live.get());
    },
    jumpTo(camera) {
      hasMoved = true;
      setViewport(createClampedViewport(camera, live.get().size));
    },
    resize(size) {
      const previous = live.get();
      if (size.width === previous.size.width) {
        // Only a panel below has changed. The origin stays, so nothing slides under the pointer.
        const center = previous.toWorld({ x: size.width / 2, y: size.height / 2 });
        setViewport(createClampedViewport({ ...previous.camera, center }, size));
      } else {
        const camera = hasMoved ? previous.camera : getInitialCamera(size);
        setViewport(createClampedViewport(camera, size));
      }
    },
  };
}

export const wholePicture = (picture: Size, size: Size, insets?: Insets): Camera =>
  fitCameraToBox(PICTURE_PLANE, getPictureBox(picture), size, insets);

export const createPictureView = (picture: Size, insets?: Insets): StageView =>
  createStageView(getImageLimits(getPictureBox(picture)), (size) =>
    wholePicture(picture, size, insets),
  );

export const createMapView = (camera: Camera): StageView =>
  createStageView(MAP_LIMITS, () => camera);
