import React from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  detail?: string;
  /** Shows a swatch of this colour before the label. */
  color?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export const ToggleRow: React.FC<ToggleRowProps> = ({ label, detail, color, value, onChange }) => (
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
    {color !== undefined && <View style={[styles.swatch, { backgroundColor: color }]} />}
    <View style={styles.words}>
      <AppText>{label}</AppText>
      {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  swatch: { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5, borderColor: palette.white },
  words: { flex: 1 },
});
