import React from 'react';

import { LengthTag } from '@/components/stage/LengthTag';
import { Line } from '@/components/stage/Line';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { getDimensionKey, measureDimension } from '@/core/constraints/dimensions';
import { getConstraints } from '@/core/constraints/measurements';
import { formatMeasurement } from '@/core/constraints/wording';
import { focusedLayer } from '@/core/drawing/editState';
import { canClose } from '@/core/editing/shapes/path';
import { getChosenDimension } from '@/core/editing/tools/dimensionsTool';
import { getDimensionMark, getVertexLabels } from '@/core/stage/dimensionMarks';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import { useMeasurementPlan } from '@/hooks/measurements/useMeasurementPlan';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { useSignal } from '@/hooks/useSignal';
import { selectTool } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';
import type { Dimension } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { ToolId } from '@/types/editing.types';
import type { Viewport } from '@/types/geometry.types';

/** Highlights the dimension that the field asks for, and letters the corners. */
const EntryMarks: React.FC<{ layer: Layer; viewport: Viewport }> = ({ layer, viewport }) => {
  const plan = useMeasurementPlan();
  const dimension = getChosenDimension(useEditState()) ?? plan?.suggestions[0];
  return (
    <>
      {dimension && (
        <Line
          path={getDimensionMark(layer, dimension, viewport).path}
          color={palette.selection}
          width={6}
        />
      )}
      {getVertexLabels(layer, viewport).map((label) => (
        <LengthTag key={label.text} {...label} />
      ))}
    </>
  );
};

const LayerMarks: React.FC<{ layer: Layer; tool: ToolId }> = ({ layer, tool }) => {
  const viewport = useSignal(useCanvas().view.settled);
  const surface = getLayerSurface(useEditState().sheet, layer);
  const notation = useNotation();
  if (useStaticScene().replaced !== null) return null;

  const renderMark = (dimension: Dimension, isLocked: boolean): React.ReactNode => {
    const { path, label } = getDimensionMark(layer, dimension, viewport);
    const measurement = { ...dimension, value: measureDimension(surface, layer, dimension) };
    const text = formatMeasurement(surface, layer, measurement, notation);
    return (
      <React.Fragment key={getDimensionKey(dimension)}>
        {dimension.kind === 'diagonal' && <Line path={path} color={layer.color} width={2} dashed />}
        <LengthTag {...label} text={text} isLocked={isLocked} />
      </React.Fragment>
    );
  };

  const closingSide: Dimension = { kind: 'diagonal', indices: [0, layer.vertices.length - 1] };
  return (
    <>
      {tool === 'dimensions' && <EntryMarks layer={layer} viewport={viewport} />}
      {getConstraints(surface, layer)
        .filter(({ kind }) => kind === 'diagonal' || (kind === 'angle' && tool === 'dimensions'))
        .map((constraint) => renderMark(constraint, true))}
      {tool === 'typed' && canClose(surface, layer) && renderMark(closingSide, false)}
    </>
  );
};

/** Draws the focused layer's typed diagonals and angles, and the side that Close would add. */
export const DimensionMarks: React.FC = () => {
  const editState = useEditState();
  const layer = focusedLayer(editState);
  const tool = useAppSelector(selectTool);
  const isInLoupe = usePointSize() < 1;
  const hasMarks = layer.constraints !== undefined || tool === 'typed' || tool === 'dimensions';
  if (!hasMarks || isInLoupe || !layer.visible || layer.segments.length === 0) return null;
  return (
    getLayerSurface(editState.sheet, layer).hasScale && <LayerMarks layer={layer} tool={tool} />
  );
};
