import React from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { TitleBar } from '@/components/shared/TitleBar';
import { StageLayout } from '@/components/stage/StageLayout';
import { useKnownRectangle } from '@/hooks/scale/useKnownRectangle';
import { useScaleSheet } from '@/hooks/scale/useScaleSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ImageProject } from '@/types/drawing.types';

import { ScalePanel } from './Panel/ScalePanel';
import { MarkStage } from './Stage/MarkStage';

export const ScaleSheetView: React.FC<{ project: ImageProject }> = ({ project }) => {
  const navigation = useAppNavigation();
  const sheet = useScaleSheet(project);
  const rectangle = useKnownRectangle(sheet);
  const skip = !project.scale && (
    <ActionButton label="Skip" look="plain" onPress={sheet.handleLeave} style={styles.skip} />
  );
  return (
    <StageLayout
      above={<TitleBar title="Set Scale" onBack={navigation.goBack} trailing={skip} />}
      stage={<MarkStage sheet={sheet} rectangle={rectangle} />}
      below={<ScalePanel sheet={sheet} rectangle={rectangle} />}
    />
  );
};

const styles = StyleSheet.create({
  skip: { width: 'auto' },
});
