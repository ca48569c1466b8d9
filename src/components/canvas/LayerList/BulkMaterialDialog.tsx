import React, { useState } from 'react';

import { MaterialDialog } from '@/components/materials/MaterialDialog';
import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { Progress } from '@/components/shared/Progress';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useOpenProject } from '@/contexts/EditorContext';
import { acceptsMaterial } from '@/core/materials/materialBasis';
import { assignMaterial } from '@/core/materials/materialEdits';
import { useResultsTask } from '@/hooks/figures/useResultsTask';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import type { Layer } from '@/types/drawing.types';

interface BulkMaterialDialogProps {
  title: string;
  layers: Layer[];
  onClose: () => void;
}

export const BulkMaterialDialog: React.FC<BulkMaterialDialogProps> = ({
  title,
  layers,
  onClose,
}) => {
  const dispatch = useAppDispatch();
  const { materials } = useOpenProject();
  const [isCreating, setCreating] = useState(materials.length === 0);
  const layerIds = new Set(layers.map(({ id }) => id));
  const { isReady, fraction } = useResultsTask();
  if (!isReady) {
    return (
      <Dialog title={title} onClose={onClose}>
        <Progress label="Measuring…" fraction={fraction} />
      </Dialog>
    );
  }
  if (isCreating)
    return <MaterialDialog materialId={null} initialLayerIds={layerIds} onClose={onClose} />;

  return (
    <Dialog title={title} closeLabel="Done" closesOnScrim onClose={onClose}>
      {materials.map((material) => {
        const eligibleLayers = layers.filter((layer) => acceptsMaterial(layer, material));
        const assignedCount = eligibleLayers.filter(({ materialIds }) =>
          materialIds.includes(material.id),
        ).length;
        const isOnAll = assignedCount === eligibleLayers.length;
        return (
          eligibleLayers.length > 0 && (
            <ToggleRow
              key={material.id}
              label={material.name}
              value={isOnAll}
              detail={
                assignedCount > 0 && !isOnAll
                  ? `On ${assignedCount} of ${eligibleLayers.length}`
                  : undefined
              }
              onChange={(isAssigned) =>
                dispatch(editProject(assignMaterial(material, layerIds, isAssigned)))
              }
            />
          )
        );
      })}
      <MenuRow label="Add material" icon="add" onPress={() => setCreating(true)} />
    </Dialog>
  );
};
