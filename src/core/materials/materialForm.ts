import { parseLength } from '@/core/parsing/parseLength';
import { parseName } from '@/core/parsing/parseName';
import type {
  LengthFieldName,
  Material,
  MaterialFieldName,
  MaterialForm,
  Measure,
  ParsedMaterialForm,
  QuantityUnit,
} from '@/types/materials.types';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark, Notation } from '@/types/units.types';

import { formatTypedLength } from './describeMaterial';
import { getFieldUnit, isLengthField, listFields } from './formChoices';
import { getWallHeight } from './materialBasis';
import { parseNumberField } from './numberFields';
import { formatFieldValue, QUANTITY_UNITS } from './quantityUnits';

type FieldValues = Partial<Record<MaterialFieldName, number>>;

function parseLengthField(
  name: LengthFieldName,
  form: MaterialForm,
  notation: Notation,
): Reading<number | null> {
  if (form[name].trim() !== '') {
    return parseLength(form[name], getFieldUnit(name, form, notation), notation.decimalMark);
  }
  if (name !== 'depth') return { ok: false, reason: `Enter a ${name}` };
  return QUANTITY_UNITS[form.unit].dimension === 'volume'
    ? { ok: false, reason: `Enter a depth to get ${form.unit}` }
    : { ok: true, value: null };
}

function createMeasure(form: MaterialForm, values: FieldValues): Measure | null {
  const { kind, rateUnit } = form;
  // A required field is never empty here, so only `coats` and `count` take their defaults.
  const { height = 0, spacing = 0, rate = 0, coats = 1, count = 1 } = values;
  switch (kind) {
    case 'area':
      return null;
    case 'length':
      return { kind };
    case 'wall':
      return { kind, height };
    case 'spacing':
      return { kind, spacing, basis: form.spacingBasis };
    case 'rate':
      return { kind, rate, rateUnit, coats, height: values.height ?? null };
    case 'count':
      return { kind, count };
  }
}

export function parseMaterialForm(form: MaterialForm, notation: Notation): ParsedMaterialForm {
  const name = parseName(form.name);
  const fields: ParsedMaterialForm['fields'] = {};
  const values: FieldValues = {};
  for (const fieldName of listFields(form)) {
    const field = isLengthField(fieldName)
      ? parseLengthField(fieldName, form, notation)
      : parseNumberField(fieldName, form[fieldName], notation.decimalMark);
    fields[fieldName] = field;
    if (field.ok && field.value !== null) values[fieldName] = field.value;
  }
  if (!name.ok || !Object.values(fields).every(({ ok }) => ok)) {
    return { name, fields, material: null };
  }

  const measure = createMeasure(form, values);
  const { wastePercent = 0, depth = null, packSize, price = null } = values;
  const material = {
    name: name.value,
    ...(measure && { measure }),
    wastePercent,
    depth,
    unit: form.unit,
    packSize: packSize === undefined ? null : packSize * QUANTITY_UNITS[form.unit].size,
    price,
  };
  return { name, fields, material };
}

/** Parses the length that a layer leaves out, in metres. Empty text and "0" both give 0. */
export const parseOmittedLength = (text: string, notation: Notation): Reading<number> =>
  /^[\s0]*$/.test(text)
    ? { ok: true, value: 0 }
    : parseLength(text, notation.leadingUnit, notation.decimalMark);

export const createEmptyMaterialForm = (unit: QuantityUnit): MaterialForm => ({
  name: '',
  kind: 'area',
  unit,
  depth: '',
  height: '',
  spacing: '',
  spacingBasis: 'area',
  rate: '',
  rateUnit: 'm²/L',
  rateBasis: 'area',
  coats: '',
  count: '',
  wastePercent: '',
  packSize: '',
  price: '',
});

/** The inverse of `parseMaterialForm`. */
export function formatMaterialForm(
  material: Omit<Material, 'id'>,
  decimalMark: DecimalMark,
): MaterialForm {
  const { name, measure, unit, wastePercent, depth, packSize, price } = material;
  const height = getWallHeight(material);
  const formatValue = (value: number | null): string =>
    value === null ? '' : formatFieldValue(value, decimalMark);
  const formatMetres = (metres: number | null): string =>
    metres === null ? '' : formatTypedLength(metres, decimalMark);
  return {
    ...createEmptyMaterialForm(unit),
    name,
    kind: measure?.kind ?? 'area',
    depth: formatMetres(depth),
    height: formatMetres(height),
    wastePercent: formatValue(wastePercent || null),
    packSize: formatValue(packSize && packSize / QUANTITY_UNITS[unit].size),
    price: formatValue(price),
    ...(measure?.kind === 'spacing' && {
      spacing: formatMetres(measure.spacing),
      spacingBasis: measure.basis,
    }),
    ...(measure?.kind === 'rate' && {
      rate: formatValue(measure.rate),
      rateUnit: measure.rateUnit,
      rateBasis: height === null ? 'area' : 'wall',
      coats: formatValue(measure.coats),
    }),
    ...(measure?.kind === 'count' && { count: formatValue(measure.count) }),
  };
}
