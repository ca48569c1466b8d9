import React, { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import { AppText } from '@/components/shared/AppText';
import { IconButton, RailButton } from '@/components/shared/IconButton';
import { LENGTH_INPUT_PROPS, LengthField } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { useEditState } from '@/contexts/EditorContext';
import { formatDimensionName, formatPlan } from '@/core/constraints/wording';
import { getChosenDimension } from '@/core/editing/tools/dimensionsTool';
import { useDimensionEntry } from '@/hooks/measurements/useDimensionEntry';
import { useMeasurementPlan } from '@/hooks/measurements/useMeasurementPlan';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';
import type { Dimension } from '@/types/constraints.types';

import { ConflictNotice } from './ConflictNotice';
import { GridUnitButton } from './GridUnitButton';

const DimensionField: React.FC<{ dimension: Dimension }> = ({ dimension }) => {
  const { leadingUnit } = useNotation();
  const entry = useDimensionEntry(dimension, useRoomBetweenRails().insets.left);
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  const isAngle = dimension.kind === 'angle';
  const name = formatDimensionName(dimension);

  const handleApply = (): void => {
    focusInput();
    entry.handleApply();
  };

  const fieldProps = {
    ...entry.field,
    label: name[0].toUpperCase() + name.slice(1),
    note:
      entry.field.value === ''
        ? `${entry.isTyped ? 'Typed' : 'Drawn'} as ${entry.currentValue}`
        : null,
    // react-native-web reads only the older of these two props.
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing: entry.handleApply,
    trailing: (
      <View style={styles.buttons}>
        {!isAngle && <GridUnitButton onSwitch={focusInput} />}
        {entry.isTyped && (
          <IconButton
            label="Unlock"
            icon="lock-open"
            color={palette.sky}
            onPress={entry.handleRelease}
          />
        )}
        <RailButton
          label="Apply"
          icon="keyboard-return"
          main
          repeatable={false}
          onPress={handleApply}
        />
      </View>
    ),
  } as const;

  return (
    <>
      {isAngle ? (
        <TextField
          {...LENGTH_INPUT_PROPS}
          {...fieldProps}
          ref={inputRef}
          note={fieldProps.note ?? 'Degrees between the two sides'}
        />
      ) : (
        <LengthField {...fieldProps} ref={inputRef} unit={leadingUnit} optional />
      )}
      {entry.conflict && (
        <ConflictNotice conflict={entry.conflict} onCorrect={entry.handleCommit} />
      )}
    </>
  );
};

/** Asks for the tapped dimension, or else for the next one that the shape needs. */
export const DimensionEntry: React.FC = () => {
  const plan = useMeasurementPlan();
  const dimension = getChosenDimension(useEditState()) ?? plan?.suggestions[0];
  return (
    <>
      <AppText
        variant="secondary"
        color={plan?.missingCount === 0 ? palette.successOnNavy : palette.white}
        style={styles.status}
      >
        {plan ? formatPlan(plan) : 'Tap the part that you measured.'}
      </AppText>
      {dimension && <DimensionField dimension={dimension} />}
    </>
  );
};

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
  buttons: { flexDirection: 'row', marginRight: 2 },
});
