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
  /** An unclosed quote pulled the following lines into one cell. */
  hasUnclosedQuote: boolean;
}

/** Coordinates and shape names are searched for in this many columns. */
export const MAX_SEARCHED_COLUMNS = 100;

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
    step({ data, errors }) {
      const cells = (delimiter === ' ' ? data.filter(Boolean) : data).map((cell) => cell.trim());
      line++;
      const hasUnclosedQuote = errors.length > 0 && cells.some((cell) => cell.includes('\n'));
      if (cells.some(Boolean)) limitListed(rows.push({ line, cells, hasUnclosedQuote }));
      for (const cell of data) if (cell.includes('\n')) line += cell.split('\n').length - 1;
    },
  });
  return rows;
}

export function assertQuotesClosed(rows: readonly TextRow[]): void {
  const row = rows.find(({ hasUnclosedQuote }) => hasUnclosedQuote);
  if (row) throw new Refusal(`Line ${row.line} opens a quote that is not closed.`);
}

const WKT_GEOMETRY = /(POLYGON|LINESTRING|POINT)( ?Z?M?) ?\(/i;

export function createLineRefusal(line: number, text: string): Refusal {
  const cause = WKT_GEOMETRY.test(text)
    ? 'is WKT. Save the shapes as GeoJSON or KML.'
    : "isn't a latitude and a longitude.";
  return new Refusal(`Line ${line}, ${quote(text)}, ${cause}`);
}

const SUMMARY = /^(grand |sub)?(totals?|sum|summe|gesamt|average|mean):?$/i;

/** A sum of latitudes can look like one more corner. */
export const isSummary = (cells: readonly string[]): boolean =>
  cells.some((cell) => SUMMARY.test(cell));
