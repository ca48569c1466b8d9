import { array, boolean, number, object, string } from 'yup';

import { IMPERIAL_UNITS, LENGTH_UNITS, METRIC_UNITS, UNIT_SYSTEMS } from '@/constants/units';

import { amount, picture, positive, text } from './fieldSchemas';
import { currencySchema, materialSchema, quoteSchema } from './quoteSchemas';

const moment = text.test((value) => !Number.isNaN(Date.parse(value)));
const point = object({ x: amount, y: amount }).required();

export const projectSchema = object({
  // It becomes part of a storage key, and a key of plain objects.
  id: text.matches(/^[\w-]{1,64}$/).test((id) => !(id in Object.prototype)),
  ownerId: text.nullable(),
  name: text,
  createdAt: moment,
  updatedAt: moment,
  groups: array(object({ id: text, name: text }).required()).required(),
  materials: array(materialSchema.shape({ id: text })).required(),
  currency: currencySchema,
  quote: quoteSchema,
  leadingSystem: string().oneOf(UNIT_SYSTEMS).nullable(),
  metricUnit: text.oneOf(METRIC_UNITS).nullable(),
  imperialUnit: text.oneOf(IMPERIAL_UNITS).nullable(),
})
  .required()
  .strict();

export const rectangleSchema = object({
  corners: array(point).required().length(4),
  kind: text.oneOf(['A4', 'Letter', 'Bank card', 'Other size']),
  width: text,
  height: text,
  unit: text.oneOf(LENGTH_UNITS),
  isSwapped: boolean().required(),
}).strict();

export const straighteningSchema = object({
  original: picture,
  fromOriginal: array(amount).required().length(9),
})
  .required()
  .strict();

export const pixelSizeSchema = object({
  metres: positive,
  kind: text.oneOf(['calibration', 'resolution']),
}).strict();

export const mapSchema = object({
  centerLat: amount.min(-90).max(90),
  centerLng: amount,
  zoom: amount.min(-64).max(64),
  query: text,
  formattedAddress: text.nullable(),
})
  .required()
  .strict();

export const gridSchema = object({ unit: text.oneOf(LENGTH_UNITS).nullable() })
  .required()
  .strict();

/** A missing preference takes its default. */
export const preferencesSchema = object({
  metricUnit: string().oneOf(METRIC_UNITS),
  imperialUnit: string().oneOf(IMPERIAL_UNITS),
  leadingSystem: string().oneOf(UNIT_SYSTEMS).nullable(),
  feetAndInches: boolean(),
  snapStepDeg: number().oneOf([15, 30, 45]),
  lastProjectId: string().nullable(),
  snapToShapes: boolean(),
  magnifier: boolean(),
  hasSeenPanHint: boolean(),
}).strict();
