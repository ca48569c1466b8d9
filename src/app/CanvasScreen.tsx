import React, { useState } from 'react';

import { ActionBar } from '@/components/canvas/ActionBar/ActionBar';
import { CanvasStage } from '@/components/canvas/CanvasStage';
import { FigurePanel } from '@/components/canvas/Figures/FigurePanel';
import { LayerStrip } from '@/components/canvas/LayerStrip/LayerStrip';
import { TitleStrip } from '@/components/canvas/TitleStrip/TitleStrip';
import { MaterialPanel } from '@/components/materials/Assign/MaterialPanel';
import { MeasurementPanel } from '@/components/measurements/MeasurementPanel';
import { OverlapNotice } from '@/components/reshaping/OverlapNotice';
import { LeaveGuard } from '@/components/saving/LeaveGuard';
import { ScaleNotice } from '@/components/scaleRegions/ScaleNotice';
import { Filmstrip } from '@/components/sheets/Filmstrip/Filmstrip';
import { StageLayout } from '@/components/stage/StageLayout';
import { CanvasContext } from '@/contexts/CanvasContext';
import { useCanvasController } from '@/hooks/canvas/useCanvasController';
import { useCoverThumbnail } from '@/hooks/sheets/useThumbnail';
import { useAppSelector } from '@/hooks/useAppStore';
import { useHasSidePanel } from '@/hooks/useHasSidePanel';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { selectIsAssigningMaterials } from '@/store/editor/editorSelectors';

/** Holds the hooks that run on every edit, so that the screen's layout does not render with them. */
const CanvasProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  useCoverThumbnail();
  return <CanvasContext value={useCanvasController()}>{children}</CanvasContext>;
};

export const CanvasScreen: React.FC = () => {
  const [isSearchFocused, setSearchFocused] = useState(false);
  const [isListExpanded, setListExpanded] = useState(false);
  const isKeyboardUp = useIsKeyboardUp();
  const isSearching = isKeyboardUp && isSearchFocused;
  const hasSidePanel = useHasSidePanel();
  const isAssigningMaterials = useAppSelector(selectIsAssigningMaterials);
  const isTypingOnStage = isKeyboardUp && !isSearchFocused;
  const isListUnderStage =
    isListExpanded && !hasSidePanel && !isAssigningMaterials && !isTypingOnStage;

  return (
    <CanvasProvider>
      <StageLayout
        typesOnStage={!isSearching}
        hasSidePanel={hasSidePanel}
        above={
          <>
            <TitleStrip />
            <ActionBar />
            <Filmstrip />
          </>
        }
        stage={
          <>
            <CanvasStage isListExpanded={isListUnderStage} />
            <MeasurementPanel />
          </>
        }
        below={
          <>
            <ScaleNotice />
            <OverlapNotice />
            {isAssigningMaterials ? (
              <MaterialPanel />
            ) : (
              <>
                <LayerStrip
                  isExpanded={isListExpanded}
                  onExpandedChange={setListExpanded}
                  onSearchFocusChange={setSearchFocused}
                />
                {!isSearching && <FigurePanel />}
              </>
            )}
          </>
        }
      />
      <LeaveGuard />
    </CanvasProvider>
  );
};
