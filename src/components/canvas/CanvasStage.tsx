import React from 'react';

import { MapNotices } from '@/components/map/MapNotices';
import { SheetMap } from '@/components/map/SheetMap';
import { MaterialActions } from '@/components/materials/Assign/MaterialActions';
import { MaterialMarks } from '@/components/materials/Assign/MaterialMarks';
import { DimensionMarks } from '@/components/measurements/DimensionMarks';
import { DividingLine } from '@/components/outline/DividingLine';
import { OutlineActions } from '@/components/outline/OutlineActions';
import { OutlineMarks } from '@/components/outline/OutlineMarks';
import { OutlinePanel } from '@/components/outline/OutlinePanel';
import { ContrastControl } from '@/components/pictures/ContrastControl';
import { PositionCapture } from '@/components/position/PositionCapture';
import { OverlapMarks } from '@/components/reshaping/OverlapMarks';
import { PathFills } from '@/components/reshaping/PathFills';
import { ShapeMenu } from '@/components/reshaping/ShapeMenu';
import { SplitMarks, SplitPreview } from '@/components/reshaping/SplitMarks';
import { Rail } from '@/components/stage/Rail';
import { Stage } from '@/components/stage/Stage';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { useCanvasPress } from '@/hooks/canvas/useCanvasPress';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsAssigningMaterials, selectTool } from '@/store/editor/editorSelectors';
import { selectPreferences } from '@/store/preferences/preferencesSlice';

import { PreviewDrawing } from './Drawing/PreviewDrawing';
import { ShapeLabels } from './Drawing/ShapeLabels';
import { StaticDrawing } from './Drawing/StaticDrawing';
import { PanHint } from './PanHint';
import { SheetPicture, SheetShapes } from './SheetPicture';
import { SelectionActions } from './SelectionActions/SelectionActions';
import { SelectionEditor } from './SelectionEditor/SelectionEditor';
import { ToolHint } from './ToolHint';
import { ToolRail } from './ToolRail/ToolRail';

const staticDrawing = (
  <>
    <PathFills />
    <OverlapMarks />
    <ShapeLabels />
    <StaticDrawing />
    <SplitMarks />
    <DimensionMarks />
    <OutlineMarks />
    <MaterialMarks />
  </>
);
const previewDrawing = (
  <>
    <PreviewDrawing />
    <DividingLine />
    <SplitPreview />
  </>
);

export const CanvasStage: React.FC = () => {
  const { view, previewBounds } = useCanvas();
  const { sheet } = useEditState();
  const onMap = sheet.source === 'map';
  const isOutlining = useAppSelector(selectTool) === 'outline' && !onMap;
  const isAssigningMaterials = useAppSelector(selectIsAssigningMaterials);
  const { magnifier } = useAppSelector(selectPreferences);
  const handlePress = useCanvasPress();
  return (
    <Stage
      view={view}
      Backdrop={onMap ? SheetMap : SheetPicture}
      Underlay={onMap ? undefined : SheetShapes}
      drawing={staticDrawing}
      preview={{ drawing: previewDrawing, bounds: previewBounds }}
      magnifier={magnifier}
      onPress={handlePress}
    >
      <ToolHint />
      <PanHint />
      {onMap && <MapNotices view={view} />}
      {isOutlining && <OutlinePanel />}
      <Rail side="right">
        {sheet.source === 'image' && <ContrastControl image={sheet.image} />}
        {onMap && <PositionCapture />}
        {isOutlining && <OutlineActions />}
        {isAssigningMaterials ? <MaterialActions /> : <SelectionActions />}
        {!isOutlining && !isAssigningMaterials && <ShapeMenu />}
      </Rail>
      <ToolRail />
      <SelectionEditor />
    </Stage>
  );
};
