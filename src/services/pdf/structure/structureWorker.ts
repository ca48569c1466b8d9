import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';

import { createStructureJobs } from './structureJobs';

serveJobs(
  createStructureJobs(({ uri }, job) => job.readFile(uri)),
  workerChannel(self),
);
