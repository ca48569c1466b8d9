import { serveJobs } from '@/services/bridge/serveJobs';
import { workerChannel } from '@/services/bridge/workerChannel';

import { decodeJobs } from './decodeJobs';

serveJobs(decodeJobs, workerChannel(self));
