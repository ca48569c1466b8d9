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
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Point, Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

interface MarksProps {
  marks: Point[];
  /** The mark that has snapped, if any. */
  snapped?: Point;
  settled: Signal<Viewport>;
  rectangle: KnownRectangle;
}

interface DraftProps extends Pick<MarksProps, 'settled' | 'rectangle'> {
  draft: Signal<MarkDraft | null>;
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
const Marks: React.FC<MarksProps> = ({ marks, snapped, settled, rectangle }) => {
  const { decimalMark } = useServices().device;
  const inLoupe = usePointSize() < 1;
  const { toScreen } = useSignal(settled);
  const arranged = rectangle.arrange(marks);
  const points = (arranged.ok ? arranged.value : marks).map(toScreen);
  if (points.length === 0) return null;

  const path = `M${points.map((point) => writePoint(point)).join('L')}${points.length === 4 ? 'Z' : ''}`;
  const sides = arranged.ok && rectangle.sides.ok && !inLoupe ? rectangle.sides.value : null;

  return (
    <>
      <Line path={path} color={palette.warning} />
      <Dots path={dotsPath(points)} color={palette.warning} />
      {snapped && <SnapMark point={toScreen(snapped)} />}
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

/** Renders `marks` between touches. */
export const CommittedMarks: React.FC<DraftProps & { marks: Point[] }> = ({ draft, ...rest }) =>
  !useSignalPart(draft, Boolean) && <Marks {...rest} />;

/** Renders the marks during a touch. */
export const DraftMarks: React.FC<DraftProps> = ({ draft, ...rest }) => {
  const current = useSignal(draft);
  if (!current) return null;
  const { marks, held, snappedTo } = current;
  return <Marks {...rest} marks={marks} snapped={snappedTo === undefined ? undefined : held} />;
};
