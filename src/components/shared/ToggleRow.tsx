import React from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export const ToggleRow: React.FC<ToggleRowProps> = ({ label, detail, value, onChange }) => (
  <Touchable
    role="checkbox"
    aria-checked={value}
    label={label}
    accessibilityHint={detail}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <Icon
      name={value ? 'check-box' : 'check-box-outline-blank'}
      color={value ? palette.action : palette.sky}
    />
    <View style={styles.words}>
      <AppText>{label}</AppText>
      {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  words: { flex: 1 },
});
