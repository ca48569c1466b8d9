import { createBirpc } from 'birpc';

import type { AppSide, Caller, Channel, HostSide, Job, JobTable } from '@/types/bridge.types';

import { createFileReceiver } from './fileReceiver';
import { nextTask } from './nextTask';

/** Answers the app's calls, inside a worker or a web view. Returns a caller of the app's jobs. */
export function serveJobs<AppJobs extends JobTable>(
  jobs: JobTable,
  channel: Channel,
): Caller<AppJobs> {
  const running = new Map<number, AbortController>();

  const jobFor = (id: number, signal: AbortSignal): Job => ({
    signal,
    report: (fraction) => void app.report.asEvent(id, fraction),
    async checkpoint() {
      await nextTask();
      if (signal.aborted) throw new Error('Cancelled');
    },
    readFile: (name, readSignal) => receiveFile(id, name, readSignal),
  });

  const host: HostSide = {
    async run(id, name, input) {
      const controller = new AbortController();
      running.set(id, controller);
      try {
        return { output: await jobs[name](input as never, jobFor(id, controller.signal)) };
      } catch (thrown) {
        const error = thrown instanceof Error ? thrown : new Error(String(thrown));
        return { error: { name: error.name, message: error.message } };
      } finally {
        running.delete(id);
      }
    },
    cancel: (id) => running.get(id)?.abort(),
    ping: () => null,
  };

  const app = createBirpc<AppSide, HostSide>(host, { ...channel, timeout: -1 });
  const receiveFile = createFileReceiver(app.readSlice);
  return (name, input) => app.runAppJob(name, input) as never;
}
