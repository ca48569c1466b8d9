import { parse } from 'papaparse';

import type { Angle, Axis } from '@/core/parsing/readAngles';

import { limitListed, quote, Refusal } from './Refusal';

export interface CornerRow {
  line: number;
  /** As written, from left to right. */
  pair: [Angle, Angle];
  /** What else the row says. One of these may name the shape that the corner belongs to. */
  tags: string[];
}

export interface CornerRows {
  rows: CornerRow[];
  /** What each tag's column is called. Empty where it has no heading. */
  headings: string[];
  /** The axis that comes first, where the header says. */
  order: Axis | null;
  /** The source is of a kind that is written both ways round, as X and Y columns are. */
  isOrderDisputed: boolean;
  /** Lines that hold no corner. */
  notes: { line: number; text: string }[];
}

export interface TextRow {
  line: number;
  cells: string[];
}

/** Begins a tag that parts shapes without naming them. */
export const UNNAMED = '\n';

export const DELIMITERS = ['\t', ';', '|', ',', ' '];

/** The rows that hold anything, with their cells trimmed. */
export function splitRows(text: string, delimiter: string): TextRow[] {
  const rows: TextRow[] = [];
  let line = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data }) {
      const cells = (delimiter === ' ' ? data.filter(Boolean) : data).map((cell) => cell.trim());
      line++;
      if (cells.some(Boolean)) limitListed(rows.push({ line, cells }));
      for (const cell of data) if (cell.includes('\n')) line += cell.split('\n').length - 1;
    },
  });
  return rows;
}

export const unreadableLine = (line: number, text: string): Refusal =>
  new Refusal(`Line ${line}, ${quote(text)}, isn't a latitude and a longitude.`);

const SUMMARY = /^(grand |sub)?(totals?|sum|summe|gesamt|average|mean):?$/i;

/** A sum of latitudes can look like one more corner. */
export const isSummary = (cells: readonly string[]): boolean =>
  cells.some((cell) => SUMMARY.test(cell));
