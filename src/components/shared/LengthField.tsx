import React, { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { echoLength } from '@/core/parsing/echoLength';
import { readLength } from '@/core/parsing/parseLength';
import { lengthUnitOf } from '@/core/units/convert';
import { metrics } from '@/theme';
import type { Meaning } from '@/types/typing.types';
import type { DisplayUnit } from '@/types/units.types';

import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';
import { Tile } from './Tile';

/** Each shows digits and also has ' " / : and letters, which a scale or a pixel size needs. */
const KEYPAD = Platform.select({
  android: 'visible-password',
  default: 'numbers-and-punctuation',
} as const);

export const LENGTH_INPUT_PROPS = {
  keyboardType: KEYPAD,
  autoCapitalize: 'none',
  autoComplete: 'off',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const;

interface MeaningChoicesProps {
  choices: Meaning[];
  onChoose: (text: string) => void;
}

/** The answers to a question such as "1200 or 1.2?". */
export const MeaningChoices: React.FC<MeaningChoicesProps> = ({ choices, onChoose }) => (
  <View style={styles.choices}>
    {choices.map(({ label, text }) => (
      <Tile key={label} label={label} onPress={() => onChoose(text)} style={styles.choice} />
    ))}
  </View>
);

interface LengthFieldProps extends Omit<TextFieldProps, 'label'> {
  label?: string;
  value: string;
  /** The unit of a number that is typed without one. */
  unit: DisplayUnit;
  /** May be left empty. */
  optional?: boolean;
  onChangeText: (text: string) => void;
}

/** Echoes the length that it understood, or says what is wrong. `error` adds the caller's rules. */
export const LengthField: React.FC<LengthFieldProps> = ({
  label = 'Length',
  unit,
  optional = false,
  error,
  note,
  trailing,
  onChangeText,
  ...rest
}) => {
  const { decimalMark } = useServices().device;
  const [isTouched, setTouched] = useState(false);
  const read = readLength(rest.value, unit, decimalMark);
  const isDue = rest.value.trim() !== '' || (isTouched && !optional);
  const complaint = !read.ok && isDue ? read : null;

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        {...LENGTH_INPUT_PROPS}
        keyboardType="numbers-and-punctuation"
        {...rest}
        error={complaint?.reason ?? error}
        note={note ?? (read.ok ? echoLength(read.value, unit, decimalMark) : null)}
        trailing={
          <>
            <AppText variant="secondary" style={styles.unit}>
              {read.ok ? read.value.unit : lengthUnitOf(unit)}
            </AppText>
            {trailing}
          </>
        }
        onChangeText={(text) => {
          setTouched(true);
          onChangeText(text);
        }}
        onSubmitEditing={(event) => {
          setTouched(true);
          rest.onSubmitEditing?.(event);
        }}
      />
      {complaint?.choices && <MeaningChoices choices={complaint.choices} onChoose={onChangeText} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: metrics.formWidth, alignSelf: 'center', gap: 4 },
  unit: { paddingRight: metrics.gap },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1 },
});
