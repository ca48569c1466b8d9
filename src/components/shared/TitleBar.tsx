import React from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { metrics } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TitleBarProps {
  title: string;
  onBack?: () => void;
  /** Buttons at the right end. */
  trailing?: React.ReactNode;
}

export const TitleBar: React.FC<TitleBarProps> = ({ title, onBack, trailing }) => (
  <View style={styles.bar}>
    <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
      {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        style={[styles.title, !onBack && styles.inset]}
      >
        {title}
      </AppText>
      {trailing}
    </MaxFontScaleContext>
  </View>
);

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  title: { flex: 1 },
  inset: { marginLeft: metrics.padding - 6 },
});
