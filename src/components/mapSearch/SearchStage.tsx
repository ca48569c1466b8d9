import React from 'react';

import { MapNotices } from '@/components/map/MapNotices';
import { SatelliteMap } from '@/components/map/SatelliteMap';
import { FixDialog } from '@/components/position/FixDialog';
import { RailButton } from '@/components/shared/IconButton';
import { Dots } from '@/components/stage/Dots';
import { Rail } from '@/components/stage/Rail';
import { Stage } from '@/components/stage/Stage';
import { dotsPath } from '@/core/drawing/svgPath';
import type { MapSearch } from '@/hooks/map/useMapSearch';
import { useSignal } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { LatLng } from '@/types/geometry.types';
import type { StageView } from '@/types/stage.types';

import { SearchFindings } from './SearchFindings';

const Pin: React.FC<{ view: StageView; at: LatLng }> = ({ view, at }) => (
  <Dots
    path={dotsPath([useSignal(view.settled).toScreen(at)])}
    color={palette.action}
    ring={palette.navy}
    radius={8}
  />
);

export const SearchStage: React.FC<{ flow: MapSearch }> = ({ flow }) => {
  const { view, place, myLocation, search } = flow;

  // A touch on the map puts the findings away, and then pans it.
  const handlePress = (): null => {
    if (search.outcome.status !== 'searching') search.handleDismiss();
    return null;
  };

  return (
    <Stage
      view={view}
      Backdrop={SatelliteMap}
      onPress={handlePress}
      drawing={place && <Pin view={view} at={place} />}
    >
      <MapNotices view={view} />
      <Rail side="right">
        <RailButton
          label="My location"
          caption="GPS"
          icon="my-location"
          onPress={myLocation.handleAsk}
        />
      </Rail>
      <SearchFindings flow={flow} />
      {myLocation.isHeldUp && <FixDialog request={myLocation} />}
    </Stage>
  );
};
