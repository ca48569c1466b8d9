import React, { useMemo, useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { createShapeDescriber } from '@/core/basemap/shapeParts';
import { getSurface } from '@/core/surfaces/getSurface';
import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import type { BackdropProps } from '@/types/stage.types';

import { PlainShapes } from './PlainShapes';
import { SatelliteMap } from './SatelliteMap';

export const SheetMap: React.FC<BackdropProps> = (backdrop) => {
  const surface = getSurface(useEditState().sheet);
  const { layers, focusedLayerId: focusedId, replaced } = useStaticScene();
  const [describe] = useState(createShapeDescriber);

  // The loupe shows only during a touch, so its map is never sent the focused layer.
  const isDrafted = backdrop.inLoupe || replaced !== null;
  const shapes = useMemo(() => ({ layers, focusedId, isDrafted }), [layers, focusedId, isDrafted]);
  const parts = useMemo(() => describe(surface, shapes), [describe, surface, shapes]);

  return (
    <SatelliteMap
      {...backdrop}
      shapes={parts}
      fallback={<PlainShapes {...shapes} view={backdrop} />}
    />
  );
};
