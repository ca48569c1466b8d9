import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { LengthTag } from '@/components/stage/LengthTag';
import { Line } from '@/components/stage/Line';
import { usePointSize } from '@/contexts/MagnificationContext';
import { useServices } from '@/contexts/ServicesContext';
import { dotsPath, writePoint } from '@/core/drawing/svgPath';
import { midpoint } from '@/core/geometry/vectors';
import { spotAlong } from '@/core/stage/segmentLabel';
import { formatLength } from '@/core/units/format';
import type { KnownRectangle } from '@/hooks/scale/useKnownRectangle';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Point, Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

interface MarksProps {
  marks: Point[];
  draft: Signal<Point[] | null>;
  settled: Signal<Viewport>;
  rectangle: KnownRectangle;
}

/** The scale line, or the marked rectangle with the length that each side is taken to have. */
export const Marks: React.FC<MarksProps> = ({ marks, draft, settled, rectangle }) => {
  const { decimalMark } = useServices().device;
  const inLoupe = usePointSize() < 1;
  const live = useSignal(draft) ?? marks;
  const arranged = rectangle.arrange(live);
  const points = (arranged.ok ? arranged.value : live).map(useSignal(settled).toScreen);
  if (points.length === 0) return null;

  const path = `M${points.map((point) => writePoint(point)).join('L')}${points.length === 4 ? 'Z' : ''}`;
  const sides = arranged.ok && rectangle.sides.ok && !inLoupe ? rectangle.sides.value : null;

  return (
    <>
      <Line path={path} color={palette.warning} />
      <Dots path={dotsPath(points)} color={palette.warning} />
      {sides &&
        [sides.width, sides.height].map((metres, at) => (
          <LengthTag
            key={at}
            {...spotAlong(points[at], midpoint(points[at], points[at + 1]), points[at + 1])}
            room={Infinity}
            text={formatLength(metres, sides.unit, decimalMark)}
          />
        ))}
    </>
  );
};
