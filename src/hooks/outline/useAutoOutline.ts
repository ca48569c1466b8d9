import { useEffect } from 'react';

import type { Point } from '@/types/geometry.types';

import { useOutliner } from './useOutliner';

/** Turns a tapped picture point into the next layer. Leaving the Canvas drops what still waits. */
export function useAutoOutline(): (seed: Point) => void {
  const { outlineAt, cancel } = useOutliner();
  useEffect(() => cancel, [cancel]);
  return outlineAt;
}
