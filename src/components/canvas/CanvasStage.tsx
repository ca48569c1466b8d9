import React from 'react';

import { MapNotices } from '@/components/map/MapNotices';
import { SheetMap } from '@/components/map/SheetMap';
import { OutlineControls } from '@/components/outline/OutlineControls';
import { PositionCapture } from '@/components/position/PositionCapture';
import { Rail } from '@/components/stage/Rail';
import { Stage } from '@/components/stage/Stage';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { useToolTouch } from '@/hooks/canvas/useToolTouch';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/store/preferences/preferencesSlice';

import { FocusedLayer } from './Drawing/FocusedLayer';
import { SheetPicture } from './SheetPicture';
import { SelectionActions } from './SelectionActions/SelectionActions';
import { SelectionEditor } from './SelectionEditor/SelectionEditor';
import { ToolHint } from './ToolHint';
import { ToolRail } from './ToolRail/ToolRail';

const drawing = <FocusedLayer />;

export const CanvasStage: React.FC = () => {
  const { view } = useCanvas();
  const onMap = useEditState().sheet.source === 'map';
  const { magnifier } = useAppSelector(selectPreferences);
  const handlePress = useToolTouch();
  return (
    <Stage
      view={view}
      Backdrop={onMap ? SheetMap : SheetPicture}
      drawing={drawing}
      magnifier={magnifier}
      onPress={handlePress}
    >
      <ToolHint />
      {onMap ? <MapNotices view={view} /> : <OutlineControls />}
      <Rail side="right">
        {onMap && <PositionCapture />}
        <SelectionActions />
      </Rail>
      <ToolRail />
      <SelectionEditor />
    </Stage>
  );
};
