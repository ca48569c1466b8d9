import React from 'react';
import { StyleSheet } from 'react-native';

import { useStableCallback } from '@/hooks/useStableCallback';
import { effects, metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** One short word under the icon. */
  caption?: string;
  color?: string;
  /** Makes it a toggle, teal while on. */
  active?: boolean;
}

const MemoisedButton = React.memo<IconButtonProps>(function MemoisedButton({
  icon,
  caption,
  color = palette.white,
  active,
  style,
  ...rest
}) {
  const contentColor = active ? palette.deepNavy : color;
  return (
    <Touchable
      repeatable
      {...rest}
      aria-pressed={active}
      accessibilityState={{ selected: active }}
      style={[styles.button, style, active && styles.active]}
    >
      <Icon name={icon} color={contentColor} size={caption === undefined ? 24 : 22} />
      {caption !== undefined && (
        // As in a system tab bar, the caption keeps its size, because the button cannot grow.
        <AppText variant="caption" color={contentColor} numberOfLines={1} maxFontSizeMultiplier={1}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
});

/** A new `onPress` alone renders nothing, because every edit gives one to some twenty buttons. */
export const IconButton: React.FC<IconButtonProps> = ({ onPress, ...rest }) => (
  <MemoisedButton {...rest} onPress={useStableCallback(onPress)} />
);

/** A white button that floats over the stage. `main` makes it the amber one. */
export const RailButton: React.FC<IconButtonProps & { main?: boolean }> = ({ main, ...rest }) => (
  <IconButton color={palette.navy} {...rest} style={main ? styles.main : styles.floating} />
);

const floating = { paddingHorizontal: 2, ...effects.floating };

const styles = StyleSheet.create({
  button: {
    minWidth: metrics.target,
    height: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
  },
  active: { backgroundColor: palette.selection },
  floating: { ...floating, backgroundColor: palette.white },
  main: { ...floating, backgroundColor: palette.action },
});
