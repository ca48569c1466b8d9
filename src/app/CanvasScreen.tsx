import React from 'react';

import { ActionBar } from '@/components/canvas/ActionBar/ActionBar';
import { CanvasStage } from '@/components/canvas/CanvasStage';
import { FigurePanel } from '@/components/canvas/Figures/FigurePanel';
import { LayerStrip } from '@/components/canvas/LayerStrip/LayerStrip';
import { TitleStrip } from '@/components/canvas/TitleStrip/TitleStrip';
import { LeaveGuard } from '@/components/saving/LeaveGuard';
import { StageLayout } from '@/components/stage/StageLayout';
import { CanvasContext } from '@/contexts/CanvasContext';
import { useCanvasSession } from '@/hooks/canvas/useCanvasSession';

export const CanvasScreen: React.FC = () => (
  <CanvasContext value={useCanvasSession()}>
    <StageLayout
      typesOnStage
      above={
        <>
          <TitleStrip />
          <ActionBar />
        </>
      }
      stage={<CanvasStage />}
      below={
        <>
          <LayerStrip />
          <FigurePanel />
        </>
      }
    />
    <LeaveGuard />
  </CanvasContext>
);
