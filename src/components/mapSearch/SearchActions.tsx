import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ImportButton } from '@/components/exchange/ImportButton';
import { ImportSteps } from '@/components/pictures/ImportSteps';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { getMapView } from '@/core/stage/sheetView';
import type { MapSearch } from '@/hooks/map/useMapSearch';
import { useSignal } from '@/hooks/useSignal';
import { metrics } from '@/theme';
import type { StageView } from '@/types/stage.types';

const Centre: React.FC<{ view: StageView }> = ({ view }) => {
  const { centerLat, centerLng } = getMapView(useSignal(view.settled).camera);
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
    <View style={styles.buttons}>
      <ImportButton name={flow.projectName} style={styles.button} />
      <ActionButton
        label="Use this view"
        onPress={flow.handleUseView}
        style={[styles.button, styles.main]}
      />
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 8, padding: metrics.gap, paddingTop: 8 },
  buttons: {
    width: '100%',
    maxWidth: metrics.formWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
  },
  button: { width: 'auto', flexGrow: 1 },
  main: { flexGrow: 4 },
  centre: { textAlign: 'center' },
});
