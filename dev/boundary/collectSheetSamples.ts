import { createPolygon } from '@/core/geometry/polygons';
import { buildWallModel, type WallModel } from '@/core/plan/walls/buildWallModel';
import { sumOf } from '@/core/results/statisticsOf';
import type { Point } from '@/types/geometry.types';

import { buildVariants } from './buildVariants';
import { collectSamples } from './collectSamples';
import { CORRUPTIONS, type Corruption } from './corruptModel';
import type { Sample } from './fitTrees';
import type { Random } from './random';
import { readSheet } from './readSheet';

/** Points are fractions of the page's width. */
export interface Entry {
  file: string;
  scaleRatio: number;
  taps: number[][];
  outline?: number[][];
}

const SIMULATED_WEIGHT = 0.6;
/** In metres of outline. Keeps a sheet of large rooms from outweighing the other styles. */
const MAX_SHEET_WEIGHT = 120;

/** The samples of the sheet at `path` as it is drawn, with simulated faults, and in other styles. */
export async function collectSheetSamples(
  path: string,
  entries: Entry[],
  random: Random,
): Promise<Sample[]> {
  const { geometry, paperScale } = await readSheet(path);
  const scale = paperScale * entries[0].scaleRatio;

  function collectWeighted(model: WallModel, weight: number, corrupt?: Corruption): Sample[] {
    const pageWidth = geometry.size.width * model.scale;
    const toPoint = ([x, y]: number[]): Point => ({ x: x * pageWidth, y: y * pageWidth });
    const samples = entries.flatMap(({ taps, outline }) => {
      if (!outline) return [];
      const room = { seed: toPoint(taps[0]), ring: createPolygon(outline.map(toPoint))[0] };
      return collectSamples(corrupt?.({ model, room }, random) ?? { model, room }, random);
    });
    const metres = sumOf(samples, (sample) => (sample.isPositive ? sample.weight : 0));
    const factor = weight * Math.min(1, MAX_SHEET_WEIGHT / metres);
    return samples.map((sample) => ({ ...sample, weight: factor * sample.weight }));
  }

  const model = buildWallModel(geometry, { millimetresPerPixel: scale, isAssumed: false });
  return [
    collectWeighted(model, 1),
    ...CORRUPTIONS.map((corrupt) => collectWeighted(model, SIMULATED_WEIGHT, corrupt)),
    ...buildVariants(geometry, scale, random).map((variant) =>
      collectWeighted(variant, SIMULATED_WEIGHT),
    ),
  ].flat();
}
