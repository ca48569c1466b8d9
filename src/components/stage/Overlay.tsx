import React, { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getPose, placementBetween } from '@/core/stage/camera';
import type { Viewport } from '@/types/geometry.types';
import type { Pose } from '@/types/stage.types';

import { placedAt, placedStyles, PlacedView } from './PlacedView';

/** Past these, a view's single-precision transform would be off by a visible amount. */
const FARTHEST_SHIFT = 50_000;
const FARTHEST_ZOOM = Math.log(64);

function isFarApart(a: Pose, b: Pose): boolean {
  return [placementBetween(a, b), placementBetween(b, a)].some(
    ({ x, y, scale }) => Math.hypot(x, y) > FARTHEST_SHIFT || Math.log(scale) > FARTHEST_ZOOM,
  );
}

const DatumContext = createContext<Pose | null>(null);

/**
 * Moves its `Overlay`s with the camera between their renders, by one transform. Each overlay's own
 * transform changes in the same commit as its drawing. Both are measured from a fixed datum, so
 * neither has to wait for the other.
 */
export const OverlayGroup: React.FC<React.PropsWithChildren<{ viewport: Viewport }>> = ({
  viewport,
  children,
}) => {
  const [datum, setDatum] = useState(() => getPose(viewport));
  if (isFarApart(datum, viewport)) setDatum(getPose(viewport));

  return (
    <PlacedView layoutPose={datum} style={viewport.size}>
      <DatumContext value={datum}>{children}</DatumContext>
    </PlacedView>
  );
};

/** An `Svg` in the screen points of `viewport`. */
export const Overlay: React.FC<React.PropsWithChildren<{ viewport: Viewport }>> = ({
  viewport,
  children,
}) => {
  const datum = useContext(DatumContext);
  if (!datum) throw new Error('Overlay requires an OverlayGroup ancestor');
  return (
    <View style={[placedStyles.placed, viewport.size, placedAt(placementBetween(viewport, datum))]}>
      <Svg {...viewport.size}>{children}</Svg>
    </View>
  );
};
