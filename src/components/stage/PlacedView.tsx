import React from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePose } from '@/contexts/PoseContext';
import { placementBetween, type Placement } from '@/core/stage/camera';
import type { Pose } from '@/types/stage.types';

export function placedAt({ x, y, scale }: Placement): ViewStyle {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

interface PlacedViewProps extends ViewProps {
  /** The pose that the children are laid out for. It is sent to the UI thread, so memoise it. */
  layoutPose: Pose;
}

/** Follows the camera of the enclosing stage or loupe on the UI thread, without rendering. */
export const PlacedView: React.FC<PlacedViewProps> = ({ layoutPose, style, ...rest }) => {
  const pose = usePose();
  const transform = useAnimatedStyle(() => placedAt(placementBetween(layoutPose, pose.get())));
  return <Animated.View style={[placedStyles.placed, style, transform]} {...rest} />;
};

export const placedStyles = StyleSheet.create({
  placed: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: '0px 0px',
    willChange: 'transform',
  },
});
