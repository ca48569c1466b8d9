import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { Line } from '@/components/stage/Line';
import { usePointSize } from '@/contexts/MagnificationContext';
import { dotsPath } from '@/core/drawing/svgPath';
import type { ScreenOutline } from '@/core/stage/outlineRuns';
import { getBendHandles, getSegmentsPath, getSelectedPath } from '@/core/stage/selectionPaths';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectTool } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';
import type { Selection } from '@/types/editing.types';
import type { Position, Surface, Viewport } from '@/types/geometry.types';

import { FocusedShape } from './FocusedShape';
import { SegmentLengths } from './SegmentLengths';
import { VertexDots } from './VertexDots';

interface FocusedLayerProps {
  /** The focused layer, or an excerpt of it. */
  layer: Layer;
  outline: ScreenOutline;
  viewport: Viewport;
  /** Measures the length labels. */
  surface: Surface;
  selection: Selection | null;
  /** A map draws the committed shape itself, and needs only the handles and labels. */
  shape: 'filled' | 'outlined' | 'hidden';
  /** Whether the first and last vertices of `layer` are marked as the ends of an open outline. */
  marksStart: boolean;
  marksEnd: boolean;
  dashedSegments?: number[];
}

/** Renders `outline` with its selection, handles and length labels. */
export const FocusedLayer: React.FC<FocusedLayerProps> = ({
  layer,
  outline,
  viewport,
  surface,
  selection,
  shape,
  marksStart,
  marksEnd,
  dashedSegments = [],
}) => {
  const tool = useAppSelector(selectTool);
  const inLoupe = usePointSize() < 1;
  const { vertices, color } = layer;
  const toDots = (positions: Position[]): string => dotsPath(positions.map(viewport.toScreen));
  const selectedPath = getSelectedPath(layer, selection, viewport, outline);
  const dashedPath = getSegmentsPath(layer, dashedSegments, viewport);
  const selectedDot = selection?.kind === 'vertex' ? toDots([vertices[selection.index]]) : '';
  // Without the selected vertex, the markers do not change while it is dragged.
  const largeMarkers = outline.largeMarkers.replace(selectedDot, '');

  return (
    <>
      {selectedPath !== '' && <Line path={selectedPath} color={palette.selection} width={10} />}
      {shape !== 'hidden' && outline.path !== '' && (
        <FocusedShape
          layer={layer}
          outline={{ ...outline, largeMarkers }}
          isFilled={shape === 'filled' && !inLoupe}
        />
      )}
      {dashedPath !== '' && <Line path={dashedPath} color={palette.white} dashed />}
      {!inLoupe && (
        <SegmentLengths layer={layer} segments={outline.labelledSegments} surface={surface} />
      )}
      {marksEnd && <VertexDots path={toDots(vertices.slice(-1))} color={color} role="plain" />}
      {marksStart && <VertexDots path={toDots(vertices.slice(0, 1))} color={color} role="start" />}
      {tool === 'select' && (
        <Dots
          path={toDots(getBendHandles(layer, selection, viewport, outline))}
          color={palette.white}
          ring={palette.navy}
          radius={5}
        />
      )}
      <VertexDots path={selectedDot} color={color} role="selected" />
    </>
  );
};
