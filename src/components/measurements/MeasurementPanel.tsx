import React, { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScaleOffer } from '@/components/canvas/SelectionEditor/ScaleOffer';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { MAX_PLANNED_VERTICES } from '@/core/constraints/dimensions';
import { focusedLayer } from '@/core/drawing/editState';
import { canTypeSide, isEmptyGrid } from '@/core/editing/tools/typedTool';
import { getSurface } from '@/core/surfaces/getSurface';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectTool } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';
import type { EditState, ToolId } from '@/types/editing.types';

import { DimensionEntry } from './DimensionEntry';
import { DimensionsButton } from './DimensionsButton';
import { GridChoices } from './GridChoices';
import { SideEntry } from './SideEntry';

const SKETCHING_TOOLS: ToolId[] = ['line', 'constrained', 'curve'];

function isUnmeasuredSketch(editState: EditState): boolean {
  const { closed, segments } = focusedLayer(editState);
  return (
    editState.sheet.source === 'grid' &&
    closed &&
    segments.length <= MAX_PLANNED_VERTICES &&
    segments.every(({ lockedLength }) => lockedLength === null)
  );
}

function renderContent(tool: ToolId, editState: EditState): React.ReactNode {
  const isTyping = tool === 'typed' || tool === 'dimensions';
  if (isTyping && !getSurface(editState.sheet).hasScale) return <ScaleOffer />;
  if (tool === 'typed') return canTypeSide(editState) && <SideEntry />;
  if (isEmptyGrid(editState.sheet)) return <GridChoices />;
  const { id, visible, segments } = focusedLayer(editState);
  if (tool === 'dimensions') return visible && segments.length > 0 && <DimensionEntry key={id} />;
  return (
    SKETCHING_TOOLS.includes(tool) &&
    isUnmeasuredSketch(editState) && <DimensionsButton label="Enter measurements" />
  );
}

/** Fits a typed shape to the taller stage that remains when closing it removes `SideEntry`. */
function useFitAfterTyping(tool: ToolId, editState: EditState): void {
  const { fitAfterResize } = useCanvas();
  const isTypingOnGrid = tool === 'typed' && editState.sheet.source === 'grid';
  const hasSideEntry = isTypingOnGrid && canTypeSide(editState);
  const hadSideEntry = useRef(hasSideEntry);
  useLayoutEffect(() => {
    if (isTypingOnGrid && hadSideEntry.current && !hasSideEntry) fitAfterResize();
    hadSideEntry.current = hasSideEntry;
  }, [isTypingOnGrid, hasSideEntry, fitAfterResize]);
}

/** The form under the stage for typed sides, diagonals and angles. It stays above a keyboard. */
export const MeasurementPanel: React.FC = () => {
  const tool = useAppSelector(selectTool);
  const editState = useEditState();
  useFitAfterTyping(tool, editState);
  const content = renderContent(tool, editState);
  return (
    content && (
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        {content}
      </ScrollView>
    )
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 0, backgroundColor: palette.navy },
  content: { gap: 6, padding: 8 },
});
