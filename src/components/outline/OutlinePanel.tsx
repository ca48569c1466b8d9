import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '@/components/shared/AlertText';
import { IconButton } from '@/components/shared/IconButton';
import { Progress } from '@/components/shared/Progress';
import type { OutlinerFailure } from '@/hooks/outline/createOutliner';
import { useOutlineControls } from '@/hooks/outline/useOutlineControls';
import { effects, metrics, palette } from '@/theme';

import { SensitivitySlider } from './SensitivitySlider';

const MESSAGES: Record<OutlinerFailure, string> = {
  leak: 'The region leaks. Raise the sensitivity, or draw it by hand.',
  tiny: 'That spot is too small to outline. Tap a clearer part, or lower the sensitivity.',
  outside: 'Tap inside the picture.',
  kept: 'The region leaks or vanishes at this sensitivity, so the outline stays as it was.',
  unreadable: "Couldn't read the picture. Tap to try again.",
};

const RAIL_WIDTH = metrics.target + metrics.gap;

export const OutlinePanel: React.FC = () => {
  const { sensitivity, failure, isSlow, handleSensitivity, handleCancel } = useOutlineControls();
  return (
    <View style={styles.column}>
      {failure !== null && (
        <View style={[styles.card, styles.failure]}>
          <AlertText message={MESSAGES[failure]} variant="secondary" color={palette.navy} />
        </View>
      )}
      {isSlow && (
        <View style={[styles.card, styles.progress]}>
          <View style={styles.passThrough}>
            <Progress label="Outlining" />
          </View>
          <IconButton icon="close" label="Cancel" onPress={handleCancel} />
        </View>
      )}
      <View style={styles.card}>
        <SensitivitySlider value={sensitivity} onChange={handleSensitivity} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    left: RAIL_WIDTH,
    right: RAIL_WIDTH,
    bottom: 6,
    gap: 6,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 320,
    borderRadius: metrics.radius,
    backgroundColor: palette.overStage,
    ...effects.floating,
  },
  failure: { padding: 8, backgroundColor: palette.warning, pointerEvents: 'none' },
  progress: {
    width: 'auto',
    flexDirection: 'row',
    paddingLeft: metrics.gap,
    pointerEvents: 'box-none',
  },
  passThrough: { pointerEvents: 'none' },
});
