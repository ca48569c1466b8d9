import { createCaller, PING_TIMEOUT_MS } from '@/services/bridge/createCaller';
import { createFrameChannel } from '@/services/bridge/frameChannel';
import { serveJobs } from '@/services/bridge/serveJobs';

const SLICE_BYTES = 100;
const FILE = Uint8Array.from({ length: 10 * SLICE_BYTES }, (_, index) => index % 251);

/** A host on the frame channel. After its `block` job it receives nothing, like a busy thread. */
function createTestHost() {
  const counts = { starts: 0, slices: 0 };
  const call = createCaller({ read: async () => FILE }, (onLost) => {
    counts.starts++;
    let isBlocked = false;
    const appChannel = createFrameChannel(async (frame) => {
      if ('base64' in frame) counts.slices++;
      if (!isBlocked) hostChannel.receive(frame);
    });
    const hostChannel = createFrameChannel(async (frame) => appChannel.receive(frame));
    const jobs = {
      read: async (name, job) => [...(await job.readFile(name, job.signal))],
      wait: () => new Promise(() => {}),
      block: () => new Promise(() => (isBlocked = true)),
    };
    serveJobs(jobs, hostChannel);
    return { ...appChannel, sliceBytes: SLICE_BYTES, terminate: onLost };
  });

  async function cancelJob(name: string) {
    const controller = new AbortController();
    const result = call(name, null, { signal: controller.signal }).catch(() => null);
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    await result;
  }
  return { call, counts, cancelJob };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a file arrives whole, with progress after each slice', async () => {
  const onTransfer = jest.fn();
  expect(await createTestHost().call('read', 'a.pdf', { onTransfer })).toEqual([...FILE]);
  expect(onTransfer.mock.calls.flat()).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
});

test('two jobs share one transfer', async () => {
  const { call, counts } = createTestHost();
  await Promise.all([call('read', 'a.pdf'), call('read', 'a.pdf')]);
  expect(counts.slices).toBe(10);
});

test('a cancelled transfer stops, and the next job resumes it', async () => {
  const { call, counts } = createTestHost();
  const controller = new AbortController();
  const onTransfer = (fraction) => fraction === 0.3 && controller.abort();
  await expect(call('read', 'a.pdf', { signal: controller.signal, onTransfer })).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(1);
  expect(counts.slices).toBe(3);

  expect(await call('read', 'a.pdf')).toEqual([...FILE]);
  expect(counts.slices).toBe(10);
});

test('a host that is stuck in a cancelled job is replaced for the next one', async () => {
  const { call, counts, cancelJob } = createTestHost();
  await cancelJob('block');
  const result = call('read', 'a.pdf');
  await jest.advanceTimersByTimeAsync(PING_TIMEOUT_MS);
  expect(await result).toEqual([...FILE]);
  expect(counts.starts).toBe(2);
});

test('a host that still answers is kept after a cancellation', async () => {
  const { call, counts, cancelJob } = createTestHost();
  await cancelJob('wait');
  await jest.advanceTimersByTimeAsync(2 * PING_TIMEOUT_MS);
  await call('read', 'a.pdf');
  expect(counts.starts).toBe(1);
});
