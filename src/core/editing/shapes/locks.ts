import { segmentLength } from '@/core/geometry/sampling';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

/** Wide enough for a centimetre stored in degrees, and far below the four figures shown. */
const ROUNDING = 1e-6;

export const isSameLength = (found: number, wanted: number): boolean =>
  Math.abs(found - wanted) <= wanted * ROUNDING;

/** Clears each lock that no longer tells its segment's length, of `suspects` or else of all. */
export function withTrueLocks(surface: Surface, layer: Layer, suspects?: number[]): Layer {
  const stale = (suspects ?? [...layer.segments.keys()]).filter((index) => {
    const { lockedLength } = layer.segments[index];
    return (
      lockedLength !== null && !isSameLength(segmentLength(surface, layer, index), lockedLength)
    );
  });
  if (stale.length === 0) return layer;
  const segments = layer.segments.slice();
  for (const index of stale) segments[index] = { ...segments[index], lockedLength: null };
  return { ...layer, segments };
}

/** Clears the locks that a change of scale has made untrue, in each layer that `isAffected`. */
export function clearStaleLocks<Target extends Sheet>(
  sheet: Target,
  isAffected: (layer: Layer) => boolean = () => true,
): Target {
  const layers = sheet.layers.map((layer) =>
    isAffected(layer) ? withTrueLocks(getLayerSurface(sheet, layer), layer) : layer,
  );
  return layers.every((layer, index) => layer === sheet.layers[index])
    ? sheet
    : { ...sheet, layers };
}
