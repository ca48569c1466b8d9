import { ValidationError, type Schema } from 'yup';

import type { Parsed } from '@/types/units.types';

/** Runs a yup schema and gives its first complaint as the reason. */
export function checked<Value>(schema: Schema<Value>, input: unknown): Parsed<Value> {
  try {
    return { ok: true, value: schema.validateSync(input) };
  } catch (error) {
    if (error instanceof ValidationError) return { ok: false, reason: error.message };
    throw error;
  }
}
