import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import { fonts, metrics, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

const SWATCH_WIDTH = 16;
const SWATCH_GAP = 5;
/** The width of everything but the text. */
export const CONTROLS_WIDTH = SWATCH_WIDTH + SWATCH_GAP + metrics.target;

export interface LayerControlsProps {
  layer: Layer;
  figure: string;
  isFocused: boolean;
  onSelect: (layerId: string) => void;
  onEdit: () => void;
  onRestyle: LayerActions['handleRestyle'];
}

interface TextLayoutProps {
  nameLineCount: number;
  textStyle?: StyleProp<ViewStyle>;
}

/** A layer's colour, name, figure and visibility button. Focusing it moves none of them. */
export const LayerControls: React.FC<LayerControlsProps & TextLayoutProps> = ({
  layer: { id, name, color, visible },
  figure,
  isFocused,
  nameLineCount,
  textStyle,
  onSelect,
  onEdit,
  onRestyle,
}) => {
  const handlePress = (): void => {
    onSelect(id);
    if (isFocused) onEdit();
  };
  const contentColor = visible ? palette.navy : palette.grey;

  return (
    <>
      <Touchable
        label={`${isFocused ? 'Edit' : 'Select'} ${name}`}
        accessibilityHint={figure}
        onPress={handlePress}
        onSecondTap={onEdit}
        style={styles.button}
      >
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isFocused && <Icon name="edit" size={14} color={palette.deepNavy} />}
        </View>
        <View style={[styles.text, textStyle]}>
          <AppText
            variant="secondary"
            numberOfLines={nameLineCount}
            color={contentColor}
            style={styles.name}
          >
            {name}
          </AppText>
          <AppText variant="caption" numberOfLines={1} color={palette.grey} style={styles.figure}>
            {figure}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label={`${visible ? 'Hide' : 'Show'} ${name}`}
        icon={visible ? 'visibility' : 'visibility-off'}
        color={contentColor}
        onPress={() => onRestyle(id, { visible: !visible })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SWATCH_GAP,
  },
  swatch: {
    width: SWATCH_WIDTH,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
  },
  text: { flex: 1 },
  name: { flexShrink: 1, fontFamily: fonts.medium },
  figure: { flexShrink: 0 },
});
