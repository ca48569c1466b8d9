import { array, lazy, mixed, object, string, type Schema } from 'yup';

import { QUANTITY_UNITS } from '@/core/materials/quantityUnits';
import { RATE_UNITS } from '@/core/materials/rateUnits';
import type { Measure } from '@/types/materials.types';

import { amount, picture, positive, text } from './fieldSchemas';

const MEASURE_SCHEMAS = new Map<Measure['kind'] | undefined, Schema>([
  ['length', object()],
  ['wall', object({ height: positive })],
  ['spacing', object({ spacing: positive, basis: text.oneOf(['area', 'length']) })],
  [
    'rate',
    object({
      rate: positive,
      rateUnit: text.oneOf(Object.keys(RATE_UNITS)),
      coats: positive,
      height: positive.nullable(),
    }),
  ],
  ['count', object({ count: positive })],
]);

const absentMeasure = mixed().test('kind', 'expected a known kind', (value) => value === undefined);

/** A material without its id. */
export const materialSchema = object({
  name: text,
  measure: lazy((measure?: Measure) => MEASURE_SCHEMAS.get(measure?.kind) ?? absentMeasure),
  wastePercent: amount.min(0),
  depth: positive.nullable(),
  unit: text.oneOf(Object.keys(QUANTITY_UNITS)),
  packSize: positive.nullable(),
  price: amount.min(0).nullable(),
}).required();

export const currencySchema = string().matches(/^[A-Z]{3}$/);

const tax = object({ name: text, percent: amount.min(0).max(100) })
  .defined()
  .nullable();

export const quoteSchema = object({
  client: text,
  reference: text,
  notes: text,
  tax,
  extraLines: array(
    object({ id: text, name: text, quantity: positive, price: amount }).required(),
  ).required(),
  photos: array(picture.shape({ caption: text })).required(),
});

const logo = object({
  jpegBase64: text.matches(/^[A-Za-z0-9+/]+=*$/),
  widthPx: positive,
  heightPx: positive,
});

export const profileSchema = object({
  savedMaterials: array(
    object({ material: materialSchema, currency: currencySchema.required() }).required(),
  ).required(),
  business: object({ name: text, contact: text, logo: logo.defined().nullable(), tax })
    .defined()
    .nullable(),
  currency: currencySchema.defined().nullable(),
})
  .required()
  .strict();
