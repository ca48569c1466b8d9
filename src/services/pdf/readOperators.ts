import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { packOperatorsInSteps, type PackedOperators } from '@/core/plan/extraction/packOperators';
import { createTaskContext, runStepsInTask } from '@/core/tasks';
import { HOST_SCHEDULER } from '@/services/bridge/nextTask';

import {
  getRasterViewport,
  openDocument,
  openPage,
  type PageAccess,
  type PdfJob,
} from './openDocument';

type OperatorList = Awaited<ReturnType<PDFPageProxy['getOperatorList']>>;

/**
 * Renders `page` with every operation filtered out. pdf.js keeps one operator list for all renders
 * of a page, whereas `getOperatorList` would parse the page again.
 */
export async function readOperatorList(page: PDFPageProxy): Promise<OperatorList> {
  let operatorList: OperatorList = { fnArray: [], argsArray: [] };
  await page.render({
    canvas: Object.assign(document.createElement('canvas'), { width: 1, height: 1 }),
    viewport: page.getViewport({ scale: 1 }),
    operationsFilter(_, list) {
      operatorList = list;
      return false;
    },
  }).promise;
  return operatorList;
}

export async function readOperators(access: PageAccess, job: PdfJob): Promise<PackedOperators> {
  const pdf = await (await openDocument(access, job)).document;
  const page = await openPage(access, job);
  const [{ fnArray, argsArray }, layers] = await Promise.all([
    readOperatorList(page),
    pdf.getOptionalContentConfig(),
  ]);
  const { transform, width, height } = getRasterViewport(page);
  const steps = packOperatorsInSteps({
    fnArray,
    argsArray,
    codes: OPS,
    transform,
    size: { width, height },
    isVisible: (content) => layers.isVisible(content),
  });
  return runStepsInTask(steps, createTaskContext(HOST_SCHEDULER, job.signal));
}
