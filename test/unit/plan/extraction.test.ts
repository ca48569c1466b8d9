import { MAX_PLAN_SEGMENTS } from '@/core/plan/extraction/createGeometryBuilder';
import { extractGeometry } from '@/core/plan/extraction/extractGeometry';
import { packOperatorsInSteps } from '@/core/plan/extraction/packOperators';
import { runSteps } from '@/core/tasks';

type Operator = [name: string, ...args: unknown[]];

// Any distinct codes serve. The browser tests run the same code on pdf.js's own operator lists.
const names: string[] = [];
const codes = new Proxy({} as Record<string, number>, {
  get: (_, name: string) => (names.includes(name) ? names.indexOf(name) : names.push(name) - 1),
});

function extract(...operators: Operator[]) {
  const steps = packOperatorsInSteps({
    fnArray: operators.map(([name]) => codes[name]),
    argsArray: operators.map(([, ...args]) => args),
    codes,
    transform: [1, 0, 0, 1, 0, 0],
    size: { width: 1000, height: 1000 },
    isVisible: ({ id }) => id !== 'hidden',
  });
  return extractGeometry(runSteps(steps));
}

const getCoordinates = (...operators: Operator[]) => [...extract(...operators)!.coordinates];

const createPath = (paint: string, ...values: number[]): Operator => [
  'constructPath',
  codes[paint],
  [values.flatMap((value, index) => (index % 2 === 1 ? value : [index === 0 ? 0 : 1, value]))],
];

const line = createPath('stroke', 0, 10, 100, 10);

test('a stroke has the width, colour and dash that were set', () => {
  const geometry = extract(
    ['transform', 2, 0, 0, 2, 0, 0],
    ['setLineWidth', 1.5],
    ['setStrokeRGBColor', '#ff0000'],
    ['setDash', [3, 2], 0],
    line,
  );
  expect(geometry?.pens).toMatchObject([
    { isFill: false, width: 3, color: '#ff0000', isDashed: true },
  ]);
});

test('restore undoes a transform', () => {
  expect(getCoordinates(['save'], ['transform', 2, 0, 0, 2, 5, 5], ['restore'], line)).toEqual([
    0, 10, 100, 10,
  ]);
});

test('a form moves its paths, and clips them to its bounds', () => {
  const form: Operator = ['paintFormXObjectBegin', [1, 0, 0, 1, 200, 0], [0, 0, 50, 50]];
  expect(getCoordinates(form, line, ['paintFormXObjectEnd'])).toEqual([200, 10, 250, 10]);
});

test('a clipping polygon cuts a line', () => {
  const triangle = createPath('endPath', 20, 0, 80, 0, 50, 30);
  expect(getCoordinates(['clip'], triangle, line)).toEqual([30, 10, 70, 10]);
});

test('a hidden layer is left out', () => {
  const hidden: Operator[] = [
    ['beginMarkedContentProps', 'OC', { id: 'hidden' }],
    ['beginMarkedContent', 'Span'],
    ['endMarkedContent'],
    createPath('stroke', 1, 1, 2, 2),
    ['endMarkedContent'],
  ];
  expect(getCoordinates(...hidden, line)).toEqual([0, 10, 100, 10]);
});

test('a transparent stroke is left out', () => {
  expect(getCoordinates(['setGState', [['CA', 0]]], line)).toEqual([]);
});

test('a curve is flattened to points on it', () => {
  const quarterCircle = [0, 100, 0, 2, 100, 55.228, 55.228, 100, 0, 100];
  const coordinates = getCoordinates(['constructPath', codes.stroke, [quarterCircle]]);
  expect(coordinates.length).toBeGreaterThan(40);
  for (let index = 0; index < coordinates.length; index += 2) {
    expect(Math.hypot(coordinates[index], coordinates[index + 1])).toBeCloseTo(100, 1);
  }
});

test('the bounds of a large image are kept', () => {
  const geometry = extract(['transform', 400, 0, 0, 300, 10, 20], ['paintImageXObject', 'image']);
  expect(geometry?.imageBoxes).toEqual([{ minX: 10, minY: 20, maxX: 410, maxY: 320 }]);
});

test('each strip of a scan that pdf.js has grouped is an image', () => {
  const strips = [0, 50].map((y) => ({ transform: [400, 0, 0, 50, 0, y] }));
  expect(extract(['paintImageMaskXObjectGroup', strips])?.imageBoxes).toEqual([
    { minX: 0, minY: 0, maxX: 400, maxY: 50 },
    { minX: 0, minY: 50, maxX: 400, maxY: 100 },
  ]);
});

test("a hairline in its fill's colour is not a line of the drawing", () => {
  const geometry = extract(['setLineWidth', 0], createPath('fillStroke', 0, 0, 50, 0, 50, 10));
  expect(geometry?.pens).toMatchObject([{ isFill: true }]);
});

test('a path that is too small to see is reduced to its chord', () => {
  const dot = createPath('stroke', 5, 5, 5.125, 5.25, 5.25, 5.125, 5.25, 5);
  expect(getCoordinates(dot)).toEqual([5, 5, 5.25, 5]);
});

