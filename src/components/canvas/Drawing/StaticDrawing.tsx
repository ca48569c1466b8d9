import React from 'react';

import { CrossingMarks } from '@/components/canvas/Figures/CrossingMarks';
import { Dots } from '@/components/stage/Dots';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { dotsPath } from '@/core/drawing/svgPath';
import { getReplacedEnds } from '@/core/stage/draftScene';
import { getScreenOutline, NO_MARKERS } from '@/core/stage/outlineRuns';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLingering } from '@/hooks/useLingering';
import { useSignal } from '@/hooks/useSignal';
import { selectIsAssigningMaterials } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';

import { FocusedLayer } from './FocusedLayer';

/** How long a map may take to show a shape that it has just been given. */
const MAP_HANDOVER_MS = 300;

/** Renders the focused layer without the edges that a touch is changing. */
export const StaticDrawing: React.FC = () => {
  const viewport = useSignal(useCanvas().view.settled);
  const { sheet } = useEditState();
  // Vertices and lengths would cover the small shapes that are to be tapped.
  const hidesMarkers = useAppSelector(selectIsAssigningMaterials);
  const { layers, unfocusedLayers, focusedLayerId, replaced, selection, anchors } =
    useStaticScene();
  const isOnMap = viewport.surface.kind === 'map';
  // A map draws its own shapes, except the one that a touch is changing.
  const isHandingOver = useLingering(isOnMap && replaced !== null, MAP_HANDOVER_MS);
  const inLoupe = usePointSize() < 1;
  const shapeOnMap = isHandingOver || inLoupe ? 'outlined' : 'hidden';
  const shapeOnPicture = replaced ? 'outlined' : 'filled';

  const layer = layers.find(({ id, visible }) => id === focusedLayerId && visible);
  const outline = layer && getScreenOutline(layer, viewport, replaced);
  const replacedEnds = getReplacedEnds(layer, replaced);
  const singleVertexLayers = unfocusedLayers.filter(
    ({ visible, vertices }) => visible && vertices.length === 1,
  );

  return (
    <>
      {singleVertexLayers.map(({ id, vertices, color }) => (
        <Dots key={id} path={dotsPath(vertices.map(viewport.toScreen))} color={color} />
      ))}
      {layer && outline && (
        <>
          <FocusedLayer
            layer={layer}
            outline={hidesMarkers ? { ...outline, ...NO_MARKERS } : outline}
            viewport={viewport}
            surface={getLayerSurface(sheet, layer)}
            selection={selection}
            shape={isOnMap ? shapeOnMap : shapeOnPicture}
            marksStart={!layer.closed && !replacedEnds.start}
            marksEnd={!layer.closed && !replacedEnds.end}
          />
          <Dots
            path={dotsPath(anchors.map(viewport.toScreen))}
            color={palette.white}
            ring={layer.color}
          />
        </>
      )}
      <CrossingMarks viewport={viewport} />
    </>
  );
};
