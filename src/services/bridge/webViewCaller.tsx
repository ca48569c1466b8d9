import type { DOMImperativeFactory } from 'expo/dom';
import React, { createRef, useSyncExternalStore } from 'react';

import { createSignal } from '@/core/signal';
import type { Caller, JobTable } from '@/types/bridge.types';
import type { BaseServices } from '@/types/services.types';

import { createCaller } from './createCaller';
import { createFrameChannel, SLICE_BYTES } from './frameChannel';
import type { WebViewHostProps } from './useJobHost';

const START_TIMEOUT_MS = 60_000;
/** Time for the system to end the process of the unmounted web views. */
export const RESTART_DELAY_MS = 500;

const mountedHosts = new Set<{ unmount: () => void; onLost: () => void }>();

/** On Android all web views share one thread, whose process ends only with the last of them. */
function terminateWebViews(): void {
  for (const { unmount, onLost } of mountedHosts) {
    unmount();
    setTimeout(onLost, RESTART_DELAY_MS);
  }
}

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

    const host = {
      onLost,
      unmount(): void {
        clearTimeout(deadline);
        mountedHosts.delete(host);
        mounted.set(null);
      },
    };
    // Android cannot reload a web view whose process is gone, so the next call mounts a new one.
    function handleLost(): void {
      host.unmount();
      onLost();
    }
    const deadline = setTimeout(handleLost, START_TIMEOUT_MS);

    mountedHosts.add(host);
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
    return { ...channel, sliceBytes: SLICE_BYTES, terminate: terminateWebViews };
  });
}
