import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { SnapMark } from '@/components/stage/SnapMark';
import { useCanvas } from '@/contexts/CanvasContext';
import { dotsPath } from '@/core/drawing/svgPath';
import { getScreenOutline, NO_MARKERS } from '@/core/stage/outlineRuns';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { PreviewPatch } from '@/types/canvas.types';
import type { Viewport } from '@/types/geometry.types';

import { FocusedLayer } from './FocusedLayer';
import { UnfocusedShapes } from './UnfocusedShapes';

interface ChangedEdgesProps {
  patch: PreviewPatch;
  dashedSegments: number[];
  viewport: Viewport;
}

const ChangedEdges: React.FC<ChangedEdgesProps> = ({ patch, dashedSegments, viewport }) => {
  const { excerpt, surface, selection, isSimplified, marksStart, marksEnd } = patch;
  const outline = getScreenOutline(excerpt, viewport);
  return (
    <FocusedLayer
      layer={excerpt}
      outline={isSimplified ? { ...outline, ...NO_MARKERS } : outline}
      viewport={viewport}
      surface={surface}
      selection={selection}
      shape="filled"
      marksStart={marksStart}
      marksEnd={marksEnd}
      dashedSegments={dashedSegments}
    />
  );
};

/** Renders a preview that sprites cannot show. It is the only drawing that renders on each frame. */
export const PreviewDrawing: React.FC = () => {
  const canvas = useCanvas();
  const viewport = useSignal(canvas.view.settled);
  const preview = useSignal(canvas.preview);
  if (!preview) return null;

  const { patch, dashedSegments, unfocusedLayers, anchors, color, snapPoint } = preview;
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
