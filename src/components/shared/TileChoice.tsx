import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tile } from './Tile';

/** Above this system font scale, a label such as "acres" overflows an equal-width tile. */
const MAX_GRID_FONT_SCALE = 1.2;

interface TileChoiceProps<Option> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option[];
  value: Option | null;
  /** `flow` sizes each tile to its label. The other layouts give the tiles equal widths. */
  layout?: 'flow' | 'row' | 'fourColumns' | 'fiveColumns';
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
  const { fontScale } = useWindowDimensions();
  const tileStyle = styles[fontScale > MAX_GRID_FONT_SCALE ? 'flow' : layout];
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
          style={tileStyle}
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
  fiveColumns: { flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0 },
});
