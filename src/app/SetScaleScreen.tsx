import React from 'react';

import { ScaleFormView } from '@/components/setScale/ScaleFormView';
import { useEditState } from '@/contexts/EditorContext';

export const SetScaleScreen: React.FC = () => {
  const { sheet } = useEditState();
  // Marks belong to one picture, so a straightened or restored one starts the screen afresh.
  return sheet.source === 'image' && <ScaleFormView key={sheet.image.localUri} sheet={sheet} />;
};
