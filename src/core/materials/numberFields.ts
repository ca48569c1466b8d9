import { number, type NumberSchema } from 'yup';

import { checked } from '@/core/parsing/checked';
import { parseNumber } from '@/core/parsing/parseNumber';
import type { Reading } from '@/types/typing.types';
import type { DecimalMark } from '@/types/units.types';

interface NumberRule {
  schema: NumberSchema<number>;
  /** A sign that may be typed before or after the number. */
  sign?: RegExp;
  /** The error for an empty field. Without it, the field is optional. */
  requiredMessage?: string;
}

const PERCENT_SIGN = /^\s*%|%\s*$/;
const CURRENCY_SIGN = /[$£¥\u20A0-\u20C0](?=\s*$)|(?<=^[\s−-]*)[$£¥\u20A0-\u20C0]/;
const MAX_VALUE = 1e9;

const createPositiveSchema = (noun: string): NumberSchema<number> =>
  number()
    .required()
    .min(1e-6, `Enter ${noun} greater than 0`)
    .max(MAX_VALUE, `Enter ${noun} of at most 10⁹`);

function createPercentRule(noun: string): NumberRule {
  const message = `Enter ${noun} from 0 to 100%`;
  return { schema: number().required().min(0, message).max(100, message), sign: PERCENT_SIGN };
}

const priceSchema = number().required().max(MAX_VALUE, 'Enter a price of at most 10⁹');

const NUMBER_RULES = {
  wastePercent: createPercentRule('a waste'),
  taxPercent: createPercentRule('a tax'),
  packSize: { schema: createPositiveSchema('a pack size') },
  rate: { schema: createPositiveSchema('a rate'), requiredMessage: 'Enter a rate' },
  coats: { schema: createPositiveSchema('a number').integer('Enter a whole number') },
  count: { schema: createPositiveSchema('a count').integer('Enter a whole number') },
  quantity: { schema: createPositiveSchema('a quantity') },
  price: { schema: priceSchema.min(0, 'A price can’t be negative'), sign: CURRENCY_SIGN },
  linePrice: {
    schema: priceSchema.min(-MAX_VALUE, 'Enter a discount of at most 10⁹'),
    sign: CURRENCY_SIGN,
    requiredMessage: 'Enter a price',
  },
} satisfies Record<string, NumberRule>;

/** Parses a number field of the material or quote forms. An empty optional field gives null. */
export function parseNumberField(
  name: keyof typeof NUMBER_RULES,
  text: string,
  decimalMark: DecimalMark,
): Reading<number | null> {
  const { schema, sign, requiredMessage }: NumberRule = NUMBER_RULES[name];
  const numeral = sign ? text.replace(sign, '') : text;
  if (numeral.trim() === '') {
    return requiredMessage ? { ok: false, reason: requiredMessage } : { ok: true, value: null };
  }
  const parsed = parseNumber(numeral, decimalMark);
  return parsed.ok ? checked(schema, parsed.value) : parsed;
}
