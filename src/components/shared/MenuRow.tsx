import React from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends TouchableProps {
  icon: IconName;
  detail?: string;
  danger?: boolean;
}

/** One action in a dialog or a card that lists several. */
export const MenuRow: React.FC<MenuRowProps> = ({ icon, detail, danger, ...rest }) => (
  <Touchable accessibilityHint={detail} {...rest} style={styles.row}>
    <Icon name={icon} color={danger ? palette.errorOnNavy : palette.sky} />
    <View style={styles.words}>
      <AppText color={danger ? palette.errorOnNavy : palette.white}>{rest.label}</AppText>
      {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  words: { flex: 1 },
});
