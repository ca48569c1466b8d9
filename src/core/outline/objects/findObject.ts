import type { Point } from '@/types/geometry.types';
import type { OutlineResult } from '@/types/outline.types';

import type { Level } from '../raster/level';
import { projectColour } from './field';
import { findRoundObject } from './findRoundObject';
import { matchObject, type Match } from './matchObject';
import type { ObjectModel } from './objectModel';
import type { ObjectOptions } from './options';
import { getBorderShare, outlineBlob } from './traceObject';

/** The share of an outline that may lie on the picture's border. */
const MAX_BORDER_SHARE = { grazing: 0.15, asEdge: 0.7 };

/** The contrast of noise: grey levels, plus shares of the clutter and of the picture's range. */
const NOISE = { levels: 0.8, clutter: 0.6, range: 0.02 };
const SURE_SALIENCE = 1.3;
/** More than any difference between two candidates' scores. */
const OVERRIDING_BIAS = 1000;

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

function outlineMatch(
  levels: readonly Level[],
  match: Match,
  sureSalience: number,
  options: ObjectOptions,
): OutlineResult {
  const borderShare = getBorderShare(match.segmentation.crop.level, match.contour);
  if (borderShare > MAX_BORDER_SHARE[options.isBorderEdge ? 'asEdge' : 'grazing']) {
    return { ok: false, failure: borderShare > MAX_BORDER_SHARE.asEdge ? 'leak' : 'border' };
  }
  const outline = outlineBlob(match.segmentation, match.blob, options);
  if (!outline) return { ok: false, failure: 'tiny' };
  const isUnsure = getSalience(levels, match.model) < sureSalience;
  return { ok: true, outline: { ...outline, isUnsure } };
}

/** Outlines the object at `seed`, starting from the `model` of its rough extent. */
export function findObject(
  levels: readonly Level[],
  seed: Point,
  model: ObjectModel,
  options: ObjectOptions,
): OutlineResult {
  const minSalience = options.contrastFactor ** 0.3;
  const sureSalience = SURE_SALIENCE * minSalience;
  const match =
    getSalience(levels, model) >= minSalience ? matchObject(levels, seed, model, options) : null;
  const thresholded: OutlineResult = match
    ? outlineMatch(levels, match, sureSalience, options)
    : { ok: false, failure: 'leak' };
  if (match?.isFinal) return thresholded;

  // A refused region still rules out the contours that are only its texture.
  const roundOptions = thresholded.ok ? options : { ...options, edgeContourBias: OVERRIDING_BIAS };
  return findRoundObject(levels, seed, model, match?.contour ?? null, roundOptions) ?? thresholded;
}
