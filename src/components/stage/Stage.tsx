import { useIsFocused } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createSignal } from '@/core/signal';
import { useStageGesture } from '@/hooks/stage/useStageGesture';
import { useWheelZoom } from '@/hooks/stage/useWheelZoom';
import { useSignalPart } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Point } from '@/types/geometry.types';
import type { BackdropProps, StageTouch, StageView } from '@/types/stage.types';

import { Loupe } from './Loupe';
import { Overlay } from './Overlay';

interface StageProps {
  view: StageView;
  Backdrop: React.FC<BackdropProps>;
  /** SVG in the screen points of `view.settled`. The loupe shows it too. */
  drawing?: React.ReactNode;
  magnifier?: boolean;
  /** Without it, or where it gives null, one finger pans. */
  onPress?: (point: Point) => StageTouch | null;
  /** Controls that float over the stage. */
  children?: React.ReactNode;
}

export const Stage: React.FC<StageProps> = ({
  view,
  Backdrop,
  drawing,
  magnifier = false,
  onPress,
  children,
}) => {
  const [cursor] = useState(() => createSignal<Point | undefined>(undefined));
  const gesture = useStageGesture(view, cursor.set, onPress);
  const wheelRef = useWheelZoom(view);
  const isMeasured = useSignalPart(view.settled, ({ size }) => size.width > 0);
  const isInFront = useIsFocused();

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser reports no size while another screen covers this one.
    if (layout.width > 0) view.resize({ width: layout.width, height: layout.height });
  };

  return (
    <View style={styles.stage} onLayout={handleLayout}>
      {isMeasured && (
        <View style={styles.scene}>
          <Backdrop live={view.live} settled={view.settled} inLoupe={false} />
          <Overlay view={view}>{drawing}</Overlay>
        </View>
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View ref={wheelRef} testID={isInFront ? 'stage' : undefined} style={styles.touchArea} />
        </View>
      </GestureDetector>
      {children}
      {isMeasured && magnifier && (
        <Loupe view={view} cursor={cursor} Backdrop={Backdrop}>
          {drawing}
        </Loupe>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.stage },
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  touchArea: { flex: 1 },
});
