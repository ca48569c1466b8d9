import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { LENGTH_INPUT_PROPS, MeaningChoices } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { useServices } from '@/contexts/ServicesContext';
import { parsePixelSize } from '@/core/scale/parsePixelSize';
import { formatLength } from '@/core/units/format';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import { metrics } from '@/theme';

import { FieldWithDone } from './FieldWithDone';
import { UnitChoice } from './UnitChoice';

export const PixelForm: React.FC<{ form: ScaleForm }> = ({ form }) => {
  const { decimalMark } = useServices().device;
  const { text, unit } = form.entry;
  const size = parsePixelSize(text, unit, decimalMark);
  const handleText = (typed: string): void => form.handleEntry({ text: typed });

  return (
    <>
      <FieldWithDone onDone={() => form.handleAccept(form.proposal)}>
        <TextField
          {...LENGTH_INPUT_PROPS}
          label="Length of one pixel"
          value={text}
          note={
            size.ok
              ? `= ${formatLength(size.value.metres, size.value.unit, decimalMark)}`
              : 'Or type 300 dpi for a scan'
          }
          error={!size.ok && text.trim() !== '' ? size.reason : form.refusal}
          trailing={
            !/[a-zµ"']/i.test(text) && (
              <AppText variant="secondary" style={styles.unit}>
                {unit}
              </AppText>
            )
          }
          onChangeText={handleText}
        />
      </FieldWithDone>
      {!size.ok && size.choices && <MeaningChoices choices={size.choices} onChoose={handleText} />}
      <UnitChoice form={form} />
    </>
  );
};

const styles = StyleSheet.create({
  unit: { paddingRight: metrics.gap },
});
