import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useState, type Ref } from 'react';

import type { Frame, JobTable } from '@/types/bridge.types';

import { createFrameChannel } from './frameChannel';
import { serveJobs } from './serveJobs';

export interface WebViewHostProps {
  ref: Ref<DOMImperativeFactory>;
  dom?: DOMProps;
  onReady: () => Promise<void>;
  onFrame: (frame: Frame) => Promise<void>;
}

/** Makes a DOM component answer the calls of `createWebViewCaller`. */
export function useJobHost({ ref, onReady, onFrame }: WebViewHostProps, jobs: JobTable): void {
  // Expo makes new stubs for the same actions whenever it sends the props, so the first are kept.
  const [{ receive, announce }] = useState(() => {
    const channel = createFrameChannel(onFrame);
    serveJobs(jobs, channel);
    return { receive: channel.receive, announce: onReady };
  });

  useDOMImperativeHandle(ref, () => ({ receive: (frame) => receive(frame as Frame) }), [receive]);
  // After the handle's own effect, so that the app knows of `receive` by the time it is told.
  useEffect(() => void announce(), [announce]);
}
