import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Tile } from './Tile';

interface TileChoiceProps<Option> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option[];
  value: Option | null;
  /** `flow` sizes each tile to its label. The other layouts give the tiles equal widths. */
  layout?: 'flow' | 'row' | 'fourColumns' | 'fives';
  nameOf?: (option: Option) => string;
  onChange: (option: Option) => void;
}

/** One choice among a few, as outlined tiles. */
export function TileChoice<Option>({
  label,
  options,
  value,
  layout = 'flow',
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
          small={layout === 'row'}
          onPress={() => onChange(option)}
          style={styles[layout]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  flow: {},
  row: { flex: 1, paddingHorizontal: 3 },
  fourColumns: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 },
  fives: { flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0 },
});
