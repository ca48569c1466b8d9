import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';
import type { Job } from '@/types/bridge.types';

import type { PdfWorkers } from './openDocument';
import { planJobs } from './planJobs';
import { startParser } from './startWorkers';

const startWorkers = async (): Promise<PdfWorkers> => ({ parser: await startParser() });

const jobs = Object.entries(planJobs).map(([name, runJob]) => [
  name,
  (input: never, job: Job) => runJob(input, { ...job, startWorkers }),
]);

serveJobs(Object.fromEntries(jobs), workerChannel(self));
