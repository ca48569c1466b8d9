import React, { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MagnificationContext } from '@/contexts/MagnificationContext';
import { createSignal } from '@/core/signal';
import { placementBetween, svgTransform } from '@/core/stage/camera';
import { LOUPE, LOUPE_SIZE, loupeCorner, loupeViewport } from '@/core/stage/loupe';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { effects, palette } from '@/theme';
import type { Point, Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
import type { BackdropProps, StageView } from '@/types/stage.types';

import { PlacedView } from './PlacedView';

const MIDDLE = LOUPE.side / 2;
const CROSSHAIR = `M${MIDDLE} ${MIDDLE}m-20 0h16m8 0h16m-20 -20v16m0 8v16`;

const crosshair = (
  <>
    <Path d={CROSSHAIR} stroke={palette.white} strokeWidth={3} />
    <Path d={CROSSHAIR} stroke={palette.deepNavy} strokeWidth={1} />
  </>
);

const Magnified: React.FC<React.PropsWithChildren<Omit<BackdropProps, 'inLoupe'>>> = ({
  live,
  settled,
  children,
}) => (
  <G transform={svgTransform(placementBetween(useSignal(settled), useSignal(live)))}>{children}</G>
);

interface LoupeProps extends React.PropsWithChildren {
  view: StageView;
  cursor: Signal<Point | undefined>;
  Backdrop: React.FC<BackdropProps>;
}

/** `Backdrop` stays mounted between touches because it loads slowly. `children` do not. */
export const Loupe: React.FC<LoupeProps> = ({ view, cursor, Backdrop, children }) => {
  const isShown = useSignalPart(cursor, Boolean);
  const [lens] = useState(() => {
    const stage = view.live.get();
    return createSignal<Viewport>(loupeViewport(stage, stage.toScreen(stage.camera.center)));
  });

  useEffect(
    () =>
      cursor.subscribe(() => {
        const point = cursor.get();
        if (point) lens.set(loupeViewport(view.live.get(), point));
      }),
    [cursor, lens, view],
  );

  const place = useCallback(
    (point: Point = { x: 0, y: 0 }) => ({ ...loupeCorner(point, view.live.get().size), scale: 1 }),
    [view],
  );

  return (
    <PlacedView
      follow={cursor}
      place={place}
      aria-hidden
      testID={isShown ? 'loupe' : undefined}
      style={[styles.loupe, !isShown && styles.hidden]}
    >
      <View style={styles.glass}>
        <Backdrop live={lens} settled={view.settled} inLoupe />
        <Svg {...LOUPE_SIZE} style={styles.drawing}>
          {isShown && (
            <Magnified live={lens} settled={view.settled}>
              <MagnificationContext value={LOUPE.power}>{children}</MagnificationContext>
            </Magnified>
          )}
          {crosshair}
        </Svg>
      </View>
      <View style={styles.rim} />
    </PlacedView>
  );
};

const round = { position: 'absolute', ...LOUPE_SIZE, borderRadius: MIDDLE } as const;

const styles = StyleSheet.create({
  loupe: { ...round, ...effects.floating, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  glass: { ...round, overflow: 'hidden', backgroundColor: palette.stage },
  drawing: { position: 'absolute' },
  rim: { ...round, borderWidth: 3, borderColor: palette.navy },
});
