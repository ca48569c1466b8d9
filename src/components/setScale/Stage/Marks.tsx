import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { LengthTag } from '@/components/stage/LengthTag';
import { Line } from '@/components/stage/Line';
import { SnapMark } from '@/components/stage/SnapMark';
import { usePointSize } from '@/contexts/MagnificationContext';
import { useServices } from '@/contexts/ServicesContext';
import { dotsPath, writePoint } from '@/core/drawing/svgPath';
import { midpoint } from '@/core/geometry/vectors';
import type { MarkDraft } from '@/core/scale/marks';
import { positionLabel, type LabelSpot } from '@/core/stage/segmentLabel';
import { formatLength } from '@/core/units/format';
import type { KnownRectangle } from '@/hooks/scale/useKnownRectangle';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Point, Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

interface MarksProps {
  marks: Point[];
  draft: Signal<MarkDraft | null>;
  settled: Signal<Viewport>;
  rectangle: KnownRectangle;
}

/** Labels sit above or left of a line, so of two opposite sides this picks the top or left one. */
function positionSideLabel(corners: readonly Point[], sideIndex: number): LabelSpot {
  const [first, opposite] = [sideIndex, sideIndex + 2].map((index) => {
    const [from, to] = [corners[index], corners[(index + 1) % corners.length]];
    return positionLabel(from, midpoint(from, to), to);
  });
  return first.x + first.y < opposite.x + opposite.y ? first : opposite;
}

/** The scale line, or the marked rectangle with the length that each side is taken to have. */
export const Marks: React.FC<MarksProps> = ({ marks, draft, settled, rectangle }) => {
  const { decimalMark } = useServices().device;
  const inLoupe = usePointSize() < 1;
  const touch = useSignal(draft);
  const { toScreen } = useSignal(settled);
  const live = touch?.marks ?? marks;
  const arranged = rectangle.arrange(live);
  const points = (arranged.ok ? arranged.value : live).map(toScreen);
  if (points.length === 0) return null;

  const path = `M${points.map((point) => writePoint(point)).join('L')}${points.length === 4 ? 'Z' : ''}`;
  const sides = arranged.ok && rectangle.sides.ok && !inLoupe ? rectangle.sides.value : null;

  return (
    <>
      <Line path={path} color={palette.warning} />
      <Dots path={dotsPath(points)} color={palette.warning} />
      {touch?.snappedTo !== undefined && <SnapMark point={toScreen(touch.held)} />}
      {sides &&
        [sides.width, sides.height].map((metres, sideIndex) => (
          <LengthTag
            key={sideIndex}
            {...positionSideLabel(points, sideIndex)}
            room={Infinity}
            text={formatLength(metres, sides.unit, decimalMark)}
          />
        ))}
    </>
  );
};
