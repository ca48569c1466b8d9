import { getQuoteSubject } from '@/core/quote/quoteTitles';
import { runStepsInTask } from '@/core/tasks';
import type { QuoteJob } from '@/types/exchange.types';

import { layOutQuote } from '../quote/layOutQuote';
import { renderPdf } from '../report/renderPdf';

export async function writeQuote(job: QuoteJob): Promise<Uint8Array> {
  const flow = await runStepsInTask(layOutQuote(job), job.task);
  return renderPdf(job, flow, `Quote ${getQuoteSubject(job.project)}`);
}
