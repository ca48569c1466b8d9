import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { MeaningChoices } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { metrics } from '@/theme';
import type { Reading } from '@/types/typing.types';

interface NumberFieldProps {
  label: string;
  value: string;
  unit: string;
  parsed: Reading<number | null>;
  onChangeText: (text: string) => void;
}

export const NumberField: React.FC<NumberFieldProps> = ({ unit, parsed, ...rest }) => (
  <>
    <TextField
      {...rest}
      inputMode="decimal"
      placeholder="Optional"
      error={parsed.ok ? null : parsed.reason}
      trailing={
        <AppText variant="secondary" style={styles.unit}>
          {unit}
        </AppText>
      }
    />
    {!parsed.ok && parsed.choices && (
      <MeaningChoices choices={parsed.choices} onChoose={rest.onChangeText} />
    )}
  </>
);

const styles = StyleSheet.create({
  unit: { paddingRight: metrics.gap },
});
