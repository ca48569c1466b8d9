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

type TargetIds = Map<string, string[] | undefined>;

/** True if the layer `fromId` is taken out of `toId`, directly or through other layers. */
function hasDeductionPath(targetIds: TargetIds, fromId: string, toId: string): boolean {
  const reachedIds = new Set([fromId]);
  reachedIds.forEach((id) => targetIds.get(id)?.forEach((targetId) => reachedIds.add(targetId)));
  return reachedIds.has(toId);
}

function takeOut(editState: EditState, overlaps: readonly Overlap[]): EditState {
  const { layers } = editState.sheet;
  const targetIds: TargetIds = new Map(layers.map((layer) => [layer.id, layer.takenOutOfIds]));
  for (const { smaller, larger } of overlaps) {
    // In a cycle of deductions, no layer would count the ground that all of them share.
    const closesCycle = hasDeductionPath(targetIds, larger.id, smaller.id);
    const [source, target] = closesCycle ? [larger, smaller] : [smaller, larger];
    const ids = targetIds.get(source.id) ?? [];
    if (!ids.includes(target.id)) targetIds.set(source.id, [...ids, target.id]);
  }
  return withLayers(
    editState,
    layers.map((layer) => {
      const takenOutOfIds = targetIds.get(layer.id);
      return takenOutOfIds === layer.takenOutOfIds ? layer : { ...layer, takenOutOfIds };
    }),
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
