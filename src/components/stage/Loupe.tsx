import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { MagnificationContext } from '@/contexts/MagnificationContext';
import { PoseContext } from '@/contexts/PoseContext';
import { createSignal } from '@/core/signal';
import { getPose, placementBetween, svgTransform } from '@/core/stage/camera';
import { createLoupeViewport, getLoupePosition, LOUPE, LOUPE_SIZE } from '@/core/stage/loupe';
import { useOverscanViewport } from '@/hooks/stage/useOverscanViewport';
import { useSharedSignal } from '@/hooks/stage/useSharedSignal';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { effects, palette } from '@/theme';
import type { Point, Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
import type { BackdropProps, StagePreview, StageView, UnderlayProps } from '@/types/stage.types';

import { Overlay, OverlayGroup } from './Overlay';
import { placedAt, placedStyles } from './PlacedView';

const RADIUS = LOUPE.side / 2;
const CROSSHAIR = `M${RADIUS} ${RADIUS}m-20 0h16m8 0h16m-20 -20v16m0 8v16`;

const crosshair = (
  <>
    <Path d={CROSSHAIR} stroke={palette.white} strokeWidth={3} />
    <Path d={CROSSHAIR} stroke={palette.deepNavy} strokeWidth={1} />
  </>
);

interface MagnifiedProps extends React.PropsWithChildren {
  /** The viewport that `children` are drawn for. */
  source: Signal<Viewport>;
  /** The viewport of the enclosing `Svg`. */
  target: Signal<Viewport>;
}

const Magnified: React.FC<MagnifiedProps> = ({ source, target, children }) => (
  <G transform={svgTransform(placementBetween(useSignal(source), useSignal(target)))}>
    <MagnificationContext value={LOUPE.power}>{children}</MagnificationContext>
  </G>
);

/** For drawings that seldom change: they are painted larger than the loupe, and then only moved. */
const MagnifiedOverlays: React.FC<MagnifiedProps & Pick<LoupeProps, 'Underlay'>> = ({
  source,
  target,
  Underlay,
  children,
}) => {
  const overscan = useOverscanViewport(target);
  const viewport = useSignal(overscan);
  return (
    <OverlayGroup viewport={viewport}>
      {Underlay && <Underlay viewport={viewport} inLoupe />}
      <Overlay viewport={viewport}>
        <Magnified source={source} target={overscan}>
          {children}
        </Magnified>
      </Overlay>
    </OverlayGroup>
  );
};

interface LoupeProps {
  view: StageView;
  /** Positions the loupe, on the UI thread. */
  pointer: SharedValue<Point>;
  /** The point that the loupe shows. Snapping moves it away from `pointer`. */
  cursor: Signal<Point | undefined>;
  Backdrop: React.FC<BackdropProps>;
  Underlay?: React.FC<UnderlayProps>;
  drawing: React.ReactNode;
  preview?: StagePreview;
}

const WhileSet: React.FC<React.PropsWithChildren<{ signal: Signal<unknown> }>> = ({
  signal,
  children,
}) => useSignalPart(signal, Boolean) && children;

type LoupeFrameProps = React.PropsWithChildren<Pick<LoupeProps, 'view' | 'pointer' | 'cursor'>>;

/** Only this and `WhileSet` render when a touch ends. */
const LoupeFrame: React.FC<LoupeFrameProps> = ({ view, pointer, cursor, children }) => {
  const isShown = useSignalPart(cursor, Boolean);
  const stageSize = useSignalPart(view.settled, ({ size }) => size);
  const position = useAnimatedStyle(() =>
    placedAt({ ...getLoupePosition(pointer.get(), stageSize), scale: 1 }),
  );
  return (
    <Animated.View
      aria-hidden
      testID={isShown ? 'loupe' : undefined}
      style={[placedStyles.placed, styles.loupe, !isShown && styles.hidden, position]}
    >
      {children}
    </Animated.View>
  );
};

/** `Backdrop` stays mounted between touches because it loads slowly. The drawings do not. */
export const Loupe: React.FC<LoupeProps> = ({
  view,
  pointer,
  cursor,
  Backdrop,
  Underlay,
  drawing,
  preview,
}) => {
  const [lens] = useState(() => {
    const stage = view.live.get();
    return createSignal(createLoupeViewport(stage, stage.toScreen(stage.camera.center)));
  });
  const lensPose = useSharedSignal(lens, getPose);

  useEffect(
    () =>
      cursor.subscribe(() => {
        const point = cursor.get();
        if (point) lens.set(createLoupeViewport(view.live.get(), point));
      }),
    [cursor, lens, view],
  );

  return (
    <LoupeFrame view={view} pointer={pointer} cursor={cursor}>
      <PoseContext value={lensPose}>
        <View style={styles.glass}>
          <Backdrop live={lens} settled={view.settled} inLoupe />
          <MagnifiedOverlays source={view.settled} target={lens} Underlay={Underlay}>
            <WhileSet signal={cursor}>{drawing}</WhileSet>
          </MagnifiedOverlays>
          {preview?.Sprites && <preview.Sprites inLoupe />}
          <Svg {...LOUPE_SIZE} style={styles.preview}>
            {preview && (
              <WhileSet signal={cursor}>
                <WhileSet signal={preview.bounds}>
                  <Magnified source={view.settled} target={lens}>
                    {preview.drawing}
                  </Magnified>
                </WhileSet>
              </WhileSet>
            )}
            {crosshair}
          </Svg>
        </View>
      </PoseContext>
      <View style={styles.rim} />
    </LoupeFrame>
  );
};

const round = { position: 'absolute', ...LOUPE_SIZE, borderRadius: RADIUS } as const;

const styles = StyleSheet.create({
  loupe: { ...round, ...effects.floating, zIndex: 1, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  glass: { ...round, overflow: 'hidden', backgroundColor: palette.stage },
  preview: { position: 'absolute' },
  rim: { ...round, borderWidth: 3, borderColor: palette.navy },
});
