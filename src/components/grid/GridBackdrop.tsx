import React from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { placedAt, placedStyles } from '@/components/stage/PlacedView';
import { useEditState } from '@/contexts/EditorContext';
import { usePose } from '@/contexts/PoseContext';
import { buildGridPath, getGridPlacement, getGridSpacing } from '@/core/stage/gridView';
import { GRID_METRES_PER_UNIT } from '@/core/surfaces/getSurface';
import { formatLength } from '@/core/units/format';
import { useNotation } from '@/hooks/useNotation';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { BackdropProps } from '@/types/stage.types';

const GridLines: React.FC<Pick<BackdropProps, 'settled'>> = ({ settled }) => {
  const { leadingUnit, decimalMark } = useNotation();
  const { camera, size } = useSignal(settled);
  const pose = usePose();
  const { scale } = camera;
  const spacingMetres = getGridSpacing(scale, leadingUnit);
  const spacing = spacingMetres / GRID_METRES_PER_UNIT;
  const pitch = spacing * scale;
  const drawingSize = { width: size.width + pitch, height: size.height + pitch };
  const transform = useAnimatedStyle(() => placedAt(getGridPlacement(spacing, scale, pose.get())));

  return (
    <>
      <Animated.View style={[placedStyles.placed, drawingSize, transform]}>
        <Svg {...drawingSize}>
          <Path d={buildGridPath(drawingSize, pitch)} stroke={palette.stage} fill="none" />
        </Svg>
      </Animated.View>
      <AppText variant="caption" color={palette.grey} style={styles.caption}>
        {`1 square = ${formatLength(spacingMetres, leadingUnit, decimalMark)}`}
      </AppText>
    </>
  );
};

export const GridBackdrop: React.FC<BackdropProps> = ({ settled, inLoupe }) =>
  useEditState().sheet.source === 'grid' && (
    <View style={styles.paper}>{!inLoupe && <GridLines settled={settled} />}</View>
  );

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, backgroundColor: palette.paper },
  caption: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: 4,
    backgroundColor: palette.paper,
  },
});
