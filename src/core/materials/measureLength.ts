import { isPath } from '@/core/drawing/layerKinds';
import { segmentLength } from '@/core/geometry/sampling';
import { sumOf } from '@/core/results/statisticsOf';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { LayerResult } from '@/types/figures.types';

import { getOmission, getOmittedSegments } from './omissions';

export interface MeasuredLength {
  /** Metres, after the omissions. It is the sum of `runs`. */
  net: number;
  /** The lengths of the stretches between the omitted sides. */
  runs: number[];
  /** The number of stretches that have two ends. A typed gap adds one. */
  openRunCount: number;
}

/** A closed shape's slope has no stored direction, so only a line's length follows its slope. */
const getSlopeFactor = (layer: Layer): number =>
  layer.closed || isPath(layer) ? 1 : Math.hypot(1, layer.slope ?? 0);

/** Returns a ruler's length, or the length around a shape or a path, in metres. */
export const getGrossLength = ({ layer, edgeLength }: LayerResult): number =>
  edgeLength * getSlopeFactor(layer);

function listRuns(sheet: Sheet, layer: Layer, omitted: ReadonlySet<number>): number[] {
  const surface = getLayerSurface(sheet, layer);
  const slopeFactor = getSlopeFactor(layer);
  const segmentCount = layer.segments.length;
  // Starting at an omitted segment keeps the run through a closed layer's first vertex whole.
  const [start] = layer.closed ? omitted : [0];
  const runs = [0];
  for (let offset = 0; offset < segmentCount; offset++) {
    const index = (start + offset) % segmentCount;
    if (omitted.has(index)) runs.push(0);
    else runs[runs.length - 1] += segmentLength(surface, layer, index) * slopeFactor;
  }
  return runs.filter((length) => length > 0);
}

/** Measures the part of a layer's length that the material with `materialId` runs along. */
export function measureLength(sheet: Sheet, row: LayerResult, materialId: string): MeasuredLength {
  const { layer } = row;
  // A path's segments are its centre line, and none of its sides.
  const omitted = isPath(layer) ? new Set<number>() : getOmittedSegments(layer, materialId);
  const sideRuns = omitted.size === 0 ? [getGrossLength(row)] : listRuns(sheet, layer, omitted);
  const sideLength = sumOf(sideRuns, (length) => length);
  const gapLength = getOmission(layer, materialId).length;
  const net = sideLength - gapLength;
  if (net <= 0) return { net: 0, runs: [], openRunCount: 0 };

  const isLoop = omitted.size === 0 && (layer.closed || isPath(layer));
  return {
    net,
    // The position of a typed gap is unknown, so every run takes a share of it.
    runs: sideRuns.map((length) => (length * net) / sideLength),
    openRunCount: (isLoop ? 0 : sideRuns.length) + (gapLength > 0 ? 1 : 0),
  };
}
