import React from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { useCanvas } from '@/contexts/CanvasContext';
import { cameraOver } from '@/core/basemap/searchView';
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch';

import { SearchField } from './SearchField';
import { SearchFailure, SearchResults } from './SearchResults';

/** Moves a map Canvas to an address or to coordinates. */
export const SearchDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const { view } = useCanvas();
  const search = usePlaceSearch((place) => {
    view.jumpTo(cameraOver(place));
    onClose();
  });
  const { outcome } = search;
  return (
    <Dialog title="Search map" onClose={onClose}>
      <SearchField search={search} />
      <SearchResults search={search} />
      {outcome.status === 'failed' && (
        <SearchFailure kind={outcome.kind} alternative="You can still type coordinates." />
      )}
    </Dialog>
  );
};
