import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Tile } from './Tile';

interface TileChoiceProps<Option> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option[];
  value: Option | null;
  nameOf?: (option: Option) => string;
  onChange: (option: Option) => void;
}

/** One choice among a few, as outlined tiles that wrap. */
export function TileChoice<Option>({
  label,
  options,
  value,
  nameOf = String,
  onChange,
}: TileChoiceProps<Option>): React.ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => (
        <Tile
          key={index}
          role="radio"
          aria-checked={option === value}
          label={nameOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
