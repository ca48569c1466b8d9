import { halved } from '@/core/editing/shapes/segments';
import { withoutVertex } from '@/core/editing/shapes/vertices';
import { formatQuantityFigures } from '@/core/materials/describeMaterial';
import { setOmission, toggleOmittedSegment } from '@/core/materials/omissions';
import { getProjectResults } from '@/core/results/getProjectResults';
import { getSurface } from '@/core/surfaces/getSurface';

import { createMaterial, NOTATION } from '../../support/materials';
import {
  createImageSheet,
  createTestProject,
  layerOf,
  points,
  rectangle,
} from '../../support/projects';
import { createCutout } from '../measure/support';

const METRES_PER_FOOT = 0.3048;

const createPlot = (width, height, overrides = {}) =>
  layerOf(rectangle(0, 0, width, height), { materialIds: ['turf'], ...overrides });

const createRuler = (length, overrides = {}) =>
  layerOf(points([0, 0], [length, 0]), {
    materialIds: ['turf'],
    role: 'ruler',
    closed: false,
    ...overrides,
  });

const omitLength = (layer, length) => setOmission(layer, { materialId: 'turf', sides: [], length });

const omitSides = (layer, ...indexes) =>
  indexes.reduce((edited, index) => toggleOmittedSegment(edited, 'turf', index), layer);

/** Returns what the card of each of `materials` shows, keyed by caption. */
function formatCards(layers, materials, metersPerPixel = 1) {
  const project = createTestProject(createImageSheet(layers, metersPerPixel), { materials });
  return getProjectResults(project).materials.map((quantity) =>
    Object.fromEntries(
      formatQuantityFigures(quantity, NOTATION, 'USD').map(({ caption, values }) => [
        caption,
        values[0],
      ]),
    ),
  );
}

const measureInMetres = (layers, fields = {}) => formatCards(layers, [createMaterial(fields)])[0];

const measureInFeet = (layers, fields = {}) =>
  formatCards(layers, [createMaterial({ unit: 'ft²', ...fields })], METRES_PER_FOOT)[0];

test('a 4 × 3 m room, 2.4 m high, with a 0.9 m door gives carpet, underlay, skirting and wall', () => {
  const materials = [
    createMaterial({ name: 'Carpet' }),
    createMaterial({ name: 'Underlay' }),
    createMaterial({ name: 'Skirting', kind: 'length', unit: 'm' }),
    createMaterial({ name: 'Wall', kind: 'wall', height: '2.4' }),
  ];
  const room = createPlot(4, 3, {
    materialIds: materials.map(({ id }) => id),
    omissions: [{ materialId: 'skirting', sides: [], length: 0.9 }],
  });
  expect(formatCards([room], materials)).toEqual([
    { Quantity: '12 m²' },
    { Quantity: '12 m²' },
    { 'Before openings': '14 m', Quantity: '13.1 m' },
    { Quantity: '33.6 m²' },
  ]);
});

describe('by area or volume', () => {
  const lawn = [
    createPlot(80, 125),
    createCutout(rectangle(15, 30, 65, 70)),
    createCutout(rectangle(15, 70, 55, 100)),
    createCutout(rectangle(20, 80, 52, 96)),
    createCutout(rectangle(45, -10, 65, 30)),
    createCutout(rectangle(0, 117, 50, 125)),
  ];

  test('a 10,000 ft² lot with five cut-outs and 5% waste takes 14 packs of 450 ft²', () => {
    expect(measureInFeet(lawn, { wastePercent: '5', packSize: '450' })).toEqual({
      Area: '5,800 ft²',
      Quantity: '6,090 ft²',
      Packs: '14 packs',
    });
  });

  test('the quantity is shown in the unit that it is sold by', () => {
    expect(measureInFeet([createPlot(12, 9)], { unit: 'yd²' })).toEqual({ Quantity: '12 yd²' });
  });

  test('a large quantity keeps its whole digits', () => {
    expect(measureInMetres([createPlot(111, 111)]).Quantity).toBe('12,321 m²');
  });

  test.each([
    ['hidden layer', createPlot(9, 9, { visible: false })],
    ['ruler', createRuler(9)],
    [
      'unfinished shape',
      layerOf(points([0, 0], [5, 0], [5, 5]), { materialIds: ['turf'], closed: false }),
    ],
  ])('a %s adds nothing', (_, layer) => {
    expect(measureInMetres([createPlot(20, 20), layer]).Quantity).toBe('400 m²');
  });

  test('a slope of 3 in 4 adds a quarter', () => {
    expect(measureInMetres([createPlot(4, 3, { slope: 0.75 })]).Quantity).toBe('15 m²');
  });

  test.each([
    [35, 70, '50', '49 packs'],
    [43, 57, '50', '50 packs'],
    [1111, 1111, '1', '1,234,321 packs'],
  ])('%d × %d ft in packs of %s ft² is %s', (width, height, packSize, expected) => {
    expect(measureInFeet([createPlot(width, height)], { packSize }).Packs).toBe(expected);
  });

  test('a 400 ft² bed filled 3 in deep takes 3.704 yd³', () => {
    expect(measureInFeet([createPlot(20, 20)], { depth: '3' }).Volume).toBe('3.704 yd³');
  });

  test('a material that is sold by volume has packs of that volume', () => {
    const fields = { unit: 'ft³', depth: '7.62 cm', packSize: '2' };
    expect(measureInFeet([createPlot(20, 20)], fields).Packs).toBe('50 packs');
  });

  test('the price is per pack if there is a pack size', () => {
    expect(measureInFeet(lawn, { packSize: '450', price: '189.50' }).Cost).toBe('$2,463.50');
  });

  test('the price is per unit if there is no pack size', () => {
    const fields = { unit: 'yd³', depth: '3', price: '27' };
    expect(measureInFeet([createPlot(20, 20)], fields).Cost).toBe('$100.00');
  });
});

