import type { Ask } from '@/types/import.types';

import { MIN_CORNER_COUNT } from '../shapes/corners';
import { MAX_SEARCHED_COLUMNS } from './cornerList';
import { readCoordinateCell } from './createAngleReader';
import { isMeantAsCorner } from './readLines';
import type { TableLayout } from './readTable';
import { DELIMITERS, splitRows } from './textRows';

const MAX_COLUMN_CHOICES = 8;
const MAX_DEGREES = 180;
/** Smaller whole numbers are point numbers or heights: no survey in degrees is that coarse. */
const MIN_WHOLE_COORDINATE = 1000;

function createLayout(delimiter: string, start: number, columnCount: number): TableLayout {
  return {
    delimiter,
    headerLine: 0,
    headings: new Array<string>(columnCount).fill(''),
    columns: [start, start + 1],
    label: `Columns ${start + 1} and ${start + 2}`,
    order: null,
    isOrderDisputed: false,
    unit: null,
    readPair(cells) {
      if (cells.length !== columnCount) return null;
      const first = readCoordinateCell(cells[start]);
      const second = readCoordinateCell(cells[start + 1]);
      return first && second && [first, second];
    },
  };
}

function classifyColumn(cells: readonly string[]): 'degrees' | 'grid' | null {
  const sizes = cells.map((cell) => Math.abs(readCoordinateCell(cell)?.degrees ?? NaN));
  if (sizes.some(Number.isNaN)) return null;
  const isWhole = cells.every((cell) => /^-?\d+$/.test(cell));
  if (isWhole) return sizes.every((size) => size >= MIN_WHOLE_COORDINATE) ? 'grid' : null;
  return sizes.filter((size) => size > MAX_DEGREES).length * 2 >= sizes.length ? 'grid' : 'degrees';
}

/** Point numbers count up by one. */
const isSequence = (cells: readonly string[]): boolean =>
  cells.every((cell, index) => Number(cell) === Number(cells[0]) + index);

/** The first columns of the adjacent pairs that may hold coordinates. */
function findPairStarts(rows: readonly string[][]): number[] {
  const kinds = rows[0].slice(0, MAX_SEARCHED_COLUMNS).map((_, column) => {
    // A few empty cells are missing corners, which `readTable` reports by line.
    const cells = rows.map((row) => row[column]).filter(Boolean);
    if (cells.length * 2 <= rows.length) return null;
    return /^\d+$/.test(cells[0]) && isSequence(cells) ? null : classifyColumn(cells);
  });
  const starts = kinds.flatMap((kind, column) => (kind && kinds[column + 1] ? column : []));
  const inDegrees = starts.filter(
    (start) => kinds[start] === 'degrees' && kinds[start + 1] === 'degrees',
  );
  // Survey files list a grid's two axes before the height.
  return inDegrees.length > 0 ? inDegrees : starts.slice(0, 1);
}

/** For a table without a header that has more columns than the two of coordinates. */
export async function findPlainLayout(opening: string, ask: Ask): Promise<TableLayout | null> {
  for (const delimiter of DELIMITERS.filter((each) => opening.includes(each))) {
    const rows = splitRows(opening, delimiter)
      .map(({ cells }) => cells)
      .filter((cells) => isMeantAsCorner(cells.join('\t')));
    if (rows.length < MIN_CORNER_COUNT || rows.some(({ length }) => length !== rows[0].length))
      continue;

    const [first] = rows;
    const options = findPairStarts(rows)
      .slice(0, MAX_COLUMN_CHOICES)
      .map((start) => {
        const answer = createLayout(delimiter, start, first.length);
        return {
          label: answer.label,
          detail: `${first[start]} and ${first[start + 1]} in the first row`,
          answer,
        };
      });
    if (options.length === 1) return options[0].answer;
    if (options.length > 1) return ask({ text: 'Which columns hold the coordinates?', options });
  }
  return null;
}
