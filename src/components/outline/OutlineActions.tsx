import React from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import { visibleBox } from '@/core/surfaces/viewport';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useSignalPart } from '@/hooks/useSignal';

import { OutlineButton } from './OutlineButton';

/** Auto outline's buttons on the right rail. */
export const OutlineActions: React.FC = () => {
  const { view } = useCanvas();
  const outliner = useOutliner();
  const searchKind = useSignalPart(outliner.state, (state) => state.searchKind);
  const review = useSignalPart(outliner.state, (state) => state.review);
  const isAdjusting = useSignalPart(outliner.state, (state) => state.isAdjusting);
  const hasExample = focusedLayer(useEditState()).closed;
  const canFindAll =
    !review && (searchKind === 'rooms' || (searchKind === 'similar' && hasExample));
  return (
    <>
      <OutlineButton
        icon="tune"
        label="Adjust outlines"
        caption="Adjust"
        isOn={isAdjusting}
        onPress={() => outliner.setAdjusting(!isAdjusting)}
      />
      {canFindAll && (
        <OutlineButton
          icon="select-all"
          label={searchKind === 'rooms' ? 'Find all rooms' : 'Find all like this'}
          caption="Find all"
          isMain
          onPress={() => outliner.findAll(visibleBox(view.live.get()))}
        />
      )}
    </>
  );
};
