import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { createAngle, createSpan, measureDimension } from '@/core/constraints/dimensions';
import { getConstraints, getMeasurements } from '@/core/constraints/measurements';
import { applyMeasurement, planMeasurements } from '@/core/constraints/solver';
import { moveSideEnd, resizeBySide } from '@/core/constraints/typedSide';
import { createAngleMeasurement, formatPlan } from '@/core/constraints/wording';
import { bowed, halved } from '@/core/editing/shapes/segments';
import { withVertexAt } from '@/core/editing/shapes/vertices';
import { segmentLength } from '@/core/geometry/sampling';
import { measureLayer } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';

import { createGridSheet, createMapSheet, layerOf, places, points } from '../../support/projects';

const GRID = getSurface(createGridSheet());
const notation = { metric: 'm', imperial: 'ft', leadingUnit: 'm', decimalMark: '.' } as const;

const getArea = (layer) => measureLayer(createGridSheet([layer]), layer).gross;
const getSideLengths = (layer) =>
  layer.segments.map((_, index) => segmentLength(GRID, layer, index));
const closeTo = (values: number[]) => values.map((value) => expect.closeTo(value, 6));

function unwrap(result) {
  if (!result.ok) throw new Error(result.reason);
  return result.value;
}

/** Types a length as the length editor does or, with `followsSketch`, as a grid's form does. */
function tryLength(layer, [from, to, value]: number[], followsSketch = false, surface = GRID) {
  const span = createSpan(layer, from, to);
  const isMovable = span.kind === 'side' && !followsSketch;
  return (
    (isMovable && moveSideEnd(surface, layer, span.indices[0], value, false)) ||
    applyMeasurement(surface, layer, { ...span, value }, { notation, followsSketch })
  );
}

const typeLengths = (layer, lengths: number[][], followsSketch = false, surface = GRID) =>
  lengths.reduce(
    (current, length) => unwrap(tryLength(current, length, followsSketch, surface)),
    layer,
  );

const toSides = (lengths: number[]) =>
  lengths.map((length, index) => [index, (index + 1) % lengths.length, length]);

const createQuadrilateral = () => layerOf(points([0, 200], [0, 0], [300, 0], [700, 600]));
const createPentagon = () => layerOf(points([0, 0], [400, 0], [520, 300], [210, 520], [-90, 310]));
const PLOT = [...toSides([3, 4, 12, 13]), [0, 2, 5]];

test.each([false, true])(
  '3, 4, 12, 13 m and a 5 m diagonal give 36 m² (followsSketch: %s)',
  (followsSketch) => {
    expect(getArea(typeLengths(createQuadrilateral(), PLOT, followsSketch))).toBeCloseTo(36, 7);
  },
);

test('typing the fifth side of a pentagon changes none of the other four', () => {
  const layer = typeLengths(createPentagon(), toSides([4, 3, 4.5, 3.5, 3.8]));
  expect(getSideLengths(layer)).toEqual(closeTo([4, 3, 4.5, 3.5, 3.8]));
});

test('vertices that no typed value involves stay in place', () => {
  const sketch = createPentagon();
  const layer = typeLengths(sketch, [
    [1, 2, 3],
    [0, 1, 4.4],
  ]);
  expect(layer.vertices.slice(3)).toEqual(sketch.vertices.slice(3));
});

test('a typed arc length holds while a neighbouring side changes', () => {
  const layer = typeLengths(bowed(GRID, createPentagon(), 1), [
    [1, 2, 4],
    [0, 1, 5],
  ]);
  expect(getSideLengths(layer).slice(0, 2)).toEqual(closeTo([5, 4]));
});

test('a vertex in the middle of a straight side can be moved off it by a diagonal', () => {
  const sketch = halved(GRID, createPentagon(), 0, 'middle');
  const layer = typeLengths(sketch, [
    [0, 1, 2],
    [1, 2, 2],
    [0, 2, 3.5],
  ]);
  expect(measureDimension(GRID, layer, createSpan(layer, 0, 2))).toBeCloseTo(3.5, 6);
});

