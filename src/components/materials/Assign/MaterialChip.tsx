import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { fonts, metrics, palette } from '@/theme';

interface MaterialChipProps {
  /** The accessible name. */
  label: string;
  name: string;
  detail?: string;
  icon?: IconName;
  isActive?: boolean;
  onPress: () => void;
}

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export const MaterialChip: React.FC<MaterialChipProps> = ({
  name,
  detail,
  icon,
  isActive,
  ...rest
}) => (
  <Touchable {...rest} accessibilityHint={detail} style={[styles.chip, isActive && styles.active]}>
    {icon && <Icon name={icon} size={18} color={isActive ? palette.action : palette.navy} />}
    <View style={styles.texts}>
      <AppText
        {...TEXT_PROPS}
        variant="secondary"
        color={isActive ? palette.white : palette.navy}
        style={styles.name}
      >
        {name}
      </AppText>
      {detail !== undefined && (
        <AppText {...TEXT_PROPS} variant="caption" color={isActive ? palette.sky : palette.grey}>
          {detail}
        </AppText>
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    minWidth: metrics.target,
    maxWidth: 170,
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: metrics.radius,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.white,
  },
  active: { borderColor: palette.action, backgroundColor: palette.navy },
  texts: { flexShrink: 1 },
  name: { fontFamily: fonts.medium },
});
