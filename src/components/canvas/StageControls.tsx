import React from 'react';

import { MaterialActions } from '@/components/materials/Assign/MaterialActions';
import { OutlineActions } from '@/components/outline/OutlineActions';
import { OutlinePanel } from '@/components/outline/OutlinePanel';
import { ContrastControl } from '@/components/pictures/ContrastControl';
import { PositionCapture } from '@/components/position/PositionCapture';
import { ShapeMenu } from '@/components/reshaping/ShapeMenu';
import { Rail } from '@/components/stage/Rail';
import { useEditState } from '@/contexts/EditorContext';
import { useIsStageShorterThan } from '@/hooks/canvas/useIsStageShorterThan';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsAssigningMaterials, selectTool } from '@/store/editor/editorSelectors';

import { SelectionActions } from './SelectionActions/SelectionActions';
import { SelectionEditor } from './SelectionEditor/SelectionEditor';
import { ToolHint } from './ToolHint';
import { ToolRail } from './ToolRail/ToolRail';

/** Below this stage height, both rails wrap into so many columns that they cover the drawing. */
const MIN_STAGE_HEIGHT = 200;

/** The rails and panels over the stage. Hidden while the expanded layer list leaves no room. */
export const StageControls: React.FC<{ isListExpanded: boolean }> = ({ isListExpanded }) => {
  const { sheet } = useEditState();
  const isMap = sheet.source === 'map';
  const isOutlining = useAppSelector(selectTool) === 'outline';
  const isAssigningMaterials = useAppSelector(selectIsAssigningMaterials);
  if (useIsStageShorterThan(MIN_STAGE_HEIGHT) && isListExpanded) return null;
  return (
    <>
      <ToolHint />
      {isOutlining && <OutlinePanel />}
      <Rail side="right">
        {isMap && <PositionCapture />}
        {isOutlining && <OutlineActions />}
        {isAssigningMaterials ? <MaterialActions /> : <SelectionActions />}
        {!isOutlining && !isAssigningMaterials && <ShapeMenu />}
        {sheet.source === 'image' && <ContrastControl image={sheet.image} />}
      </Rail>
      <ToolRail />
      <SelectionEditor />
    </>
  );
};
