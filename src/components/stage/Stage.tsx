import { useIsFocused } from '@react-navigation/native';
import React, { useLayoutEffect, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PoseContext } from '@/contexts/PoseContext';
import { useStageGesture } from '@/hooks/stage/useStageGesture';
import { useWheelZoom } from '@/hooks/stage/useWheelZoom';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Size } from '@/types/geometry.types';
import type {
  BackdropProps,
  PressHandler,
  StagePreview,
  StageView,
  UnderlayProps,
} from '@/types/stage.types';

import { BoundedSvg } from './BoundedSvg';
import { Loupe } from './Loupe';
import { Overlay, OverlayGroup } from './Overlay';

interface StageProps {
  view: StageView;
  Backdrop: React.FC<BackdropProps>;
  /** `Overlay`s between `Backdrop` and `drawing`. */
  Underlay?: React.FC<UnderlayProps>;
  /** SVG in the screen points of `view.settled`. The loupe shows it too. */
  drawing?: React.ReactNode;
  preview?: StagePreview;
  magnifier?: boolean;
  /** Without it, one pointer pans. */
  onPress?: PressHandler;
  /** Controls that float over the stage. */
  children?: React.ReactNode;
}

const Overlays: React.FC<Pick<StageProps, 'view' | 'Underlay' | 'drawing'>> = ({
  view,
  Underlay,
  drawing,
}) => {
  const viewport = useSignal(view.settled);
  return (
    <OverlayGroup viewport={viewport}>
      {Underlay && <Underlay viewport={viewport} inLoupe={false} />}
      <Overlay viewport={viewport}>{drawing}</Overlay>
    </OverlayGroup>
  );
};

const Scene = React.memo<Omit<StageProps, 'children'> & { testID?: string }>(function Scene({
  testID,
  view,
  Backdrop,
  Underlay,
  drawing,
  preview,
  magnifier = false,
  onPress,
}) {
  const { gesture, pose, toolPointer, cursor } = useStageGesture(view, onPress);
  const wheelRef = useWheelZoom(view);

  return (
    <PoseContext value={pose}>
      <View style={styles.scene}>
        <Backdrop live={view.live} settled={view.settled} inLoupe={false} />
        <Overlays view={view} Underlay={Underlay} drawing={drawing} />
        {preview && <BoundedSvg bounds={preview.bounds}>{preview.drawing}</BoundedSvg>}
        {preview?.Sprites && <preview.Sprites inLoupe={false} />}
      </View>
      <View ref={wheelRef} testID={testID} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.touchArea} />
        </GestureDetector>
      </View>
      {magnifier && (
        <Loupe
          view={view}
          pointer={toolPointer}
          cursor={cursor}
          Backdrop={Backdrop}
          Underlay={Underlay}
          drawing={drawing}
          preview={preview}
        />
      )}
    </PoseContext>
  );
});

export const Stage: React.FC<StageProps> = ({ children, ...sceneProps }) => {
  const { view } = sceneProps;
  const [size, setSize] = useState<Size | null>(null);
  const isMeasured = useSignalPart(view.settled, (viewport) => viewport.size.width > 0);
  const testID = useIsFocused() ? 'stage' : undefined;

  // A new `view` gets no layout event, so it takes the last known size.
  useLayoutEffect(() => {
    if (size) view.resize(size);
  }, [view, size]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A browser reports no size while another screen covers this one.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View testID={isMeasured ? undefined : testID} style={styles.stage} onLayout={handleLayout}>
      {isMeasured && <Scene {...sceneProps} testID={testID} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.stage },
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  touchArea: { flex: 1 },
});
