import React from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useWork } from '@/contexts/WorkContext';
import { useSignal, useSignalPart } from '@/hooks/useSignal';

import { FocusedLayer } from './FocusedLayer';
import { RestingShapes } from './RestingShapes';

export const Drawing: React.FC = () => {
  const { view, draft } = useCanvas();
  const { project, focus } = useWork();
  const viewport = useSignal(view.settled);
  const focusedId = useSignalPart(draft, (current) => current?.work.focus.layerId) ?? focus.layerId;
  return (
    <>
      {project.source === 'image' && (
        <RestingShapes layers={project.layers} exceptId={focusedId} viewport={viewport} />
      )}
      <FocusedLayer viewport={viewport} />
    </>
  );
};
