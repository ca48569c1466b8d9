import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { LengthField } from '@/components/shared/LengthField';
import { Progress } from '@/components/shared/Progress';
import { TileChoice } from '@/components/shared/TileChoice';
import type { KnownRectangle } from '@/hooks/scale/useKnownRectangle';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import { useStraighten } from '@/hooks/straighten/useStraighten';
import { palette } from '@/theme';

import { UnitChoice } from './UnitChoice';

const TYPED_SIDES = 'Other size';
const KINDS = ['A4', 'Letter', 'Bank card', TYPED_SIDES] as const;

export const StraightenForm: React.FC<{ form: ScaleForm; rectangle: KnownRectangle }> = ({
  form,
  rectangle,
}) => {
  const photo = useStraighten();
  const [hasTried, setTried] = useState(false);
  const { marks, unit } = form.entry;
  const { entry, sides, isChanged, handleChange } = rectangle;
  const arranged = rectangle.arrange(marks);
  const problem =
    !arranged.ok && (hasTried || (marks.length === 4 && sides.ok)) ? arranged.reason : photo.error;

  async function handleDone(): Promise<void> {
    if (photo.isStraightened && !isChanged) return form.handleLeave();
    setTried(true);
    if (!arranged.ok || !sides.ok) return;
    if (await photo.straighten(marks, sides.value, entry)) form.handleLeave();
  }

  return (
    <>
      <TileChoice
        label="Rectangle"
        layout="row"
        options={KINDS}
        value={entry.kind}
        onChange={(kind) => handleChange({ kind })}
      />
      {entry.kind === TYPED_SIDES && (
        <View style={styles.pair}>
          <View style={styles.half}>
            <LengthField
              label="Width"
              value={entry.width}
              unit={unit}
              onChangeText={(width) => handleChange({ width })}
            />
          </View>
          <View style={styles.half}>
            <LengthField
              label="Height"
              value={entry.height}
              unit={unit}
              onChangeText={(height) => handleChange({ height })}
            />
          </View>
        </View>
      )}
      <AppText variant="secondary" role="status" color={problem ? palette.errorOnNavy : undefined}>
        {problem ?? 'Lay it flat on the surface that you measure.'}
      </AppText>
      <View style={styles.pair}>
        <ActionButton
          label="Swap sides"
          look="outlined"
          disabled={marks.length < 4}
          onPress={() => handleChange({ isSwapped: !entry.isSwapped })}
          style={styles.half}
        />
        <ActionButton label="Done" onPress={handleDone} style={styles.half} />
      </View>
      {entry.kind === TYPED_SIDES && <UnitChoice form={form} />}
      {photo.isStraightened && (
        <ActionButton label="Restore original photo" look="plain" onPress={photo.restoreOriginal} />
      )}
      {photo.progress !== null && (
        <Dialog title="Straighten photo" onClose={photo.cancel}>
          <Progress label="Straightening" fraction={photo.progress} />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  half: { flex: 1 },
});
