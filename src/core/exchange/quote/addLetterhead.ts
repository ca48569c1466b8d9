import { toByteArray } from 'base64-js';

import { getJobName } from '@/core/quote/quoteTitles';
import { palette } from '@/theme';
import type { QuoteJob } from '@/types/exchange.types';
import type { Logo } from '@/types/quote.types';

import { boxAt } from '../markup/frames';
import { QUIET, type PageFlow } from '../report/PageFlow';
import { wrapParagraphs } from './wrapParagraphs';

// In points.
const MAX_LOGO_SIZE = { width: 150, height: 64 };
const NAME = { size: 17, lineHeight: 21 };
const CONTACT = { size: 9, lineHeight: 12 };
const PARTY = { size: 11, lineHeight: 14.5 };
const BANNER_HEIGHT = 58;
const GAP = 16;

/** Returns the height that the logo takes at the right margin. */
function addLogo(flow: PageFlow, { jpegBase64, widthPx, heightPx }: Logo): number {
  const scale = Math.min(MAX_LOGO_SIZE.width / widthPx, MAX_LOGO_SIZE.height / heightPx);
  const size = { width: widthPx * scale, height: heightPx * scale };
  flow.page.pictures.push({
    area: boxAt({ x: flow.margin + flow.width - size.width, y: flow.top }, size),
    paintJpeg: async () => toByteArray(jpegBase64),
  });
  return size.height;
}

/** The business stands on white, as a logo has a white background. */
function addBusiness(flow: PageFlow, { business }: QuoteJob): void {
  if (!business || !(business.name || business.contact || business.logo)) return;
  flow.top = flow.margin;
  const logoBottom = flow.top + (business.logo ? addLogo(flow, business.logo) : 0);
  const maxWidth = flow.width - (business.logo ? MAX_LOGO_SIZE.width + GAP : 0);
  for (const line of wrapParagraphs(business.name, NAME.size, maxWidth)) {
    flow.top += NAME.lineHeight;
    flow.text(line, 0, -6, { size: NAME.size, bold: true, maxWidth });
  }
  for (const line of wrapParagraphs(business.contact, CONTACT.size, maxWidth).filter(Boolean)) {
    flow.turnFor(CONTACT.lineHeight);
    flow.top += CONTACT.lineHeight;
    flow.text(line, 0, -2, { size: CONTACT.size, color: palette.grey, maxWidth });
  }
  flow.top = Math.max(flow.top, logoBottom) + GAP;
}

function addBanner(flow: PageFlow, { project }: QuoteJob, total: string): void {
  const { margin, width, paper } = flow;
  flow.turnFor(BANNER_HEIGHT);
  // At the top of the page, the banner also covers the margin that a printer cannot reach.
  const height = BANNER_HEIGHT + (flow.top === 0 ? margin / 2 : 0);
  flow.box(-margin, 0, { width: paper.width, height }, { fill: palette.navy });
  flow.top += height;
  flow.box(-margin, 0, { width: paper.width, height: 3 }, { fill: palette.action });
  const { tax } = project.quote;
  const right = { align: 'right', maxWidth: width * 0.7 } as const;
  flow.text('Quote', 0, -20, { size: 26, bold: true, color: palette.white });
  flow.text(tax ? 'Total with tax' : 'Total', width, -38, { ...right, color: palette.sky });
  flow.text(total, width, -15, { ...right, size: 20, bold: true, color: palette.action });
  flow.top += GAP;
}

/** Adds the client, the job, the date and the reference, as columns under their captions. */
function addParties(flow: PageFlow, { project, madeAt }: QuoteJob): void {
  const { client, reference } = project.quote;
  const date = madeAt.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const columns = [
    { caption: 'For', text: client, width: flow.width * 0.33 },
    { caption: 'Job', text: getJobName(project), width: flow.width * 0.26 },
    { caption: 'Date', text: date, width: flow.width * 0.25 },
    { caption: 'Reference', text: reference, width: flow.width * 0.16 + GAP },
  ]
    .filter(({ text }) => text !== '')
    .map((column) => ({
      ...column,
      lines: wrapParagraphs(column.text, PARTY.size, column.width - GAP).filter(Boolean),
    }));

  const rowCount = 1 + Math.max(...columns.map(({ lines }) => lines.length));
  for (let row = 0; row < rowCount; row++) {
    flow.turnFor(PARTY.lineHeight);
    flow.top += PARTY.lineHeight;
    let left = 0;
    for (const { caption, lines, width } of columns) {
      const style = { size: PARTY.size, bold: row === 1, maxWidth: width - GAP };
      if (row === 0) flow.text(caption, left, 0, { ...QUIET, size: CONTACT.size });
      else if (row <= lines.length) flow.text(lines[row - 1], left, 0, style);
      left += width;
    }
  }
  flow.top += GAP;
}

/** `total` is the formatted amount that the client is asked for. */
export function addLetterhead(flow: PageFlow, job: QuoteJob, total: string): void {
  addBusiness(flow, job);
  addBanner(flow, job, total);
  addParties(flow, job);
}
