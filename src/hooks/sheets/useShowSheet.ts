import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sheetActivated } from '@/store/editor/editorSlice';
import type { Sheet } from '@/types/drawing.types';

/** Returns a function that goes back to the Canvas with `sheet` active. */
export function useShowSheet(): (sheet: Sheet) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (sheet) => {
    dispatch(sheetActivated(sheet));
    navigation.popTo('Canvas');
  };
}
