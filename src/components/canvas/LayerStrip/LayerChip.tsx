import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import { fonts, metrics, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

const GAP = 4;
/** From one chip to the next. The focused chip is wider by its delete button. */
export const CHIP_PITCH = { across: 148, down: 52, focusedExtra: metrics.target + 14 } as const;

interface LayerChipProps {
  layer: Layer;
  figure: string;
  isFocused: boolean;
  isColumn: boolean;
  actions: LayerActions;
  onEditing: (isEditing: boolean) => void;
}

export const LayerChip = React.memo<LayerChipProps>(function LayerChip({
  layer: { id, name, color, visible },
  figure,
  isFocused,
  isColumn,
  actions,
  onEditing,
}) {
  const width = CHIP_PITCH.across + (isFocused ? CHIP_PITCH.focusedExtra : 0) - GAP;
  const words = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  const handlePress = (): void => {
    actions.handleSelect(id);
    if (isFocused) onEditing(true);
  };

  return (
    <View
      testID="layer-chip"
      style={[
        styles.chip,
        isColumn ? styles.down : [styles.across, { width }],
        isFocused && styles.focused,
      ]}
    >
      <Touchable
        label={`${isFocused ? 'Edit' : 'Select'} ${name}`}
        accessibilityHint={figure}
        onPress={handlePress}
        onSecondTap={() => onEditing(true)}
        style={styles.face}
      >
        <View style={[isFocused ? styles.pencil : styles.swatch, { backgroundColor: color }]}>
          {isFocused && <Icon name="edit" size={16} color={palette.deepNavy} />}
        </View>
        <View style={styles.words}>
          <AppText
            {...words}
            variant="secondary"
            color={visible ? palette.navy : palette.grey}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText {...words} variant="caption" color={palette.grey}>
            {figure}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={`${visible ? 'Hide' : 'Show'} ${name}`}
        icon={visible ? 'visibility' : 'visibility-off'}
        color={visible ? palette.navy : palette.grey}
        onPress={() => actions.handleRestyle(id, { visible: !visible })}
      />
      {isFocused && (
        <IconButton
          label={`Delete ${name}`}
          icon="delete-outline"
          color={palette.navy}
          onPress={() => actions.handleDelete(id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    height: CHIP_PITCH.down - GAP,
    flexDirection: 'row',
    borderRadius: metrics.radius,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.white,
  },
  across: { marginRight: GAP },
  down: { marginBottom: GAP },
  focused: { borderColor: palette.selection },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 6 },
  swatch: { width: 8, height: 28, borderRadius: 4 },
  pencil: {
    width: 24,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
  words: { flex: 1, marginRight: -6 },
  name: { fontFamily: fonts.medium },
});
