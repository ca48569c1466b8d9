import Slider from '@react-native-community/slider';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { metrics, palette } from '@/theme';

export interface SliderScale {
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
  min: number;
  max: number;
  /** How far each button moves the value. */
  buttonStep: number;
}

interface StepSliderProps {
  scale: SliderScale;
  caption: string;
  value: number;
  onChange: (value: number) => void;
}

export const StepSlider: React.FC<StepSliderProps> = ({ scale, caption, value, onChange }) => {
  const { min, max, buttonStep } = scale;
  return (
    <View>
      <AppText variant="caption" color={palette.white} style={styles.caption}>
        {caption}
      </AppText>
      <View style={styles.row}>
        <IconButton
          icon="remove"
          label={scale.decreaseLabel}
          disabled={value === min}
          onPress={() => onChange(Math.max(min, value - buttonStep))}
        />
        <Slider
          aria-label={scale.label}
          aria-valuenow={value}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuetext={caption}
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
          label={scale.increaseLabel}
          disabled={value === max}
          onPress={() => onChange(Math.min(max, value + buttonStep))}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  caption: { marginTop: 4, marginBottom: -10, textAlign: 'center' },
  row: { flexDirection: 'row' },
  // As a row, it stretches the track's touch area to its full height.
  slider: { flex: 1, minWidth: 0, height: metrics.target, flexDirection: 'row' },
});
