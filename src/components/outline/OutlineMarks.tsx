import React from 'react';
import { G, Path } from 'react-native-svg';

import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { usePointSize } from '@/contexts/MagnificationContext';
import { listOutlines } from '@/core/outline/editing/layerOutlines';
import { getOutlinePathData } from '@/core/outline/editing/outlinePolygons';
import { listCandidates } from '@/core/outline/editing/review';
import { placementOfPlane, svgTransform } from '@/core/stage/camera';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { palette, shapeStyle } from '@/theme';
import type { FoundOutline } from '@/types/outline.types';

const COLORS = { sure: palette.action, unsure: palette.errorOnNavy, cutByBorder: palette.white };
/** In screen points. A navy casing keeps the dashes visible on any picture. */
const STROKE = { casing: 3, width: 2, dash: 5, gap: 3 };

const getColor = ({ isUnsure, isCutByBorder }: FoundOutline): string =>
  isUnsure ? COLORS.unsure : isCutByBorder ? COLORS.cutByBorder : COLORS.sure;

/** Dashes the outlines that are no layers yet, and the layers that the border cuts. */
export const OutlineMarks: React.FC = () => {
  const viewport = useSignal(useCanvas().view.settled);
  const { sheet } = useEditState();
  const { state } = useOutliner();
  const review = useSignalPart(state, (current) => current.review);
  const question = useSignalPart(state, (current) => current.question);
  const pixelsPerPoint = usePointSize() / viewport.camera.scale;

  const outlines = [
    ...listOutlines(sheet).filter(({ isCutByBorder }) => isCutByBorder),
    ...(review ? listCandidates(review, sheet) : []),
    ...(question ? [question] : []),
  ];
  const paths = Object.values(COLORS).flatMap((color) => {
    const matching = outlines.filter((outline) => getColor(outline) === color);
    return matching.length > 0 ? { color, data: matching.map(getOutlinePathData).join('') } : [];
  });
  return (
    <G transform={svgTransform(placementOfPlane(viewport))} strokeLinejoin="round">
      {paths.map(({ color, data }) => (
        <G key={color}>
          <Path
            d={data}
            fill={color}
            fillOpacity={shapeStyle.fillOpacity}
            stroke={palette.navy}
            strokeWidth={STROKE.casing * pixelsPerPoint}
          />
          <Path
            d={data}
            fill="none"
            stroke={color}
            strokeWidth={STROKE.width * pixelsPerPoint}
            strokeDasharray={[STROKE.dash * pixelsPerPoint, STROKE.gap * pixelsPerPoint]}
          />
        </G>
      ))}
    </G>
  );
};
