import { GRID_METRES_PER_UNIT } from '@/core/surfaces/getSurface';
import { metresPer } from '@/core/units/convert';
import type { Camera, Size } from '@/types/geometry.types';
import type { CameraLimits, Pose } from '@/types/stage.types';
import type { DisplayUnit } from '@/types/units.types';

import type { Placement } from './camera';

/** The grid reaches 1,000 km from its origin. */
const GRID_EXTENT = 1e6 / GRID_METRES_PER_UNIT;
/** In screen points. */
const MIN_SQUARE_SIZE = 24;

export const GRID_LIMITS: CameraLimits = {
  bounds: { minX: -GRID_EXTENT, minY: -GRID_EXTENT, maxX: GRID_EXTENT, maxY: GRID_EXTENT },
  minScale: 100 / GRID_EXTENT,
  maxScale: 1000,
  fillsFrame: false,
};

/** 30 screen points to the metre, which fits a large room on a phone. */
export const INITIAL_GRID_CAMERA: Camera = {
  center: { x: 0, y: 0 },
  scale: 30 * GRID_METRES_PER_UNIT,
};

/** Returns a square's side in metres: 1, 2 or 5 times a power of ten in `unit`. */
export function getGridSpacing(cameraScale: number, unit: DisplayUnit): number {
  const minSpacing = ((MIN_SQUARE_SIZE / cameraScale) * GRID_METRES_PER_UNIT) / metresPer(unit);
  const power = 10 ** Math.floor(Math.log10(minSpacing));
  const factor = [1, 2, 5].find((candidate) => candidate * power >= minSpacing) ?? 10;
  return factor * power * metresPer(unit);
}

/** Returns SVG path data for lines that are `pitch` screen points apart. */
export function buildGridPath({ width, height }: Size, pitch: number): string {
  let path = '';
  for (let x = pitch; x < width; x += pitch) path += `M${x} 0V${height}`;
  for (let y = pitch; y < height; y += pitch) path += `M0 ${y}H${width}`;
  return path;
}

/**
 * Places lines that were drawn `spacing` plane units apart at `drawnScale` so that they cover the
 * stage at `pose`. They wrap around in a pan, and double their spacing as the camera zooms out.
 */
export function getGridPlacement(spacing: number, drawnScale: number, pose: Pose): Placement {
  'worklet';
  const { origin, camera } = pose;
  const zoom = camera.scale / drawnScale;
  const multiple = 2 ** Math.max(0, Math.ceil(-Math.log2(zoom) - 1e-6));
  const period = spacing * multiple;
  return {
    x: (Math.floor(origin.x / period) * period - origin.x) * camera.scale,
    y: (Math.floor(origin.y / period) * period - origin.y) * camera.scale,
    scale: zoom * multiple,
  };
}
