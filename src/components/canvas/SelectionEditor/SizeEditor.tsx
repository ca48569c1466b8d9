import React, { useState } from 'react';

import { ToggleRow } from '@/components/shared/ToggleRow';
import { isSameLength } from '@/core/editing/shapes/locks';
import type { Sizable } from '@/core/editing/shapes/typedSize';
import { useApplyLayer } from '@/hooks/editing/useApplyLayer';
import { useLengthEntry } from '@/hooks/editing/useLengthEntry';

import { FieldRow } from './FieldRow';

export const SizeEditor: React.FC<{ shape: Sizable }> = ({ shape }) => {
  const width = useLengthEntry(shape.width, 'exact');
  const height = useLengthEntry(shape.height, 'exact');
  const isEllipse = shape.kind === 'ellipse';
  const [isCircle, setCircle] = useState(isEllipse && isSameLength(shape.height, shape.width));
  const apply = useApplyLayer();

  const handleApply = (): void => {
    const [across, down] = [width.metres, (isCircle ? width : height).metres];
    if (!across.ok || !down.ok) return;
    apply(shape.resized({ width: across.value, height: down.value }), [width, height]);
  };

  return (
    <>
      <FieldRow
        entries={isCircle ? { Diameter: width } : { Width: width, Height: height }}
        onApply={handleApply}
      />
      {isEllipse && <ToggleRow label="Circle" value={isCircle} onChange={setCircle} />}
    </>
  );
};
