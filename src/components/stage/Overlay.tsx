import React, { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getPose, placementBetween } from '@/core/stage/camera';
import { useSignal } from '@/hooks/useSignal';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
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

/**
 * A screen-sized drawing that slides with the fingers between its renders. The outer view follows
 * the live camera, and the inner one changes in the same commit as the drawing. Both are measured
 * from a fixed datum, so neither ever has to wait for the other.
 */
export const ViewportOverlay: React.FC<React.PropsWithChildren<{ viewport: Viewport }>> = ({
  viewport,
  children,
}) => {
  const [datum, setDatum] = useState(() => getPose(viewport));
  if (isFarApart(datum, viewport)) setDatum(getPose(viewport));

  return (
    <PlacedView layoutPose={datum} style={viewport.size}>
      <View
        style={[placedStyles.placed, viewport.size, placedAt(placementBetween(viewport, datum))]}
      >
        <Svg {...viewport.size}>{children}</Svg>
      </View>
    </PlacedView>
  );
};

export const Overlay: React.FC<React.PropsWithChildren<{ viewport: Signal<Viewport> }>> = ({
  viewport,
  children,
}) => <ViewportOverlay viewport={useSignal(viewport)}>{children}</ViewportOverlay>;
