import fc from 'fast-check';

import { add } from '@/core/geometry/vectors';
import { measureSheet } from '@/core/measure/measureSheet';
import type { Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';

import { placeOnImage, placeOnMap, unitShape, type Family } from '../../../bench/support/shapes';
import { moveVertex } from '../../support/moveVertex';
import { createImageSheet, layerOf, createMapSheet } from '../../support/projects';
import { measureBySlabs, type Polygon } from './measureBySlabs';
import { expectClose } from './support';

// Shrinking a dozen polygons can take minutes, so a counterexample is reported as it was found.
fc.configureGlobal({ endOnFailure: true, numRuns: 40 });

const generatePoint = (min: number, max: number) =>
  fc.record({ x: fc.integer({ min, max }), y: fc.integer({ min, max }) });

/** Rings on a coarse grid share edges and vertices, and intersect themselves. */
const gridRing = fc
  .array(generatePoint(0, 6), { minLength: 3, maxLength: 6 })
  .map((vertices) => placeOnImage(vertices, { x: 0, y: 0 }, 16));
const generateIrregularRing = (...families: Family[]) =>
  fc
    .tuple(
      fc.constantFrom(...families),
      fc.nat(),
      generatePoint(0, 100),
      fc.integer({ min: 3, max: 70 }),
    )
    .map(([family, seed, center, radius]) =>
      placeOnImage(unitShape(family, family === 'scribble' ? 7 : 24, seed), center, radius),
    );

const generatePolygons = (ring: fc.Arbitrary<Point[]>): fc.Arbitrary<Polygon[]> =>
  fc.array(fc.record({ vertices: ring, role: fc.constantFrom('area', 'area', 'cutout') }), {
    minLength: 1,
    maxLength: 12,
    size: 'max',
  });
const polygonLists = fc.oneof(
  generatePolygons(gridRing),
  generatePolygons(generateIrregularRing('smooth', 'rough', 'spiky', 'scribble')),
);

const createMapCase = (name: string, lng: number) => ({
  name,
  toPositions: (ring: Point[]) => placeOnMap(ring, { lat: 47, lng }, 1),
  createSheet: createMapSheet,
  // Overlaps thinner than the snap tolerance are ignored, and that tolerance is wider on a map.
  tolerance: { relative: 1e-6, absolute: 0.02 },
});

describe.each([
  {
    name: 'on an image',
    toPositions: (ring: Point[]) => ring,
    createSheet: (layers: Layer[]) => createImageSheet(layers, 1),
    tolerance: { relative: 1e-6, absolute: 1e-4 },
  },
  createMapCase('on a map', 11),
  createMapCase('on the antimeridian', 179.9995),
])('$name', ({ toPositions, createSheet, tolerance }) => {
  const toLayers = (polygons: Polygon[]) =>
    polygons.map(({ vertices, role }) => layerOf(toPositions(vertices), { role }));
  const layerLists = polygonLists.map(toLayers);

  test('the covered area agrees with a slab decomposition', () => {
    fc.assert(
      fc.property(polygonLists, (polygons) => {
        const { covers, total } = measureSheet(createSheet(toLayers(polygons)));
        expectClose(covers ?? total, measureBySlabs(polygons), tolerance);
      }),
      { seed: 4 },
    );
  });

  test('the net area is between 0 and the gross area', () => {
    fc.assert(
      fc.property(layerLists, (layers) => {
        for (const { net, gross } of measureSheet(createSheet(layers)).layers.values()) {
          expect(net).toBeGreaterThanOrEqual(0);
          expect(net).toBeLessThanOrEqual(gross);
        }
      }),
      { seed: 5 },
    );
  });

  test('the net area does not depend on the order of layers and cut-outs', () => {
    const permutations = layerLists.chain((layers) =>
      fc.tuple(fc.constant(layers), fc.shuffledSubarray(layers, { minLength: layers.length })),
    );
    fc.assert(
      fc.property(permutations, ([layers, shuffledLayers]) => {
        const expected = measureSheet(createSheet(layers));
        const actual = measureSheet(createSheet(structuredClone(shuffledLayers)));
        for (const [id, { net, gross }] of expected.layers) {
          expectClose(actual.layers.get(id)!.net, net, { absolute: gross * 1e-6 });
        }
      }),
      { seed: 6 },
    );
  });

  test('a layer does not overlap the layer that its duplicate is cut out of', () => {
    const simpleRing = generateIrregularRing('smooth', 'rough', 'spiky').map(toPositions);
    fc.assert(
      fc.property(simpleRing, simpleRing, (lawnRing, patioRing) => {
        const lawn = layerOf(lawnRing);
        const cutout = layerOf(patioRing, { role: 'cutout', cutFromId: lawn.id });
        expect(measureSheet(createSheet([lawn, layerOf(patioRing), cutout])).covers).toBeNull();
      }),
      { seed: 8 },
    );
  });

  test('incremental figures equal a fresh calculation after each vertex move', () => {
    const move = fc.tuple(fc.nat(), fc.nat(), generatePoint(-32, 32));
    fc.assert(
      fc.property(
        polygonLists,
        fc.array(move, { minLength: 1, maxLength: 5 }),
        (polygons, moves) => {
          let sheet = createSheet(toLayers(polygons));
          measureSheet(sheet);
          for (const [layerSeed, vertexSeed, offset] of moves) {
            const layerIndex = layerSeed % polygons.length;
            const { vertices } = polygons[layerIndex];
            const vertexIndex = vertexSeed % vertices.length;
            const [position] = toPositions([add(vertices[vertexIndex], offset)]);
            sheet = moveVertex(sheet, layerIndex, vertexIndex, position);
            expect(measureSheet(sheet)).toEqual(measureSheet(structuredClone(sheet)));
          }
        },
      ),
      { seed: 7 },
    );
  });
});
