import { createQueue } from '@/core/storage/createQueue';
import { PREFERENCES_KEY } from '@/store/persistence/persistPreferences';

const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;

/** A device's storage in memory, as strict as Android's. It outlasts the launches that use it. */
export function createDisk(
  values = new Map<string, string>(),
  files = new Map<string, Uint8Array>(),
) {
  const disk = {
    values,
    files,
    /** These run before each key or file is touched. Make them throw or wait. */
    beforeRead: (_key: string): unknown => undefined,
    beforeWrite: (_key: string, _value?: string): unknown => undefined,
    beforeRemove: (_key: string): unknown => undefined,
    keys: (prefix = '') => [...values.keys()].filter((key) => key.startsWith(prefix)),
    snapshot: () => ({ values: new Map(values), files: new Map(files) }),
    storage: {
      async read(keys: string[]) {
        for (const key of keys) {
          await disk.beforeRead(key);
          if (Buffer.byteLength(values.get(key) ?? '') > ANDROID_VALUE_BYTES) {
            throw new Error('Row too big to fit into CursorWindow');
          }
        }
        return keys.map((key) => values.get(key) ?? null);
      },
      async write(pairs: [string, string][]) {
        for (const [key, value] of pairs) {
          await disk.beforeWrite(key, value);
          values.set(key, value);
        }
      },
      async remove(keys: string[]) {
        for (const key of keys) {
          await disk.beforeRemove(key);
          values.delete(key);
        }
      },
      keysUnder: async (prefix: string) => disk.keys(prefix),
      runExclusive: createQueue(),
      scheduler: { now: () => 0, yieldToEventLoop: async () => {} },
    },
  };
  return disk;
}

export type Disk = ReturnType<typeof createDisk>;

/** What a killed app leaves, out of reach of anything that it still had under way. */
export const leftBehindOn = ({ values, files }: Disk) =>
  createDisk(new Map(values), new Map(files));

export function fillUp(disk: Disk) {
  disk.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
}

export function mend(disk: Disk) {
  disk.beforeRead = disk.beforeWrite = disk.beforeRemove = () => undefined;
}

/** Lets `steps` changes to projects through and none after, as if the app had been killed there. */
export function cutOffAfter(disk: Disk, steps: number) {
  const cut = { wasReached: false };
  disk.beforeWrite = disk.beforeRemove = (key) => {
    if (key === PREFERENCES_KEY || steps-- > 0) return;
    cut.wasReached = true;
    throw new Error('The app was killed');
  };
  return cut;
}
