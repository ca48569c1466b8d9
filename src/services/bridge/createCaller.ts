import { createBirpc, type BirpcReturn } from 'birpc';

import type {
  AppSide,
  Caller,
  CallOptions,
  Channel,
  HostSide,
  JobOutcome,
  JobTable,
} from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

const CANCELLED: JobOutcome = { error: { name: 'AbortError', message: 'Cancelled' } };

/** `start` runs at the first call, and again after it has reported that its host is lost. */
export function createCaller<Jobs extends JobTable>(
  files: FileStore,
  start: (onLost: () => void) => Channel,
): Caller<Jobs> {
  const watchers = new Map<number, CallOptions['onProgress']>();
  const app: AppSide = {
    report: (id, fraction) => watchers.get(id)?.(fraction),
    readFile: (name) => files.read(name).catch(() => null),
  };
  let current: BirpcReturn<HostSide, AppSide> | undefined;
  let lastId = 0;

  function host(): BirpcReturn<HostSide, AppSide> {
    if (current && !current.$closed) return current;
    const channel = start(() => started.$close(new Error('The background work stopped')));
    const started = createBirpc<HostSide, AppSide>(app, { ...channel, timeout: -1 });
    return (current = started);
  }

  function run(name: string, input: unknown, options: CallOptions): Promise<JobOutcome> {
    const { signal, onProgress } = options;
    const id = ++lastId;
    const attempt = async (): Promise<JobOutcome> =>
      signal?.aborted ? CANCELLED : host().run(id, name, input);
    let handleAbort: () => void;
    watchers.set(id, onProgress);

    return new Promise<JobOutcome>((resolve, reject) => {
      handleAbort = () => {
        if (current && !current.$closed) void current.cancel.asEvent(id);
        resolve(CANCELLED);
      };
      signal?.addEventListener('abort', handleAbort);
      // A phone that is short of memory ends web views at will, so a lost job gets a second try.
      attempt().catch(attempt).then(resolve, reject);
    }).finally(() => {
      signal?.removeEventListener('abort', handleAbort);
      watchers.delete(id);
    });
  }

  return async (name, input, options = {}) => {
    const outcome = await run(name, input, options);
    if ('error' in outcome) throw Object.assign(new Error(), outcome.error);
    return outcome.output as never;
  };
}
