import { createSubtask, runStepsInTask } from '@/core/tasks';
import type { Writer } from '@/types/exchange.types';

import { layOutReport } from '../report/layOutReport';
import { renderPdf } from '../report/renderPdf';

const LAYOUT_SHARE = 0.45;

export const writePdf: Writer = async (job) => {
  const flow = await runStepsInTask(layOutReport(job), createSubtask(job.task, 0, LAYOUT_SHARE));
  const task = createSubtask(job.task, LAYOUT_SHARE, 1);
  return [await renderPdf({ ...job, task }, flow, job.project.name)];
};
