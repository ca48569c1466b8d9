'use dom';

import '@/services/bridge/polyfills';
// A page loaded from a file cannot start a worker, so pdf.js parses on this web view's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { useJobHost, type WebViewHostProps } from '@/services/bridge/useJobHost';
import { decodeJobs } from '@/services/pictures/decodeJobs';

import { openDocument, retainDocument } from './openDocument';
import { pdfJobs } from './pdfJobs';
import { createPlanJobs } from './planJobs';
import { createStructureJobs } from './structure/structureJobs';

const jobs = {
  ...pdfJobs,
  ...createPlanJobs(pdfJobs),
  // TIFFs are decoded here too, because each further web view costs memory.
  ...decodeJobs,
  // pdf.js already holds the file, so the app does not send it twice.
  ...createStructureJobs(
    retainDocument(async (access, job) => {
      const { document } = await openDocument(access, job);
      return (await document).getData();
    }),
  ),
};

// pdf.js draws a slice per frame, and a web view that is out of sight may be given no frames.
window.requestAnimationFrame = (draw) => window.setTimeout(() => draw(performance.now()));
window.cancelAnimationFrame = (timer) => window.clearTimeout(timer ?? undefined);

export default function PdfHost(props: WebViewHostProps): null {
  useJobHost(props, jobs);
  return null;
}
