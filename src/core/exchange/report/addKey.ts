import { palette } from '@/theme';
import type { Notation } from '@/types/units.types';

import type { Plan } from '../markup/createPlan';
import type { Drawing } from '../markup/drawPlan';
import type { Label } from '../markup/labels/label';
import { formatShapeFigure } from '../markup/labels/shapeLabels';
import { wrapText } from '../markup/marks';
import { counted } from '../wording';
import { LINE, TEXT_SIZES, type PageFlow } from './PageFlow';

export interface KeyEntry {
  text: string;
  color: string;
  /** Shown in a box with a border of `color`. Without it, the box is filled with `color`. */
  number?: number;
}

// In points.
const MIN_COLUMN_WIDTH = 140;
const SYMBOL = { width: 18, height: 8.5 };
const GAP = 4;

export function createKeyEntry({ shape }: Label, plan: Plan, notation: Notation): KeyEntry {
  const { name } = shape.row.layer;
  const figure = formatShapeFigure(shape, plan, notation);
  return { text: figure ? `${name} · ${figure}` : name, color: shape.color, number: shape.number };
}

function addSymbol(flow: PageFlow, left: number, { color, number }: KeyEntry): void {
  const fill = number === undefined ? color : palette.white;
  flow.box(left, 2, SYMBOL, { fill, stroke: color, strokeWidth: 0.8 });
  if (number === undefined) return;
  const style = { size: 6.5, bold: true, align: 'center', maxWidth: SYMBOL.width - 2 } as const;
  flow.text(String(number), left + SYMBOL.width / 2, 8.6, style);
}

/** Adds `entries` in columns, row by row. */
export function addKey(flow: PageFlow, entries: readonly KeyEntry[]): void {
  const columnCount = Math.max(1, Math.floor(flow.width / MIN_COLUMN_WIDTH));
  const columnWidth = flow.width / columnCount;
  const style = { size: TEXT_SIZES.small, maxWidth: columnWidth - SYMBOL.width - 2 * GAP };
  if (entries.length > 0) flow.top += GAP;
  for (let start = 0; start < entries.length; start += columnCount) {
    const row = entries.slice(start, start + columnCount);
    const texts = row.map(({ text }) => wrapText(text, style.size, style.maxWidth));
    const height = Math.max(...texts.map((lines) => lines.length)) * LINE;
    flow.turnFor(height);
    row.forEach((entry, column) => {
      const left = column * columnWidth;
      addSymbol(flow, left, entry);
      texts[column].forEach((line, index) =>
        flow.text(line, left + SYMBOL.width + GAP, 9 + index * LINE, style),
      );
    });
    flow.top += height;
  }
}

export function addUnlabelledNote(flow: PageFlow, { unlabelledCount }: Drawing): void {
  if (unlabelledCount === 0) return;
  flow.note(`${counted(unlabelledCount, 'shape has', 'shapes have')} no room for a label.`);
}
