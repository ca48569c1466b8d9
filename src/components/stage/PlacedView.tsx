import React, { useLayoutEffect } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Placement } from '@/core/stage/camera';
import type { Signal } from '@/types/signal.types';

export function placedAt({ x, y, scale }: Placement): ViewStyle {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

interface PlacedViewProps<Value> extends ViewProps {
  follow: Signal<Value>;
  place: (value: Value) => Placement;
}

/** A view that moves with a signal on every frame, without rendering. */
export function PlacedView<Value>({
  follow,
  place,
  style,
  ...rest
}: PlacedViewProps<Value>): React.ReactElement {
  const placement = useSharedValue(place(follow.get()));
  const moving = useAnimatedStyle(() => placedAt(placement.get()));

  useLayoutEffect(() => {
    const update = (): void => placement.set(place(follow.get()));
    update();
    return follow.subscribe(update);
  }, [follow, place, placement]);

  return <Animated.View style={[placedStyles.placed, style, moving]} {...rest} />;
}

export const placedStyles = StyleSheet.create({
  placed: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: '0px 0px',
    willChange: 'transform',
  },
});
