import React from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { TitleBar } from '@/components/shared/TitleBar';
import { StageLayout } from '@/components/stage/StageLayout';
import { useKnownRectangle } from '@/hooks/scale/useKnownRectangle';
import { useScaleForm } from '@/hooks/scale/useScaleForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ImageSheet } from '@/types/drawing.types';

import { ScalePanel } from './Panel/ScalePanel';
import { MarkStage } from './Stage/MarkStage';

export const ScaleFormView: React.FC<{ sheet: ImageSheet }> = ({ sheet }) => {
  const navigation = useAppNavigation();
  const form = useScaleForm(sheet);
  const rectangle = useKnownRectangle(form, sheet.scale?.rectangle);
  const skip = !sheet.scale && (
    <ActionButton label="Skip" look="plain" onPress={form.handleLeave} style={styles.skip} />
  );
  return (
    <StageLayout
      above={<TitleBar title="Set Scale" onBack={navigation.goBack} trailing={skip} />}
      stage={<MarkStage form={form} rectangle={rectangle} />}
      below={<ScalePanel form={form} rectangle={rectangle} />}
    />
  );
};

const styles = StyleSheet.create({
  skip: { width: 'auto' },
});
