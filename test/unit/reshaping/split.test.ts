import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { shapeThrough } from '@/core/drawing/layers';
import { EARTH_RADIUS } from '@/core/geometry/sphere';
import { measureSheet } from '@/core/measure/measureSheet';
import {
  applySplit,
  canApplySplit,
  getSplitPlan,
  startSplit,
  updateSplit,
} from '@/core/reshaping/splitLayer';

import { countingIds } from '../../support/baseServices';
import { findModelFaults } from '../../support/modelFaults';
import {
  createImageSheet,
  createMapSheet,
  layerOf,
  places,
  points,
  rectangle,
} from '../../support/projects';
import { createToolContext, touch } from '../../support/touches';
import { applyEdits, closeToEach, createContext, listNetAreas, splitFirstLayer } from './support';

const U_SHAPE = points(
  [0, 0],
  [100, 0],
  [100, 300],
  [200, 300],
  [200, 0],
  [300, 0],
  [300, 400],
  [0, 400],
);

describe('a typed split', () => {
  const field = layerOf(rectangle(0, 0, 900, 400), { name: 'Field', slope: 0.5 });

  test('into 3 gives equal parts with the traits of the whole', () => {
    const sheet = splitFirstLayer(createImageSheet([field]), { kind: 'count', count: 3 });
    expect(listNetAreas(sheet)).toEqual(closeToEach([12, 12, 12]));
    expect(sheet.layers).toMatchObject(
      [1, 2, 3].map((number) => ({ name: `Field part ${number}`, slope: 0.5 })),
    );
  });

  test('measures an area from the chosen side', () => {
    const sheet = splitFirstLayer(createImageSheet([field]), { kind: 'area', area: 9 }, 'bottom');
    expect(Math.min(...sheet.layers[0].vertices.map(({ y }) => y))).toBeCloseTo(300, 6);
  });

  test('gives letters to the separate pieces of one part', () => {
    const shape = layerOf(U_SHAPE, { name: 'U' });
    const sheet = splitFirstLayer(createImageSheet([shape]), { kind: 'area', area: 2 }, 'top');
    expect(sheet.layers.map(({ name }) => name)).toEqual(['U part 1a', 'U part 1b', 'U part 2']);
    expect(listNetAreas(sheet)).toEqual(closeToEach([1, 1, 7]));
  });

  test('can run along a side of the shape', () => {
    const sheet = splitFirstLayer(createImageSheet([layerOf(U_SHAPE)]), { kind: 'area', area: 4 });
    expect(listNetAreas(sheet)).toEqual(closeToEach([4, 5]));
  });

  test('keeps a bed out of each part under it', () => {
    const bed = layerOf(rectangle(400, 100, 500, 300), { takenOutOfIds: [field.id] });
    const sheet = splitFirstLayer(createImageSheet([field, bed]), { kind: 'count', count: 2 });
    expect(listNetAreas(sheet)).toEqual(closeToEach([17, 17, 2]));
  });

  test('keeps a curve that it does not cut', () => {
    const controls = [undefined, { x: 1000, y: 200 }];
    const bay = layerOf([], shapeThrough(rectangle(0, 0, 900, 400), true, countingIds(), controls));
    const { layers } = splitFirstLayer(createImageSheet([bay]), { kind: 'count', count: 2 });
    expect(layers[1].segments.flatMap(({ control }) => control ?? [])).toEqual([controls[1]]);
  });

  test('divides random concave shapes with cut-outs into the areas that it previews', () => {
    const radii = fc.array(fc.integer({ min: 100, max: 500 }), { minLength: 5, maxLength: 30 });
    const corner = fc.integer({ min: -300, max: 200 });
    const cutouts = fc.array(fc.tuple(corner, corner, fc.boolean()), { maxLength: 3 });
    const side = fc.constantFrom('left', 'top', 'right', 'bottom');
    fc.assert(
      fc.property(
        radii,
        cutouts,
        fc.integer({ min: 2, max: 5 }),
        side,
        (radii, cutouts, count, side) => {
          const shape = layerOf(
            radii.map((radius, index) => {
              const angle = (2 * Math.PI * index) / radii.length;
              return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
            }),
          );
          const sheet = createImageSheet([
            shape,
            ...cutouts.map(([x, y, isOwn]) =>
              layerOf(rectangle(x, y, x + 90, y + 90), {
                role: 'cutout',
                cutFromId: isOwn ? shape.id : null,
              }),
            ),
          ]);
          const pending = applyEdits(
            sheet,
            startSplit,
            updateSplit({ target: { kind: 'count', count }, side }),
          );
          const { parts } = getSplitPlan(pending);
          const result = applySplit(pending, createContext(sheet)).sheet;
          const shares = new Array(count).fill(0);
          for (const { suffix, area } of parts) shares[parseInt(suffix, 10) - 1] += area;

          expect(shares).toEqual(closeToEach(shares.map(() => measureSheet(sheet).total / count)));
          expect(listNetAreas(result)).toEqual(closeToEach(parts.map(({ area }) => area)));
          expect(measureSheet(result).overlap).toBe(0);
          expect(findModelFaults(result)).toEqual([]);
        },
      ),
      { seed: 18, numRuns: 150 },
    );
  });
});

