import { WORLD_SIZE } from '@/core/surfaces/mercator';
import type { Box, Camera, Point, Size, Surface } from '@/types/geometry.types';
import type { CameraLimits, CameraMove, Pose } from '@/types/stage.types';

export const MAP_LIMITS: CameraLimits = {
  bounds: { minX: -Infinity, maxX: Infinity, minY: 0, maxY: WORLD_SIZE },
  minScale: 2 ** 1.5,
  maxScale: 2 ** 22,
  fillsFrame: true,
};

export const getPictureBox = ({ width, height }: Size): Box => ({
  minX: 0,
  minY: 0,
  maxX: width,
  maxY: height,
});

export function getImageLimits(bounds: Box): CameraLimits {
  const longEdge = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  return {
    bounds,
    minScale: 100 / longEdge,
    maxScale: Math.max(32, 2000 / longEdge),
    fillsFrame: false,
  };
}

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

function clampCenter({ x, y }: Point, scale: number, size: Size, limits: CameraLimits): Point {
  'worklet';
  const { minX, minY, maxX, maxY } = limits.bounds;
  const inset = limits.fillsFrame ? size.height / 2 / scale : 0;
  return { x: clamp(x, minX, maxX), y: clamp(y, minY + inset, maxY - inset) };
}

export function clampCamera(
  surface: Surface,
  camera: Camera,
  size: Size,
  limits: CameraLimits,
): Camera {
  const scale = clamp(camera.scale, limits.minScale, limits.maxScale);
  const center = clampCenter(surface.toPlane(camera.center), scale, size, limits);
  return { center: surface.fromPlane(center), scale };
}

/** Screen points that the hint and the rails cover on each side of a stage. */
const CONTROL_INSETS = {
  // An image clears the right rail's Close button at the bottom, so that it can use the full width.
  image: { left: 58, right: 12, top: 40, bottom: 86 },
  map: { left: 58, right: 58, top: 40, bottom: 40 },
} as const;

export type Insets = Record<'left' | 'right' | 'top' | 'bottom', number>;

/** Returns the camera that fits `box`, in plane units, into `size` less `insets`. */
export function fitCameraToBox(
  surface: Surface,
  box: Box,
  size: Size,
  insets: Insets = CONTROL_INSETS[surface.kind],
): Camera {
  const { left, right, top, bottom } = insets;
  const scale = Math.min(
    Math.max(size.width - left - right, size.width / 2, 1) / (box.maxX - box.minX),
    Math.max(size.height - top - bottom, size.height / 2, 1) / (box.maxY - box.minY),
  );
  const center = surface.fromPlane({
    x: (box.minX + box.maxX + (right - left) / scale) / 2,
    y: (box.minY + box.maxY + (bottom - top) / scale) / 2,
  });
  return { center, scale };
}

export function movePose(
  { origin, camera, size }: Pose,
  { from, to, zoom }: CameraMove,
  limits: CameraLimits,
): Pose {
  'worklet';
  const scale = clamp(camera.scale * zoom, limits.minScale, limits.maxScale);
  const unclampedCenter = {
    x: origin.x + from.x / camera.scale + (size.width / 2 - to.x) / scale,
    y: origin.y + from.y / camera.scale + (size.height / 2 - to.y) / scale,
  };
  const { x, y } = clampCenter(unclampedCenter, scale, size, limits);
  return {
    origin: { x: x - size.width / 2 / scale, y: y - size.height / 2 / scale },
    camera: { scale },
    size,
  };
}

/** Drops the functions of a `Viewport`, which cannot be sent to the UI thread. */
export const getPose = ({ origin, camera: { scale }, size }: Pose): Pose => ({
  origin,
  camera: { scale },
  size,
});

/** A scaling about the top left corner, followed by a shift. */
export interface Placement {
  x: number;
  y: number;
  scale: number;
}

/** What carries a drawing made for one viewport to where another viewport shows it. */
export function placementBetween(drawnFor: Pose, shown: Pose): Placement {
  'worklet';
  return {
    x: (drawnFor.origin.x - shown.origin.x) * shown.camera.scale,
    y: (drawnFor.origin.y - shown.origin.y) * shown.camera.scale,
    scale: shown.camera.scale / drawnFor.camera.scale,
  };
}

/** What carries the plane itself to the screen. */
export const placementOfPlane = ({ origin, camera: { scale } }: Pose): Placement => ({
  x: -origin.x * scale,
  y: -origin.y * scale,
  scale,
});

export const svgTransform = ({ x, y, scale }: Placement): string =>
  `matrix(${scale} 0 0 ${scale} ${x} ${y})`;
