import { boxHolds } from '@/core/geometry/boxes';
import type { OutlineQuery, OutlineResult } from '@/types/outline.types';

import { findObject, getSalience } from './objects/findObject';
import { findRoundObject, GREY_MODEL } from './objects/findRoundObject';
import { locateObject } from './objects/locateObject';
import { learnObjectModel, REGULARISATION } from './objects/objectModel';
import { getObjectOptions } from './objects/options';
import { getBorderShare } from './objects/traceObject';
import type { Pyramid } from './pyramid';
import { findRoom } from './region/findRoom';
import { isAmongLines } from './region/isAmongLines';
import { findSeed } from './region/seeds';

/** The coarsest level of a narrower picture could be empty. */
const MIN_PICTURE_EDGE = 8;
/** At this sensitivity, the thinnest line bounds a region. */
const PIECE_SENSITIVITY = 80;

const RETRY_EDGE_RISE = 0.1;

const LEAK = { ok: false, failure: 'leak' } as const;

/** Segments by colour or, for a scratch assay, by texture if that sets the region apart better. */
function outlineObject(pyramid: Pyramid, query: OutlineQuery): OutlineResult {
  const options = getObjectOptions(query, query.extent);
  const [best] = [pyramid.extended, ...(query.isBorderEdge ? [pyramid.getTexture()] : [])]
    .flatMap((levels) => {
      const example = locateObject(levels, query.seed, options);
      const model = example && learnObjectModel(levels, example);
      return model ? { levels, model, salience: getSalience(levels, model) } : [];
    })
    .sort((a, b) => b.salience - a.salience);
  if (!best)
    return findRoundObject(pyramid.extended, query.seed, GREY_MODEL, null, options) ?? LEAK;
  const { levels, model } = best;
  const result = findObject(levels, query.seed, model, options);
  if (result.ok || getBorderShare(levels[0], model.example) > 0) return result;

  // An enclosed region has leaked, as it does into a shadow that is about as dark.
  const hueModel = learnObjectModel(levels, model.example, REGULARISATION.shadowed);
  const retried =
    hueModel &&
    findObject(levels, query.seed, hueModel, {
      ...options,
      edgeFraction: options.edgeFraction + RETRY_EDGE_RISE,
    });
  return retried?.ok ? retried : result;
}

/** Outlines the room or the solid object at `query.seed`, in picture pixels. */
export function findOutline(pyramid: Pyramid, query: OutlineQuery): OutlineResult {
  const [{ width, height }] = pyramid.original;
  if (!boxHolds({ minX: 0, minY: 0, maxX: width, maxY: height }, query.seed)) {
    return { ok: false, failure: 'outside' };
  }
  if (Math.min(width, height) < MIN_PICTURE_EDGE) return { ok: false, failure: 'tiny' };

  const seed = findSeed(pyramid.filtered[0], query.seed);
  const sensitivity = query.extent === 'piece' ? PIECE_SENSITIVITY : query.sensitivity;
  const [rayLevel] = pyramid.original.filter(({ scale }) => scale === pyramid.filtered[0].scale);
  const corners = isAmongLines(rayLevel, seed) && findRoom(pyramid, seed, sensitivity);
  return corners ? { ok: true, outline: { corners } } : outlineObject(pyramid, query);
}
