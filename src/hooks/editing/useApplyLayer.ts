import { Keyboard } from 'react-native';

import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { workingOn } from '@/core/editing/focus';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';
import type { Parsed } from '@/types/units.types';

import type { LengthEntry } from './useLengthEntry';

/** Returns a function that commits the layer that a typed value gave, or says why it cannot. */
export function useCommitLayer(): (result: Parsed<Layer>) => Parsed<Layer> {
  const dispatch = useAppDispatch();
  const current = useEditState();
  return (result) => {
    if (!result.ok) return result;
    const typedSurface = getLayerSurface(current.sheet, focusedLayer(current));
    if (getLayerSurface(current.sheet, result.value) !== typedSurface) {
      return { ok: false, reason: 'That would move the shape to another scale' };
    }
    dispatch(
      editSheet((editState) => workingOn(editState, result.value, editState.focus.selection)),
    );
    return result;
  };
}

/** Commits the layer that typed lengths gave, or says under the first one why there is none. */
export function useApplyLayer(): (result: Parsed<Layer>, entries: LengthEntry[]) => void {
  const commitLayer = useCommitLayer();
  return (typedResult, entries) => {
    const result = commitLayer(typedResult);
    if (!result.ok) return entries[0].refuse(result.reason);
    entries.forEach((entry) => entry.reset());
    Keyboard.dismiss();
  };
}
