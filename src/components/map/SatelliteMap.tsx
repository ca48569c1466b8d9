import React, { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { imageryParts } from '@/core/basemap/imageryParts';
import { DEEPEST_TILE_LEVEL, tileLevelOf } from '@/core/basemap/mapArea';
import { fixParts } from '@/core/position/fixParts';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import type { ScenePart } from '@/types/basemap.types';
import type { BackdropProps } from '@/types/stage.types';

interface SatelliteMapProps extends BackdropProps {
  shapes?: readonly ScenePart[];
  fallback?: React.ReactNode;
}

/** The imagery, any shapes, and the user's position while that is followed. */
export const SatelliteMap: React.FC<SatelliteMapProps> = ({ shapes = [], ...rest }) => {
  const { SceneView, imageryOf, locator } = useServices();
  const feed = imageryOf(rest.settled);
  const state = useSignal(feed);
  // The loupe enlarges the stage's own tiles. Deeper ones would be billed, and arrive too late.
  const levelLimit = useSignalPart(
    rest.settled,
    rest.inLoupe ? tileLevelOf : () => DEEPEST_TILE_LEVEL,
  );
  const fix = useSignalPart(locator, (whereabouts) => whereabouts.fix);
  const imagery = useMemo(() => imageryParts(state, levelLimit), [state, levelLimit]);
  const marker = useMemo(() => fixParts(fix), [fix]);

  return <SceneView {...rest} scene={[...imagery, ...shapes, ...marker]} reports={feed} />;
};
