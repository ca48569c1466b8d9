import React, { useEffect } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { MAX_FONT_SCALE } from '@/contexts/MaxFontScaleContext';
import { fonts, metrics, palette } from '@/theme';

interface LayerSearchProps {
  query: string;
  onChange: (query: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export const LayerSearch: React.FC<LayerSearchProps> = ({ query, onChange, onFocusChange }) => {
  // An input that unmounts fires no blur event.
  useEffect(() => () => onFocusChange(false), [onFocusChange]);
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Search layers"
        placeholder="Search layers"
        placeholderTextColor={palette.grey}
        selectionColor={palette.selection}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
        onChangeText={onChange}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          color={palette.navy}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.grey,
    backgroundColor: palette.white,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: metrics.target,
    paddingHorizontal: 10,
    paddingVertical: 0,
    color: palette.navy,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
