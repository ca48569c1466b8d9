import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InkChoice } from '@/components/canvas/LayerStrip/InkChoice';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { notifyDeletion } from '@/controllers/toasts/notifyDeletion';
import { deleteLayers, updateLayers } from '@/core/drawing/layerEdits';
import { useAppStore } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { metrics, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

import { BulkGroupDialog } from './BulkGroupDialog';
import { BulkMaterialDialog } from './BulkMaterialDialog';

interface BulkActionsProps {
  /** Never empty. */
  layers: Layer[];
  onClear: () => void;
}

/** Each action is one undo step. */
export const BulkActions: React.FC<BulkActionsProps> = ({ layers, onClear }) => {
  const store = useAppStore();
  const [dialog, setDialog] = useState<'color' | 'group' | 'material' | null>(null);
  const layerIds = new Set(layers.map(({ id }) => id));
  const subject = layers.length === 1 ? layers[0].name : `${layers.length} layers`;
  const isAnyVisible = layers.some(({ visible }) => visible);
  const visibilityVerb = isAnyVisible ? 'Hide' : 'Show';
  const commonColor = layers.every(({ color }) => color === layers[0].color) ? layers[0].color : '';
  const handleClose = (): void => setDialog(null);

  function handleColor(color: string): void {
    store.dispatch(editSheet(updateLayers(layerIds, { color })));
    handleClose();
  }

  function handleDelete(): void {
    store.dispatch(editSheet(deleteLayers(layerIds)));
    notifyDeletion(store, subject);
    onClear();
  }

  return (
    <View style={styles.bar}>
      <IconButton
        label="Clear selection"
        accessibilityHint={subject}
        caption={String(layers.length)}
        icon="close"
        onPress={onClear}
      />
      <IconButton
        label={`${visibilityVerb} selected`}
        caption={visibilityVerb}
        icon={isAnyVisible ? 'visibility-off' : 'visibility'}
        onPress={() =>
          store.dispatch(editSheet(updateLayers(layerIds, { visible: !isAnyVisible })))
        }
      />
      <IconButton
        label="Colour"
        caption="Colour"
        icon="palette"
        onPress={() => setDialog('color')}
      />
      <IconButton
        label="Group"
        caption="Group"
        icon="folder-open"
        onPress={() => setDialog('group')}
      />
      <IconButton
        label="Material"
        caption="Material"
        icon="texture"
        onPress={() => setDialog('material')}
      />
      <IconButton
        label="Delete selected"
        caption="Delete"
        icon="delete-outline"
        onPress={handleDelete}
      />
      {dialog === 'color' && (
        <Dialog title={`Colour of ${subject}`} closesOnScrim onClose={handleClose}>
          <InkChoice value={commonColor} onChange={handleColor} />
        </Dialog>
      )}
      {dialog === 'group' && (
        <BulkGroupDialog title={`Group of ${subject}`} layerIds={layerIds} onClose={handleClose} />
      )}
      {dialog === 'material' && (
        <BulkMaterialDialog
          title={`Materials of ${subject}`}
          layers={layers}
          onClose={handleClose}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
  },
});
