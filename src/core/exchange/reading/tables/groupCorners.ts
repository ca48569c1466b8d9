import { measureOnSphere } from '@/core/measure/measureOnSphere';
import type { LatLng } from '@/types/geometry.types';
import type { ReadContext } from '@/types/import.types';

import { counted } from '../../wording';
import { quote, ImportError } from '../ImportError';
import { MIN_CORNER_COUNT } from '../shapes/corners';
import type { CornerList, TagColumn } from './cornerList';
import {
  hasEnoughCorners,
  splitAtClosures,
  splitAtRows,
  splitByValue,
  normaliseName,
  type Partition,
} from './partitions';

const SUFFIX = String.raw`[ _-]?(name|id|no\.?|number|index)?$`;
const SHAPE_HEADING = new RegExp(
  `^(shape|layer|field|polygon|parcel|plot|lot|paddock|boundary|feature)${SUFFIX}`,
  'i',
);
const NAME_HEADING = /^(name|nom|nombre|nome|naam|title)$/i;
export const OWNER_HEADING = new RegExp(
  `^(farm|client|grower|owner|estate|holding|site|block)${SUFFIX}`,
  'i',
);
const FIRST_POINT_LABEL = /^(\D*0*[01]\W?|A)$/i;

/** Two readings whose areas differ by less than this share are the same to the user. */
const AREA_TOLERANCE = 1e-4;
const MAX_OPTION_COUNT = 4;
const SHOWN_NAME_COUNT = 3;

export interface Grouping {
  partition: Partition;
  /** The column whose values name the shapes. */
  nameColumn?: TagColumn;
}

/** Rows at which another shape may start. */
interface Split {
  starts: number[];
  detail: string;
  column?: TagColumn;
}

const listNames = (values: readonly string[]): string =>
  [...new Set(values.slice(0, 100).map(normaliseName))]
    .filter(Boolean)
    .slice(0, SHOWN_NAME_COUNT)
    .map(quote)
    .join(', ');

const findColumns = ({ tagColumns }: CornerList, pattern: RegExp): TagColumn[] =>
  tagColumns.filter(({ heading }) => pattern.test(normaliseName(heading)));

/** So many different values label single corners, not shapes. */
function isCornerLabelColumn({ values }: TagColumn, rowCount: number): boolean {
  const names = values.map((value) => value.replace(/\s+/g, ' ').toLowerCase());
  return new Set(names).size > rowCount / 2;
}

/** Splits where the table leaves no doubt: by columns that name shapes or their owners, and by titles. */
function groupByHeadings(list: CornerList, indices: number[]): Grouping {
  const { rows } = list;
  const grouping: Grouping = { partition: [indices] };
  function applyColumn(column: TagColumn): boolean {
    if (isCornerLabelColumn(column, rows.length)) return false;
    const partition = splitByValue(grouping.partition, column, rows.length);
    if (!partition.every(hasEnoughCorners)) return false;
    grouping.partition = partition;
    return true;
  }

  for (const column of [...findColumns(list, SHAPE_HEADING), ...findColumns(list, NAME_HEADING)]) {
    const isUndivided = grouping.partition.length === 1;
    if (!isUndivided && NAME_HEADING.test(column.heading)) continue;
    if (!applyColumn(column)) continue;
    if (!grouping.nameColumn || (isUndivided && grouping.partition.length > 1))
      grouping.nameColumn = column;
  }
  findColumns(list, OWNER_HEADING).forEach(applyColumn);

  const titleStarts = rows.flatMap(({ title }, index) => (title === undefined ? [] : index));
  const titles = new Set(titleStarts.map((index) => rows[index].title));
  if (list.hasHeader && titleStarts[0] === 0 && titles.size === titleStarts.length) {
    grouping.partition = splitAtRows(grouping.partition, titleStarts, rows.length);
  }
  return grouping;
}

