import type { Box } from '@/types/geometry.types';

import { boxHolds } from './boxes';

export const containsBox = (outer: Box, inner: Box): boolean =>
  boxHolds(outer, { x: inner.minX, y: inner.minY }) &&
  boxHolds(outer, { x: inner.maxX, y: inner.maxY });
