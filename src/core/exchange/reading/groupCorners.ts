import type { Ask } from '@/types/exchange.types';

import { counted, printable } from '../wording';
import { UNNAMED, type CornerRow, type CornerRows } from './cornerRows';
import { FEWEST_CORNERS } from './corners';
import { quote } from './Refusal';

export interface CornerGroup {
  name: string;
  rows: CornerRow[];
}

/** Headings of a column that names shapes, the likeliest first. */
const SHAPE_HEADINGS = [
  /^(shape|layer|field|polygon|parcel|plot|lot|paddock|boundary)[ _-]?(name|id|no\.?|number)?$/i,
  /^(name|nom|nombre|nome|naam|title)$/i,
];
const NAMES_SHOWN = 3;

/** A blank tag continues the one above it, as merged spreadsheet cells do. */
function groupBy(rows: readonly CornerRow[], column: number): CornerGroup[] {
  const groups = new Map<string, CornerGroup>();
  let tag: string | undefined;
  let group: CornerGroup | undefined;
  for (const row of rows) {
    if (!group || (row.tags[column] !== '' && row.tags[column] !== tag)) {
      tag = row.tags[column];
      const name = printable(tag).replace(/\s+/g, ' ');
      const key = name.toLowerCase();
      group = groups.get(key) ?? { name: tag.startsWith(UNNAMED) ? '' : name, rows: [] };
      // So many values label single corners, not shapes.
      if (groups.set(key, group).size > rows.length / 2) return [];
    }
    group.rows.push(row);
  }
  return [...groups.values()];
}

const isWhole = ({ rows }: CornerGroup): boolean => rows.length >= FEWEST_CORNERS;

const followOneAnother = (groups: readonly CornerGroup[]): boolean =>
  groups.slice(1).every(({ rows }, at) => rows[0].line > (groups[at].rows.at(-1)?.line ?? 0));

/** Parts a list into its shapes, and asks where the list alone does not tell. */
export async function groupCorners(list: CornerRows, ask: Ask): Promise<CornerGroup[]> {
  const { rows, headings } = list;
  const naming = SHAPE_HEADINGS.map((pattern) =>
    headings.findIndex((heading) => pattern.test(heading)),
  ).filter((column) => column >= 0);
  const groupings = rows[0].tags.map((_, column) => groupBy(rows, column));
  const named = naming.map((column) => groupings[column]);
  const plain = named.find((groups) => groups.length > 1 && groups.every(isWhole));
  if (plain) return plain;

  const single = named.find((groups) => groups.length === 1) ?? [{ name: '', rows }];
  const options = groupings.flatMap((groups, column) => {
    const isLikely = naming.includes(column)
      ? groups.some(isWhole)
      : groups.every(isWhole) && followOneAnother(groups);
    if (groups.length < 2 || !isLikely) return [];
    const names = groups.flatMap(({ name }) => (name ? quote(name) : [])).slice(0, NAMES_SHOWN);
    const by = headings[column] ? ` by ${quote(headings[column])}` : '';
    return {
      label: `${counted(groups.length, 'shape')}${by}`,
      detail: names.join(', ') || 'Parted at the empty lines',
      answer: groups,
    };
  });
  if (options.length === 0) return single;
  return ask({
    text: 'Are these the corners of one shape, or of several?',
    options: [
      { label: 'One shape', detail: counted(rows.length, 'corner'), answer: single },
      ...options.filter(({ label }, at) => options.findIndex((o) => o.label === label) === at),
    ],
  });
}
