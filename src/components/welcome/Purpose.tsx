import React from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import mark from '@/assets/brand/mark.png';
import { AppText } from '@/components/shared/AppText';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { metrics, palette } from '@/theme';

export const Purpose: React.FC = () => {
  const side = Math.min(300, useWindowDimensions().height * 0.34);
  return (
    <View style={styles.purpose}>
      {/* The file has the wide margin that an Android icon needs. */}
      <Image source={mark} style={{ width: side, height: side, marginVertical: -side / 6 }} />
      {/* At a larger scale this text pushes every button off a small screen. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
        <AppText
          variant="title"
          role="heading"

          style={styles.name}
        >
          Ambit
        </AppText>
        <AppText variant="heading" style={styles.centred}>
          Measure any area on a photo, a plan or a satellite map
        </AppText>
        <AppText color={palette.sky} style={styles.centred}>
          Trace it with one finger and read it in metric and imperial, from nanometres to miles.
        </AppText>
      </MaxFontScaleContext>
    </View>
  );
};

const styles = StyleSheet.create({
  purpose: {
    width: '100%',
    maxWidth: metrics.formWidth,
    flexShrink: 1,
    alignItems: 'center',
    gap: 8,
  },
  name: { fontSize: 40, lineHeight: 48 },
  centred: { textAlign: 'center' },
});
