import React from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Tile } from './Tile';
import { TileChoice } from './TileChoice';

const MAX_WRAPPED_COUNT = 20;

interface LongTileChoiceProps<Option> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option[];
  value: Option;
  nameOf: (option: Option) => string;
  onChange: (option: Option) => void;
}

/** A `TileChoice` for any number of options. Many become one virtualised row that scrolls sideways. */
export function LongTileChoice<Option>(props: LongTileChoiceProps<Option>): React.ReactElement {
  const { label, options, value, nameOf, onChange } = props;
  if (options.length <= MAX_WRAPPED_COUNT) return <TileChoice {...props} />;
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={options}
      extraData={value}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <Tile
          role="radio"
          aria-checked={item === value}
          label={nameOf(item)}
          selected={item === value}
          onPress={() => onChange(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
