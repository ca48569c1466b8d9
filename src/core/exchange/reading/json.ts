import { quote, ImportError } from './ImportError';

const MAX_DEPTH = 100;
const MAX_QUOTED_VALUES = 20;

/** Any value but an object gives an empty record. */
export const asRecord = (value: unknown): Record<string, unknown> =>
  typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};

/** The `type` member in lower case, or an empty string. */
export function getTypeName(value: unknown): string {
  const { type } = asRecord(value);
  return typeof type === 'string' ? type.trim().toLowerCase() : '';
}

/** Serialises only the start of `value`, which may be huge or deeply nested. */
export function quoteJson(value: unknown): string {
  let valueCount = 0;
  return quote(
    JSON.stringify(value, (_, member) => (++valueCount > MAX_QUOTED_VALUES ? 0 : member)),
  );
}

export function requireArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  if (value === undefined) throw new ImportError('One of its shapes has no coordinates.');
  throw new ImportError(`It has ${quoteJson(value)} where a list belongs.`);
}

export function assertJsonDepth(depth: number): void {
  if (depth > MAX_DEPTH)
    throw new ImportError(`Its shapes are nested more than ${MAX_DEPTH} deep.`);
}
