import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';

import { PIXEL_JOBS } from './pixelJobs';

serveJobs(PIXEL_JOBS, workerChannel(self));
