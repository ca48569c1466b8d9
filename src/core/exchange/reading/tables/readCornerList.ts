import { haversine } from '@/core/geometry/sphere';
import { formatNumber } from '@/core/units/format';
import type { LatLng } from '@/types/geometry.types';
import type { Ask, Findings, ReadContext } from '@/types/import.types';

import { counted } from '../../wording';
import { quote, ImportError } from '../ImportError';
import { MIN_CORNER_COUNT } from '../shapes/corners';
import { chooseTitles } from './chooseTitles';
import { convertDegrees, isGrid } from './convertDegrees';
import { convertGrid } from './convertGrid';
import { NO_COORDINATES, type CornerList } from './cornerList';
import { createTableShapes } from './createTableShapes';
import { findHeaderLayout } from './findHeaderLayout';
import { findPlainLayout } from './findPlainLayout';
import { groupCorners } from './groupCorners';
import { isTraverse } from './isTraverse';
import { readLines } from './readLines';
import { readTable } from './readTable';
import { getOpening } from './textRows';

/** How text that was copied from another program starts: WKT, a table header or a KML tuple. */
const EXPORTED_TEXT_PREFIXES = [
  /^(\(\(|POINT ?\()/i,
  /^[^\d\n]+[;,\t][^\d\n]+\n/,
  /^(-?[\d.]+,){2}-?[\d.]+\s/,
];
const PREFIX_LENGTH = 200;
const HEX_WKB_POLYGON = /\b010[36]0000[\dA-F]{60}/i;

/** A stray corner is this far, in metres and in short sides, from both of its neighbours. */
const MIN_STRAY_METRES = 5000;
const MIN_STRAY_SIDES = 50;
/** Corners closer than this on both axes are within `MIN_STRAY_METRES`. */
const NEAR_DEGREES = 0.03;

const isExportedText = (text: string): boolean =>
  EXPORTED_TEXT_PREFIXES.some((prefix) => prefix.test(text.trimStart().slice(0, PREFIX_LENGTH)));

const startsWithRowNumbers = ({ rows }: CornerList): boolean =>
  rows.length >= MIN_CORNER_COUNT && rows.every(({ pair }, index) => pair[0].degrees === index + 1);

async function readRows(text: string, context: ReadContext): Promise<CornerList> {
  const opening = getOpening(text);
  if (HEX_WKB_POLYGON.test(opening))
    throw new ImportError('Its shapes are WKB. Save them as WKT or GeoJSON.');
  const headerLayout = await findHeaderLayout(opening, context.ask);
  if (headerLayout) return readTable(text, headerLayout, context);
  if (isTraverse(opening)) {
    throw new ImportError(
      'These are bearings and distances, not coordinates, so they have no place on the map.',
      'bearings',
    );
  }
  const list = await readLines(text, context);
  if (!(list instanceof ImportError)) {
    if (startsWithRowNumbers(list))
      throw new ImportError('Each line has its number and only one coordinate.');
    return list;
  }
  const plainLayout = await findPlainLayout(opening, context.ask);
  if (!plainLayout) throw list;
  return readTable(text, plainLayout, context);
}

/** Finds a lost sign, a failed fix at 0, 0, or numbers in a title, and asks whether to skip them. */
async function resolveStrays(
  { rows }: CornerList,
  corners: readonly LatLng[],
  ask: Ask,
): Promise<Set<number>> {
  const isNear = (corner: LatLng, other?: LatLng): boolean =>
    other !== undefined &&
    Math.abs(corner.lat - other.lat) < NEAR_DEGREES &&
    Math.abs(corner.lng - other.lng) < NEAR_DEGREES;
  const isolated = [...corners.keys()].filter(
    (index) =>
      !isNear(corners[index], corners[index + 1]) && !isNear(corners[index], corners[index - 1]),
  );
  if (isolated.length === 0) return new Set();

  const sides = corners.slice(1).map((corner, index) => haversine(corners[index], corner));
  const sorted = Float64Array.from(sides.filter(Boolean)).sort();
  const limit = Math.max(MIN_STRAY_METRES, MIN_STRAY_SIDES * sorted[Math.floor(sorted.length / 4)]);
  const getDistance = (index: number): number =>
    Math.min(sides[index - 1] ?? Infinity, sides[index] ?? Infinity);
  // The neighbour of a stray at either end of the list is still close to the corner beyond it.
  const strays = isolated.filter(
    (index) =>
      getDistance(index) > limit &&
      ![index - 2, index + 2].some((other) => isNear(corners[index], corners[other])),
  );
  if (strays.length === 0 || corners.length - strays.length < MIN_CORNER_COUNT) return new Set();

  const kilometres = formatNumber(Math.round(getDistance(strays[0]) / 1000), '.');
  const others =
    strays.length > 1
      ? `, as ${strays.length > 2 ? 'are' : 'is'} ${counted(strays.length - 1, 'other line')}`
      : '';
  return ask({
    text: `Line ${rows[strays[0]].line} is ${kilometres} km from the corners beside it${others}. Check it for a slip.`,
    options: [
      { label: 'Leave out', detail: 'Use the other corners', answer: new Set(strays) },
      { label: 'Keep', detail: 'The shape really goes there', answer: new Set<number>() },
    ],
  });
}

/** CSV, and corners that were typed or pasted. */
export async function readCornerList(
  source: string,
  isTyped: boolean,
  context: ReadContext,
): Promise<Findings> {
  const text = source.replace(/^"?sep=."?(?=\n)/i, '');
  const list = await readRows(text, context);
  if (list.rows.length === 0) throw new ImportError(NO_COORDINATES);
  chooseTitles(list.rows);

  const preamble = getOpening(text)
    .split('\n', list.rows[0].line - 1)
    .join('\n');
  const { corners, crsName } = isGrid(list)
    ? await convertGrid(list, preamble, context)
    : {
        corners: await convertDegrees(list, isTyped && !isExportedText(text), context),
        crsName: undefined,
      };
  await context.checkpoint();
  const strays = await resolveStrays(list, corners, context.ask);
  const indices = [...corners.keys()].filter((index) => !strays.has(index));
  await context.checkpoint();
  const grouping = await groupCorners(list, corners, indices, context);
  await context.checkpoint();

  const { partition } = grouping;
  const usedTitles = new Set(
    partition.length > 1 ? partition.map(([first]) => list.rows[first].title) : [],
  );
  const isUsed = ({ line, text: note }: CornerList['notes'][number]): boolean =>
    usedTitles.has(note) || (crsName !== undefined && line < list.rows[0].line);
  const skipped = [
    ...[...strays].map((index) => `Line ${list.rows[index].line}, far from the other corners`),
    ...list.notes
      .filter((note) => !isUsed(note))
      .map((note) => `Line ${note.line}, ${quote(note.text)}`),
  ];
  return { ...(await createTableShapes(list, corners, grouping, context)), skipped, crsName };
}
