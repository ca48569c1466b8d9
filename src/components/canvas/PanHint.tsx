import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { RIGHT_RAIL_WIDTH } from '@/components/stage/Rail';
import { useCanvas } from '@/contexts/CanvasContext';
import { useIsStageShorterThan } from '@/hooks/canvas/useIsStageShorterThan';
import { useAppStore } from '@/hooks/useAppStore';
import { preferencesChanged, selectPreferences } from '@/store/preferences/preferencesSlice';
import { effects, metrics, palette } from '@/theme';

import { useRoomBetweenRails } from './SelectionEditor/useRoomBetweenRails';

const VISIBILITY_MS = 12_000;
/** On a shorter stage the hint would cover the drawing, so it is deferred. */
const MIN_STAGE_HEIGHT = 300;

/** Shown on the first Canvas after installation, until a pan, a pinch or the timeout. */
export const PanHint: React.FC = () => {
  const { dispatch, getState } = useAppStore();
  const { view } = useCanvas();
  const { top, left } = useRoomBetweenRails().insets;
  const [isPending, setPending] = useState(() => !selectPreferences(getState()).hasSeenPanHint);
  const isShown = !useIsStageShorterThan(MIN_STAGE_HEIGHT) && isPending;

  useEffect(() => {
    if (!isShown) return;
    dispatch(preferencesChanged({ hasSeenPanHint: true }));
    const timer = setTimeout(() => setPending(false), VISIBILITY_MS);
    const unsubscribe = view.settled.subscribe(() => {
      const isMovedByGesture = view.settled.get() !== view.requested.get();
      if (isMovedByGesture) setPending(false);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isShown, dispatch, view]);

  if (!isShown) return null;
  return (
    <View style={[styles.container, { top, left }]}>
      <View style={styles.hint}>
        <Icon name="pinch" color={palette.navy} size={20} />
        <AppText variant="caption" color={palette.navy} style={styles.text}>
          Use two fingers to move and zoom
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: RIGHT_RAIL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: metrics.radius,
    backgroundColor: palette.sky,
    ...effects.floating,
  },
  text: { flexShrink: 1 },
});
