import type { Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createCaller } from '../../src/services/bridge/createCaller';
import { createFrameChannel, SLICE_BYTES } from '../../src/services/bridge/frameChannel';

/** Where `npm run build:phones` writes the pages of the DOM components. */
const BUNDLE_DIRECTORY = 'dist/phones/www.bundle';

/** Built-ins that Chromium has and the web view of iOS 16.4 lacks, by their owner. */
const NEWER_BUILT_INS = {
  window: ['Iterator', 'Float16Array', 'ImageDecoder', 'requestIdleCallback'],
  AbortSignal: ['any'],
  'ArrayBuffer.prototype': ['transfer', 'transferToFixedLength', 'detached'],
  'Blob.prototype': ['bytes'],
  Map: ['groupBy'],
  'Map.prototype': ['getOrInsert', 'getOrInsertComputed'],
  Math: ['sumPrecise', 'f16round'],
  Object: ['groupBy'],
  Promise: ['withResolvers', 'try'],
  RegExp: ['escape'],
  'Response.prototype': ['bytes'],
  'Set.prototype': [
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ],
  Uint8Array: ['fromBase64', 'fromHex'],
  'Uint8Array.prototype': ['toBase64', 'toHex', 'setFromBase64', 'setFromHex'],
  URL: ['canParse', 'parse'],
  'WeakMap.prototype': ['getOrInsert', 'getOrInsertComputed'],
  // iOS has these, and Android's web view has them from Chrome 110.
  'Array.prototype': ['toSorted', 'toReversed', 'toSpliced', 'with'],
};

function removeBuiltIns(builtIns: Record<string, string[]>) {
  for (const helper of Object.getOwnPropertyNames(Iterator.prototype))
    delete Iterator.prototype[helper];
  delete ReadableStream.prototype[Symbol.asyncIterator];
  for (const [path, names] of Object.entries(builtIns)) {
    const owner = path.split('.').reduce((parent, key) => parent[key], window);
    for (const name of names) delete owner[name];
  }
}

/** Exported files are named by their hash, so a host is found by one of its jobs. */
function findHostPage(jobName: string) {
  const readBundleFile = (name: string) => readFileSync(join(BUNDLE_DIRECTORY, name), 'utf8');
  const name = readdirSync(BUNDLE_DIRECTORY).find(
    (file) =>
      file.endsWith('.html') &&
      [...readBundleFile(file).matchAll(/<script src="([^"]+)"/g)].some(([, script]) =>
        readBundleFile(script).includes(jobName),
      ),
  );
  if (!name) throw new Error(`No page in ${BUNDLE_DIRECTORY} has the job ${jobName}`);
  return pathToFileURL(join(BUNDLE_DIRECTORY, name)).href;
}

/** Loads an exported host from its file, as a phone does, and returns the app's caller for it. */
export async function openHost(
  page: Page,
  jobName: string,
  read: (name: string) => Promise<Uint8Array>,
) {
  const channel = createFrameChannel((frame) =>
    page.evaluate((value) => window._domRefProxy.receive(value), frame),
  );
  let markReady: () => void;
  const ready = new Promise<void>((resolve) => (markReady = resolve));
  await page.exposeFunction('postToApp', async (json: string) => {
    const { type, data } = JSON.parse(json);
    if (type !== '$$native_action') return;
    if (data.actionId === 'onReady') markReady();
    else channel.receive(data.args[0]);
    return { type: '$$native_action_result', data: { uid: data.uid, actionId: data.actionId } };
  });
  await page.addInitScript(removeBuiltIns, NEWER_BUILT_INS);
  await page.addInitScript(() => {
    const initialProps = { names: ['onReady', 'onFrame'], props: {} };
    window.ReactNativeWebView = {
      injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps }),
      async postMessage(json: string) {
        const detail = await window.postToApp(json);
        if (detail) window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
      },
    };
  });
  await page.goto(findHostPage(jobName));
  await ready;
  return createCaller({ read }, () => ({ ...channel, sliceBytes: SLICE_BYTES, terminate() {} }));
}
