import type { OutlineSettings } from '@/types/outline.types';

export const SENSITIVITY = { min: 0, default: 50, max: 100 } as const;

export const DEFAULT_OUTLINE_SETTINGS: OutlineSettings = {
  sensitivity: SENSITIVITY.default,
  findsHoles: false,
  isBorderEdge: false,
};

/** From -1 to 1, and 0 at the default. */
export const getSensitivityOffset = (sensitivity: number): number =>
  (sensitivity - SENSITIVITY.default) / (SENSITIVITY.max - SENSITIVITY.default);

export interface SegmentationOptions {
  /** The contrast, out of 255, that an edge is expected to reach. */
  edgeContrast: number;
  /** The widest gap to close, as a fraction of the region's width. */
  maxGapRatio: number;
  /** Which lines across a region are ignored. */
  ignoredLines: 'none' | 'thin' | 'medium';
}

export function getSegmentationOptions(sensitivity: number): SegmentationOptions {
  const offset = getSensitivityOffset(sensitivity);
  return {
    edgeContrast: 60 * 2.8 ** -offset,
    maxGapRatio: 0.47 + 0.25 * offset,
    ignoredLines: offset >= 0.4 ? 'none' : offset > -0.6 ? 'thin' : 'medium',
  };
}
