import React, { useCallback, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { placementBetween } from '@/core/stage/camera';
import { useSignal } from '@/hooks/useSignal';
import type { Viewport } from '@/types/geometry.types';
import type { StageView } from '@/types/stage.types';

import { placedAt, placedStyles, PlacedView } from './PlacedView';

/** Past these, a view's single-precision transform would be off by a visible amount. */
const FARTHEST_SHIFT = 50_000;
const FARTHEST_ZOOM = Math.log(64);

function isFarApart(a: Viewport, b: Viewport): boolean {
  return [placementBetween(a, b), placementBetween(b, a)].some(
    ({ x, y, scale }) => Math.hypot(x, y) > FARTHEST_SHIFT || Math.log(scale) > FARTHEST_ZOOM,
  );
}

/**
 * A screen-sized drawing that slides with the fingers between its renders. The outer view follows
 * the live camera, and the inner one changes in the same commit as the drawing. Both are measured
 * from a fixed datum, so neither ever has to wait for the other.
 */
export const Overlay: React.FC<
  React.PropsWithChildren<{ view: Pick<StageView, 'live' | 'settled'> }>
> = ({ view, children }) => {
  const settled = useSignal(view.settled);
  const [datum, setDatum] = useState(settled);
  if (isFarApart(datum, settled)) setDatum(settled);
  const place = useCallback((live: Viewport) => placementBetween(datum, live), [datum]);

  return (
    <PlacedView follow={view.live} place={place} style={settled.size}>
      <View style={[placedStyles.placed, settled.size, placedAt(placementBetween(settled, datum))]}>
        <Svg {...settled.size}>{children}</Svg>
      </View>
    </PlacedView>
  );
};
