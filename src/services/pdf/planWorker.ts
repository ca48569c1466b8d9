import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';
import type { Caller } from '@/types/bridge.types';

import type { PdfJobs } from './pdfJobs';
import { createPlanJobs } from './planJobs';

const callPdf: Caller<PdfJobs> = serveJobs(
  createPlanJobs({
    readOperators: (access) => callPdf('readOperators', access),
    readTextLines: (access) => callPdf('readTextLines', access),
  }),
  workerChannel(self),
);
