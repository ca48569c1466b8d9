import type { Angle, Axis } from '@/core/parsing/readAngles';

import { limitListed, quote, ImportError } from '../ImportError';

/** As written, from left to right. The values may turn out to be metres or feet. */
export type Pair = [Angle, Angle];

export interface CornerRow {
  line: number;
  pair: Pair;
  /** The number of empty lines, titles, totals and repeated headers since the previous corner. */
  gapBefore: number;
  /** The lines of words in that gap. */
  titleCandidates?: string[];
  /** The one of them that may name the shape that starts here. Set by `chooseTitles`. */
  title?: string;
}

/** A column beside the coordinates, run-length encoded: `values[i]` starts at row `starts[i]`. */
export interface TagColumn {
  /** Empty where the table has no header. */
  heading: string;
  cellIndex: number;
  starts: number[];
  values: string[];
}

export interface CoordinateFormat {
  /** The axis that comes first, where the header says. A northing counts as a latitude. */
  order: Axis | null;
  /** The source is of a kind that is written both ways round, as X and Y columns are. */
  isOrderDisputed: boolean;
  /** Known where the header says. */
  unit: 'degrees' | 'length' | null;
}

export interface CornerList extends CoordinateFormat {
  hasHeader: boolean;
  rows: CornerRow[];
  tagColumns: TagColumn[];
  /** Lines that hold no corner. */
  notes: { line: number; text: string }[];
}

/** Coordinates and shape names are searched for in this many columns. */
export const MAX_SEARCHED_COLUMNS = 100;
export const NO_COORDINATES = 'It holds no latitudes and longitudes.';

/** More lines of words than this, beyond a few for each corner, make a text prose. */
const MAX_EXCESS_NOTES = 500;
const PRUNING_INTERVAL = 1024;
const ALWAYS_KEPT_COLUMNS = 6;

export const createTagColumn = (heading: string, cellIndex: number): TagColumn => ({
  heading,
  cellIndex,
  starts: [],
  values: [],
});

export function addCorner(list: CornerList, row: CornerRow, cells: readonly string[]): void {
  const index = list.rows.length;
  limitListed(list.rows.push(row));
  for (const { cellIndex, starts, values } of list.tagColumns) {
    const value = cells[cellIndex] ?? '';
    // An empty cell continues the one above it, as merged spreadsheet cells do.
    if (index > 0 && (value === '' || value === values[values.length - 1])) continue;
    starts.push(index);
    values.push(value);
  }
  // Readings that change on most rows tell nothing about shapes, and would fill the memory.
  if (list.rows.length % PRUNING_INTERVAL === 0) {
    list.tagColumns = list.tagColumns.filter(
      ({ starts }, position) => position < ALWAYS_KEPT_COLUMNS || starts.length < index / 2,
    );
  }
}

export function limitNotes(noteCount: number, cornerCount: number): void {
  if (noteCount <= MAX_EXCESS_NOTES + 3 * cornerCount) return;
  throw new ImportError(
    cornerCount > 0 ? 'It is mostly text. Keep only the corners.' : NO_COORDINATES,
  );
}

export function addNote(list: CornerList, line: number, text: string): void {
  limitNotes(list.notes.push({ line, text }), list.rows.length);
}

export const createLineError = (line: number, text: string): ImportError =>
  new ImportError(`Line ${line}, ${quote(text)}, isn't a latitude and a longitude.`);

export const createMissingCornerError = (line: number, text: string): ImportError =>
  new ImportError(
    `Line ${line}, ${quote(text)}, has no coordinates. Add them, or delete the line.`,
  );

/** Equal for labels of one series, such as "P3" and "P12", or "B" and "C". */
export const getLabelPattern = (label: string): string =>
  label
    .replace(/^[A-Z]\W?$/i, 'A')
    .replace(/\d+/g, '0')
    .toLowerCase();
