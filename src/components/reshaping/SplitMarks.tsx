import React from 'react';
import { G } from 'react-native-svg';

import { LengthTag } from '@/components/stage/LengthTag';
import { Line } from '@/components/stage/Line';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { writePoint } from '@/core/drawing/svgPath';
import { boxAround } from '@/core/geometry/boxes';
import { getSplitPlan } from '@/core/reshaping/splitLayer';
import { formatPartAreas } from '@/core/reshaping/wording';
import { findLabelCenter } from '@/core/stage/findLabelCenter';
import { useNotation } from '@/hooks/useNotation';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Position } from '@/types/geometry.types';

/** A part's tag is shown even where it overflows the part. */
const ANCHOR_SIZE = { width: 1, height: 1 };

const DashedLines: React.FC<{ lines: Position[][] }> = ({ lines }) => {
  const { toScreen } = useSignal(useCanvas().view.settled);
  const path = lines
    .map((line) => `M${line.map((end) => writePoint(toScreen(end))).join('L')}`)
    .join('');
  return (
    <>
      <Line path={path} color={palette.navy} />
      <Line path={path} color={palette.white} dashed />
    </>
  );
};

const PlannedParts: React.FC = () => {
  const editState = useEditState();
  const { toScreen } = useSignal(useCanvas().view.settled);
  const { plane, lines, parts } = getSplitPlan(editState);
  const areas = formatPartAreas(editState.sheet, parts, useNotation());
  if (lines.length === 0) return null;
  return (
    <G testID="split-marks">
      <DashedLines lines={lines.map((line) => line.map(plane.unproject))} />
      {parts.map(({ ring, suffix }, index) => {
        const points = ring.map((point) => toScreen(plane.unproject(point)));
        const centre = findLabelCenter(points, boxAround(points), [], ANCHOR_SIZE) ?? points[0];
        return <LengthTag key={suffix} {...centre} angle={0} room={Infinity} text={areas[index]} />;
      })}
    </G>
  );
};

/** The lines of the pending split and the area of each part, between touches. */
export const SplitMarks: React.FC = () => {
  const { split } = useEditState().focus;
  const isShown = useSignalPart(
    useCanvas().draft,
    (draft) => split !== undefined && draft === null,
  );
  return isShown && <PlannedParts />;
};

/** The split line while a finger moves it. */
export const SplitPreview: React.FC = () => {
  const { split } = useEditState().focus;
  const anchors = useSignalPart(useCanvas().preview, (preview) => split && preview?.anchors);
  return anchors?.length === 2 && <DashedLines lines={[anchors]} />;
};
