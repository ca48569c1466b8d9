import React, { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { useRoomBetweenRails } from '@/components/canvas/SelectionEditor/useRoomBetweenRails';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { LENGTH_INPUT_PROPS, LengthField } from '@/components/shared/LengthField';
import { TextField } from '@/components/shared/TextField';
import { Tile } from '@/components/shared/Tile';
import { Touchable } from '@/components/shared/Touchable';
import { useSideEntry } from '@/hooks/measurements/useSideEntry';
import { useNotation } from '@/hooks/useNotation';
import { metrics, palette } from '@/theme';

import { GridUnitButton } from './GridUnitButton';

const DIRECTIONS = [
  { label: 'Left', icon: 'arrow-back', azimuth: 270 },
  { label: 'Up', icon: 'arrow-upward', azimuth: 0 },
  { label: 'Down', icon: 'arrow-downward', azimuth: 180 },
  { label: 'Right', icon: 'arrow-forward', azimuth: 90 },
] as const;

const ANGLE_MEANINGS = [
  { label: 'Turn left', meaning: 'left' },
  { label: 'Turn right', meaning: 'right' },
  { label: 'From north', meaning: 'azimuth' },
] as const;

/** Adds one side for each length and direction. The length field keeps the focus throughout. */
export const SideEntry: React.FC = () => {
  const { leadingUnit } = useNotation();
  const entry = useSideEntry(useRoomBetweenRails().insets.left);
  const lengthRef = useRef<TextInput>(null);
  const [hasAngle, setHasAngle] = useState(false);
  const focusLength = (): void => lengthRef.current?.focus();
  const emptyNote = entry.closingLength
    ? `Closing side: ${entry.closingLength}`
    : 'One side at a time, in order';

  const handleHideAngle = (): void => {
    focusLength();
    setHasAngle(false);
  };

  const arrowButtons = DIRECTIONS.map(({ label, icon, azimuth }) => (
    <Touchable
      key={label}
      label={label}
      onPress={() => {
        focusLength();
        entry.handleDirection(azimuth);
      }}
      style={styles.arrow}
    >
      <Icon name={icon} color={palette.navy} />
    </Touchable>
  ));

  const angleButtons = ANGLE_MEANINGS.map(({ label, meaning }) => (
    <Tile
      key={label}
      label={label}
      small
      disabled={entry.isQuadrantBearing && meaning !== 'azimuth'}
      onPress={() => {
        focusLength();
        entry.handleAngle(meaning);
      }}
      style={styles.tile}
    />
  ));

  return (
    <View style={styles.form}>
      <View style={styles.fields}>
        <View style={styles.field}>
          <LengthField
            {...entry.lengthField}
            ref={lengthRef}
            unit={leadingUnit}
            note={entry.lengthField.value === '' ? emptyNote : null}
            optional
            autoFocus
            trailing={<GridUnitButton onSwitch={focusLength} />}
          />
        </View>
        {hasAngle && (
          <View style={styles.field}>
            <TextField
              {...LENGTH_INPUT_PROPS}
              {...entry.angleField}
              label="Angle"
              note="45, or N 30 E"
              autoFocus
              trailing={
                <IconButton
                  label="Back to arrows"
                  icon="close"
                  color={palette.sky}
                  onPress={handleHideAngle}
                />
              }
            />
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        {hasAngle ? angleButtons : arrowButtons}
        {!hasAngle && <Tile label="Angle" onPress={() => setHasAngle(true)} style={styles.tile} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  form: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  fields: { flexGrow: 1, flexBasis: 220, flexDirection: 'row', gap: 6 },
  field: { flex: 1 },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 270,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  arrow: {
    flexGrow: 1,
    minWidth: metrics.target,
    minHeight: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
    backgroundColor: palette.action,
  },
  tile: { flexGrow: 1 },
});
