'use dom';

import '@/services/bridge/polyfills';

import { useJobHost, type WebViewHostProps } from '@/services/bridge/useJobHost';

import { PIXEL_JOBS } from './pixelJobs';

/** Hermes has no canvas and no JIT, so a phone does its pixel work in this hidden web view. */
export default function PixelHost(props: WebViewHostProps): null {
  useJobHost(props, PIXEL_JOBS);
  return null;
}
