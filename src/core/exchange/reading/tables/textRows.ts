import { parse } from 'papaparse';

import type { TaskContext } from '@/types/tasks.types';

import { counted } from '../../wording';
import { ImportError } from '../ImportError';

export const DELIMITERS = ['\t', ';', '|', ',', ' '];
/** The format, the header and the first corner are looked for in this much of a text. */
export const OPENING_LENGTH = 20_000;

const BLOCK_LENGTH = 64_000;
/** Above the rows of a spreadsheet, which may save them all though they are empty. */
const MAX_LINE_COUNT = 1_100_000;
/** Fits the vertex limit on one line at full precision. */
const MAX_LINE_LENGTH = 10_000_000;

export interface TextRow {
  line: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
  emptyRowsBefore: number;
}

interface ParsedRow {
  cells: string[];
  lineCount: number;
  /** The offset of the next row. */
  end: number;
  hasUnclosedQuote: boolean;
}

export function assertLineWithinLimits(line: number, length: number): void {
  if (line > MAX_LINE_COUNT)
    throw new ImportError(`It has more than ${counted(MAX_LINE_COUNT, 'line')}.`);
  if (length > MAX_LINE_LENGTH) {
    throw new ImportError(`It has a line of more than ${counted(MAX_LINE_LENGTH, 'character')}.`);
  }
}

function parseBlock(block: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let start = 0;
  parse<string[]>(block, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta: { cursor: end } }) {
      const cells = (delimiter === ' ' ? data.filter(Boolean) : data).map((cell) => cell.trim());
      const lineCount = block.slice(start, end - 1).split('\n').length;
      rows.push({ cells, lineCount, end, hasUnclosedQuote: errors.length > 0 && lineCount > 1 });
      start = end;
    },
  });
  return rows;
}

/** Returns a function that numbers parsed rows, and passes on those that hold anything. */
function createRowCounter(onRow: (row: TextRow, parsed: ParsedRow) => void) {
  let line = 1;
  let emptyRowsBefore = 0;
  return (parsed: ParsedRow): void => {
    assertLineWithinLimits(line, 0);
    const isEmpty = !parsed.cells.some(Boolean);
    if (!isEmpty) onRow({ line, cells: parsed.cells, emptyRowsBefore }, parsed);
    emptyRowsBefore = isEmpty ? emptyRowsBefore + 1 : 0;
    line += parsed.lineCount;
  };
}

/** For a short text whose delimiter is only a guess. */
export function splitRows(text: string, delimiter: string): TextRow[] {
  const rows: TextRow[] = [];
  parseBlock(text, delimiter).forEach(createRowCounter((row) => rows.push(row)));
  return rows;
}

/** Parses one block at a time, so that the cells of a large table are never all in memory. */
export async function visitRows(
  text: string,
  delimiter: string,
  onRow: (row: TextRow) => void,
  task: TaskContext,
): Promise<void> {
  const countRow = createRowCounter((row, { hasUnclosedQuote }) => {
    if (hasUnclosedQuote)
      throw new ImportError(`Line ${row.line} opens a quote that is not closed.`);
    onRow(row);
  });
  let offset = 0;
  let blockLength = BLOCK_LENGTH;
  while (offset + blockLength < text.length) {
    // The last row may be cut short, so the next block starts with it.
    const rows = parseBlock(text.slice(offset, offset + blockLength), delimiter).slice(0, -1);
    rows.forEach(countRow);
    if (rows.length === 0) assertLineWithinLimits(0, blockLength);
    offset += rows.at(-1)?.end ?? 0;
    blockLength = rows.length > 0 ? BLOCK_LENGTH : 2 * blockLength;
    await task.checkpoint(offset / text.length);
  }
  parseBlock(text.slice(offset), delimiter).forEach(countRow);
}

/** The first `OPENING_LENGTH` characters, without a line that this would cut short. */
export function getOpening(text: string): string {
  if (text.length <= OPENING_LENGTH) return text;
  return text.slice(0, text.lastIndexOf('\n', OPENING_LENGTH) + 1);
}
