import { focusedLayer, withLayers } from '@/core/drawing/editState';
import {
  findOverlaps,
  findOverlapsUnder,
  isSignificantOverlap,
  type Overlap,
} from '@/core/measure/findOverlaps';
import { measureLayer, measureSheet } from '@/core/measure/measureSheet';
import type { Edit, EditState } from '@/types/editing.types';

/** One tap resolves this many pairs, which bounds its time. The warning stays while any remain. */
const MAX_RESOLVED_COUNT = 500;

function takeOut(editState: EditState, overlaps: readonly Overlap[]): EditState {
  const targetIds = new Map<string, string[]>();
  for (const { smaller, larger } of overlaps) {
    const ids = targetIds.get(smaller.id) ?? smaller.takenOutOfIds ?? [];
    if (!ids.includes(larger.id)) targetIds.set(smaller.id, [...ids, larger.id]);
  }
  return withLayers(
    editState,
    editState.sheet.layers.map((layer) =>
      targetIds.has(layer.id) ? { ...layer, takenOutOfIds: targetIds.get(layer.id) } : layer,
    ),
  );
}

/** Takes the smaller layer of each overlapping pair out of the larger. */
export const countOverlapsOnce: Edit = (editState) =>
  takeOut(editState, findOverlaps(editState.sheet, MAX_RESOLVED_COUNT));

export interface OverlapRemedy {
  label: string;
  edit: Edit;
}

/** Names the other layer if the focused one lies on exactly one. Null if nothing needs a remedy. */
export function getOverlapRemedy(editState: EditState): OverlapRemedy | null {
  const { sheet } = editState;
  const layer = focusedLayer(editState);
  const { overlap, total } = measureSheet(sheet);
  const ownOverlaps = isSignificantOverlap(overlap, measureLayer(sheet, layer).net)
    ? findOverlapsUnder(sheet, layer, 2)
    : [];
  if (ownOverlaps.length === 1) {
    return {
      label: `Take out of ${ownOverlaps[0].larger.name}?`,
      edit: (current) => takeOut(current, ownOverlaps),
    };
  }
  return ownOverlaps.length > 1 || isSignificantOverlap(overlap, total)
    ? { label: 'Count once', edit: countOverlapsOnce }
    : null;
}
