import React from 'react';

import { RailButton } from '@/components/shared/IconButton';
import { useEditState } from '@/contexts/EditorContext';
import { isCounted } from '@/core/measure/measureSheet';
import { getBasis } from '@/core/materials/materialBasis';
import { assignMaterial } from '@/core/materials/materialEdits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import { selectActiveMaterial, selectTool } from '@/store/editor/editorSelectors';
import { toolChosen } from '@/store/editor/editorSlice';
import type { Material } from '@/types/materials.types';

const ActiveMaterialActions: React.FC<{ material: Material }> = ({ material }) => {
  const dispatch = useAppDispatch();
  const isOmittingSides = useAppSelector(selectTool) === 'omitSides';
  const shapes = useEditState().sheet.layers.filter(isCounted);
  const hasAllShapes = shapes.every(({ materialIds }) => materialIds.includes(material.id));

  function handleToggleAll(): void {
    const layerIds = new Set(shapes.map(({ id }) => id));
    dispatch(editProject(assignMaterial(material, layerIds, !hasAllShapes)));
  }

  return (
    <>
      {shapes.length > 1 && (
        <RailButton
          label="All shapes"
          caption="All"
          icon="done-all"
          active={hasAllShapes}
          repeatable={false}
          onPress={handleToggleAll}
        />
      )}
      {getBasis(material) === 'length' && (
        <RailButton
          label="Leave out sides"
          caption="Sides"
          icon="door-front"
          active={isOmittingSides}
          repeatable={false}
          onPress={() => dispatch(toolChosen(isOmittingSides ? 'material' : 'omitSides'))}
        />
      )}
    </>
  );
};

export const MaterialActions: React.FC = () => {
  const dispatch = useAppDispatch();
  const material = useAppSelector(selectActiveMaterial);
  return (
    <>
      <RailButton
        label="Done"
        caption="Done"
        icon="check"
        onPress={() => dispatch(toolChosen('select'))}
      />
      {material && <ActiveMaterialActions material={material} />}
    </>
  );
};