describe.each([
  ['in Saskatchewan', 52, -106],
  ['across the antimeridian', -16.8, 179.9985],
])('a concave field with a hole %s', (_, lat, lng) => {
  const sphere = new Geodesic.Geodesic(EARTH_RADIUS, 0);
  const locate = (...offsets: number[][]) =>
    places(
      ...offsets.map(([north, east]) => [
        lat + north / 1e4,
        ((lng + east / 1e4 + 540) % 360) - 180,
      ]),
    );
  const field = layerOf(locate([0, 0], [1, 30], [20, 28], [8, 16], [19, 2]));
  const hole = layerOf(locate([3, 3], [3, 9], [7, 8], [6, 3]), {
    role: 'cutout',
    cutFromId: field.id,
  });
  const whole = createMapSheet([field, hole]);

  function measureRing({ vertices }) {
    const polygon = sphere.Polygon(false);
    for (const vertex of vertices) polygon.AddPoint(vertex.lat, vertex.lng);
    return Math.abs(polygon.Compute(false, true).area);
  }
  const measureByGeographicLib = ({ layers }) =>
    layers
      .filter(({ role }) => role === 'area')
      .map((layer) =>
        layers
          .filter(({ cutFromId }) => cutFromId === layer.id)
          .reduce((area, cutout) => area - measureRing(cutout), measureRing(layer)),
      );
  const splitField = () => splitFirstLayer(whole, { kind: 'area', area: 5000 });

  test('splits to 0.5 ha by GeographicLib', () => {
    expect(measureByGeographicLib(splitField())[0]).toBeCloseTo(5000, 3);
  });

  test('has parts that sum to the whole', () => {
    const [first, second] = measureByGeographicLib(splitField());
    expect(first + second).toBeCloseTo(measureByGeographicLib(whole)[0], 3);
  });

  test('gives each part its share of the hole', () => {
    const [first, second, ...holes] = splitField().layers;
    expect(holes.map(({ cutFromId }) => cutFromId)).toEqual([first.id, second.id]);
  });
});

describe('a drawn line', () => {
  function touchShape(corners, paths, changes = {}) {
    const sheet = createImageSheet([layerOf(corners)]);
    const context = createToolContext(sheet, countingIds());
    return paths.reduce((draft, path) => touch('line', points(...path), draft.editState, context), {
      editState: applyEdits(sheet, startSplit, updateSplit(changes)),
    });
  }
  const room = rectangle(0, 0, 400, 200);
  const shortLine = [
    [100, 60],
    [100, 120],
  ];

  test('extends to the outline and reads out both areas', () => {
    expect(touchShape(room, [shortLine]).readout).toBe('2 m² | 6 m²');
  });

  test('moves sideways when it is dragged by its middle', () => {
    expect(
      touchShape(room, [
        shortLine,
        [
          [100, 100],
          [300, 100],
        ],
      ]).readout,
    ).toBe('6 m² | 2 m²');
  });

  test('turns when it is dragged by an end', () => {
    expect(
      touchShape(room, [
        shortLine,
        [
          [100, 200],
          [200, 200],
        ],
      ]).readout,
    ).toBe('3 m² | 5 m²');
  });

  test('cuts only the arm that it crosses', () => {
    expect(
      touchShape(U_SHAPE, [
        [
          [20, 100],
          [80, 100],
        ],
      ]).readout,
    ).toBe('1 m² | 8 m²');
  });

  test('that only touches a corner keeps its direction', () => {
    const { anchors } = touchShape(room, [
      [
        [400, 200],
        [500, 100],
      ],
    ]).editState.focus;
    expect(anchors).toMatchObject(points([400, 200], [500, 100]));
  });

  test('cannot be applied where it misses the shape', () => {
    expect(
      canApplySplit(
        touchShape(room, [
          [
            [100, 300],
            [100, 400],
          ],
        ]).editState,
      ),
    ).toBe(false);
  });

  test('along a tapped side makes a typed part parallel to that side', () => {
    const triangle = points([0, 0], [400, 0], [0, 400]);
    const { editState } = touchShape(triangle, [[[200, 200]]], {
      target: { kind: 'area', area: 6 },
    });
    const { layers } = applySplit(editState, createContext(editState.sheet)).sheet;
    expect(layers[1].vertices.map(({ x, y }) => Math.round(x + y)).sort()).toEqual([0, 200, 200]);
  });
});
