import { describeMaterial, quantityFigures } from '@/core/materials/describeMaterial';
import { deleteMaterial, saveMaterial } from '@/core/materials/materialEdits';
import {
  createEmptyMaterialForm,
  formatMaterialForm,
  parseMaterialForm,
} from '@/core/materials/materialForm';
import { formatCost } from '@/core/materials/quantityUnits';
import { getProjectResults } from '@/core/results/getProjectResults';
import { editProject, undo } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';
import type { MaterialForm } from '@/types/materials.types';

import { editorWith } from '../../support/editor';
import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';
import { createCutout } from '../measure/support';

const METRES_PER_FOOT = 0.3048;

const parseForm = (fields: Partial<MaterialForm>) =>
  parseMaterialForm({ ...createEmptyMaterialForm('ft²'), name: 'Turf', ...fields }, '.');

const createMaterial = (fields: Partial<MaterialForm> = {}) => ({
  id: 'turf',
  ...parseForm(fields).material!,
});

describe('quantities', () => {
  const createPlot = (widthFeet: number, heightFeet: number, overrides: Partial<Layer> = {}) =>
    layerOf(rectangle(0, 0, widthFeet, heightFeet), { materialIds: ['turf'], ...overrides });

  /** Returns the imperial values that Results shows for the material, keyed by caption. */
  function formatQuantities(layers: Layer[], fields: Partial<MaterialForm> = {}) {
    const materials = [createMaterial(fields)];
    const [quantity] = getProjectResults(
      createTestProject(createImageSheet(layers, METRES_PER_FOOT), { materials }),
    ).materials;
    const figures = quantityFigures(quantity, {
      metric: 'm',
      imperial: 'ft',
      leadingUnit: 'm',
      decimalMark: '.',
    });
    return Object.fromEntries(figures.map(({ caption, values }) => [caption, values.at(-1)]));
  }

  const lawn = [
    createPlot(80, 125),
    createCutout(rectangle(15, 30, 65, 70)),
    createCutout(rectangle(15, 70, 55, 100)),
    createCutout(rectangle(20, 80, 52, 96)),
    createCutout(rectangle(45, -10, 65, 30)),
    createCutout(rectangle(0, 117, 50, 125)),
  ];

  test('a 10,000 ft² lot with five cut-outs leaves 5,800 ft² of lawn', () => {
    expect(formatQuantities(lawn)).toEqual({ Area: '5,800 ft²' });
  });

  test('with 5% waste the lawn takes 14 packs of 450 ft²', () => {
    expect(formatQuantities(lawn, { wastePercent: '5', packSize: '450' })).toEqual({
      'Area with waste': '6,090 ft²',
      Packs: '14 packs',
    });
  });

  test('a hidden layer adds nothing', () => {
    const layers = [createPlot(20, 20), createPlot(9, 9, { visible: false })];
    expect(formatQuantities(layers).Area).toBe('400 ft²');
  });

  test.each([
    [35, 70, '50', '49 packs'],
    [43, 57, '50', '50 packs'],
    [1111, 1111, '1', '1,234,321 packs'],
  ])('%d × %d ft in packs of %s ft² is %s', (width, height, packSize, expected) => {
    expect(formatQuantities([createPlot(width, height)], { packSize }).Packs).toBe(expected);
  });

  test('a 400 ft² bed filled 3 in deep takes 3.704 yd³', () => {
    expect(formatQuantities([createPlot(20, 20)], { depth: '3' }).Volume).toBe('3.704 yd³');
  });

  test('a material that is sold by volume has packs of that volume', () => {
    const fields = { unit: 'ft³', depth: '7.62 cm', packSize: '2' } as const;
    expect(formatQuantities([createPlot(20, 20)], fields).Packs).toBe('50 packs');
  });

  test('the price is per pack if there is a pack size', () => {
    expect(formatQuantities(lawn, { packSize: '450', price: '189.50' }).Cost).toBe('2,463.50');
  });

  test('the price is per unit if there is no pack size', () => {
    const fields = { unit: 'yd³', depth: '3', price: '27' } as const;
    expect(formatQuantities([createPlot(20, 20)], fields).Cost).toBe('100.00');
  });

  test.each([
    [0, '0.00'],
    [1.005, '1.01'],
    [123456.789, '123,456.79'],
  ])('a cost of %d is shown as %s', (cost, expected) => {
    expect(formatCost(cost, '.')).toBe(expected);
  });
});

