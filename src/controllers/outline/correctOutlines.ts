import { deleteLayer } from '@/core/drawing/layerEdits';
import {
  addPiece,
  divideOutline,
  dropOutline,
  includeOutline,
  removePiece,
  stopAtOutlines,
  updateBorderFlags,
} from '@/core/outline/editing/corrections';
import { correctLayers, listOutlines } from '@/core/outline/editing/layerOutlines';
import { findOutlineAt } from '@/core/outline/editing/outlinePolygons';
import { listCandidates } from '@/core/outline/editing/review';
import { findSharedWalls } from '@/core/outline/editing/sharedWalls';
import { editSheet } from '@/store/editor/editProject';
import type { ImageSheet } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { Correction, OutlineMode, OutlineNotice, Review } from '@/types/outliner.types';

import type { OutlinerContext } from './outlinerContext';

/** Why a correction changed nothing. */
const NO_EFFECT_NOTICES: Record<OutlineMode, OutlineNotice['kind']> = {
  outline: 'covered',
  add: 'notAdjacent',
  remove: 'noPiece',
  divide: 'notCrossed',
  drop: 'noOutline',
};

export interface CorrectingTouch {
  mode: OutlineMode;
  sheet: ImageSheet;
  /** In picture pixels. A tap is at its last point. */
  path: Point[];
}

async function createCorrection(
  context: OutlinerContext,
  { mode, sheet, path }: CorrectingTouch,
  signal: AbortSignal,
): Promise<Correction | OutlineNotice> {
  const seed = path[path.length - 1];
  if (mode === 'divide') return divideOutline(path);
  if (mode === 'drop') return dropOutline(seed);

  const { review, settings } = context.state.get();
  const selectedLayerId = context.store.getState().editor.focus.layerId;
  const layerOutlines = listOutlines(sheet);
  const candidate = review && findOutlineAt(listCandidates(review, sheet), seed);
  const tapped = candidate ?? findOutlineAt(layerOutlines, seed);
  if (mode === 'outline' && candidate) {
    return candidate.isUnsure ? includeOutline(seed, candidate) : dropOutline(seed);
  }
  if (mode === 'outline' && tapped) return { kind: 'covered' };
  if (mode === 'add' && tapped) return addPiece(seed, tapped, selectedLayerId);
  if (mode === 'remove' && !tapped) return { kind: 'noOutline' };

  const extent = mode === 'outline' ? 'whole' : 'piece';
  const result = await context.findOutline(sheet, { ...settings, seed, extent }, signal);
  if (!result.ok) return { kind: mode === 'remove' ? 'noPiece' : result.failure };
  if (mode === 'remove' && tapped) {
    const sharedWalls = await findSharedWalls(tapped, result.outline, (point) =>
      context.findOutline(sheet, { ...settings, seed: point, extent: 'whole' }, signal),
    );
    return removePiece(seed, result.outline, sharedWalls);
  }
  const outline = stopAtOutlines({ ...result.outline, seed }, layerOutlines);
  if (!outline) return { kind: 'covered' };
  return mode === 'add' ? addPiece(seed, outline, selectedLayerId) : includeOutline(seed, outline);
}

/** The id of the cut-out that `touch` fills or drops. */
function findTappedCutoutId(
  { mode, sheet, path }: CorrectingTouch,
  review: Review | null,
): string | undefined {
  if (mode !== 'add' && mode !== 'drop') return undefined;
  const cutouts = listOutlines(sheet, 'cutout');
  const candidates = review ? listCandidates(review, sheet) : [];
  const tapped = findOutlineAt(
    [...cutouts, ...listOutlines(sheet), ...candidates],
    path[path.length - 1],
  );
  return tapped && cutouts.includes(tapped) ? tapped.layerId : undefined;
}

/** Applies `touch` to the candidates of a review or, where it affects none, to the sheet's layers. */
export async function correctOutlines(
  context: OutlinerContext,
  touch: CorrectingTouch,
  signal: AbortSignal,
): Promise<void> {
  const { store, state, updateState } = context;
  const cutoutId = findTappedCutoutId(touch, state.get().review);
  if (cutoutId) return store.dispatch(editSheet(deleteLayer(cutoutId)));

  const result = await createCorrection(context, touch, signal);
  const sheet = context.getImageSheet();
  if (!sheet || !context.isActive(touch.sheet)) return;
  if (typeof result !== 'function') return updateState({ notice: result });

  const correction = updateBorderFlags(result, sheet.image);
  const { review, settings } = state.get();
  const candidates = review ? listCandidates(review, sheet) : [];
  const layerOutlines = listOutlines(sheet);
  if (review && correction(candidates) !== candidates) {
    const added = { sheetId: sheet.id, apply: correction, stepId: context.getLastStepId() };
    const corrections = [...review.corrections, added];
    updateState({ review: { ...review, corrections, undoneCorrections: [] } });
  } else if (correction(layerOutlines) !== layerOutlines) {
    store.dispatch(editSheet(correctLayers(correction, settings.sensitivity)));
  } else {
    updateState({ notice: { kind: NO_EFFECT_NOTICES[touch.mode] } });
  }
}
