import { joinDetails } from '@/core/materials/describeMaterial';
import { formatMoney } from '@/core/materials/money';
import { formatQuoteLines } from '@/core/quote/formatQuoteLines';
import { getQuoteTotals } from '@/core/quote/getQuoteTotals';
import { getQuoteSubject } from '@/core/quote/quoteTitles';
import { getProjectResultsInSteps } from '@/core/results/getProjectResults';
import type { QuoteJob } from '@/types/exchange.types';
import type { Steps } from '@/types/tasks.types';

import { boxAt } from '../markup/frames';
import { getPaperSize, LINE, PageFlow, TEXT_SIZES } from '../report/PageFlow';
import { addHeading } from './addHeading';
import { addLetterhead } from './addLetterhead';
import { addMaterialDrawings } from './addMaterialDrawings';
import { addPriceTable, addTotals } from './addPriceTable';
import { wrapParagraphs } from './wrapParagraphs';

// In points.
const NOTES = { size: 10, lineHeight: 14 };
const MAX_PHOTO_HEIGHT = 210;
const PHOTO_GAP = 14;

const PHOTOS_PER_ROW = 2;

function addNotes(flow: PageFlow, notes: string): void {
  const lines = wrapParagraphs(notes, NOTES.size, flow.width);
  if (lines.length > 0) addHeading(flow, 'Notes', NOTES.lineHeight);
  for (const line of lines) {
    flow.turnFor(NOTES.lineHeight);
    flow.top += NOTES.lineHeight;
    if (line !== '') flow.text(line, 0, -3, NOTES);
  }
}

function addPhotos(flow: PageFlow, { project, files }: QuoteJob): void {
  const { photos } = project.quote;
  const cellWidth = (flow.width + PHOTO_GAP) / PHOTOS_PER_ROW - PHOTO_GAP;
  for (let start = 0; start < photos.length; start += PHOTOS_PER_ROW) {
    const cells = photos.slice(start, start + PHOTOS_PER_ROW).map((photo) => {
      const scale = Math.min(cellWidth / photo.widthPx, MAX_PHOTO_HEIGHT / photo.heightPx);
      const size = { width: photo.widthPx * scale, height: photo.heightPx * scale };
      return { photo, size, lines: wrapParagraphs(photo.caption, TEXT_SIZES.body, cellWidth) };
    });
    const rowHeight = Math.max(
      ...cells.map(({ size, lines }) => size.height + lines.length * LINE),
    );
    if (start === 0) addHeading(flow, 'Site photos', rowHeight);
    else flow.turnFor(rowHeight);

    cells.forEach(({ photo, size, lines }, column) => {
      const left = column * (cellWidth + PHOTO_GAP);
      flow.page.pictures.push({
        area: boxAt({ x: flow.margin + left, y: flow.top }, size),
        paintJpeg: () => files.read(photo.localUri),
      });
      lines.forEach((line, index) =>
        flow.text(line, left, size.height + (index + 1) * LINE, { maxWidth: cellWidth }),
      );
    });
    flow.top += rowHeight + PHOTO_GAP;
  }
}

export function* layOutQuote(job: QuoteJob): Steps<PageFlow> {
  const { project, business, notation } = job;
  const { quote, currency } = project;
  const format = { currency, decimalMark: notation.decimalMark };
  const results = yield* getProjectResultsInSteps(project);
  const totals = getQuoteTotals(project, results.materials);

  const flow = new PageFlow(getPaperSize(notation));
  addLetterhead(flow, job, formatMoney(totals.total, format));
  addPriceTable(flow, formatQuoteLines(results.materials, quote.extraLines, format));
  addTotals(flow, totals, quote.tax, format);
  addNotes(flow, quote.notes);
  yield;
  yield* addMaterialDrawings(flow, results.sheets, notation);
  addPhotos(flow, job);
  flow.addFooters(joinDetails(business?.name ?? null, `Quote ${getQuoteSubject(project)}`));
  return flow;
}
