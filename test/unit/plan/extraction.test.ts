import { MAX_PLAN_SEGMENTS } from '@/core/plan/extraction/createGeometryBuilder';
import { extractGeometry } from '@/core/plan/extraction/extractGeometry';

type Operator = [name: string, ...args: unknown[]];

// Any distinct codes serve. The browser tests run the same code on pdf.js's own operator lists.
const names: string[] = [];
const codes = new Proxy({} as Record<string, number>, {
  get: (_, name: string) => (names.includes(name) ? names.indexOf(name) : names.push(name) - 1),
});

const extract = (...operators: Operator[]) =>
  extractGeometry({
    fnArray: operators.map(([name]) => codes[name]),
    argsArray: operators.map(([, ...args]) => args),
    codes,
    transform: [1, 0, 0, 1, 0, 0],
    size: { width: 1000, height: 1000 },
    isVisible: ({ id }) => id !== 'hidden',
  });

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

test('a page past the segment limit gives no geometry', () => {
  const zigzag = createPath('stroke', ...Array.from({ length: 2002 }, (_, index) => index % 4));
  expect(extract(...Array(MAX_PLAN_SEGMENTS / 1000 + 1).fill(zigzag))).toBeNull();
});