/** "Top 1", "Top 2" and "Pond 1" as the runs "Top" and "Pond". */
function removeNumbering(column: TagColumn): TagColumn {
  const stems = column.values.map((value) => value.replace(/[ _.#-]?\d{1,9}$/, ''));
  const isNewStem = (_: unknown, run: number): boolean => stems[run] !== stems[run - 1];
  return { ...column, starts: column.starts.filter(isNewStem), values: stems.filter(isNewStem) };
}

function listSplits({ rows, tagColumns }: CornerList): Split[] {
  // In a double-spaced list, only a wider gap means anything.
  const usualGap = rows.slice(1).reduce((min, { gapBefore }) => Math.min(min, gapBefore), Infinity);
  const gapStarts = [...rows.keys()].filter((index) => rows[index].gapBefore > usualGap);
  const titles = [0, ...gapStarts].map((index) => rows[index].title ?? '');
  const splits: Split[] = [
    { starts: gapStarts, detail: listNames(titles) || 'Divided at the gaps between lines' },
  ];

  const hasLongRuns = ({ starts }: Pick<TagColumn, 'starts'>): boolean =>
    starts.every((start, run) => (starts[run + 1] ?? rows.length) - start >= MIN_CORNER_COUNT);
  for (const original of tagColumns) {
    const { starts, values } = original;
    const isNumbered = !hasLongRuns(original) && /^\D.*\d$/.test(values[0].slice(0, 100));
    const column = isNumbered ? removeNumbering(original) : original;
    if (hasLongRuns(column))
      splits.push({ starts: column.starts, detail: listNames(column.values), column });
    if (!FIRST_POINT_LABEL.test(values[0].slice(0, 100)) || starts.length < rows.length) continue;
    const restarts = starts.filter((_, run) => values[run] === values[0]);
    const split = { starts: restarts, detail: 'Divided where the numbering starts again' };
    if (hasLongRuns(split)) splits.push(split);
  }
  const byStarts = new Map<string, Split>();
  for (const split of splits) {
    const key = split.starts.filter((start) => start > 0).join();
    if (key !== '' && !byStarts.get(key)?.column) byStarts.set(key, split);
  }
  return [...byStarts.values()];
}

/** A table with one row for each field lists their centres, which outline nothing. */
async function confirmRowsAreCorners(list: CornerList, { ask }: ReadContext): Promise<void> {
  const rowCount = list.rows.length;
  const column = findColumns(list, SHAPE_HEADING).find(
    ({ values }) => new Set(values).size === rowCount,
  );
  if (!column || rowCount < MIN_CORNER_COUNT) return;
  const areCorners = await ask({
    text: `Each row has its own ${quote(column.heading)}. Are the rows the corners of one shape?`,
    options: [
      { label: 'Separate places', detail: listNames(column.values), answer: false },
      { label: 'Join the points', detail: 'In the order that they are listed', answer: true },
    ],
  });
  if (!areCorners) throw new ImportError('It has one point for each place. Export their outlines.');
}

/** Divides the rows at `indices` into shapes, and asks where two readings give different areas. */
export async function groupCorners(
  list: CornerList,
  corners: readonly LatLng[],
  indices: number[],
  context: ReadContext,
): Promise<Grouping> {
  const rowCount = list.rows.length;
  const base = groupByHeadings(list, indices);
  if (base.partition.length === 1 && !base.nameColumn) await confirmRowsAreCorners(list, context);
  const measureArea = (partition: Partition): number =>
    partition
      .flatMap((group) => splitAtClosures(group.map((index) => corners[index])))
      .reduce((sum, ring) => sum + measureOnSphere(ring).area, 0);

  const candidates: (Grouping & { detail: string })[] = [];
  for (const { starts, detail, column } of listSplits(list)) {
    await context.checkpoint();
    const partition = splitAtRows(base.partition, starts, rowCount);
    if (partition.length > base.partition.length)
      candidates.push({ partition, detail, nameColumn: column });
    if (candidates.length === MAX_OPTION_COUNT) break;
  }
  for (const column of [...findColumns(list, SHAPE_HEADING), ...findColumns(list, NAME_HEADING)]) {
    if (base.nameColumn && base.partition.length > 1) break;
    if (isCornerLabelColumn(column, rowCount)) continue;
    // Some of the names belong to single points, such as a gate.
    const partition = splitByValue(base.partition, column, rowCount);
    if (partition.length > base.partition.length && partition.some(hasEnoughCorners)) {
      candidates.push({ partition, detail: listNames(column.values), nameColumn: column });
    }
  }
  if (candidates.length === 0) return base;

  const baseArea = measureArea(base.partition);
  const hasBaseArea = ({ partition }: Grouping): boolean =>
    Math.abs(measureArea(partition) - baseArea) <= baseArea * AREA_TOLERANCE;
  const options = candidates.map(({ partition, detail, nameColumn }) => ({
    label: `${counted(partition.length, 'shape')}${nameColumn?.heading ? ` by ${quote(nameColumn.heading)}` : ''}`,
    detail,
    answer: {
      partition,
      nameColumn: base.partition.length > 1 ? base.nameColumn : (nameColumn ?? base.nameColumn),
    },
  }));
  if (candidates.every(hasBaseArea)) return options[0].answer;

  const baseCount = base.partition.length;
  const undivided = {
    label: baseCount === 1 ? 'One shape' : counted(baseCount, 'shape'),
    detail: baseCount === 1 ? counted(indices.length, 'corner') : 'One for each name',
    answer: base,
  };
  return context.ask({
    text:
      baseCount === 1
        ? 'Are these the corners of one shape, or of several?'
        : 'How many shapes do these corners make?',
    options: [...options, undivided],
  });
}
