import { writePoint } from '@/core/drawing/svgPath';
import type { Viewport } from '@/types/geometry.types';
import type { Region } from '@/types/measure.types';

/** Returns SVG path data for `region` in screen points. */
export const getRegionPath = ({ rings }: Region, { toScreen }: Viewport): string =>
  rings
    .map(({ points }) => `M${points.map((point) => writePoint(toScreen(point))).join('L')}Z`)
    .join('');
