import { useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { createSheetView } from '@/core/stage/sheetView';
import type { StageView } from '@/types/stage.types';

/** A camera on the open project. It starts afresh when straightening replaces the picture. */
export function useSheetView(): StageView {
  const { sheet } = useEditState();
  const ground = sheet.source === 'image' ? sheet.image.localUri : sheet.source;
  const [made, setMade] = useState(() => ({ ground, view: createSheetView(sheet) }));
  if (made.ground !== ground) setMade({ ground, view: createSheetView(sheet) });
  return made.view;
}
