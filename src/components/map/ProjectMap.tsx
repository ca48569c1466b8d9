import React, { useMemo, useState } from 'react';

import { useWork } from '@/contexts/WorkContext';
import { createShapeDescriber } from '@/core/basemap/shapeParts';
import { focusedLayer } from '@/core/drawing/workpiece';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { useDraftedLayerId } from '@/hooks/canvas/useDraftedLayerId';
import type { BackdropProps } from '@/types/stage.types';

import { PlainShapes } from './PlainShapes';
import { SatelliteMap } from './SatelliteMap';

export const ProjectMap: React.FC<BackdropProps> = (backdrop) => {
  const work = useWork();
  const draftedId = useDraftedLayerId();
  const [describe] = useState(createShapeDescriber);

  const { layers } = work.project;
  const surface = surfaceOf(work.project);
  const focusedId = draftedId ?? focusedLayer(work).id;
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
