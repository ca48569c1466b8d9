import { createSignal } from '@/core/signal';
import type { FileBytes } from '@/types/files.types';

export async function collectBytes(bytes: FileBytes) {
  if (typeof bytes !== 'function') return bytes;
  const chunks: Uint8Array[] = [];
  await bytes((chunk) => chunks.push(chunk));
  return new Uint8Array(Buffer.concat(chunks));
}

export const createMemorySource = (bytes: Uint8Array) => ({
  size: bytes.length,
  read: async (limit = bytes.length, offset = 0) => bytes.subarray(offset, offset + limit),
});

export function countingIds(prefix = 'id') {
  let count = 0;
  return () => `${prefix}-${++count}`;
}

/** A file store in memory. Pass the same `kept` map again to play a restart. */
export function memoryFiles(kept = new Map<string, Uint8Array>()) {
  const scratch = new Map<string, Uint8Array>();
  const read = async (name: string) => {
    const bytes = scratch.get(name) ?? kept.get(name);
    if (!bytes) throw new Error(`No stored file is named ${name}`);
    return bytes;
  };
  return {
    kept,
    scratch,
    read,
    write: async (name: string, bytes: FileBytes) =>
      void scratch.set(name, await collectBytes(bytes)),
    open: (name: string) => read(name).then(createMemorySource),
    adopt: async (name: string, uri: string) => void scratch.set(name, Buffer.from(uri)),
    locate: (name: string) => read(name).then(() => `memory://${name}`),
    keep: async (name: string) => void kept.set(name, await read(name)),
    remove: async (name: string) => [scratch, kept].forEach((files) => files.delete(name)),
    release: async (name: string) => void scratch.delete(name),
  };
}

/** Stand-ins for what every domain's services are built from. */
export function baseServices() {
  let tick = 0;
  return {
    device: {
      extra: {
        apiUrl: 'http://api.ambit.localhost',
        tilesUrl: 'http://tiles.ambit.localhost',
        tileKeys: { ios: '', android: '', web: '' },
        androidCertSha1: '',
        appId: 'app.ambit.measure',
      },
      decimalMark: '.' as const,
      currency: 'USD',
      unitSystem: 'metric' as const,
      online: createSignal(true),
      newId: countingIds(),
      now: () => new Date(Date.UTC(2027, 0, 1) + 1000 * tick++),
      hapticTick() {},
      openSystemSettings: null,
    },
    files: memoryFiles(),
    hiddenViews: [],
    pickDocument: async () => null,
    shareFile: async () => 'saved' as const,
  };
}
