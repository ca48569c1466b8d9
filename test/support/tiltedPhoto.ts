import type { Point } from '@/types/geometry.types';

import { drawPolygon, renderRaster } from './rasters';
import { computeArea, SHAPE_FACTORIES, transformShape } from './syntheticShapes';

export const PHOTO_SIZE = { width: 1600, height: 1200 };
export const A4 = { width: 0.297, height: 0.21 };
const CAMERA_DISTANCE = 0.8;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** An A4 sheet and an L-shape on a table, through a pinhole camera. The table is in metres. */
export function createTiltedScene({ tiltDegrees = 40, sheetDegrees = 80, focalPx = 1300 } = {}) {
  const tilt = toRadians(tiltDegrees);
  const projectPoint = ({ x, y }: Point): Point => {
    const depth = CAMERA_DISTANCE - y * Math.sin(tilt);
    return {
      x: PHOTO_SIZE.width / 2 + (focalPx * x) / depth,
      y: PHOTO_SIZE.height / 2 + (focalPx * y * Math.cos(tilt)) / depth,
    };
  };
  const sheet = transformShape(
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ].map(([x, y]) => ({ x: (x * A4.width) / 2, y: (y * A4.height) / 2 })),
    { x: -0.17, y: 0 },
    1,
    toRadians(sheetDegrees),
  );
  const { vertices, interior } = SHAPE_FACTORIES['L-shape'](0.5);
  const [centre, ...shape] = transformShape([interior, ...vertices], { x: 0.2, y: 0 }, 0.15, 0.3);
  const sheetCorners = sheet.map(projectPoint);
  const shapeCorners = shape.map(projectPoint);
  const svg =
    '<rect width="100%" height="100%" fill="#b09070"/>' +
    drawPolygon(sheetCorners, 'fill="#f4f4f0"') +
    drawPolygon(shapeCorners, 'fill="#204080"');

  return {
    projectPoint,
    sheetCorners,
    shapeCorners,
    shapeInterior: projectPoint(centre),
    expectedArea: computeArea(shape),
    renderPhoto: () =>
      renderRaster(PHOTO_SIZE.width, PHOTO_SIZE.height, svg, {
        blurSigma: 1,
        noiseSigma: 4,
        falloff: 0.4,
      }),
  };
}
