import { describeMaterial } from '@/core/materials/describeMaterial';
import { changeKind, changeUnit, listFields, MEASURES } from '@/core/materials/formChoices';
import { formatMaterialForm, parseMaterialForm } from '@/core/materials/materialForm';

import { createForm, createMaterial, NOTATION } from '../../support/materials';

const parseForm = (fields) => parseMaterialForm(createForm(fields), NOTATION);

test.each([
  ['area', 'wastePercent', '-1', /0 to 100/],
  ['area', 'wastePercent', '101', /0 to 100/],
  ['area', 'depth', '0', /0/],
  ['area', 'packSize', '0', /greater than 0/],
  ['area', 'packSize', '12abc', /isn’t a number/],
  ['area', 'packSize', '1,200', /1200 or 1.2/],
  ['area', 'price', '-3', /negative/],
  ['area', 'price', 'Infinity', /isn’t a number/],
  ['wall', 'height', '', /Enter a height/],
  ['spacing', 'spacing', '', /Enter a spacing/],
  ['rate', 'rate', '', /Enter a rate/],
  ['rate', 'coats', '1.5', /whole number/],
  ['count', 'count', '0', /greater than 0/],
])('by %s, a %s of "%s" is rejected', (kind, field, text, reason) => {
  expect(parseForm({ kind, [field]: text })).toMatchObject({
    material: null,
    fields: { [field]: { ok: false, reason: expect.stringMatching(reason) } },
  });
});

test('an empty name is rejected', () => {
  expect(parseForm({ name: ' ' })).toMatchObject({
    material: null,
    name: { reason: 'Enter a name' },
  });
});

test('a material that is sold by volume requires a depth', () => {
  expect(parseForm({ unit: 'L' }).fields.depth).toEqual({
    ok: false,
    reason: 'Enter a depth to get L',
  });
});

test('a field of another way of measuring is ignored', () => {
  expect(parseForm({ kind: 'length', unit: 'm', depth: 'abc' }).material).toMatchObject({
    depth: null,
  });
});

test('a length shows only waste, pack size and price', () => {
  expect(listFields(createForm({ kind: 'length' }))).toEqual(['wastePercent', 'packSize', 'price']);
});

test.each([
  ['wastePercent', '5%', 5],
  ['wastePercent', ' 7,5 % ', 7.5],
  ['price', '$189.50', 189.5],
  ['price', '12,99 €', 12.99],
])('a %s of "%s" is %d', (field, text, expected) => {
  expect(parseForm({ [field]: text }).material?.[field]).toBe(expected);
});

test.each(MEASURES.area.units)('a depth typed as 7.5 stays 7.5 cm when sold by %s', (unit) => {
  const form = changeUnit(createForm({ depth: '7.5' }), unit, NOTATION);
  expect(parseForm(form).material?.depth).toBeCloseTo(0.075, 12);
});

test('a typed rate keeps its unit while "Sold by" stays a mass', () => {
  const form = createForm({ kind: 'rate', unit: 'kg', rate: '250', rateUnit: 'kg/ha' });
  expect(changeUnit(form, 'lb', NOTATION)).toMatchObject({ rate: '250', rateUnit: 'kg/ha' });
});

test('a typed rate is cleared when "Sold by" changes from a mass to a volume', () => {
  const form = createForm({ kind: 'rate', unit: 'kg', rate: '250', rateUnit: 'kg/ha' });
  expect(changeUnit(form, 'L', NOTATION)).toMatchObject({ rate: '', rateUnit: 'm²/L' });
});

test('another way of measuring keeps the unit system', () => {
  expect(changeKind(createForm({ unit: 'yd²' }), 'length', NOTATION).unit).toBe('ft');
});

test.each(['5 cm', '3 in', '2.4 m', '8 ft'])('a length of %s reopens in that unit', (depth) => {
  expect(formatMaterialForm(createMaterial({ depth }), '.').depth).toBe(depth);
});

describe.each(['.', ','] as const)('with the decimal mark "%s"', (decimalMark) => {
  const gravel = {
    unit: 'ft³',
    wastePercent: '7.5',
    depth: '2 1/2"',
    packSize: '1.125',
    price: '0.035',
  };

  test.each([
    gravel,
    { kind: 'length', unit: 'ft' },
    { kind: 'wall', height: '2.4' },
    { kind: 'spacing', unit: 'each', spacing: '18"', spacingBasis: 'length' },
    { kind: 'rate', unit: 'L', rate: '12.5', coats: '2', rateBasis: 'wall', height: '8 ft' },
    { kind: 'count', unit: 'each', count: '4' },
  ])('parseMaterialForm inverts formatMaterialForm for %j', (fields) => {
    const { id, ...material } = createMaterial(fields);
    const form = formatMaterialForm(material, decimalMark);
    expect(parseMaterialForm(form, { ...NOTATION, decimalMark }).material).toEqual(material);
  });

  test('describeMaterial lists the values as they were entered', () => {
    const expected = '7.5% waste · 2.5 in deep · packs of 1.125 ft³ · 0.035 per pack';
    expect(describeMaterial(createMaterial(gravel), { currency: undefined, decimalMark })).toBe(
      expected.replaceAll('.', decimalMark),
    );
  });
});