test('an annotation is left out', () => {
  expect(getCoordinates(['beginAnnotation'], line, ['endAnnotation'])).toEqual([]);
});

test('a transparency group clips its paths to its bounds', () => {
  const group: Operator = ['beginGroup', { matrix: [2, 0, 0, 2, 0, 0], bbox: [0, 0, 25, 25] }];
  expect(getCoordinates(group, line, ['endGroup'])).toEqual([0, 10, 50, 10]);
});

test('the paths of a soft mask are left out', () => {
  expect(getCoordinates(['beginGroup', { smask: {} }], line, ['endGroup'])).toEqual([]);
});

describe('paint order', () => {
  const WHOLE_LINE = [0, 10, 100, 10];
  const INTERRUPTED_LINE = [0, 10, 40, 10, 60, 10, 100, 10];
  const white: Operator = ['setFillRGBColor', '#ffffff'];
  const lowerLines: Operator[] = Array(9).fill(createPath('stroke', 0, 50, 100, 50));
  const wipeout = createPath('fill', 40, 9, 400, 9, 400, 300, 40, 300);
  const tag = createPath('fill', 40, 0, 60, 0, 60, 20, 40, 20);

  function getVisibleStrokes(...operators: Operator[]) {
    const { visible, pens } = extract(white, ...operators)!;
    return [...visible.coordinates].filter(
      (_, index) => !pens[visible.penIndices[index >> 2]].isFill,
    );
  }

  test('a later fill hides the part of a line under it', () => {
    expect(getVisibleStrokes(line, tag)).toEqual(INTERRUPTED_LINE);
  });

  test('an earlier fill hides nothing', () => {
    expect(getVisibleStrokes(tag, line)).toEqual(WHOLE_LINE);
  });

  test('a line continues under a tag, for finding walls', () => {
    expect(getCoordinates(line, white, tag).slice(0, 4)).toEqual(WHOLE_LINE);
  });

  test('a wipeout cuts a line for finding walls too', () => {
    expect(getCoordinates(...lowerLines, white, wipeout).slice(0, 4)).toEqual([0, 50, 40, 50]);
  });

  test('a line that a wipeout just overlaps is kept for finding walls', () => {
    expect(getCoordinates(line, ...lowerLines, white, wipeout).slice(0, 4)).toEqual(WHOLE_LINE);
  });

  test('a line under a floor that the drawing is painted on is kept for finding walls', () => {
    const coordinates = getCoordinates(lowerLines[0], white, wipeout, ...lowerLines);
    expect(coordinates.slice(0, 4)).toEqual([0, 50, 100, 50]);
  });

  test('a triangle hides only what is within it', () => {
    const triangle = createPath('fill', 40, 0, 60, 0, 60, 20, 40, 0, 40, 0);
    expect(getVisibleStrokes(line, triangle)).toEqual([0, 10, 50, 10, 60, 10, 100, 10]);
  });

  test('a line along the edge of a fill stays visible', () => {
    expect(getVisibleStrokes(line, createPath('fill', 40, 10, 60, 10, 60, 20, 40, 20))).toEqual(
      WHOLE_LINE,
    );
  });

  test('a line shows through a hole in a fill', () => {
    const outer = [0, 0, 0, 1, 100, 0, 1, 100, 20, 1, 0, 20];
    const hole = [0, 40, 5, 1, 60, 5, 1, 60, 15, 1, 40, 15];
    const frame: Operator = ['constructPath', codes.eoFill, [[...outer, ...hole]]];
    expect(getVisibleStrokes(line, frame)).toEqual([40, 10, 60, 10]);
  });

  test('a fill hides nothing outside its clip', () => {
    const clip = createPath('endPath', 40, 0, 60, 0, 60, 20, 40, 20);
    const page = createPath('fill', 0, 0, 1000, 0, 1000, 1000, 0, 1000);
    expect(getVisibleStrokes(line, ['clip'], clip, page)).toEqual(INTERRUPTED_LINE);
  });

  test.each<[string, Operator[]]>([
    ['translucent', [['setGState', [['ca', 0.5]]]]],
    ['multiplied', [['setGState', [['BM', 'multiply']]]]],
    ['soft-masked', [['setGState', [['SMask', true]]]]],
    ['a pattern', [['setFillColorN']]],
    [
      'in a translucent group',
      [
        ['setGState', [['ca', 0.5]]],
        ['beginGroup', {}],
        ['setGState', [['ca', 1]]],
      ],
    ],
  ])('a fill that is %s hides nothing', (_, state) => {
    expect(getVisibleStrokes(line, ...state, tag)).toEqual(WHOLE_LINE);
  });
});

test('a page past the segment limit gives no geometry', () => {
  const zigzag = createPath('stroke', ...Array.from({ length: 2002 }, (_, index) => index % 4));
  expect(extract(...Array(MAX_PLAN_SEGMENTS / 1000 + 1).fill(zigzag))).toBeNull();
});