test('typed lengths on a map are great-circle distances', () => {
  const sketch = layerOf(places([60, 10], [60.2, 10], [60.2, 10.6], [59.5, 11.6]));
  const surface = getSurface(createMapSheet([sketch]));
  const lengths = PLOT.map(([from, to, value]) => [from, to, value * 10_000]);
  const { vertices } = typeLengths(sketch, lengths, false, surface);
  const sphere = new Geodesic.Geodesic(6_371_008.8, 0);
  for (const [from, to, expected] of lengths) {
    const { s12 } = sphere.Inverse(
      vertices[from].lat,
      vertices[from].lng,
      vertices[to].lat,
      vertices[to].lng,
    );
    expect(s12! / expected).toBeCloseTo(1, 5);
  }
});

describe('random polygons', () => {
  const unit = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
  const getTurns = (ring) =>
    ring.map((corner, index) => {
      const [previous, next] = [ring.at(index - 1), ring[(index + 1) % ring.length]];
      const [a, b] = [
        [corner.x - previous.x, corner.y - previous.y],
        [next.x - corner.x, next.y - corner.y],
      ];
      return Math.atan2(a[0] * b[1] - a[1] * b[0], a[0] * b[0] + a[1] * b[1]);
    });
  const getDistance = (ring, from, to) =>
    Math.hypot(ring[from].x - ring[to].x, ring[from].y - ring[to].y);

  /** A star-shaped polygon in metres, and a sketch at another scale with each vertex up to 0.7 m off. */
  const polygons = fc
    .tuple(
      fc.array(fc.tuple(unit, unit, unit, unit), { minLength: 4, maxLength: 12, size: 'max' }),
      unit,
    )
    .map(([corners, zoom]) => {
      const truth = corners.map(([offset, radius], index) => {
        const angle = (2 * Math.PI * (index + 0.5 * offset)) / corners.length;
        return { x: (5 + 7 * radius) * Math.cos(angle), y: (5 + 7 * radius) * Math.sin(angle) };
      });
      const scale = 100 * 5 ** (2 * zoom - 1);
      const sketch = truth.map(({ x, y }, index) => ({
        x: (x + corners[index][2] - 0.5) * scale,
        y: (y + corners[index][3] - 0.5) * scale,
      }));
      return { truth, sketch };
    })
    // No solver can recover a corner that was sketched bending the wrong way.
    .filter(({ truth, sketch }) =>
      getTurns(truth).every((turn, index) => turn * getTurns(sketch)[index] > 0),
    );

  test.each([false, true])(
    'are rebuilt from their sides and suggested diagonals (followsSketch: %s)',
    (followsSketch) => {
      fc.assert(
        fc.property(polygons, ({ truth, sketch }) => {
          let layer = layerOf(sketch);
          for (let count = 0; count < 2 * truth.length - 3; count++) {
            const [from, to] = planMeasurements(GRID, layer)!.suggestions[0].indices;
            layer = typeLengths(layer, [[from, to, getDistance(truth, from, to)]], followsSketch);
          }
          expect(getTurns(layer.vertices)).toEqual(closeTo(getTurns(truth)));
          const expectedArea = getArea(layerOf(truth)) * 100 ** 2;
          expect(getArea(layer) / expectedArea).toBeCloseTo(1, 6);
        }),
        { seed: 18, numRuns: 60 },
      );
    },
  );
});

describe('planMeasurements', () => {
  test('a pentagon with five typed sides needs two diagonals', () => {
    const layer = typeLengths(createPentagon(), toSides([4, 3, 4.5, 3.5, 3.8]));
    expect(planMeasurements(GRID, layer)).toMatchObject({
      missingCount: 2,
      suggestions: [{ kind: 'diagonal' }, { kind: 'diagonal' }],
    });
  });

  test('the suggested diagonal of a dart lies inside it', () => {
    const dart = layerOf(points([0, 0], [400, 200], [0, 400], [150, 200]));
    const layer = typeLengths(dart, toSides(getSideLengths(dart)));
    expect(formatPlan(planMeasurements(GRID, layer)!)).toBe(
      '1 more measurement would fix the shape: B–D.',
    );
  });
});

