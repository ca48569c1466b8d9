import React from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useSignal } from '@/hooks/useSignal';
import type { Box } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

import { placedStyles } from './PlacedView';

/**
 * An `Svg` in stage coordinates that covers only `bounds`. On any change inside an `Svg`, Android
 * allocates and paints a bitmap of its whole size.
 */
export const BoundedSvg: React.FC<React.PropsWithChildren<{ bounds: Signal<Box | null> }>> = ({
  bounds,
  children,
}) => {
  const box = useSignal(bounds);
  if (!box) return null;
  const width = box.maxX - box.minX;
  const height = box.maxY - box.minY;
  return (
    <View style={[placedStyles.placed, { left: box.minX, top: box.minY, width, height }]}>
      <Svg
        testID="preview"
        width={width}
        height={height}
        viewBox={`${box.minX} ${box.minY} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
};
