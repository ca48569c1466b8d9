import type { Point } from '@/types/geometry.types';
import type { OutlineResult } from '@/types/outline.types';

import type { Level } from '../raster/level';
import { projectColour } from './field';
import { findRoundObject } from './findRoundObject';
import { matchObject } from './matchObject';
import { learnObjectModel, type ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { getBorderShare, outlineBlob } from './traceObject';

/** The share of an outline that may lie on the picture's border. */
const MAX_BORDER_SHARE = { grazing: 0.15, asEdge: 0.7 };

/** The contrast of noise: grey levels, plus shares of the clutter and of the picture's range. */
const NOISE = { levels: 0.8, clutter: 0.6, range: 0.02 };
const SURE_SALIENCE = 1.3;

/** The object's contrast in multiples of the least that is not noise, on this picture. */
export function getSalience(levels: readonly Level[], model: ObjectModel): number {
  const overview = levels[levels.length - 1];
  let [min, max] = [Infinity, -Infinity];
  for (const colour of overview.colours) {
    const value = projectColour(colour, model.axis);
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return (
    model.contrast / (NOISE.levels + NOISE.clutter * model.clutter + NOISE.range * (max - min))
  );
}

/** Outlines the object at `seed`, starting from the `model` of its rough extent. */
export function findObject(
  levels: readonly Level[],
  seed: Point,
  model: ObjectModel,
  options: ObjectOptions,
): OutlineResult {
  const minSalience = options.contrastFactor ** 0.3;
  const match =
    getSalience(levels, model) >= minSalience && matchObject(levels, seed, model, options);
  const corners =
    !(match && match.isLobed) && findRoundObject(levels, seed, model, match ? match.contour : null);
  const roundModel = corners && learnObjectModel(levels, corners);
  const minRoundSalience = (match ? 1 : SURE_SALIENCE) * minSalience;
  if (roundModel && getSalience(levels, roundModel) >= minRoundSalience) {
    return { ok: true, outline: { corners } };
  }

  if (!match) return { ok: false, failure: 'leak' };
  const borderShare = getBorderShare(match.segmentation.crop.level, match.contour);
  if (borderShare > MAX_BORDER_SHARE[options.isBorderEdge ? 'asEdge' : 'grazing']) {
    return { ok: false, failure: borderShare > MAX_BORDER_SHARE.asEdge ? 'leak' : 'border' };
  }
  const outline = outlineBlob(match.segmentation, match.blob, options);
  if (!outline) return { ok: false, failure: 'tiny' };
  const isUnsure = getSalience(levels, match.model) < SURE_SALIENCE * minSalience;
  return { ok: true, outline: { ...outline, isUnsure } };
}
