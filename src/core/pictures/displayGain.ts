import type { Edit } from '@/types/editing.types';

export const MAX_DISPLAY_GAIN = 16;

/** A picture is dim if at least half of its pixels are darker than this, out of 255. */
const DIM_LEVEL = 80;
const MAX_SAMPLE_COUNT = 10_000;

export function isDim(luminance: Uint8Array): boolean {
  const step = Math.ceil(luminance.length / MAX_SAMPLE_COUNT);
  let dimCount = 0;
  for (let index = 0; index < luminance.length; index += step) {
    if (luminance[index] < DIM_LEVEL) dimCount++;
  }
  return 2 * dimCount * step >= luminance.length;
}

export const setDisplayGain =
  (displayGain: number): Edit =>
  (editState) => {
    const { sheet } = editState;
    if (sheet.source !== 'image') return editState;
    return { ...editState, sheet: { ...sheet, image: { ...sheet.image, displayGain } } };
  };
