import type { DOMImperativeFactory } from 'expo/dom';
import React, { createRef, useSyncExternalStore } from 'react';

import { createSignal } from '@/core/signal';
import type { Caller, JobTable } from '@/types/bridge.types';
import type { BaseServices } from '@/types/services.types';

import { createCaller } from './createCaller';
import { createFrameChannel } from './frameChannel';
import type { WebViewHostProps } from './useJobHost';

const LONGEST_START_MS = 60_000;

/** Calls the jobs of a DOM component that uses `useJobHost`. It is mounted at the first call. */
export function createWebViewCaller<Jobs extends JobTable>(
  { files, hiddenViews }: Pick<BaseServices, 'files' | 'hiddenViews'>,
  Host: React.ComponentType<WebViewHostProps>,
): Caller<Jobs> {
  const mounted = createSignal<React.ReactNode>(null);
  const HiddenHost: React.FC = () => useSyncExternalStore(mounted.subscribe, mounted.get);
  hiddenViews.push(HiddenHost);
  let starts = 0;

  return createCaller(files, (onLost) => {
    const view = createRef<DOMImperativeFactory>();
    let markReady: () => void;
    const ready = new Promise<void>((resolve) => (markReady = resolve));
    const channel = createFrameChannel(async (frame) => {
      await ready;
      view.current?.receive(frame);
    });

    // Android cannot reload a web view whose process is gone, so the next call mounts a new one.
    function handleLost(): void {
      clearTimeout(deadline);
      mounted.set(null);
      onLost();
    }
    const deadline = setTimeout(handleLost, LONGEST_START_MS);

    mounted.set(
      <Host
        key={++starts}
        ref={view}
        dom={{ onContentProcessDidTerminate: handleLost, onRenderProcessGone: handleLost }}
        onFrame={async (frame) => channel.receive(frame)}
        onReady={async () => {
          clearTimeout(deadline);
          markReady();
        }}
      />,
    );
    return channel;
  });
}
