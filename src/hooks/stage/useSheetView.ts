import { useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { createSheetView } from '@/core/stage/sheetView';
import type { StageView } from '@/types/stage.types';

/** Returns a view of the active sheet, and a new one for another sheet or a replaced picture. */
export function useSheetView(): StageView {
  const { sheet } = useEditState();
  const key = sheet.source === 'image' ? `${sheet.id} ${sheet.image.localUri}` : sheet.id;
  const [current, setCurrent] = useState(() => ({ key, view: createSheetView(sheet) }));
  if (current.key !== key) setCurrent({ key, view: createSheetView(sheet) });
  return current.view;
}
