import { number, type Schema } from 'yup';

import { checked } from '@/core/parsing/checked';
import { parseLength } from '@/core/parsing/parseLength';
import { parseName } from '@/core/parsing/parseName';
import { parseNumber } from '@/core/parsing/parseNumber';
import { metresPer } from '@/core/units/convert';
import type {
  Material,
  MaterialForm,
  ParsedMaterialForm,
  QuantityUnit,
} from '@/types/materials.types';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark } from '@/types/units.types';

import { ALL_FIGURES, QUANTITY_UNITS } from './quantityUnits';

const WASTE_RANGE_MESSAGE = 'Enter a waste from 0 to 100%';
const wasteSchema = number().required().min(0, WASTE_RANGE_MESSAGE).max(100, WASTE_RANGE_MESSAGE);
const packSizeSchema = number()
  .required()
  .min(1e-6, 'Enter a pack size greater than 0')
  .max(1e9, 'Enter a pack size of at most 10⁹');
const priceSchema = number()
  .required()
  .min(0, 'A price can’t be negative')
  .max(1e9, 'Enter a price of at most 10⁹');

const PERCENT_SIGN = /^\s*%|%\s*$/;
const CURRENCY_SIGN = /^\s*[$£¥\u20A0-\u20C0]|[$£¥\u20A0-\u20C0]\s*$/;

function parseOptionalNumber(
  text: string,
  schema: Schema<number>,
  decimalMark: DecimalMark,
): Reading<number | null> {
  if (text.trim() === '') return { ok: true, value: null };
  const parsed = parseNumber(text, decimalMark);
  return parsed.ok ? checked(schema, parsed.value) : parsed;
}

function parseDepth(
  { depth, unit }: MaterialForm,
  decimalMark: DecimalMark,
): Reading<number | null> {
  const { isVolume, depthUnit } = QUANTITY_UNITS[unit];
  if (depth.trim() !== '') return parseLength(depth, depthUnit, decimalMark);
  return isVolume
    ? { ok: false, reason: `Enter a depth to get ${unit}` }
    : { ok: true, value: null };
}

export function parseMaterialForm(
  form: MaterialForm,
  decimalMark: DecimalMark,
): ParsedMaterialForm {
  const wasteText = form.wastePercent.replace(PERCENT_SIGN, '');
  const priceText = form.price.replace(CURRENCY_SIGN, '');
  const fields = {
    name: parseName(form.name),
    wastePercent: parseOptionalNumber(wasteText, wasteSchema, decimalMark),
    depth: parseDepth(form, decimalMark),
    packSize: parseOptionalNumber(form.packSize, packSizeSchema, decimalMark),
    price: parseOptionalNumber(priceText, priceSchema, decimalMark),
  };

  const { name, wastePercent, depth, packSize, price } = fields;
  if (!name.ok || !wastePercent.ok || !depth.ok || !packSize.ok || !price.ok) {
    return { fields, material: null };
  }
  return {
    fields,
    material: {
      name: name.value,
      wastePercent: wastePercent.value ?? 0,
      depth: depth.value,
      unit: form.unit,
      packSize: packSize.value === null ? null : packSize.value * QUANTITY_UNITS[form.unit].size,
      price: price.value,
    },
  };
}

export const createEmptyMaterialForm = (unit: QuantityUnit): MaterialForm => ({
  name: '',
  wastePercent: '',
  depth: '',
  packSize: '',
  price: '',
  unit,
});

/** The inverse of `parseMaterialForm`. */
export function formatMaterialForm(material: Material, decimalMark: DecimalMark): MaterialForm {
  const { name, unit, wastePercent, depth, packSize, price } = material;
  const formatValue = (value: number): string =>
    String(Number(value.toPrecision(ALL_FIGURES))).replace('.', decimalMark);
  // The unit that the depth was entered in is not stored, but it gives the shorter text.
  function formatDepth(metres: number): string {
    const inCentimetres = `${formatValue(metres / metresPer('cm'))} cm`;
    const inInches = `${formatValue(metres / metresPer('in'))} in`;
    return inCentimetres.length < inInches.length ? inCentimetres : inInches;
  }
  return {
    name,
    unit,
    wastePercent: wastePercent === 0 ? '' : formatValue(wastePercent),
    depth: depth === null ? '' : formatDepth(depth),
    packSize: packSize === null ? '' : formatValue(packSize / QUANTITY_UNITS[unit].size),
    price: price === null ? '' : formatValue(price),
  };
}
