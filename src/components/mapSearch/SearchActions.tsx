import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ImportSteps } from '@/components/pictures/ImportSteps';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { mapViewOf } from '@/core/stage/projectView';
import type { MapSearch } from '@/hooks/map/useMapSearch';
import { useSignal } from '@/hooks/useSignal';
import { metrics } from '@/theme';
import type { StageView } from '@/types/stage.types';

const Centre: React.FC<{ view: StageView }> = ({ view }) => {
  const { centerLat, centerLng } = mapViewOf(useSignal(view.settled).camera);
  return (
    <AppText testID="map-centre" variant="secondary" style={styles.centre}>
      Centre: {centerLat.toFixed(5)}, {centerLng.toFixed(5)}
    </AppText>
  );
};

export const SearchActions: React.FC<{ flow: MapSearch }> = ({ flow }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.actions}>
    <ImportSteps flow={flow.pictureImport} />
    <Centre view={flow.view} />
    <ActionButton label="Use this view" onPress={flow.handleUseView} />
  </ScrollView>
);

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 8, padding: metrics.gap, paddingTop: 8 },
  centre: { textAlign: 'center' },
});
