import { decode } from 'fast-png';

import type { SampleGrid } from '@/core/pictures/renderSamples';

const MAX_VALUE = 0xffff;

/** Decodes a 16-bit PNG. The platforms' decoders keep only the high byte of each sample. */
export function decodePng(bytes: Uint8Array): SampleGrid {
  const { width, height, channels, data } = decode(bytes);
  const getSample: SampleGrid['getSample'] = (x, y, channel) =>
    data[(y * width + x) * channels + channel];
  const channelCount = channels < 3 ? 1 : 3;
  return {
    width,
    height,
    channelCount,
    maxValue: MAX_VALUE,
    getSample,
    getAlpha:
      channels > channelCount ? (x, y) => getSample(x, y, channelCount) / MAX_VALUE : undefined,
  };
}
