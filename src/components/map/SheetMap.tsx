import React, { useMemo, useState } from 'react';

import { useEditState } from '@/contexts/EditorContext';
import { createShapeDescriber } from '@/core/basemap/shapeParts';
import { focusedLayer } from '@/core/drawing/editState';
import { getSurface } from '@/core/surfaces/getSurface';
import { useDraftedLayerId } from '@/hooks/canvas/useDraftedLayerId';
import type { BackdropProps } from '@/types/stage.types';

import { PlainShapes } from './PlainShapes';
import { SatelliteMap } from './SatelliteMap';

export const SheetMap: React.FC<BackdropProps> = (backdrop) => {
  const editState = useEditState();
  const draftedId = useDraftedLayerId();
  const [describe] = useState(createShapeDescriber);

  const { layers } = editState.sheet;
  const surface = getSurface(editState.sheet);
  const focusedId = draftedId ?? focusedLayer(editState).id;
  const isDrafted = draftedId !== null;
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
