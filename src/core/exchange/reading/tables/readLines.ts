import { readAnglePair } from '@/core/parsing/readAngles';
import type { TaskContext } from '@/types/tasks.types';

import { limitListed, ImportError } from '../ImportError';
import {
  addCorner,
  addNote,
  createLineError,
  createMissingCornerError,
  createTagColumn,
  getLabelPattern,
  limitNotes,
  type CornerList,
  type Pair,
} from './cornerList';
import { isSummaryRow } from './summaries';
import { assertLineWithinLimits } from './textRows';

/** "1. ", "2) ", "B) ", "• ", "NE corner: ", "Corner 3 " or "P1 " before a corner. */
const LABELS = [/^(?:\w{1,9}[.)]\s|[-*•]\s|[^:]{1,60}:\s|[A-Za-z]\w*\s)/, /^[A-Za-z]\w*\s\d+\s/];
/** What separates several corners on one line. */
const CORNER_SEPARATORS = [/[)\]][\s,;]*[([]/, /[;|]/, /\s+/, /,\s/];
const DECIMAL = /(?:^|[^\d.])\d+[.,]\d+(?![.\d])/g;
/** A number that opens its line, fills the last cell, or has more decimals than a title would. */
const LONE_COORDINATE = /^\W{0,2}\d|[,;\t]\W*\d+[.,]\d+$|[.,]\d{4}/;
const GRID_PAIR = /\b\d{5,8}[\s,;|]+\d{5,8}\b/;
const INSPECTED_LENGTH = 200;
const ONLY_MARKS = /^[[\](),;\s-]*$/;
/** Whole numbers that lie further than this from the other corners are part of a title. */
const MAX_TITLE_OFFSET_DEGREES = 1;

interface ParsedLine {
  line: number;
  text: string;
  label: string;
  /** Empty for a line of words. */
  pairs: Pair[];
  /** The reading in which a label of one compass letter is the first angle's hemisphere. */
  hemispherePair?: Pair;
}

/** Tells a corner with a slip in it from a title, which may hold a date or one number. */
export function isMeantAsCorner(line: string): boolean {
  const start = line.slice(0, INSPECTED_LENGTH);
  const decimalCount = start.match(DECIMAL)?.length ?? 0;
  if (decimalCount > 1 || /\d°|^[-−(\d\s.,;)]+$/.test(start) || GRID_PAIR.test(start)) return true;
  const hasWords = /[^\d\s.,;]{4}/.test(start.replace(/^[^:]*:/, ''));
  return decimalCount === 1 && (!hasWords || LONE_COORDINATE.test(start));
}

function splitCorners(text: string): Pair[] {
  for (const separator of CORNER_SEPARATORS) {
    if (!readAnglePair(text.split(separator, 1)[0])) continue;
    const parts = text.split(separator).filter((part) => part.trim() !== '');
    limitListed(parts.length);
    const pairs = parts.map(readAnglePair);
    if (pairs.every((pair) => pair !== null)) return pairs;
  }
  return [];
}

function parseLine(line: number, text: string): ParsedLine {
  const parsed: ParsedLine = { line, text, label: '', pairs: [] };
  if (!/\d/.test(text.slice(0, INSPECTED_LENGTH))) return parsed;
  const whole = readAnglePair(text);
  const hasLoneCompass = whole && whole[1].axis === null && /^[NSEW]\s/i.test(text);
  if (whole && !hasLoneCompass) return { ...parsed, pairs: [whole] };

  for (const pattern of LABELS) {
    const label = pattern.exec(text)?.[0];
    const pair = label && readAnglePair(text.slice(label.length));
    if (!pair) continue;
    const hemispherePair = whole ?? undefined;
    return { line, text, label: label.replace(/:?\s$/, ''), pairs: [pair], hemispherePair };
  }
  return { ...parsed, pairs: whole ? [whole] : splitCorners(text) };
}

/** Returns, rather than throws, the error of a line that may yet be a row of a table. */
async function parseLines(text: string, task: TaskContext): Promise<ParsedLine[] | ImportError> {
  const lines: ParsedLine[] = [];
  let cornerCount = 0;
  let noteCount = 0;
  for (let start = 0, line = 1; start < text.length; line++) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    assertLineWithinLimits(line, end - start);
    const trimmed = text.slice(start, end).trim();
    start = end;
    if (ONLY_MARKS.test(trimmed)) continue;

    const parsed = parseLine(line, trimmed);
    if (parsed.pairs.length > 0) limitListed((cornerCount += parsed.pairs.length));
    else if (isMeantAsCorner(trimmed)) return createLineError(line, trimmed);
    else limitNotes(++noteCount, cornerCount);
    lines.push(parsed);
    if (task.shouldYield()) await task.checkpoint(start / text.length);
  }
  return lines;
}

