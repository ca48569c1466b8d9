import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import { metrics, palette } from '@/theme';

/** Deletes the focused layer, or adds one. */
export const LayerButtons: React.FC<{ actions: LayerActions }> = ({ actions }) => {
  const { id, name } = focusedLayer(useEditState());
  return (
    <>
      <IconButton
        label={`Delete ${name}`}
        caption="Delete"
        icon="delete-outline"
        color={palette.navy}
        repeatable={false}
        onPress={() => actions.handleDelete(id)}
      />
      <Touchable label="+ Layer" onPress={actions.handleAdd} style={styles.add}>
        <AppText variant="caption" color={palette.white}>
          + Layer
        </AppText>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  add: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginLeft: 2,
    paddingHorizontal: 6,
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
  },
});
