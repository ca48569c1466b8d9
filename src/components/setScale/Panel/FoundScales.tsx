import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Tile } from '@/components/shared/Tile';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import { palette } from '@/theme';

/** The scales that the page states. One tap confirms one. */
export const FoundScales: React.FC<{ form: ScaleForm }> = ({ form }) => {
  const found = usePrintedScales(form.image).scales;
  if (found.length === 0 || form.way === 'check') return null;
  return (
    <View style={styles.offers}>
      <AppText variant="secondary">The page says</AppText>
      {found.map(({ text }) => (
        <Tile
          key={text}
          label={`Use ${text}`}
          icon="check"
          onPress={() => form.handleAccept(form.propose('printed', { text }))}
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
