import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { MAX_FONT_SCALE } from '@/contexts/MaxFontScaleContext';
import { metrics, palette } from '@/theme';

/** The one large figure that Results leads with. */
export const Headline: React.FC<{ value: string; detail: string }> = ({ value, detail }) => (
  <View style={styles.row}>
    <AppText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE.fixed} style={styles.value}>
      {value}
    </AppText>
    <AppText color={palette.sky}>{detail}</AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: metrics.gap },
  value: { fontSize: 34, lineHeight: 44 },
});
