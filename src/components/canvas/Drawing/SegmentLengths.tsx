import React from 'react';

import { LengthTag } from '@/components/stage/LengthTag';
import { useWork } from '@/contexts/WorkContext';
import { segmentLength } from '@/core/geometry/sampling';
import { getLabelledSegments } from '@/core/stage/outlineRuns';
import { spreadOut } from '@/core/stage/segmentLabel';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { formatLength } from '@/core/units/format';
import { leadingUnit } from '@/core/units/projectUnits';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

export const SegmentLengths: React.FC<{ layer: Layer; viewport: Viewport }> = ({
  layer,
  viewport,
}) => {
  const { project } = useWork();
  const notation = useNotation();
  const surface = surfaceOf(project);
  if (!surface.hasScale) return null;
  const unit = leadingUnit(project, notation);

  return spreadOut(getLabelledSegments(layer, viewport)).map(({ index, ...spot }) => (
    <LengthTag
      key={index}
      {...spot}
      text={formatLength(segmentLength(surface, layer, index), unit, notation.decimalMark)}
      isLocked={layer.segments[index].lockedLength !== null}
    />
  ));
};
