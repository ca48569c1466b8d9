import React from 'react';

import { CrossingMarks } from '@/components/canvas/Figures/CrossingMarks';
import { Dots } from '@/components/stage/Dots';
import { Line } from '@/components/stage/Line';
import { useCanvas } from '@/contexts/CanvasContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { useEditState } from '@/contexts/EditorContext';
import { dotsPath } from '@/core/drawing/svgPath';
import { focusedLayer } from '@/core/drawing/editState';
import { bendHandles, segmentsPath, selectedPath } from '@/core/stage/selectionPaths';
import { useDraftedLayerId } from '@/hooks/canvas/useDraftedLayerId';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLingering } from '@/hooks/useLingering';
import { useSignal } from '@/hooks/useSignal';
import { selectTool } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';
import type { Position } from '@/types/geometry.types';

import { FocusedShape } from './FocusedShape';
import { SegmentLengths } from './SegmentLengths';

/** How long a map may take to show a shape that it has just been given. */
const MAP_HANDOVER_MS = 300;

/** Renders the focused layer, or its draft during a touch, with its handles and length labels. */
export const FocusedLayer: React.FC = () => {
  const canvas = useCanvas();
  const draft = useSignal(canvas.draft);
  const viewport = useSignal(canvas.view.settled);
  const committed = useEditState();
  const tool = useAppSelector(selectTool);
  const inLoupe = usePointSize() < 1;
  // A map draws its own shapes, except the one that a finger is changing.
  const onPicture = viewport.surface.kind === 'image';
  const isDrafted = useDraftedLayerId() !== null;
  const isHandingOver = useLingering(isDrafted, MAP_HANDOVER_MS);

  const editState = draft?.editState ?? committed;
  const layer = focusedLayer(editState);
  if (!layer.visible) return null;

  const { selection, anchors } = editState.focus;
  const dots = (positions: Position[]): string => dotsPath(positions.map(viewport.toScreen));
  const halo = selectedPath(layer, selection, viewport);
  const preview = segmentsPath(layer, draft?.previewSegments ?? [], viewport);
  const loose = layer.closed ? [] : layer.vertices;

  return (
    <>
      {halo !== '' && <Line path={halo} color={palette.selection} width={10} />}
      {(onPicture || isHandingOver) && (
        <FocusedShape
          layer={layer}
          viewport={viewport}
          isFilled={!inLoupe && (onPicture || isDrafted)}
        />
      )}
      {preview !== '' && <Line path={preview} color={palette.white} dashed />}
      {!inLoupe && <SegmentLengths layer={layer} viewport={viewport} />}
      <Dots path={dots(loose.slice(-1))} color={layer.color} />
      <Dots
        path={dots([...loose.slice(0, 1), ...anchors])}
        color={palette.white}
        ring={layer.color}
      />
      {tool === 'select' && (
        <Dots
          path={dots(bendHandles(layer, selection, viewport))}
          color={palette.white}
          ring={palette.navy}
          radius={5}
        />
      )}
      {selection?.kind === 'vertex' && (
        <Dots path={dots([layer.vertices[selection.index]])} color={palette.selection} radius={9} />
      )}
      <CrossingMarks viewport={viewport} />
    </>
  );
};
