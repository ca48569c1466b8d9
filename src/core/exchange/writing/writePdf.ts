import {
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  setLineCap,
  setLineJoin,
  type PDFPage,
} from '@cantoo/pdf-lib';

import type { ExportJob } from '@/types/exchange.types';

import { sizeOf } from '../markup/frames';
import { createTypesetter } from '../report/createTypesetter';
import { drawPath } from '../report/drawPath';
import { layOutReport } from '../report/layOutReport';
import type { Backdrop } from '../report/sheetPages';
import { printable } from '../wording';

async function drawBackdrop(page: PDFPage, { scene, area }: Backdrop, job: ExportJob) {
  const picture = await page.doc.embedJpg(await job.paintScene(scene));
  page.drawImage(picture, { x: area.minX, y: page.getHeight() - area.maxY, ...sizeOf(area) });
}

export async function writePdf(job: ExportJob): Promise<Uint8Array> {
  const { paper, pages, backdrops } = layOutReport(job);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(printable(job.project.name), { showInWindowTitleBar: true });
  pdf.setCreator('Ambit');
  pdf.setCreationDate(job.madeAt);

  const texts = pages.flat().filter((mark) => mark.kind === 'text');
  const drawText = await createTypesetter(pdf, texts, job);
  for (const [pageIndex, marks] of pages.entries()) {
    const page = pdf.addPage([paper.width, paper.height]);
    const backdrop = backdrops.find((candidate) => candidate.pageIndex === pageIndex);
    if (backdrop) await drawBackdrop(page, backdrop, job);
    page.pushOperators(setLineCap(LineCapStyle.Round), setLineJoin(LineJoinStyle.Round));
    for (const mark of marks) {
      if (mark.kind === 'path') drawPath(page, mark);
      else drawText(page, mark);
    }
  }
  return pdf.save();
}
