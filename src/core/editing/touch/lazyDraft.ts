import type { Draft, EditState, LayerPatch } from '@/types/editing.types';

/**
 * Returns a draft that calls `applyPatch` when its `editState` is first read. A frame draws only
 * `fields.patch`, so its cost does not grow with the layer. Spreading the draft reads `editState`.
 */
export function createLazyDraft(
  applyPatch: () => EditState,
  fields: Omit<Draft, 'editState'> & { patch: LayerPatch },
): Draft {
  let editState: EditState | undefined;
  // Babel can compile an object spread into a copy that calls the getter.
  return Object.assign(
    {
      get editState() {
        editState ??= applyPatch();
        return editState;
      },
    },
    fields,
  );
}
