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
  placeholder?: string;
  parsed: Reading<number | null>;
  /** An empty required field shows its error only once this is true. */
  isSubmitted?: boolean;
  onChangeText: (text: string) => void;
}

export const NumberField: React.FC<NumberFieldProps> = ({
  unit,
  placeholder = 'Optional',
  parsed,
  isSubmitted,
  ...rest
}) => (
  <>
    <TextField
      {...rest}
      inputMode="decimal"
      placeholder={placeholder}
      error={!parsed.ok && (isSubmitted || rest.value !== '') ? parsed.reason : null}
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