const isWholePair = ([first, second]: Pair): boolean =>
  Number.isInteger(first.degrees) && Number.isInteger(second.degrees) && !second.axis;

/** Returns a test for a title such as "Plot 12/3", which alone would pass as a corner. */
function createTitleTest(lines: readonly ParsedLine[]): (line: ParsedLine) => boolean {
  const pairs = lines.flatMap((line) => line.pairs);
  const precise = pairs.filter((pair) => !isWholePair(pair));
  if (precise.length * 2 <= pairs.length) return () => false;
  const [nearFirst, nearSecond] = [0, 1].map((axis) => {
    const values = new Set(precise.map((pair) => Math.round(pair[axis].degrees)));
    const offsets = [-MAX_TITLE_OFFSET_DEGREES, 0, MAX_TITLE_OFFSET_DEGREES];
    return (degrees: number): boolean =>
      Math.abs(degrees) > 9999 || offsets.some((offset) => values.has(degrees + offset));
  });
  const labelled = lines.find(({ pairs: [pair] }) => pair && !isWholePair(pair));
  const labelPattern = getLabelPattern(labelled?.label ?? '');
  return ({ text, label, pairs: [pair] }) =>
    isWholePair(pair) &&
    !(nearFirst(pair[0].degrees) && nearSecond(pair[1].degrees)) &&
    (getLabelPattern(label) !== labelPattern || text.includes('/')) &&
    !/\d\.\d/.test(text);
}

/** Corners as people type them. What a line means is decided once all the lines are parsed. */
export async function readLines(
  text: string,
  task: TaskContext,
): Promise<CornerList | ImportError> {
  const lines = await parseLines(text, task);
  if (lines instanceof ImportError) return lines;
  const list: CornerList = {
    hasHeader: false,
    rows: [],
    tagColumns: [createTagColumn('', 0)],
    notes: [],
    order: null,
    // Square brackets come from code, where the longitude is as often first as not.
    isOrderDisputed: /^\s*\[/.test(text),
    unit: null,
  };

  const isTitle = createTitleTest(lines);
  const cornerLines = new Set(lines.filter((line) => line.pairs.length > 0 && !isTitle(line)));
  // "S" is a hemisphere before every corner, but a label among "N", "E" and "W", or "R" and "T".
  const axes = new Set([...cornerLines].map(({ hemispherePair }) => hemispherePair?.[0].axis));
  const hasHemispheres = axes.size === 1;
  const labels = new Set([...cornerLines].map(({ label }) => label));
  const labelPatterns = new Set([...labels].map(getLabelPattern));
  const isBareLabel = (words: string): boolean =>
    labelPatterns.size === 1 &&
    labelPatterns.has(getLabelPattern(words.replace(/(:|\s[^\w\s]|\sn\/a).*/i, '')));

  let previousLine = 0;
  let titleCandidates: string[] | undefined;
  for (const parsed of lines) {
    const { line, text: words, label, pairs, hemispherePair } = parsed;
    if (!cornerLines.has(parsed)) {
      if (!labels.has('') && isBareLabel(words)) throw createMissingCornerError(line, words);
      const title = words.replace(/[:,;\s]{1,99}$/, '');
      (titleCandidates ??= []).push(title);
      addNote(list, line, title);
    } else if (labels.size > 1 && isSummaryRow(label, pairs[0], list.rows)) {
      addNote(list, line, words);
    } else {
      const isHemisphere = hasHemispheres && hemispherePair;
      for (const pair of isHemisphere ? [hemispherePair] : pairs) {
        const gapBefore = Math.max(0, line - previousLine - 1);
        addCorner(list, { line, pair, gapBefore, titleCandidates }, [isHemisphere ? '' : label]);
        previousLine = line;
        titleCandidates = undefined;
      }
    }
    if (task.shouldYield()) await task.checkpoint();
  }
  return list;
}