describe('by length', () => {
  const measureLength = (layer) => measureInMetres([layer], { kind: 'length', unit: 'm' }).Quantity;
  const surface = getSurface(createImageSheet([], 1));

  test.each([
    ['a ruler', createRuler(12), '12 m'],
    ['a ruler on a slope of 3 in 4', createRuler(12, { slope: 0.75 }), '15 m'],
    ['both sides and ends of a path', createRuler(12, { width: 1 }), '26 m'],
    ['the perimeter of a cut-out', createPlot(4, 3, { role: 'cutout' }), '14 m'],
    ['a room without one side', omitSides(createPlot(4, 3), 0), '10 m'],
    ['a side that was left out and put back', omitSides(createPlot(4, 3), 0, 0), '14 m'],
    ['a room with more left out than it has', omitLength(createPlot(4, 3), 20), '0 m'],
  ])('measures %s', (_, layer, expected) => {
    expect(measureLength(layer)).toBe(expected);
  });

  test('a side stays left out when a vertex is inserted into it', () => {
    expect(measureLength(halved(surface, omitSides(createPlot(4, 3), 3), 3, 'new'))).toBe('11 m');
  });

  test('a side counts again when one of its vertices is deleted', () => {
    expect(measureLength(withoutVertex(surface, omitSides(createPlot(4, 3), 0), 1))).toBe('12 m');
  });

  test('a wall loses the full height of what is left out', () => {
    expect(
      measureInMetres([omitLength(createPlot(4, 3), 0.9)], { kind: 'wall', height: '2.4' }),
    ).toEqual({
      'Before openings': '33.6 m²',
      Quantity: '31.44 m²',
    });
  });
});

describe('by spacing', () => {
  const posts = { kind: 'spacing', unit: 'each', spacing: '2', spacingBasis: 'length' };

  test.each([
    ['a 12 m fence', createRuler(12), '7'],
    ['a 12.5 m fence', createRuler(12.5), '8'],
    ['a closed 28 m paddock', createPlot(8, 6), '14'],
    ['the paddock with a 4 m gate', omitLength(createPlot(8, 6), 4), '13'],
    ['three joined sides of 22 m', omitSides(createPlot(8, 6), 1), '12'],
    ['two opposite sides of 8 m', omitSides(createPlot(8, 6), 1, 3), '10'],
  ])('posts 2 m apart on %s', (_, layer, expected) => {
    expect(measureInMetres([layer], posts).Quantity).toBe(expected);
  });

  test('plants 30 cm apart on 12 m² are rounded up to 134', () => {
    const plants = { kind: 'spacing', unit: 'each', spacing: '30 cm' };
    expect(measureInMetres([createPlot(4, 3)], plants).Quantity).toBe('134');
  });
});

describe('by rate', () => {
  test.each([
    ['250', 'kg/ha', 'kg', '125 kg'],
    ['35', 'g/m²', 'kg', '175 kg'],
    ['80', 'kg/m²', 't', '400 t'],
    ['2', 't/ha', 'kg', '1,000 kg'],
    ['40', 'm²/kg', 'kg', '125 kg'],
    ['200', 'L/ha', 'L', '100 L'],
    ['0.2', 'L/m²', 'L', '1,000 L'],
  ])('%s %s on half a hectare, sold by the %s, is %s', (rate, rateUnit, unit, expected) => {
    const fields = { kind: 'rate', rate, rateUnit, unit };
    expect(measureInMetres([createPlot(100, 50)], fields).Quantity).toBe(expected);
  });

  test.each([
    ['5', 'lb/1000 ft²', 'lb', '217.8 lb'],
    ['150', 'lb/acre', 'lb', '150 lb'],
    ['20', 'gal/acre', 'L', '75.71 L'],
    ['400', 'ft²/gal', 'gal', '108.9 gal'],
  ])('%s %s on an acre, sold by the %s, is %s', (rate, rateUnit, unit, expected) => {
    const fields = { kind: 'rate', rate, rateUnit, unit };
    expect(measureInFeet([createPlot(660, 66)], fields).Quantity).toBe(expected);
  });

  test('two coats at 12 m² per litre on 33.6 m² of wall take three tins of 2.5 L', () => {
    const paint = {
      kind: 'rate',
      unit: 'L',
      rate: '12',
      rateBasis: 'wall',
      height: '2.4',
      coats: '2',
      packSize: '2.5',
    };
    expect(measureInMetres([createPlot(4, 3)], paint)).toEqual({
      Area: '33.6 m²',
      Quantity: '5.6 L',
      Packs: '3 packs',
    });
  });
});

test('a count applies to each layer', () => {
  const fields = { kind: 'count', unit: 'each', count: '3' };
  expect(measureInMetres([createPlot(4, 3), createRuler(2)], fields)).toEqual({ Quantity: '6' });
});
