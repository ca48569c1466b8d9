import React from 'react';

import { RailButton } from '@/components/shared/IconButton';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { isCounted } from '@/core/measure/measureSheet';
import { acceptsMaterial, getBasis } from '@/core/materials/materialBasis';
import { assignMaterial } from '@/core/materials/materialEdits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { editProject } from '@/store/editor/editProject';
import { selectActiveMaterial, selectTool } from '@/store/editor/editorSelectors';
import { toolChosen } from '@/store/editor/editorSlice';
import type { Layer } from '@/types/drawing.types';
import type { Material } from '@/types/materials.types';

const hasMaterial = ({ materialIds }: Layer, { id }: Material): boolean => materialIds.includes(id);

const ActiveMaterialActions: React.FC<{ material: Material }> = ({ material }) => {
  const dispatch = useAppDispatch();
  const isOmittingSides = useAppSelector(selectTool) === 'omitSides';
  const { materials } = useOpenProject();
  const { layers } = useEditState().sheet;
  const shapes = layers.filter(isCounted);
  const hasAllShapes = shapes.every((layer) => hasMaterial(layer, material));
  // Underlay is added after carpet, and goes on the same shapes.
  const previous = materials.slice(0, materials.indexOf(material)).at(-1);
  const previousLayers = layers.filter(
    (layer) =>
      previous && layer.visible && hasMaterial(layer, previous) && acceptsMaterial(layer, material),
  );

  function handleAssign(targets: Layer[], isAssigned: boolean): void {
    const layerIds = new Set(targets.map(({ id }) => id));
    dispatch(editProject(assignMaterial(material, layerIds, isAssigned)));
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
          onPress={() => handleAssign(shapes, !hasAllShapes)}
        />
      )}
      {previous &&
        previousLayers.length > 1 &&
        !layers.some((layer) => hasMaterial(layer, material)) && (
          <RailButton
            label={`Same shapes as ${previous.name}`}
            caption="Same"
            icon="content-copy"
            repeatable={false}
            onPress={() => handleAssign(previousLayers, true)}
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
