import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Tile } from '@/components/shared/Tile';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import type { ScaleSheet } from '@/hooks/scale/useScaleSheet';
import { palette } from '@/theme';

/** The scales that the page states. One tap confirms one. */
export const FoundScales: React.FC<{ sheet: ScaleSheet }> = ({ sheet }) => {
  const found = usePrintedScales(sheet.image);
  if (found.length === 0 || sheet.way === 'check') return null;
  return (
    <View style={styles.offers}>
      <AppText variant="secondary">The page says</AppText>
      {found.map((text) => (
        <Tile
          key={text}
          label={`Use ${text}`}
          icon="check"
          onPress={() => sheet.handleAccept(sheet.propose('printed', { text }))}
          style={styles.offer}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  offer: { flexGrow: 1, borderColor: palette.action },
});
