import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';

const ICONS = {
  true: 'check-box',
  false: 'check-box-outline-blank',
  mixed: 'indeterminate-check-box',
} as const;

interface CheckRowProps {
  label: string;
  detail: string;
  checked: boolean | 'mixed';
  /** The shape's colour in the drawing. A row without one is a folder. */
  color?: string;
  onChange: (isChecked: boolean) => void;
}

export const CheckRow: React.FC<CheckRowProps> = ({ label, detail, checked, color, onChange }) => (
  <Touchable
    role="checkbox"
    aria-checked={checked}
    label={label}
    accessibilityHint={detail}
    onPress={() => onChange(checked !== true)}
    style={styles.row}
  >
    <Icon name={ICONS[`${checked}`]} color={checked ? palette.action : palette.sky} />
    <View style={styles.text}>
      <AppText variant={color ? 'body' : 'strong'} numberOfLines={2}>
        {label}
      </AppText>
      <View style={styles.detail}>
        {color ? (
          <View style={[styles.swatch, { backgroundColor: color }]} />
        ) : (
          <Icon name="folder" size={14} color={palette.sky} />
        )}
        <AppText variant="secondary" style={styles.text}>
          {detail}
        </AppText>
      </View>
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  text: { flex: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
