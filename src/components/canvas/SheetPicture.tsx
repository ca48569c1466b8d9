import React from 'react';

import { Overlay } from '@/components/stage/Overlay';
import { PictureBackdrop } from '@/components/stage/PictureBackdrop';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { useOverscanViewport } from '@/hooks/stage/useOverscanViewport';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import type { BackdropProps } from '@/types/stage.types';

import { UnfocusedShapes } from './Drawing/UnfocusedShapes';

const ShapesOverlay: React.FC<Omit<BackdropProps, 'inLoupe'>> = (view) => {
  const { sheet, focus } = useEditState();
  const draftLayerId = useSignalPart(useCanvas().draft, (draft) => draft?.editState.focus.layerId);
  const viewport = useSignal(view.settled);
  return (
    <Overlay viewport={view.settled}>
      <UnfocusedShapes
        layers={sheet.layers}
        focusedLayerId={draftLayerId ?? focus.layerId}
        viewport={viewport}
      />
    </Overlay>
  );
};

const LoupeShapesOverlay: React.FC<Pick<BackdropProps, 'live'>> = ({ live }) => {
  const overscanViewport = useOverscanViewport(live);
  return <ShapesOverlay live={live} settled={overscanViewport} />;
};

/**
 * The image with every layer except the focused one. These layers have their own `Svg`, because
 * react-native-svg rasterises a whole `Svg` again when one of its paths changes during a drag.
 */
export const SheetPicture: React.FC<BackdropProps> = (props) => (
  <>
    <PictureBackdrop {...props} />
    {props.inLoupe ? <LoupeShapesOverlay live={props.live} /> : <ShapesOverlay {...props} />}
  </>
);