describe('the form', () => {
  test.each([
    ['name', ' ', /name/],
    ['wastePercent', '-1', /0 to 100/],
    ['wastePercent', '101', /0 to 100/],
    ['depth', '0', /0/],
    ['packSize', '0', /greater than 0/],
    ['packSize', '12abc', /isn’t a number/],
    ['packSize', '1,200', /1200 or 1.2/],
    ['price', '-3', /negative/],
    ['price', 'Infinity', /isn’t a number/],
  ] as const)('rejects a %s of "%s"', (field, text, reason) => {
    expect(parseForm({ [field]: text })).toMatchObject({
      material: null,
      fields: { [field]: { ok: false, reason: expect.stringMatching(reason) } },
    });
  });

  test('requires a depth for a material that is sold by volume', () => {
    expect(parseForm({ unit: 'L' }).fields.depth).toEqual({
      ok: false,
      reason: 'Enter a depth to get L',
    });
  });

  test.each([
    ['wastePercent', '5%', 5],
    ['wastePercent', ' 7,5 % ', 7.5],
    ['price', '$189.50', 189.5],
    ['price', '12,99 €', 12.99],
  ] as const)('parses a %s of "%s" as %d', (field, text, expected) => {
    expect(parseForm({ [field]: text }).material?.[field]).toBe(expected);
  });

  test.each(['5 cm', '3 in'])('reopens a depth of %s in that unit', (depth) => {
    expect(formatMaterialForm(createMaterial({ depth }), '.').depth).toBe(depth);
  });
});

describe.each(['.', ','] as const)('with the decimal mark "%s"', (decimalMark) => {
  const { id, ...material } = createMaterial({
    unit: 'ft³',
    wastePercent: '7.5',
    depth: '2 1/2"',
    packSize: '1.125',
    price: '0.035',
  });

  test('parseMaterialForm inverts formatMaterialForm', () => {
    const form = formatMaterialForm({ id, ...material }, decimalMark);
    expect(parseMaterialForm(form, decimalMark).material).toEqual(material);
  });

  test('describeMaterial lists the values as they were entered', () => {
    const expected = '7.5% waste · 2.5 in deep · packs of 1.125 ft³ · 0.035 per pack';
    expect(describeMaterial({ id, ...material }, decimalMark)).toBe(
      expected.replaceAll('.', decimalMark),
    );
  });
});

describe('edits', () => {
  const layers = [
    layerOf(rectangle(0, 0, 9, 9), { materialIds: ['turf'] }),
    layerOf(rectangle(10, 0, 19, 9)),
  ];
  const materials = [createMaterial()];
  const moveToSecondLayer = saveMaterial(createMaterial({ price: '2' }), new Set([layers[1].id]));

  function dispatchActions(...actions) {
    const editor = editorWith(createImageSheet(layers), { materials });
    actions.forEach(editor.dispatch);
    return editor.state().project!;
  }

  test('saveMaterial replaces the material and assigns it to exactly the given layers', () => {
    expect(dispatchActions(editProject(moveToSecondLayer))).toMatchObject({
      materials: [{ id: 'turf', price: 2 }],
      sheets: [{ layers: [{ materialIds: [] }, { materialIds: ['turf'] }] }],
    });
  });

  test('deleteMaterial also clears the material from its layers', () => {
    expect(dispatchActions(editProject(deleteMaterial('turf')))).toMatchObject({
      materials: [],
      sheets: [{ layers: [{ materialIds: [] }, { materialIds: [] }] }],
    });
  });

  test.each([
    ['saveMaterial', moveToSecondLayer],
    ['deleteMaterial', deleteMaterial('turf')],
  ])('%s is one undo step', (_, edit) => {
    expect(dispatchActions(editProject(edit), undo())).toMatchObject({
      materials,
      sheets: [{ layers }],
    });
  });
});
