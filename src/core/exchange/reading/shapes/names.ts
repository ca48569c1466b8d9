import { fitName } from '@/core/parsing/parseName';
import type { Attributes, FoundShape } from '@/types/import.types';

import { RECIPE_PROPERTY } from '../../recipe';
import { printable } from '../../wording';

const SHAPE =
  '(field|fld|parcel|parcelle|parcela|plot|lot|paddock|block|polygon|boundary|shape|schlag|perceel)';
const NAME = '(name|nom|nombre|nome|naam|title|label|bezeichnung)';
/** What many shapes have in common. */
const SHARED = /client|farm|grower|owner|crop|layer|file|style|county|state|country/i;

/** Headings that may hold a name, the likeliest first. */
const NAME_HEADINGS = [
  '^name$',
  `^${SHAPE}[ _-]?${NAME}?$|^${NAME}[ _-]?${SHAPE}`,
  `^${NAME}$`,
  `name$|^name`,
  `^${SHAPE}[ _-]?(id|no|nr|num|number|ref|code)\\.?$`,
  '^(flik|apn|pin|idu|ref|reference|inspireid)$',
  '^(id|fid|objectid)$',
].map((source) => new RegExp(source, 'i'));
const FIRST_ID_RANK = 4;

const SAMPLED_FEATURE_COUNT = 500;
const MAX_COLUMN_COUNT = 12;
/** Far more than a layer's name keeps, and little enough to tidy quickly. */
const MAX_VALUE_LENGTH = 500;

interface NameColumn {
  heading: string;
  /** The index in `NAME_HEADINGS`. Past its end for a shared name, and Infinity for no name. */
  rank: number;
  isDistinctive: boolean;
}

const formatValue = (value: unknown): string =>
  typeof value === 'string' || Number.isFinite(value)
    ? printable(String(value).slice(0, MAX_VALUE_LENGTH))
    : '';

function rankHeading(heading: string): number {
  const rank = NAME_HEADINGS.findIndex((pattern) => pattern.test(heading.trim()));
  if (rank < 0) return Infinity;
  return SHARED.test(heading) ? NAME_HEADINGS.length : rank;
}

/** The columns that hold any text or number, the likeliest name first. */
function rankColumns(shapes: readonly FoundShape[]): NameColumn[] {
  const records = new Set<Attributes>(
    shapes.flatMap(({ attributes }) => (attributes ? [attributes] : [])),
  );
  const valuesByHeading = new Map<string, unknown[]>();
  for (const record of [...records].slice(0, SAMPLED_FEATURE_COUNT)) {
    for (const [heading, value] of Object.entries(record)) {
      const isUsable = typeof value === 'string' ? value.trim() !== '' : Number.isFinite(value);
      if (!isUsable || heading === RECIPE_PROPERTY) continue;
      if (!valuesByHeading.get(heading)?.push(value)) valuesByHeading.set(heading, [value]);
    }
  }
  return [...valuesByHeading]
    .map(([heading, values]) => ({
      heading,
      rank: rankHeading(heading),
      isDistinctive: new Set(values).size > values.length / 2,
    }))
    .sort((a, b) => a.rank - b.rank || Number(b.isDistinctive) - Number(a.isDistinctive));
}

/** Prefers a name that tells the shapes apart, then any name of a shape, then an identifier. */
export function chooseNameColumn(shapes: readonly FoundShape[]): string | undefined {
  const columns = rankColumns(shapes).filter(({ rank }) => rank < Infinity);
  const names = columns.filter(({ rank }) => rank < FIRST_ID_RANK);
  const findDistinctive = (list: NameColumn[]) => list.find(({ isDistinctive }) => isDistinctive);
  const ownName = names.find(({ rank }) => rank < FIRST_ID_RANK - 1);
  return (findDistinctive(names) ?? ownName ?? findDistinctive(columns) ?? columns[0])?.heading;
}

/** The columns to offer in the preview, starting with `defaultColumn`. */
export function listNameColumns(shapes: readonly FoundShape[], defaultColumn?: string): string[] {
  const headings = rankColumns(shapes).map(({ heading }) => heading);
  return [...new Set([defaultColumn ?? [], headings].flat())].slice(0, MAX_COLUMN_COUNT);
}

/** A shape without `column`, as from another file of an archive, uses its own likeliest column. */
export function getShapeName(shape: FoundShape, column: string | undefined): string {
  const { attributes, nameSuffix } = shape;
  if (!attributes || column === undefined) return '';
  const heading = attributes[column] === undefined ? chooseNameColumn([shape]) : column;
  const name = heading === undefined ? '' : formatValue(attributes[heading]);
  return name && fitName(name, nameSuffix);
}
