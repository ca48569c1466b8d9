import React from 'react';

import { ScaleSheetView } from '@/components/setScale/ScaleSheetView';
import { useWork } from '@/contexts/WorkContext';

export const SetScaleScreen: React.FC = () => {
  const { project } = useWork();
  // Marks belong to one picture, so a straightened or restored one starts the screen afresh.
  return (
    project.source === 'image' && <ScaleSheetView key={project.image.localUri} project={project} />
  );
};
