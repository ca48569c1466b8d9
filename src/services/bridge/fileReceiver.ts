import type { AppSide } from '@/types/bridge.types';

interface Transfer {
  bytes?: Uint8Array;
  receivedCount: number;
  pendingSlice?: Promise<void>;
}

type ReceiveFile = (jobId: number, name: string, signal?: AbortSignal) => Promise<Uint8Array>;

/**
 * Requests a file one slice at a time, so that a cancellation never waits behind the whole file.
 * Jobs that read one file share its transfer, and a cancelled transfer resumes where it stopped.
 */
export function createFileReceiver(readSlice: AppSide['readSlice']): ReceiveFile {
  const transfers = new Map<string, Transfer>();
  let lastCancelledName: string | undefined;

  async function receiveSlice(jobId: number, name: string, transfer: Transfer): Promise<void> {
    const slice = await readSlice(jobId, name, transfer.receivedCount);
    if (!slice) {
      transfers.delete(name);
      throw new Error(`The stored file ${name} could not be read`);
    }
    if (slice.bytes.length === slice.fileSize) transfer.bytes = slice.bytes;
    else
      (transfer.bytes ??= new Uint8Array(slice.fileSize)).set(slice.bytes, transfer.receivedCount);
    transfer.receivedCount += slice.bytes.length;
    transfer.pendingSlice = undefined;
  }

  /** Keeps one partial file in memory at most. */
  function recordCancellation(name: string): void {
    if (lastCancelledName && lastCancelledName !== name) transfers.delete(lastCancelledName);
    lastCancelledName = name;
  }

  return async (jobId, name, signal) => {
    const transfer = transfers.get(name) ?? { receivedCount: 0 };
    transfers.set(name, transfer);
    while (!transfer.bytes || transfer.receivedCount < transfer.bytes.length) {
      if (signal?.aborted) {
        recordCancellation(name);
        throw new Error(`The transfer of ${name} was cancelled`);
      }
      await (transfer.pendingSlice ??= receiveSlice(jobId, name, transfer));
    }
    transfers.delete(name);
    return transfer.bytes;
  };
}
