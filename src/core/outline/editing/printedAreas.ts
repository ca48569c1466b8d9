import { isCounted, measureLayer } from '@/core/measure/measureSheet';
import type { Sheet } from '@/types/drawing.types';

import { getMedian } from '../quantile';

/** Printed areas that run to the walls' centre lines differ from ours by up to this factor. */
const MAX_HARMLESS_RATIO = 1.15;
/** A ratio within this fraction of the median agrees with it. */
const MAX_SPREAD = 0.06;
const MIN_AGREEING = { count: 2, share: 2 / 3 };

/** Measured ÷ printed area, if the rooms of `sheet` agree on one that implies a wrong scale. */
export function findSteadyAreaRatio(sheet: Sheet): number | null {
  if (sheet.source !== 'image' || !sheet.scale) return null;
  const ratios = sheet.layers.flatMap((layer) => {
    const printedArea = isCounted(layer) && layer.detection?.printedArea;
    return printedArea ? measureLayer(sheet, layer).net / printedArea : [];
  });
  const median = getMedian(ratios);
  const agreeing = ratios.filter((ratio) => Math.abs(ratio / median - 1) <= MAX_SPREAD);
  const isSteady =
    agreeing.length >= Math.max(MIN_AGREEING.count, MIN_AGREEING.share * ratios.length);
  return isSteady && Math.max(median, 1 / median) > MAX_HARMLESS_RATIO ? median : null;
}
