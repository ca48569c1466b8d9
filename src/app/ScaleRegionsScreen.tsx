import React from 'react';

import { RegionPanel } from '@/components/scaleRegions/RegionPanel';
import { RegionStage } from '@/components/scaleRegions/RegionStage';
import { TitleBar } from '@/components/shared/TitleBar';
import { StageLayout } from '@/components/stage/StageLayout';
import { useEditState } from '@/contexts/EditorContext';
import { useRegionForm } from '@/hooks/scale/useRegionForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ImageSheet } from '@/types/drawing.types';

const RegionEditor: React.FC<{ sheet: ImageSheet }> = ({ sheet }) => {
  const navigation = useAppNavigation();
  const form = useRegionForm(sheet);
  return (
    <StageLayout
      above={<TitleBar title="Scale regions" onBack={navigation.goBack} />}
      stage={<RegionStage form={form} />}
      below={<RegionPanel form={form} />}
    />
  );
};

export const ScaleRegionsScreen: React.FC = () => {
  const { sheet } = useEditState();
  return sheet.source === 'image' && <RegionEditor sheet={sheet} />;
};
