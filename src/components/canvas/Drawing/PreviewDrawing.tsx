import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { SnapMark } from '@/components/stage/SnapMark';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { dotsPath } from '@/core/drawing/svgPath';
import { getReplacedEnds } from '@/core/stage/draftScene';
import { getScreenOutline, NO_MARKERS } from '@/core/stage/outlineRuns';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { LayerPatch } from '@/types/editing.types';
import type { Viewport } from '@/types/geometry.types';

import { FocusedLayer } from './FocusedLayer';
import { UnfocusedShapes } from './UnfocusedShapes';

interface ChangedEdgesProps {
  patch: LayerPatch;
  dashedSegments: number[];
  viewport: Viewport;
}

const ChangedEdges: React.FC<ChangedEdgesProps> = ({ patch, dashedSegments, viewport }) => {
  const { sheet } = useEditState();
  const { excerpt, replaced, selection, isSimplified } = patch;
  const committedLayer = sheet.layers.find(({ id }) => id === excerpt.id);
  const replacedEnds = getReplacedEnds(committedLayer, replaced);
  const isPartial = committedLayer && replaced.count < committedLayer.segments.length;
  const wholeLayer = isPartial ? committedLayer : excerpt;
  const outline = getScreenOutline(excerpt, viewport);
  return (
    <FocusedLayer
      layer={excerpt}
      outline={isSimplified ? { ...outline, ...NO_MARKERS } : outline}
      viewport={viewport}
      surface={getLayerSurface(sheet, wholeLayer)}
      selection={selection}
      shape="filled"
      marksStart={!wholeLayer.closed && replacedEnds.start}
      marksEnd={!wholeLayer.closed && replacedEnds.end}
      dashedSegments={dashedSegments}
    />
  );
};

/** Renders what the touch in progress changes. It is the only drawing that renders on each frame. */
export const PreviewDrawing: React.FC = () => {
  const canvas = useCanvas();
  const viewport = useSignal(canvas.view.settled);
  const preview = useSignal(canvas.preview);
  const draft = useSignal(canvas.draft);
  if (!preview) return null;

  const snapPoint = draft?.snappedTo ? (draft.snapPoint ?? draft.cursor) : undefined;
  const { patch, dashedSegments, unfocusedLayers, anchors, color } = preview;
  return (
    <>
      {unfocusedLayers.length > 0 && (
        <UnfocusedShapes layers={unfocusedLayers} viewport={viewport} />
      )}
      {patch && <ChangedEdges patch={patch} dashedSegments={dashedSegments} viewport={viewport} />}
      <Dots path={dotsPath(anchors.map(viewport.toScreen))} color={palette.white} ring={color} />
      {snapPoint && <SnapMark point={snapPoint} />}
    </>
  );
};
