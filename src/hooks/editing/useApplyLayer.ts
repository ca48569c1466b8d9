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

/** Commits the layer that typed lengths gave, or says under the first one why there is none. */
export function useApplyLayer(): (result: Parsed<Layer>, entries: LengthEntry[]) => void {
  const dispatch = useAppDispatch();
  const current = useEditState();
  return (result, entries) => {
    if (!result.ok) return entries[0].refuse(result.reason);
    const typedSurface = getLayerSurface(current.sheet, focusedLayer(current));
    if (getLayerSurface(current.sheet, result.value) !== typedSurface) {
      return entries[0].refuse('That would move the shape to another scale');
    }
    dispatch(
      editSheet((editState) => workingOn(editState, result.value, editState.focus.selection)),
    );
    entries.forEach((entry) => entry.reset());
    Keyboard.dismiss();
  };
}
