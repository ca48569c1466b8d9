import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { LAYER_INKS } from '@/constants/layerInks';
import { metrics, palette } from '@/theme';

export const InkChoice: React.FC<{ value: string; onChange: (hex: string) => void }> = ({
  value,
  onChange,
}) => (
  <View role="radiogroup" aria-label="Colour" style={styles.group}>
    {LAYER_INKS.map(({ name, hex }) => (
      <Touchable
        key={hex}
        role="radio"
        aria-checked={hex === value}
        label={name}
        onPress={() => onChange(hex)}
        style={[styles.ink, { backgroundColor: hex }]}
      >
        {hex === value && <Icon name="check" color={palette.deepNavy} />}
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  ink: {
    flexGrow: 1,
    flexBasis: '22%',
    height: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.radius,
  },
});
