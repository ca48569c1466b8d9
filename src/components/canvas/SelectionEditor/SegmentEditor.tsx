import React, { useState } from 'react';

import { ConflictNotice } from '@/components/measurements/ConflictNotice';
import { PlanSummary } from '@/components/measurements/PlanSummary';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { createSide } from '@/core/constraints/dimensions';
import { canResizeBySide, moveSideEnd, resizeBySide } from '@/core/constraints/typedSide';
import { hasSquareCorners, isOppositeLocked } from '@/core/editing/shapes/typedLength';
import { segmentLength } from '@/core/geometry/sampling';
import { useApplyLayer } from '@/hooks/editing/useApplyLayer';
import { useLengthEntry } from '@/hooks/editing/useLengthEntry';
import { useApplyMeasurement } from '@/hooks/measurements/useApplyMeasurement';
import { useFrameLayer } from '@/hooks/measurements/useFramedLayer';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';

import { FieldRow } from './FieldRow';
import { useRoomBetweenRails } from './useRoomBetweenRails';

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
  const [resizesShape, setResizesShape] = useState(false);
  const apply = useApplyLayer();
  const frameLayer = useFrameLayer(useRoomBetweenRails().insets.left);
  const handleSolved = (value: Layer): void => apply({ ok: true, value }, [length]);
  const { conflict, applyMeasurement } = useApplyMeasurement(handleSolved);
  const canResize = canResizeBySide(surface, layer, index);
  const isResizing = canResize && resizesShape;
  const isEverySideTyped = layer.segments.every(({ lockedLength }) => lockedLength !== null);

  const handleApply = (): void => {
    if (!length.metres.ok) return;
    const metres = length.metres.value;
    const result = isResizing
      ? resizeBySide(surface, layer, index, metres)
      : moveSideEnd(surface, layer, index, metres, keepsSquare);
    if (!result) return void applyMeasurement({ ...createSide(layer, index), value: metres });
    apply(result, [length]);
    if (isResizing && result.ok) frameLayer(result.value);
  };

  return (
    <>
      <FieldRow entries={{ Length: length }} onApply={handleApply} />
      {conflict && <ConflictNotice conflict={conflict} onCorrect={handleSolved} />}
      {hasSquareCorners(surface, layer, index) && (
        <ToggleRow label="Keep corners square" value={keepsSquare} onChange={setKeepsSquare} />
      )}
      {canResize && (
        <ToggleRow label="Resize whole shape" value={resizesShape} onChange={setResizesShape} />
      )}
      {layer.closed && isEverySideTyped && <PlanSummary />}
    </>
  );
};
