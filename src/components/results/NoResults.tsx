import React from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { pageStyles } from '@/components/shared/Page';
import { NEEDS_SCALE } from '@/core/results/wording';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { sheetActivated } from '@/store/editor/editorSlice';
import type { ProjectResults } from '@/types/figures.types';

export const NoResults: React.FC<{ results: ProjectResults }> = ({ results }) => {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const unscaledSheet = results.unscaledSheets.at(0);

  const handleSetScale = (): void => {
    if (unscaledSheet) dispatch(sheetActivated(unscaledSheet));
    navigation.navigate('SetScale');
  };

  return (
    <View style={pageStyles.column}>
      {results.hasScale && !unscaledSheet ? (
        <Card title="Nothing measured yet">
          <AppText variant="secondary">Draw a shape and close it to see its figures here.</AppText>
          <ActionButton label="Draw a shape" onPress={navigation.goBack} />
        </Card>
      ) : (
        <Card title={NEEDS_SCALE}>
          <AppText variant="secondary">One known length on the picture gives every figure.</AppText>
          <ActionButton label="Set Scale" onPress={handleSetScale} />
        </Card>
      )}
    </View>
  );
};
