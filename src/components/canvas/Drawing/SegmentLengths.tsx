import React from 'react';

import { LengthTag } from '@/components/stage/LengthTag';
import { segmentLength } from '@/core/geometry/sampling';
import type { LabelledSegment } from '@/core/stage/outlineRuns';
import { spreadOut } from '@/core/stage/segmentLabel';
import { formatMeasuredLength } from '@/core/units/format';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

interface SegmentLengthsProps {
  layer: Layer;
  segments: LabelledSegment[];
  /** From `getLayerSurface`. */
  surface: Surface;
}

export const SegmentLengths: React.FC<SegmentLengthsProps> = ({ layer, segments, surface }) => {
  const notation = useNotation();
  // The areas of the parts need the room.
  const isSplitting = useAppSelector(({ editor }) => editor.focus.split !== undefined);
  if (!surface.hasScale || isSplitting) return null;

  return spreadOut(segments).map(({ index, ...spot }) => (
    <LengthTag
      key={index}
      {...spot}
      text={formatMeasuredLength(segmentLength(surface, layer, index), notation)}
      isLocked={layer.segments[index].lockedLength !== null}
    />
  ));
};
