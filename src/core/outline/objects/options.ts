import type { OutlineQuery, OutlineSettings } from '@/types/outline.types';

import { getSensitivityOffset } from '../sensitivity';

const DEFAULTS = { edgeFraction: 0.5, minSeparation: 0.05, detailWeight: 0.62 };

export interface ObjectOptions extends OutlineSettings {
  /** The fraction of an object's height at which its edge lies. */
  edgeFraction: number;
  /** Multiplies the least contrast of an object. */
  contrastFactor: number;
  /** The score of `scoreSeparation` from which touching parts are separate objects. */
  minSeparation: number;
  /** How strongly a tap prefers a detail to the larger object around it. */
  detailWeight: number;
  /** Added to the score of an edge contour, which competes with a thresholded region. */
  edgeContourBias: number;
  keepsLobes: boolean;
}

export function getObjectOptions(
  settings: OutlineSettings,
  extent: OutlineQuery['extent'] = 'whole',
): ObjectOptions {
  const offset = getSensitivityOffset(settings.sensitivity);
  const detail = extent === 'piece' ? 1 : offset;
  return {
    ...settings,
    edgeFraction: DEFAULTS.edgeFraction + 0.2 * offset,
    contrastFactor: 3 ** -offset,
    minSeparation: DEFAULTS.minSeparation - (detail > 0 ? 0.2 : 0.8) * detail,
    detailWeight: DEFAULTS.detailWeight + 0.7 * detail,
    edgeContourBias: (detail > 0 ? 6 : 40) * detail,
    keepsLobes: extent === 'whole',
  };
}
