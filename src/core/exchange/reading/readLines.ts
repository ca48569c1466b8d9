import { readAngle, readAnglePair, type Angle } from '@/core/parsing/readAngles';
import type { Ask } from '@/types/exchange.types';

import {
  assertQuotesClosed,
  createLineRefusal,
  DELIMITERS,
  isSummary,
  MAX_SEARCHED_COLUMNS,
  splitRows,
  UNNAMED,
  type CornerRows,
} from './cornerRows';
import { FEWEST_CORNERS } from './corners';
import { limitListed, Refusal } from './Refusal';

type Pair = [Angle, Angle];

/** "1. ", "2) ", "• ", "NE corner: " or "P1 " before a corner. */
const LABEL = /^(?:\d+[.)]\s|[-*•]\s|[^:]{1,60}:\s|[A-Za-z]\w*\s)/;
/** What parts several corners on one line. */
const BETWEEN_CORNERS = [/[)\]][\s,;]*[([]/, /[;|]/, /\s+/, /,\s/];
const DECIMAL = /(?:^|[^\d.])\d+[.,]\d+(?![.\d])/g;
/** A number that opens its line, fills the last cell, or has more decimals than a title would. */
const LONE_COORDINATE = /^\W{0,2}\d|[,;\t]\W*\d+[.,]\d+$|[.,]\d{4}/;
const MOST_COLUMN_CHOICES = 8;
const TELLING_LENGTH = 200;
const ONLY_MARKS = /^[[\](),;\s-]*$/;

/** Tells a corner with a slip in it from a title, which may hold a date or one number. */
function isMeantAsCorner(line: string): boolean {
  const start = line.slice(0, TELLING_LENGTH);
  const decimals = start.match(DECIMAL)?.length ?? 0;
  if (decimals > 1 || /\d°|^[-−(\d\s.,;)]+$/.test(start)) return true;
  const hasWords = /[^\d\s.,;]{4}/.test(start.replace(/^[^:]*:/, ''));
  return decimals === 1 && (!hasWords || LONE_COORDINATE.test(start));
}

function cornersOn(text: string): { pairs: Pair[]; label: string } | null {
  const whole = readAnglePair(text);
  if (whole) return { pairs: [whole], label: '' };
  const label = LABEL.exec(text)?.[0] ?? '';
  // A lone compass letter belongs to the coordinates, unless a colon makes it a label.
  const labelled = label && !/^[NSEW]\s.*\b[NSEW]/i.test(text) && text.slice(label.length);
  const pair = labelled && readAnglePair(labelled);
  if (pair) return { pairs: [pair], label: label.replace(/:?\s$/, '') };
  for (const separator of BETWEEN_CORNERS) {
    const parts = text.split(separator).filter((part) => part.trim() !== '');
    if (parts.length < 2 || !readAnglePair(parts[0])) continue;
    limitListed(parts.length);
    const pairs = parts.map(readAnglePair);
    if (pairs.every((each) => each !== null)) return { pairs, label: '' };
  }
  return null;
}

const unheaded = (text: string): CornerRows => ({
  rows: [],
  headings: [],
  order: null,
  // Square brackets come from code, where the longitude is as often first as not.
  isOrderDisputed: /^\s*\[/.test(text),
  notes: [],
});

/** Corners as people type them. A gap or a line of words between them may begin another shape. */
function readFreely(text: string, countsGaps: boolean): CornerRows | Refusal {
  const list = unheaded(text);
  let section = '';
  let gaps = 0;
  for (const [index, written] of text.split('\n').entries()) {
    const line = index + 1;
    const trimmed = written.trim();
    if (ONLY_MARKS.test(trimmed)) {
      if (countsGaps) gaps++;
      continue;
    }
    const corners = cornersOn(trimmed);
    if (!corners && isMeantAsCorner(trimmed)) return createLineRefusal(line, trimmed);
    if (!corners || isSummary([corners.label])) {
      section = trimmed.replace(/:$/, '');
      limitListed(list.notes.push({ line, text: section }));
      continue;
    }
    const tags = [corners.label, section, `${UNNAMED}${gaps}`];
    for (const pair of corners.pairs) list.rows.push({ line, pair, tags });
    limitListed(list.rows.length);
  }
  return list;
}

/** A table without a header that has more columns than the two of coordinates. */
async function readColumns(text: string, delimiter: string, ask: Ask): Promise<CornerRows | null> {
  const list = unheaded(text);
  const rows = splitRows(text, delimiter).filter(({ line, cells }) => {
    const isCorner = isMeantAsCorner(cells.join('\t')) && !isSummary(cells);
    if (!isCorner) list.notes.push({ line, text: cells.join(delimiter) });
    return isCorner;
  });
  const first = rows[0]?.cells ?? [];
  // Whole numbers are point numbers or heights: no survey is that coarse.
  const searched = first.slice(0, MAX_SEARCHED_COLUMNS);
  const isAngles = searched.map(
    (_, column) =>
      rows.every(({ cells }) => readAngle(cells[column] ?? '')) &&
      rows.some(({ cells }) => !/^-?\d+$/.test(cells[column])),
  );
  const starts = searched.flatMap((_, column) =>
    isAngles[column] && isAngles[column + 1] ? column : [],
  );
  const isRagged = rows.some(({ cells }) => cells.length !== first.length);
  if (starts.length === 0 || isRagged || rows.length < FEWEST_CORNERS) return null;
  assertQuotesClosed(rows);

  const options = starts.slice(0, MOST_COLUMN_CHOICES).map((column) => ({
    label: `Columns ${column + 1} and ${column + 2}`,
    detail: `${first[column]} and ${first[column + 1]} in the first row`,
    answer: column,
  }));
  const start =
    starts.length > 1
      ? await ask({ text: 'Which columns hold the coordinates?', options })
      : starts[0];
  list.rows = rows.map(({ line, cells }) => ({
    line,
    pair: [readAngle(cells[start]), readAngle(cells[start + 1])] as Pair,
    tags: cells
      .slice(0, MAX_SEARCHED_COLUMNS)
      .filter((_, column) => column !== start && column !== start + 1),
  }));
  return list;
}

/** The corners of a text that has no header. */
export async function readLines(text: string, isTyped: boolean, ask: Ask): Promise<CornerRows> {
  const list = readFreely(text, isTyped);
  if (!(list instanceof Refusal)) return list;
  for (const delimiter of DELIMITERS.filter((each) => text.includes(each))) {
    const table = await readColumns(text, delimiter, ask);
    if (table) return table;
  }
  throw list;
}
