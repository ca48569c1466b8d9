import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { notify } from '@/controllers/toasts/notify';
import { cameraOver, createSearchView, createMapSource } from '@/core/basemap/searchView';
import { MAP_LIMITS } from '@/core/stage/camera';
import { usePictureImport, type PictureImport } from '@/hooks/pictures/usePictureImport';
import { useBeginOrExtendProject } from '@/hooks/sheets/useAddSheets';
import type { FoundPlace } from '@/types/basemap.types';
import type { Routes } from '@/types/navigation.types';
import type { StageView } from '@/types/stage.types';

import { useFixRequest, type FixRequest } from './useFixRequest';
import { usePlaceSearch, type PlaceSearch } from './usePlaceSearch';

export interface MapSearch {
  projectName: string;
  view: StageView;
  place: FoundPlace | null;
  search: PlaceSearch;
  myLocation: FixRequest;
  pictureImport: PictureImport;
  handleUseView: () => void;
}

export function useMapSearch(): MapSearch {
  const projectName = useRoute<RouteProp<Routes, 'MapSearch'>>().params.name;
  const beginProject = useBeginOrExtendProject();
  const [view] = useState(createSearchView);
  const [place, setPlace] = useState<FoundPlace | null>(null);

  function handleFound(found: FoundPlace): void {
    setPlace(found);
    view.jumpTo(cameraOver(found));
  }

  const search = usePlaceSearch(handleFound);

  /** The map does not show a search yet while its text is unsent or its results are untapped. */
  function handleUseView(): void {
    const { outcome } = search;
    const query = search.text.trim();
    const results = outcome.status === 'answered' ? outcome.places : [];
    if (outcome.status === 'searching') return notify('Wait for the search to finish');
    if (results.length > 1) return notify('Choose one of the addresses first');
    if (results.length === 1) {
      const [{ lat, lng, formattedAddress }] = results;
      const found = { lat, lng, query, formattedAddress };
      beginProject(projectName, createMapSource(cameraOver(found), found));
      return;
    }
    const { camera } = view.live.get();
    const showsWholeWorld = camera.scale <= MAP_LIMITS.minScale;
    if (showsWholeWorld && query !== '' && outcome.status === 'idle') return search.handleSearch();
    beginProject(projectName, createMapSource(camera, place));
  }

  return {
    projectName,
    view,
    place,
    search,
    myLocation: useFixRequest(({ lat, lng }) => {
      search.handleDismiss();
      handleFound({ lat, lng, query: '', formattedAddress: null });
    }),
    pictureImport: usePictureImport((drafts) => beginProject(projectName, ...drafts)),
    handleUseView,
  };
}
