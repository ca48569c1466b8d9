// Views that are painted once and then transformed on the UI thread, without a render.
import React from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { MagnificationContext } from '@/contexts/MagnificationContext';
import { palette, shapeStyle } from '@/theme';
import type { Size } from '@/types/geometry.types';
import type { SpritePlacement } from '@/types/sprites.types';

import { Line } from './Line';

const { lineWidth } = shapeStyle;
const ORIGIN: SpritePlacement = { x: 0, y: 0, angle: 0, length: 0 };

interface SpriteProps {
  placement: SharedValue<SpritePlacement | null>;
}

interface SvgSpriteProps extends SpriteProps, React.PropsWithChildren {
  size: Size;
  magnification: number;
  testID: string;
}

/** `children` are SVG around the origin, and must fit in `size`. */
export const SvgSprite: React.FC<SvgSpriteProps> = ({
  placement,
  size,
  magnification,
  testID,
  children,
}) => {
  const animatedStyle = useAnimatedStyle(() => {
    const current = placement.get();
    const { x, y, angle } = current ?? ORIGIN;
    return {
      opacity: current ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }],
    };
  });
  const frame = { ...size, left: -size.width / 2, top: -size.height / 2 };
  const [width, height] = [size.width / magnification, size.height / magnification];
  return (
    <Animated.View testID={testID} style={[styles.sprite, frame, animatedStyle]}>
      <Svg {...size} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <MagnificationContext value={magnification}>{children}</MagnificationContext>
      </Svg>
    </Animated.View>
  );
};

interface LineSpriteProps extends SpriteProps {
  color: string;
  /** A longer line is cut off. */
  maxLength: number;
}

export const SolidLineSprite: React.FC<LineSpriteProps> = ({ placement, color, maxLength }) => {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, angle, length } = placement.get() ?? ORIGIN;
    const scaleX = Math.min(1, length / maxLength);
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }, { scaleX }],
    };
  });
  const bar = { width: maxLength, backgroundColor: color };
  return (
    <Animated.View
      testID="solid-line-sprite"
      style={[styles.sprite, styles.line, bar, animatedStyle]}
    />
  );
};

/** Scaling would stretch the dashes, so a clipping view slides back over a line of `maxLength`. */
export const DashedLineSprite: React.FC<LineSpriteProps> = ({ placement, color, maxLength }) => {
  const clipStyle = useAnimatedStyle(() => {
    const { x, y, angle, length } = placement.get() ?? ORIGIN;
    const translateX = Math.min(0, length - maxLength);
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}deg` }, { translateX }],
    };
  });
  const barStyle = useAnimatedStyle(() => {
    const { length } = placement.get() ?? ORIGIN;
    return { transform: [{ translateX: Math.max(0, maxLength - length) }] };
  });
  return (
    <Animated.View
      testID="dashed-line-sprite"
      style={[styles.sprite, styles.line, styles.clip, { width: maxLength }, clipStyle]}
    >
      <Animated.View style={[styles.sprite, { backgroundColor: color }, barStyle]}>
        <Svg width={maxLength} height={lineWidth}>
          <Line path={`M0 ${lineWidth / 2}H${maxLength}`} color={palette.white} dashed />
        </Svg>
      </Animated.View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sprite: { position: 'absolute', willChange: 'transform, opacity' },
  line: { left: 0, top: -lineWidth / 2, height: lineWidth, transformOrigin: 'left' },
  clip: { overflow: 'hidden' },
});
