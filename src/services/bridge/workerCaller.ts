import type { AppSide, Caller, JobTable } from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

import { createCaller } from './createCaller';
import { workerChannel } from './workerChannel';

/** Calls the jobs of a Web Worker that uses `serveJobs`. It is started at the first call. */
export const createWorkerCaller = <Jobs extends JobTable>(
  files: FileStore,
  startWorker: () => Worker,
  runAppJob?: AppSide['runAppJob'],
): Caller<Jobs> =>
  createCaller(
    files,
    (onLost) => {
      const worker = startWorker();
      function terminate(): void {
        worker.terminate();
        onLost();
      }
      worker.addEventListener('error', terminate);
      return { ...workerChannel(worker), sliceBytes: Infinity, terminate };
    },
    runAppJob,
  );
