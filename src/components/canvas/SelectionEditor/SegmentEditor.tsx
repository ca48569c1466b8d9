import React, { useState } from 'react';

import { ToggleRow } from '@/components/shared/ToggleRow';
import {
  hasSquareCorners,
  isOppositeLocked,
  withTypedLength,
} from '@/core/editing/shapes/typedLength';
import { segmentLength } from '@/core/geometry/sampling';
import { useApplyLayer } from '@/hooks/editing/useApplyLayer';
import { useLengthEntry } from '@/hooks/editing/useLengthEntry';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

import { FieldRow } from './FieldRow';

interface SegmentEditorProps {
  surface: Surface;
  layer: Layer;
  index: number;
}

export const SegmentEditor: React.FC<SegmentEditorProps> = ({ surface, layer, index }) => {
  const isLocked = layer.segments[index].lockedLength !== null;
  const length = useLengthEntry(
    segmentLength(surface, layer, index),
    isLocked ? 'exact' : 'rounded',
  );
  const [keepsSquare, setKeepsSquare] = useState(!isOppositeLocked(layer, index));
  const apply = useApplyLayer();

  const handleApply = (): void => {
    if (!length.metres.ok) return;
    apply(withTypedLength(surface, layer, index, length.metres.value, keepsSquare), [length]);
  };

  return (
    <>
      <FieldRow entries={{ Length: length }} onApply={handleApply} />
      {hasSquareCorners(surface, layer, index) && (
        <ToggleRow label="Keep corners square" value={keepsSquare} onChange={setKeepsSquare} />
      )}
    </>
  );
};
