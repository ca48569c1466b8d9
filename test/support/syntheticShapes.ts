import { polygonArea } from 'd3-polygon';

import type { Point } from '@/types/geometry.types';

import { seededRandom } from '../../bench/support/shapes';
import { drawPolygon, renderRaster } from './rasters';

export const computeArea = (vertices: readonly Point[]): number =>
  Math.abs(polygonArea(vertices.map(({ x, y }) => [x, y])));

export const createEllipse = (radiusX: number, radiusY: number): Point[] =>
  Array.from({ length: 720 }, (_, index) => ({
    x: radiusX * Math.cos((index * Math.PI) / 360),
    y: radiusY * Math.sin((index * Math.PI) / 360),
  }));

export const transformShape = (shape: Point[], origin: Point, scale = 1, angle = 0): Point[] =>
  shape.map(({ x, y }) => ({
    x: origin.x + scale * (x * Math.cos(angle) - y * Math.sin(angle)),
    y: origin.y + scale * (x * Math.sin(angle) + y * Math.cos(angle)),
  }));

/** Returns a shape within the unit circle, and an interior point from which all of it is visible. */
export type ShapeFactory = (ratio: number) => { vertices: Point[]; interior: Point };

const ORIGIN = { x: 0, y: 0 };

export const SHAPE_FACTORIES: Record<string, ShapeFactory> = {
  disc: () => ({ vertices: createEllipse(1, 1), interior: ORIGIN }),
  ellipse: (ratio) => ({ vertices: createEllipse(1, ratio), interior: ORIGIN }),
  'L-shape': (ratio) => {
    const inner = 1.4 * ratio - 0.7;
    const xs = [-0.7, 0.7, 0.7, inner, inner, -0.7];
    const ys = [-0.7, -0.7, inner, inner, 0.7, 0.7];
    const middle = (inner - 0.7) / 2;
    return {
      vertices: xs.map((x, index) => ({ x, y: ys[index] })),
      interior: { x: middle, y: middle },
    };
  },
};

const COLOUR_PAIRS = [
  ['#303030', '#e0e0e0'],
  ['#d8d8d8', '#404040'],
  ['#3f7a35', '#ece8dc'],
  ['#8a4a9c', '#e8cfe0'],
  ['#30c040', '#101410'],
  ['#707070', '#c0c0c0'],
];

/** An 800 × 600 photo of one shape. Size, angle, colours, degradation and tap follow from `seed`. */
export async function generateShapePhoto(createShape: ShapeFactory, seed: number) {
  const random = seededRandom(seed);
  const sampleUniform = (min: number, max: number): number => min + random() * (max - min);
  const { vertices, interior } = createShape(sampleUniform(0.35, 0.7));
  const origin = { x: sampleUniform(300, 500), y: sampleUniform(280, 320) };
  const radius = 40 * 6 ** random();
  const [centre, ...shape] = transformShape(
    [interior, ...vertices],
    origin,
    radius,
    sampleUniform(0, 7),
  );
  const [foreground, background] = COLOUR_PAIRS[Math.floor(sampleUniform(0, COLOUR_PAIRS.length))];
  const degradation = {
    blurSigma: sampleUniform(0.5, 3),
    noiseSigma: sampleUniform(2, 14),
    falloff: sampleUniform(0.3, 0.9),
    seed,
  };
  const svg = `<rect width="100%" height="100%" fill="${background}"/>${drawPolygon(shape, `fill="${foreground}"`)}`;

  const vertex = shape[Math.floor(sampleUniform(0, shape.length))];
  const fraction = sampleUniform(0, 0.8);
  return {
    raster: await renderRaster(800, 600, svg, degradation),
    tap: {
      x: centre.x + fraction * (vertex.x - centre.x),
      y: centre.y + fraction * (vertex.y - centre.y),
    },
    expectedArea: computeArea(shape),
  };
}
