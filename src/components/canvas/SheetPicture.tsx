import React from 'react';

import { GridBackdrop } from '@/components/grid/GridBackdrop';
import { SheetRegionOutlines } from '@/components/scaleRegions/RegionOutlines';
import { Overlay } from '@/components/stage/Overlay';
import { PictureBackdrop } from '@/components/stage/PictureBackdrop';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import { useOverscanViewport } from '@/hooks/stage/useOverscanViewport';
import { useSignal } from '@/hooks/useSignal';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
import type { BackdropProps } from '@/types/stage.types';

import { OffscreenShapes } from './Drawing/OffscreenShapes';
import { UnfocusedShapes } from './Drawing/UnfocusedShapes';

const ShapesOverlay: React.FC<{ viewport: Signal<Viewport> }> = ({ viewport }) => (
  <Overlay viewport={viewport}>
    <SheetRegionOutlines viewport={useSignal(viewport)} />
    <UnfocusedShapes layers={useStaticScene().unfocusedLayers} viewport={useSignal(viewport)} />
  </Overlay>
);

const LoupeShapesOverlay: React.FC<Pick<BackdropProps, 'live'>> = ({ live }) => (
  <ShapesOverlay viewport={useOverscanViewport(live)} />
);

/**
 * The image or grid with every layer except the focused one. These layers have their own `Svg`, because
 * react-native-svg rasterises a whole `Svg` again when one of its paths changes during a drag.
 */
export const SheetPicture: React.FC<BackdropProps> = (props) => (
  <>
    <PictureBackdrop {...props} />
    <GridBackdrop {...props} />
    {props.inLoupe ? (
      <LoupeShapesOverlay live={props.live} />
    ) : (
      <>
        <OffscreenShapes settled={props.settled} />
        <ShapesOverlay viewport={props.settled} />
      </>
    )}
  </>
);
