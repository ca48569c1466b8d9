import { shapeStyle } from '@/theme';
import type { Layer } from '@/types/drawing.types';

export function fillOf(layer: Layer, hatchId: string): { fill: string; fillOpacity: number } {
  if (!layer.closed) return { fill: 'none', fillOpacity: 0 };
  return layer.role === 'cutout'
    ? { fill: `url(#${hatchId})`, fillOpacity: 1 }
    : { fill: layer.color, fillOpacity: shapeStyle.stageFillOpacity };
}
