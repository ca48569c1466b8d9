import type { TaskContext } from '@/types/tasks.types';

import { ImportError } from '../ImportError';
import {
  addCorner,
  addNote,
  createLineError,
  createMissingCornerError,
  createTagColumn,
  getLabelPattern,
  MAX_SEARCHED_COLUMNS,
  type CoordinateFormat,
  type CornerList,
  type Pair,
} from './cornerList';
import { isMeantAsCorner } from './readLines';
import { isSummaryRow } from './summaries';
import { visitRows, type TextRow } from './textRows';

export interface TableLayout extends CoordinateFormat {
  delimiter: string;
  /** 0 if the table has no header. */
  headerLine: number;
  headings: string[];
  /** The indices of the columns that hold coordinates. */
  columns: number[];
  /** Names those columns in a question. */
  label: string;
  readPair: (cells: readonly string[]) => Pair | null;
}

/** Words, as in "18 Acre", and neither a decimal coordinate nor a spreadsheet's "#REF!". */
const TITLE = /^(?!#\S|.*\d(°|[.,]\d{3})).*[a-z]{3}/i;
const COMMENT = /^(#|\/\/)/;

/** Whether the labels in `cells` are of the same series as those of the corner in `cornerCells`. */
function hasCornerLabels(
  cells: string[],
  cornerCells: string[],
  { columns }: TableLayout,
): boolean {
  const column = cells.findIndex((cell, index) => cell !== '' && !columns.includes(index));
  return (
    column >= 0 && getLabelPattern(cells[column]) === getLabelPattern(cornerCells[column] ?? '')
  );
}

/** Where each corner has a name, such as "Oak", a name just outside the list is a corner too. */
function findNamedEndRow(
  { rows, tagColumns: [labels] }: CornerList,
  wordRows: readonly TextRow[],
): TextRow | undefined {
  const hasNames =
    rows.length > 1 &&
    labels?.values.length === rows.length &&
    labels.values.every((value) => /^\D{2,}$/.test(value));
  if (!hasNames) return undefined;
  const hasLaterTitle = rows.slice(1).some(({ titleCandidates }) => titleCandidates?.length);
  const endLines = [hasLaterTitle ? 0 : rows[0].line - 1, rows[rows.length - 1].line + 1];
  return wordRows.find(
    ({ line, cells }) =>
      endLines.includes(line) && cells[labels.cellIndex] && !COMMENT.test(cells[0]),
  );
}

/** Sorts the rows below the header into corners, titles and notes. */
export async function readTable(
  text: string,
  layout: TableLayout,
  task: TaskContext,
): Promise<CornerList> {
  const { delimiter, headerLine, headings, columns, order, isOrderDisputed, unit } = layout;
  const tagColumns = headings
    .map(createTagColumn)
    .filter(({ cellIndex }) => !columns.includes(cellIndex))
    .slice(0, MAX_SEARCHED_COLUMNS);
  const hasHeader = headerLine > 0;
  const list: CornerList = {
    hasHeader,
    rows: [],
    tagColumns,
    notes: [],
    order,
    isOrderDisputed,
    unit,
  };
  const formatRow = ({ cells }: TextRow): string => cells.filter(Boolean).join(delimiter);

  let previousCells: string[] = [];
  /** Rows of words since the previous corner. */
  let wordRows: TextRow[] = [];
  const allWordRows: TextRow[] = [];
  let gapBefore = 0;

  /** A row between two corners, in a list that has no titles, is a corner if it fills their columns. */
  const interruptsCorners = ({ cells }: TextRow, nextCells: string[]): boolean =>
    gapBefore === wordRows.length &&
    !list.rows[0]?.titleCandidates?.length &&
    !COMMENT.test(cells[0]) &&
    cells.some((cell, column) => cell && !columns.includes(column)) &&
    cells.every((cell, column) => !cell || (previousCells[column] && nextCells[column]));

  function assertNoMissingCorner(nextCells: string[]): void {
    const missing = wordRows.find(
      (row) =>
        row.line > headerLine &&
        (hasCornerLabels(row.cells, previousCells, layout) ||
          hasCornerLabels(row.cells, nextCells, layout) ||
          interruptsCorners(row, nextCells)),
    );
    if (missing) throw createMissingCornerError(missing.line, missing.cells.join(delimiter));
  }

  function readCornerRow({ line, cells }: TextRow, pair: Pair): void {
    if (cells.length > headings.length && cells.slice(headings.length).some(Boolean)) {
      throw new ImportError(
        `Line ${line} has more columns than the header. Put quotes around values that hold “${delimiter}”.`,
      );
    }
    let titleCandidates: string[] | undefined;
    if (wordRows.length > 0) {
      assertNoMissingCorner(cells);
      titleCandidates = wordRows
        .filter((row) => row.cells.filter(Boolean).length === 1)
        .map(formatRow);
      wordRows = [];
    }
    addCorner(list, { line, pair, gapBefore, titleCandidates }, cells);
    previousCells = cells;
    gapBefore = 0;
  }

  function readOtherRow(row: TextRow): void {
    const values = columns.map((column) => row.cells[column] ?? '');
    const isRepeatedHeader = values.every(
      (value, index) => value.toLowerCase() === headings[columns[index]].toLowerCase(),
    );
    if (hasHeader && isRepeatedHeader) return;
    const written = row.cells.join(delimiter);
    const isTitle = row.cells.filter(Boolean).length === 1 && TITLE.test(formatRow(row));
    const hasFigures = hasHeader
      ? !isTitle && values.some((value) => /[\d#]/.test(value))
      : isMeantAsCorner(row.cells.join('\t'));
    // Below the first corner, "n/a" in both columns is no row of units.
    const hasPlaceholders = list.rows.length > 0 && values[0] !== '' && values[0] === values[1];
    if (hasFigures) throw createLineError(row.line, written);
    if (hasPlaceholders && gapBefore === 0) throw createMissingCornerError(row.line, written);
    wordRows.push(row);
    allWordRows.push(row);
    addNote(list, row.line, formatRow(row));
  }

  function readRow(row: TextRow): void {
    if (row.line < headerLine) wordRows.push(row);
    if (row.line <= headerLine) return;
    gapBefore += row.emptyRowsBefore;
    const pair = layout.readPair(row.cells);
    const labelColumn = row.cells.findIndex(
      (cell, column) => cell !== '' && !columns.includes(column),
    );
    const label = row.cells[labelColumn] ?? '';
    const isSummary = label !== previousCells[labelColumn] && isSummaryRow(label, pair, list.rows);
    if (pair && !isSummary) return readCornerRow(row, pair);
    if (isSummary) addNote(list, row.line, formatRow(row));
    else readOtherRow(row);
    gapBefore++;
  }

  await visitRows(text, delimiter, readRow, task);
  assertNoMissingCorner([]);
  const endRow = findNamedEndRow(list, allWordRows);
  if (endRow) throw createMissingCornerError(endRow.line, endRow.cells.join(delimiter));
  return list;
}
