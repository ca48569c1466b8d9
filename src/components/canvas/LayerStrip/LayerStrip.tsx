import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { useLayerActions } from '@/hooks/canvas/useLayerActions';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics, palette } from '@/theme';

import { LayerChips } from './LayerChips';
import { LayerDialog } from './LayerDialog';

export const LayerStrip = React.memo(function LayerStrip() {
  const actions = useLayerActions();
  const isColumn = useIsLandscape();
  const [isEditing, setEditing] = useState(false);
  return (
    <View style={[styles.strip, isColumn && styles.column]}>
      <LayerChips
        key={String(isColumn)}
        isColumn={isColumn}
        actions={actions}
        onEditing={setEditing}
      />
      <Touchable label="+ Layer" onPress={actions.handleAdd} style={styles.add}>
        <AppText variant="secondary" color={palette.white}>
          + Layer
        </AppText>
      </Touchable>
      {isEditing && <LayerDialog actions={actions} onClose={() => setEditing(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  column: { flex: 1 },
  add: {
    minHeight: metrics.target + 4,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
  },
});
