import { PDFDocument } from '@cantoo/pdf-lib';

import { sumOf } from '@/core/results/statisticsOf';
import { runStepsInTask } from '@/core/tasks';
import type { ExportJob } from '@/types/exchange.types';
import type { Mark } from '@/types/pixels.types';
import type { Steps } from '@/types/tasks.types';

import { printable } from '../wording';
import { createTypesetter } from './createTypesetter';
import { PageContent } from './PageContent';
import type { PageFlow } from './PageFlow';

/** pdf-lib copies streams byte by byte when it saves, and yields only between objects. */
const SAVED_BYTES_PER_TICK = 1_000_000;
const MAX_OBJECTS_PER_TICK = 50;

/** Renders the pages of `flow`, and reports its progress to `job.task`. */
export async function renderPdf(
  job: ExportJob,
  flow: PageFlow,
  title: string,
): Promise<Uint8Array> {
  const { task } = job;
  const { pages, paper } = flow;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(printable(title), { showInWindowTitleBar: true });
  pdf.setCreator('Ambit');
  pdf.setCreationDate(job.madeAt);
  const typesetter = await createTypesetter(pdf, job);
  const markCount = sumOf(pages, ({ marks }) => marks.length);
  let drawnCount = 0;
  let objectsPerTick = MAX_OBJECTS_PER_TICK;

  function* drawMarks(content: PageContent, marks: readonly Mark[]): Steps {
    for (const mark of marks) {
      yield drawnCount++ / markCount;
      if (mark.kind === 'path') yield* content.drawPath(mark);
      else typesetter.drawText(content, mark);
    }
    content.flush();
  }

  for (const { pictures, marks } of pages) {
    const content = new PageContent(pdf.addPage([paper.width, paper.height]));
    for (const { area, paintJpeg } of pictures) {
      const jpeg = await paintJpeg(job);
      objectsPerTick = Math.min(objectsPerTick, Math.ceil(SAVED_BYTES_PER_TICK / jpeg.length));
      content.drawImage(await pdf.embedJpg(jpeg), area);
    }
    await task.checkpoint();
    await typesetter.prepareTexts(marks.filter((mark) => mark.kind === 'text'));
    await runStepsInTask(drawMarks(content, marks), task);
  }
  await task.checkpoint();
  await pdf.flush();
  await task.checkpoint();
  return pdf.save({ useObjectStreams: false, objectsPerTick });
}
