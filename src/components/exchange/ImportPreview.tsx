import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { previewOf } from '@/core/exchange/previewOf';
import { CROSSING_WARNING } from '@/core/results/wording';
import type { Layer } from '@/types/drawing.types';
import type { Notation } from '@/types/units.types';

interface ImportPreviewProps {
  layers: Layer[];
  skipped: string[];
  notation: Notation;
}

export const ImportPreview: React.FC<ImportPreviewProps> = ({ layers, skipped, notation }) => {
  const preview = useMemo(() => previewOf(layers, skipped, notation), [layers, skipped, notation]);
  return (
    <>
      <View role="status">
        <AppText>{preview.found}</AppText>
        {preview.total !== null && <AppText variant="strong">{preview.total}</AppText>}
      </View>
      <Card style={styles.list}>
        {preview.rows.map(({ layer, figure }) => (
          <View key={layer.id} style={styles.row}>
            <View style={[styles.swatch, { backgroundColor: layer.color }]} />
            <AppText numberOfLines={1} style={styles.name}>
              {layer.name}
            </AppText>
            <AppText variant="secondary">{figure}</AppText>
          </View>
        ))}
        {preview.more !== null && <AppText variant="secondary">{preview.more}</AppText>}
      </Card>
      {preview.crosses && (
        <Notice
          title={CROSSING_WARNING}
          detail="List the corners in the order that you would walk them."
        />
      )}
      {preview.skipped !== '' && <Notice icon="info" title="Skipped" detail={preview.skipped} />}
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: 6, paddingVertical: 10, paddingHorizontal: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
  name: { flex: 1 },
});
