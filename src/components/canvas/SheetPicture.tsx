import React from 'react';

import { GridBackdrop } from '@/components/grid/GridBackdrop';
import { SheetRegionOutlines } from '@/components/scaleRegions/RegionOutlines';
import { Overlay } from '@/components/stage/Overlay';
import { PictureBackdrop } from '@/components/stage/PictureBackdrop';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import type { BackdropProps, UnderlayProps } from '@/types/stage.types';

import { OffscreenShapes } from './Drawing/OffscreenShapes';
import { UnfocusedShapes } from './Drawing/UnfocusedShapes';

export const SheetPicture = React.memo<BackdropProps>(function SheetPicture(props) {
  return (
    <>
      <PictureBackdrop {...props} />
      <GridBackdrop {...props} />
    </>
  );
});

/**
 * Every layer of an image or grid except the focused one. These layers have their own `Svg`, because
 * react-native-svg rasterises a whole `Svg` again when one of its paths changes.
 */
export const SheetShapes = React.memo<UnderlayProps>(function SheetShapes({ viewport, inLoupe }) {
  return (
    <>
      {!inLoupe && <OffscreenShapes stage={viewport} />}
      <Overlay viewport={viewport}>
        <SheetRegionOutlines viewport={viewport} />
        <UnfocusedShapes layers={useStaticScene().unfocusedLayers} viewport={viewport} />
      </Overlay>
    </>
  );
});
