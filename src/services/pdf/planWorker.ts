import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';
import type { Job } from '@/types/bridge.types';

import type { PdfWorkers } from './openDocument';
import { planJobs } from './planJobs';
import { startParser } from './startWorkers';

// The first parser starts while the first file is being read. Its job reports a failure.
const unusedParsers = [startParser()];
unusedParsers[0].catch(() => null);

const startWorkers = async (): Promise<PdfWorkers> => ({
  parser: await (unusedParsers.pop() ?? startParser()),
});

const jobs = Object.entries(planJobs).map(([name, runJob]) => [
  name,
  (input: never, job: Job) => runJob(input, { ...job, startWorkers }),
]);

serveJobs(Object.fromEntries(jobs), workerChannel(self));
