import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/core/units/format';
import type { ImportErrorKind } from '@/types/import.types';

/** Ends an import. Its message names the cause and is fit to show. */
export class ImportError extends Error {
  constructor(
    message: string,
    readonly kind: ImportErrorKind = 'invalid',
    readonly surveyText?: string,
  ) {
    super(message);
  }
}

export const TOO_LARGE = `It is larger than ${LIMITS.fileBytes / 2 ** 20} MB`;

const TOO_MANY_VERTICES = `It has more than ${formatNumber(LIMITS.importedVertices, '.')} vertices. Simplify it or split it up.`;

export function limitVertices(count: number): void {
  if (count > LIMITS.importedVertices) throw new ImportError(TOO_MANY_VERTICES);
}

/** Room for headings, and for each shape's repeated first corner. */
const ENTRIES_PER_VERTEX = 1.5;

/** Stops early at a count of rows or elements that cannot come within the vertex limit. */
export const limitListed = (count: number): void => limitVertices(count / ENTRIES_PER_VERTEX);

/** Checks unparsed `text`, and stops scanning after `maxCount` matches of `separator`. */
export function limitSeparators(text: string, separator: string | RegExp, maxCount: number): void {
  if (text.split(separator, maxCount + 1).length > maxCount)
    throw new ImportError(TOO_MANY_VERTICES);
}

const QUOTED_LENGTH = 40;

export const quote = (text: string): string =>
  `“${text.trim().slice(0, QUOTED_LENGTH)}${text.trim().length > QUOTED_LENGTH ? '…' : ''}”`;
