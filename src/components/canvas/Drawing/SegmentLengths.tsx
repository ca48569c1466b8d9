import React from 'react';

import { LengthTag } from '@/components/stage/LengthTag';
import { useEditState } from '@/contexts/EditorContext';
import { segmentLength } from '@/core/geometry/sampling';
import { getLabelledSegments } from '@/core/stage/outlineRuns';
import { spreadOut } from '@/core/stage/segmentLabel';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import { formatLength } from '@/core/units/format';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';

export const SegmentLengths: React.FC<{ layer: Layer; viewport: Viewport }> = ({
  layer,
  viewport,
}) => {
  const { sheet } = useEditState();
  const notation = useNotation();
  const surface = getLayerSurface(sheet, layer);
  if (!surface.hasScale) return null;
  const unit = notation.leadingUnit;

  return spreadOut(getLabelledSegments(layer, viewport)).map(({ index, ...spot }) => (
    <LengthTag
      key={index}
      {...spot}
      text={formatLength(segmentLength(surface, layer, index), unit, notation.decimalMark)}
      isLocked={layer.segments[index].lockedLength !== null}
    />
  ));
};
