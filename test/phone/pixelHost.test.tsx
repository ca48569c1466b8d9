import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';

import { DEFAULT_OUTLINE_SETTINGS } from '@/core/outline/sensitivity';
import { IDENTITY } from '@/core/straighten/homography';
import { createPhonePixelServices } from '@/services/pixels/phonePixelServices';

import { baseServices } from '../support/baseServices';
import { rectangle } from '../support/projects';

jest.mock('@expo/dom-webview', () => ({
  WebView: jest
    .requireActual('./support/domWebView')
    .createDomWebView(jest.requireActual('@/services/pixels/pixelJobs').PIXEL_JOBS),
}));

jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://metro.localhost/' }),
}));

// Jest has no canvas, so a stored picture is square, unencoded RGBA.
jest.mock('@/services/pixels/canvas', () => ({
  async readRaster(localUri, job) {
    const data = new Uint8ClampedArray(await job.readFile(localUri));
    const side = Math.sqrt(data.length / 4);
    return { data, width: side, height: side };
  },
  clearCanvas: () => ({ putImageData: jest.fn() }),
  encodeCanvas: async ({ putImageData }) => new Uint8Array(putImageData.mock.calls[0][0].data),
}));
Object.assign(globalThis, {
  ImageData: jest.fn((width, height) => ({
    data: new Uint8ClampedArray(4 * width * height),
    width,
    height,
  })),
});

/** Large enough for its bytes to cross the bridge in several frames. */
const SIDE = 400;
const WARP = { localUri: 'square.png', fromOriginal: IDENTITY, width: SIDE, height: SIDE };
const REQUEST = {
  localUri: 'square.png',
  seed: { x: 150, y: 150 },
  extent: 'whole',
  ...DEFAULT_OUTLINE_SETTINGS,
} as const;

/** A grey square from 100 to 300 on white. */
function createPicture(): Uint8Array {
  const pixels = new Uint32Array(SIDE * SIDE).fill(0xffffffff);
  for (let y = 100; y < 300; y++) pixels.fill(0xff404040, y * SIDE + 100, y * SIDE + 300);
  return new Uint8Array(pixels.buffer);
}

function renderHost() {
  const base = baseServices();
  base.files.kept.set('square.png', createPicture());
  const services = createPhonePixelServices(base);
  const [HiddenHost] = base.hiddenViews as React.FC[];
  render(<HiddenHost />);
  return services;
}

const emitWebViewEvent = (name: string) =>
  act(async () => fireEvent(screen.getByTestId('web-view'), name));

/** Starts a job, which mounts the web view, and then emits that view's events in order. */
async function runJob<Output>(startJob: () => Promise<Output>, events = ['load']) {
  let result!: Promise<Output>;
  await act(async () => void (result = startJob()).catch(() => undefined));
  for (const name of events) await emitWebViewEvent(name);
  return result;
}

// The timer that releases the cached picture would keep Jest from exiting.
const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
afterAll(() => setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value)));

test('no web view is mounted before the first job', () => {
  renderHost();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test('an outline is computed in the web view from a stored picture', async () => {
  const { findOutline } = renderHost();
  const corners = rectangle(100, 100, 300, 300).map(({ x, y }) => ({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
  }));
  expect(await runJob(() => findOutline(REQUEST))).toEqual({
    ok: true,
    outline: expect.objectContaining({ corners: expect.arrayContaining(corners) }),
  });
  expect(screen.getByTestId('web-view').props.source.uri).toContain('PixelHost');
});

test('bytes cross the bridge unchanged in both directions', async () => {
  const { warpPicture } = renderHost();
  const output = await runJob(() => warpPicture(WARP));
  expect(Buffer.from(output).equals(createPicture())).toBe(true);
});

test('a warp reports its progress', async () => {
  const { warpPicture } = renderHost();
  const onProgress = jest.fn();
  await runJob(() => warpPicture(WARP, { onProgress }));
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.48, 0.96]);
});

test('a cancelled warp rejects, and the next job still runs', async () => {
  const { warpPicture } = renderHost();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(runJob(() => warpPicture(WARP, options))).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(await warpPicture(WARP)).toHaveLength(4 * SIDE * SIDE);
});

test('an error in the web view reaches the caller', async () => {
  const { prepareOutlines } = renderHost();
  await expect(runJob(() => prepareOutlines('missing.png'))).rejects.toThrow('missing.png');
});

describe.each(['contentProcessDidTerminate', 'renderProcessGone'])('after %s', (termination) => {
  test('the job is retried in a new web view', async () => {
    const { findOutline } = renderHost();
    expect(await runJob(() => findOutline(REQUEST), [termination, 'load'])).toMatchObject({
      ok: true,
    });
  });

  test('a second termination rejects the job', async () => {
    const { findOutline } = renderHost();
    await expect(runJob(() => findOutline(REQUEST), [termination, termination])).rejects.toThrow(
      'stopped',
    );
  });
});
