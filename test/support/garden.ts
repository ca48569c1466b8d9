import { createImageSheet, layerOf, points, rectangle } from './projects';

export const createCircle = (x: number, y: number, radius: number, cornerCount = 512) =>
  Array.from({ length: cornerCount }, (_, index) => ({
    x: x + radius * Math.cos((2 * Math.PI * index) / cornerCount),
    y: y + radius * Math.sin((2 * Math.PI * index) / cornerCount),
  }));

/** A 51 × 36 m lot. Its 11 m drive lies along the middle of one side, and a round bed overhangs another. */
export const createGardenSheet = () =>
  createImageSheet(
    [
      layerOf(points([90, 200], [1110, 230], [1110, 920], [90, 920]), {
        name: 'Lawn',
        color: '#12B76A',
      }),
      layerOf(rectangle(420, 420, 780, 700), { name: 'House', role: 'cutout', color: '#E5484D' }),
      layerOf(rectangle(490, 850, 710, 920), { name: 'Drive', color: '#8E4EC6' }),
      layerOf(createCircle(1100, 500, 70), { name: 'Round bed', role: 'cutout' }),
      layerOf(rectangle(130, 250, 170, 290), { name: 'Compost bins', color: '#219DBB' }),
      layerOf(points([90, 1000], [400, 1000], [470, 1080]), {
        name: 'Fence',
        role: 'ruler',
        closed: false,
      }),
    ],
    0.05,
  );