describe('angles', () => {
  const typeAngle = (layer, index, degrees) =>
    unwrap(
      applyMeasurement(
        GRID,
        layer,
        createAngleMeasurement(GRID, layer, createAngle(layer, index)!, degrees),
        { notation },
      ),
    );

  test.each([1, -1])('a right angle replaces the diagonal (orientation %d)', (sign) => {
    const sketch = layerOf(createQuadrilateral().vertices.map(({ x, y }) => ({ x: x * sign, y })));
    expect(getArea(typeAngle(typeLengths(sketch, PLOT.slice(0, 4)), 1, 90))).toBeCloseTo(36, 7);
  });

  test('90° at a reflex corner does not flip it', () => {
    const room = layerOf(points([0, 0], [600, 0], [600, 200], [310, 210], [300, 500], [0, 500]));
    expect(getConstraints(GRID, typeAngle(room, 3, 90))[0].value).toBeCloseTo(1.5 * Math.PI, 9);
  });
});

describe('conflicts', () => {
  const TRUE_LENGTHS = [...toSides([8.4, 6.3, 8.4, 6.3]), [0, 2, 10.5]];
  const createSketch = () => layerOf(points([0, 0], [410, 10], [400, 300], [-10, 310]));

  test('a wrong new value is named, with the difference', () => {
    const layer = typeLengths(createSketch(), TRUE_LENGTHS, true);
    expect(tryLength(layer, [1, 3, 15])).toEqual({
      ok: false,
      reason:
        'The measurements disagree by 4.5 m. The likely slip is this one: the others allow 10.5 m.',
    });
  });

  test('an earlier value with transposed digits is named and corrected', () => {
    const layer = typeLengths(
      createSketch(),
      [...toSides([8.4, 3.6, 8.4, 6.3]), [0, 2, 10.5]],
      true,
    );
    expect(tryLength(layer, [1, 3, 10.5])).toMatchObject({
      reason: expect.stringContaining('side B–C, typed as 3.6 m'),
      correction: { label: 'Make side B–C 6.3 m' },
    });
  });

  test('a check measurement within tape error is not called a slip', () => {
    const layer = typeLengths(createSketch(), TRUE_LENGTHS, true);
    expect(tryLength(layer, [1, 3, 10.51])).toMatchObject({
      isWithinError: true,
      reason: expect.stringContaining('to 0.01 m'),
    });
  });

  test('a side that exceeds the sum of the others is refused with the excess', () => {
    const layer = typeLengths(layerOf(points([0, 0], [300, 0], [300, 400])), [
      [0, 1, 3],
      [1, 2, 4],
    ]);
    expect(tryLength(layer, [2, 0, 9])).toMatchObject({
      reason: expect.stringContaining('disagree by 2 m'),
    });
  });
});

test('dragging an end of a diagonal releases it', () => {
  const layer = typeLengths(createQuadrilateral(), PLOT);
  const dragged = withVertexAt(GRID, layer, 2, { x: 900, y: -50 });
  expect(getMeasurements(GRID, dragged).map(({ value }) => value)).toEqual([3, 13]);
});

test('one side resizes a regular hexagon', () => {
  const corners = [0, 1, 2, 3, 4, 5].map((index) => ({
    x: 170 * Math.cos((index * Math.PI) / 3),
    y: 170 * Math.sin((index * Math.PI) / 3),
  }));
  expect(getArea(unwrap(resizeBySide(GRID, layerOf(corners), 2, 2)))).toBeCloseTo(
    6 * Math.sqrt(3),
    9,
  );
});
