import Slider from '@react-native-community/slider';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { SENSITIVITY } from '@/core/outline/sensitivity';
import { metrics, palette } from '@/theme';

const NUDGE = 10;

interface SensitivitySliderProps {
  value: number;
  onChange: (sensitivity: number) => void;
}

export const SensitivitySlider = React.memo<SensitivitySliderProps>(function SensitivitySlider({
  value,
  onChange,
}) {
  const { min, max } = SENSITIVITY;
  return (
    <>
      <AppText variant="caption" color={palette.white} style={styles.caption}>
        Sensitivity {value}
      </AppText>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label="Less sensitive"
          disabled={value === min}
          onPress={() => onChange(Math.max(min, value - NUDGE))}
        />
        <Slider
          aria-label="Sensitivity"
          aria-valuenow={value}
          aria-valuemin={min}
          aria-valuemax={max}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          onValueChange={onChange}
          minimumTrackTintColor={palette.selection}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.white}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label="More sensitive"
          disabled={value === max}
          onPress={() => onChange(Math.min(max, value + NUDGE))}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  caption: { marginTop: 4, marginBottom: -10, textAlign: 'center' },
  row: { flexDirection: 'row' },
  // As a row, it stretches the track's touch area to its full height.
  slider: { flex: 1, minWidth: 0, height: metrics.target, flexDirection: 'row' },
});
