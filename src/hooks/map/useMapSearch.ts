import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import { cameraOver, createSearchView, groundSeenBy } from '@/core/basemap/searchView';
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
    handleUseView: () => beginProject(projectName, groundSeenBy(view.live.get().camera, place)),
  };
}
