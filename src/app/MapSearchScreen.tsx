import React from 'react';

import { SearchActions } from '@/components/mapSearch/SearchActions';
import { SearchHeader } from '@/components/mapSearch/SearchHeader';
import { SearchStage } from '@/components/mapSearch/SearchStage';
import { StageLayout } from '@/components/stage/StageLayout';
import { useMapSearch } from '@/hooks/map/useMapSearch';

export const MapSearchScreen: React.FC = () => {
  const flow = useMapSearch();
  return (
    <StageLayout
      above={<SearchHeader search={flow.search} />}
      stage={<SearchStage flow={flow} />}
      below={<SearchActions flow={flow} />}
    />
  );
};
