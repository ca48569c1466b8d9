import Slider from '@react-native-community/slider';
import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RailButton } from '@/components/shared/IconButton';
import { isDim, MAX_DISPLAY_GAIN, setDisplayGain } from '@/core/pictures/displayGain';
import { useLuminanceLevels } from '@/hooks/pictures/useLuminanceLevels';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { metrics, palette } from '@/theme';
import type { ImageSource } from '@/types/pictures.types';

/** The slider's value is the base-2 logarithm of the gain. */
const MAX_STOPS = Math.log2(MAX_DISPLAY_GAIN);

const GainSlider: React.FC<{ gain: number }> = ({ gain }) => {
  const dispatch = useAppDispatch();
  const hasUndoStep = useRef(false);

  function handleChange(stops: number): void {
    if (2 ** stops === gain) return;
    dispatch(editSheet(setDisplayGain(2 ** stops), { amend: hasUndoStep.current }));
    hasUndoStep.current = true;
  }

  return (
    <View style={styles.panel}>
      <Slider
        aria-label="Display contrast"
        aria-valuenow={Math.log2(gain)}
        aria-valuemin={0}
        aria-valuemax={MAX_STOPS}
        value={Math.log2(gain)}
        maximumValue={MAX_STOPS}
        step={0.25}
        tapToSeek
        onSlidingStart={() => (hasUndoStep.current = false)}
        onValueChange={handleChange}
        minimumTrackTintColor={palette.selection}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette.white}
        style={styles.slider}
      />
    </View>
  );
};

/** Brightens a dim picture on the stage. It appears only for a picture that needs it. */
export const ContrastControl: React.FC<{ image: ImageSource }> = ({ image }) => {
  const { localUri, mime, displayGain = 1 } = image;
  const [isOpen, setOpen] = useState(false);
  const coarsest = useLuminanceLevels(mime === 'pdf' ? null : localUri)?.at(-1);
  if (displayGain === 1 && !(coarsest && isDim(coarsest.data))) return null;
  return (
    <View style={styles.row}>
      {isOpen && <GainSlider gain={displayGain} />}
      <RailButton
        label="Contrast"
        caption="Contrast"
        icon="contrast"
        active={isOpen}
        repeatable={false}
        onPress={() => setOpen(!isOpen)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // At the top of its rail, the slider is clear of Auto outline's cards.
  row: { flexDirection: 'row', gap: 6, marginBottom: 'auto' },
  panel: {
    width: 150,
    paddingHorizontal: metrics.gap,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.navy,
  },
  // As a row, it stretches the track's touch area to its full height.
  slider: { height: metrics.target - 2, flexDirection: 'row' },
});
