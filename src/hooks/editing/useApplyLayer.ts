import { Keyboard } from 'react-native';

import { workingOn } from '@/core/editing/focus';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';
import type { Parsed } from '@/types/units.types';

import type { LengthEntry } from './useLengthEntry';

/** Commits the layer that typed lengths gave, or says under the first one why there is none. */
export function useApplyLayer(): (result: Parsed<Layer>, entries: LengthEntry[]) => void {
  const dispatch = useAppDispatch();
  return (result, entries) => {
    if (!result.ok) return entries[0].refuse(result.reason);
    dispatch(
      editSheet((editState) => workingOn(editState, result.value, editState.focus.selection)),
    );
    entries.forEach((entry) => entry.reset());
    Keyboard.dismiss();
  };
}
