import React, { useMemo } from 'react';

import { MapNotices } from '@/components/map/MapNotices';
import { SheetMap } from '@/components/map/SheetMap';
import { MaterialMarks } from '@/components/materials/Assign/MaterialMarks';
import { DimensionMarks } from '@/components/measurements/DimensionMarks';
import { DividingLine } from '@/components/outline/DividingLine';
import { OutlineMarks } from '@/components/outline/OutlineMarks';
import { OverlapMarks } from '@/components/reshaping/OverlapMarks';
import { PathFills } from '@/components/reshaping/PathFills';
import { SplitMarks, SplitPreview } from '@/components/reshaping/SplitMarks';
import { Stage } from '@/components/stage/Stage';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { useCanvasPress } from '@/hooks/canvas/useCanvasPress';
import { useAppSelector } from '@/hooks/useAppStore';
import { useStableCallback } from '@/hooks/useStableCallback';
import { selectPreferences } from '@/store/preferences/preferencesSlice';

import { PreviewDrawing } from './Drawing/PreviewDrawing';
import { PreviewSprites } from './Drawing/PreviewSprites';
import { ShapeLabels } from './Drawing/ShapeLabels';
import { StaticDrawing } from './Drawing/StaticDrawing';
import { PanHint } from './PanHint';
import { SheetPicture, SheetShapes } from './SheetPicture';
import { StageControls } from './StageControls';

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

export const CanvasStage: React.FC<{ isListExpanded: boolean }> = ({ isListExpanded }) => {
  const { view, previewBounds } = useCanvas();
  const { sheet } = useEditState();
  const onMap = sheet.source === 'map';
  const { magnifier } = useAppSelector(selectPreferences);
  const handlePress = useStableCallback(useCanvasPress());
  const preview = useMemo(
    () => ({ drawing: previewDrawing, bounds: previewBounds, Sprites: PreviewSprites }),
    [previewBounds],
  );
  return (
    <Stage
      view={view}
      Backdrop={onMap ? SheetMap : SheetPicture}
      Underlay={onMap ? undefined : SheetShapes}
      drawing={staticDrawing}
      preview={preview}
      magnifier={magnifier}
      onPress={handlePress}
    >
      <PanHint />
      {onMap && <MapNotices view={view} />}
      <StageControls isListExpanded={isListExpanded} />
    </Stage>
  );
};
