import { createBirpc, type BirpcReturn } from 'birpc';

import type {
  AppSide,
  Caller,
  CallOptions,
  HostChannel,
  HostSide,
  JobOutcome,
  JobTable,
} from '@/types/bridge.types';
import type { FileStore } from '@/types/files.types';

const CANCELLED: JobOutcome = { error: { name: 'AbortError', message: 'Cancelled' } };
/** Longer than a host takes to decode a large scan, which it cannot interrupt. */
export const PING_TIMEOUT_MS = 8000;

interface Host {
  rpc: BirpcReturn<HostSide, AppSide>;
  channel: HostChannel;
  /** A cancelled job may still occupy the host's thread. */
  hasCancelledJob: boolean;
}

/** `start` runs at the first call, and again after it has reported that its host is lost. */
export function createCaller<Jobs extends JobTable>(
  files: Pick<FileStore, 'read'>,
  start: (onLost: () => void) => HostChannel,
  runAppJob: AppSide['runAppJob'] = () => undefined,
): Caller<Jobs> {
  const runningCalls = new Map<number, CallOptions>();
  const outgoingFiles = new Map<string, Uint8Array>();
  let current: Host | undefined;
  let lastId = 0;

  const createAppSide = (sliceBytes: number): AppSide => ({
    runAppJob,
    report: (id, fraction) => runningCalls.get(id)?.onProgress?.(fraction),
    async readSlice(id, name, offset) {
      const bytes = outgoingFiles.get(name) ?? (await files.read(name).catch(() => null));
      if (!bytes) return null;
      const end = Math.min(bytes.length, offset + sliceBytes);
      if (end < bytes.length && runningCalls.size > 0) outgoingFiles.set(name, bytes);
      else outgoingFiles.delete(name);
      if (bytes.length > sliceBytes) runningCalls.get(id)?.onTransfer?.(end / bytes.length);
      return { bytes: bytes.subarray(offset, end), fileSize: bytes.length };
    },
  });

  function getHost(): Host {
    if (current && !current.rpc.$closed) return current;
    const channel = start(() => rpc.$close(new Error('The background work stopped')));
    const { post, on, sliceBytes } = channel;
    const rpc: Host['rpc'] = createBirpc(createAppSide(sliceBytes), { post, on, timeout: -1 });
    return (current = { rpc, channel, hasCancelledJob: false });
  }

  /** Terminates a host that is stuck in a cancelled job. The waiting jobs then run in a new one. */
  function checkResponsiveness({ rpc, channel }: Host): void {
    const timer = setTimeout(channel.terminate, PING_TIMEOUT_MS);
    const clearTimer = (): void => clearTimeout(timer);
    rpc.ping().then(clearTimer, clearTimer);
  }

  function cancelJob(id: number): void {
    if (!current || current.rpc.$closed) return;
    void current.rpc.cancel.asEvent(id);
    current.hasCancelledJob = true;
    checkResponsiveness(current);
  }

  function runJob(name: string, input: unknown, options: CallOptions): Promise<JobOutcome> {
    const { signal } = options;
    const id = ++lastId;
    async function attemptJob(): Promise<JobOutcome> {
      if (signal?.aborted) return CANCELLED;
      const host = getHost();
      // Work that a cancelled job began, such as parsing, can get stuck after the cancellation.
      if (host.hasCancelledJob) checkResponsiveness(host);
      host.hasCancelledJob = false;
      return host.rpc.run(id, name, input);
    }
    let handleAbort: () => void;
    runningCalls.set(id, options);

    return new Promise<JobOutcome>((resolve, reject) => {
      handleAbort = () => {
        cancelJob(id);
        resolve(CANCELLED);
      };
      signal?.addEventListener('abort', handleAbort);
      // A phone that is short of memory ends web views at will, so a lost job gets a second try.
      attemptJob().catch(attemptJob).then(resolve, reject);
    }).finally(() => {
      signal?.removeEventListener('abort', handleAbort);
      runningCalls.delete(id);
      if (runningCalls.size === 0) outgoingFiles.clear();
    });
  }

  return async (name, input, options = {}) => {
    const outcome = await runJob(name, input, options);
    if ('error' in outcome) throw Object.assign(new Error(), outcome.error);
    return outcome.output as never;
  };
}
