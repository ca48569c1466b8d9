import { unparse } from 'papaparse';

import type { DecimalMark } from '@/types/units.types';

import type { WriteText } from './streamText';

export type CsvCell = string | number | null;

/** Without this mark, Excel takes UTF-8 for a local encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** As many as a spreadsheet keeps. More would only show rounding, as in 2.0000000000000004. */
const DIGITS = 15;
/** Matches a cell that a spreadsheet would run. A negative number, such as a longitude, is none. */
const FORMULA_START = /^(?!-[\d.,]+(e[+-]\d+)?$)[=+\-@\t\r]/;

/** Starts a CSV file in `write`, and returns the function that adds a row. */
export function createCsvWriter(
  write: WriteText,
  decimalMark: DecimalMark,
): (cells: CsvCell[]) => void {
  // Where the decimal mark is a comma, spreadsheets expect semicolons between cells.
  const options = { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA_START };
  const formatCell = (cell: CsvCell): string | null =>
    typeof cell === 'number'
      ? String(Number(cell.toPrecision(DIGITS))).replace('.', decimalMark)
      : cell;
  write(BYTE_ORDER_MARK);
  return (cells) => write(`${unparse([cells.map(formatCell)], options)}\r\n`);
}
