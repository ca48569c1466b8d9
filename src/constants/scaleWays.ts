import type { ScaleWay } from '@/types/scale.types';

export const SCALE_WAY_NAMES = {
  line: 'Known distance',
  printed: 'Printed scale',
  pixel: 'Pixel size',
  straighten: 'Straighten photo',
  check: 'Check scale',
} as const satisfies Record<ScaleWay, string>;

/** Rectangles that are at hand, in metres. A bank card is ISO/IEC 7810 ID-1. */
export const KNOWN_RECTANGLES = {
  A4: { width: 0.297, height: 0.21, unit: 'mm' },
  Letter: { width: 0.2794, height: 0.2159, unit: 'in' },
  'Bank card': { width: 0.0856, height: 0.05398, unit: 'mm' },
} as const;
