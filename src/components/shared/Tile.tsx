import React from 'react';
import { StyleSheet } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TileProps extends TouchableProps {
  icon?: IconName;
  selected?: boolean;
  small?: boolean;
}

export const Tile: React.FC<TileProps> = ({ icon, selected, small, style, ...rest }) => (
  <Touchable {...rest} style={[styles.tile, selected && styles.selected, style]}>
    {icon && <Icon name={icon} />}
    <AppText variant={small ? 'caption' : 'body'} color={palette.white} style={styles.label}>
      {rest.label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {
    minWidth: metrics.target,
    minHeight: metrics.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: {
    paddingHorizontal: 9,
    borderWidth: 2,
    borderColor: palette.selection,
    backgroundColor: palette.selectionWash,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
