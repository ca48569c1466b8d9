import { formatMoney, type MoneyFormat } from '@/core/materials/money';
import { formatTax, type QuoteLine } from '@/core/quote/formatQuoteLines';
import type { QuoteTotals } from '@/core/quote/getQuoteTotals';
import { palette } from '@/theme';
import type { Tax } from '@/types/quote.types';

import { wrapText } from '../markup/marks';
import type { PageFlow, TextStyle } from '../report/PageFlow';

// In points.
const BODY = { size: 10.5, lineHeight: 14 };
const DETAIL = { size: 8.5, lineHeight: 11.5, color: palette.grey };
const COLUMN_WIDTH = 88;
const PADDING = 6;
const HEAD_HEIGHT = 22;
const SUBTOTAL_HEIGHT = 20;
const TOTAL_HEIGHT = 30;
const MAX_TOTALS_HEIGHT = 2 * SUBTOTAL_HEIGHT + 2 * PADDING + TOTAL_HEIGHT;

const FIGURE_CAPTIONS = ['Quantity', 'Unit price', 'Amount'];

function addFigures(flow: PageFlow, cells: string[], y: number, style: TextStyle): void {
  cells.forEach((cell, index) => {
    const right = flow.width - PADDING - (cells.length - 1 - index) * COLUMN_WIDTH;
    if (cell !== '')
      flow.text(cell, right, y, { ...style, align: 'right', maxWidth: COLUMN_WIDTH - PADDING });
  });
}

function addHead(flow: PageFlow): void {
  flow.top += HEAD_HEIGHT;
  flow.text('Description', 0, -7, DETAIL);
  addFigures(flow, FIGURE_CAPTIONS, -7, DETAIL);
  flow.rule(palette.navy, 1.5);
}

/** Repeats the table's head on each page, and keeps the last line on the page of the totals. */
export function addPriceTable(flow: PageFlow, lines: readonly QuoteLine[]): void {
  const maxWidth = flow.width - FIGURE_CAPTIONS.length * COLUMN_WIDTH;
  lines.forEach(({ name, details, quantity, price, cost }, index) => {
    const nameLines = wrapText(name, BODY.size, maxWidth);
    const detailLines = details.flatMap((detail) => wrapText(detail, DETAIL.size, maxWidth));
    const height =
      nameLines.length * BODY.lineHeight + detailLines.length * DETAIL.lineHeight + 2 * PADDING;
    const reservedHeight = index === lines.length - 1 ? MAX_TOTALS_HEIGHT : 0;
    if (flow.turnFor(HEAD_HEIGHT + height + reservedHeight) || index === 0) addHead(flow);

    flow.top += PADDING;
    addFigures(flow, [quantity, price, cost], BODY.lineHeight - 3, BODY);
    for (const text of nameLines) {
      flow.top += BODY.lineHeight;
      flow.text(text, 0, -3, { ...BODY, bold: true, maxWidth });
    }
    for (const text of detailLines) {
      flow.top += DETAIL.lineHeight;
      flow.text(text, 0, -2, { ...DETAIL, maxWidth });
    }
    flow.top += PADDING;
    flow.rule();
  });
}

export function addTotals(
  flow: PageFlow,
  totals: QuoteTotals,
  tax: Tax | null,
  format: MoneyFormat,
): void {
  const width = FIGURE_CAPTIONS.length * COLUMN_WIDTH - 4 * PADDING;
  const left = flow.width - width;

  function addRow(caption: string, amount: number, y: number, style: TextStyle): void {
    const cellStyle = { ...style, maxWidth: width / 2 - PADDING };
    flow.text(caption, left + PADDING, y, cellStyle);
    flow.text(formatMoney(amount, format), flow.width - PADDING, y, {
      ...cellStyle,
      align: 'right',
    });
  }

  flow.turnFor(MAX_TOTALS_HEIGHT);
  if (tax) {
    addRow('Subtotal', totals.subtotal, SUBTOTAL_HEIGHT, BODY);
    addRow(formatTax(tax, format.decimalMark), totals.tax, 2 * SUBTOTAL_HEIGHT, BODY);
    flow.top += 2 * SUBTOTAL_HEIGHT;
  }
  flow.top += 2 * PADDING;
  flow.box(left, 0, { width, height: TOTAL_HEIGHT }, { fill: palette.navy });
  addRow('Total', totals.total, 19.5, { size: 13, bold: true, color: palette.white });
  flow.top += TOTAL_HEIGHT;
}
