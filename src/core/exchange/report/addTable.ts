import { mapInSteps } from '@/core/steps';
import { palette } from '@/theme';
import type { Figure } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';

import { wrapText } from '../markup/marks';
import { LINE, QUIET, TEXT_SIZES, type PageFlow } from './PageFlow';

export interface TableRow {
  /** What the drawing shows the row by. */
  key?: { number: number; color: string };
  name: string;
  note: string;
  /** Each goes in the column that has its caption. */
  figures: Figure[];
  bold?: boolean;
}

// In points.
const COLUMN = 82;
const KEY_WIDTH = 36;
const PADDING = 3.5;
const HEAD_HEIGHT = 20;
const GAP_ABOVE = 16;

/** Adds a table whose head comes again on each page. A column that no row fills is left out. */
export function* addTable(
  flow: PageFlow,
  title: string,
  captions: string[],
  rows: TableRow[],
): Steps {
  const filledCaptions = new Set<string>();
  for (const { figures } of rows) {
    for (const { caption } of figures) filledCaptions.add(caption);
    yield;
  }
  const columns = captions.filter((caption) => filledCaptions.has(caption));
  const rightOf = (caption: string): number =>
    flow.width - (columns.length - 1 - columns.indexOf(caption)) * COLUMN;
  const left = rows.some(({ key }) => key) ? KEY_WIDTH : 0;
  const maxWidth = flow.width - columns.length * COLUMN - left;
  const inColumn = { align: 'right', maxWidth: COLUMN - PADDING } as const;

  function addHead(): void {
    flow.top += HEAD_HEIGHT;
    flow.text(title, 0, -7, { size: TEXT_SIZES.heading, bold: true });
    for (const caption of columns)
      flow.text(caption, rightOf(caption), -7, { ...QUIET, ...inColumn });
    flow.rule(palette.navy, 1.5);
  }

  yield* mapInSteps(rows, ({ key, name, note, figures, bold }, index) => {
    const lines = [
      ...wrapText(name, TEXT_SIZES.body, maxWidth).map((text) => ({ text, style: { bold } })),
      ...(note ? wrapText(note, TEXT_SIZES.small, maxWidth) : []).map((text) => ({
        text,
        style: QUIET,
      })),
    ];
    const lineCount = Math.max(lines.length, ...figures.map(({ values }) => values.length));
    const height = lineCount * LINE + 2 * PADDING;
    if (index === 0 && !flow.turnFor(GAP_ABOVE + HEAD_HEIGHT + height)) flow.top += GAP_ABOVE;
    if (index === 0 || flow.turnFor(height)) addHead();

    const baseline = (line: number): number => (line + 1) * LINE + 0.5;
    if (key) {
      flow.text(String(key.number), 0, baseline(0), { ...QUIET, maxWidth: 20 });
      flow.box(22, baseline(0) - 7.5, { width: 8, height: 8 }, { fill: key.color });
    }
    lines.forEach(({ text, style }, at) =>
      flow.text(text, left, baseline(at), { ...style, maxWidth }),
    );
    for (const { caption, values } of figures) {
      values.forEach((value, at) =>
        flow.text(value, rightOf(caption), baseline(at), { ...inColumn, bold }),
      );
    }
    flow.top += height;
    flow.rule();
  });
}
