import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { useServices } from '@/contexts/ServicesContext';
import type { MapSearch } from '@/hooks/map/useMapSearch';
import { useSignal } from '@/hooks/useSignal';
import { effects, metrics, palette } from '@/theme';

import { SearchFailure, SearchResults } from './SearchResults';

/** What a search has come to, on a sheet over the top of the map. */
export const SearchFindings: React.FC<{ flow: MapSearch }> = ({ flow }) => {
  const { search, place, pictureImport } = flow;
  const { outcome } = search;
  const isOnline = useSignal(useServices().device.online);
  const isIdle = outcome.status === 'idle';
  if (isIdle && (isOnline || place)) return null;

  return (
    <View style={styles.room}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.sheet}
        contentContainerStyle={styles.content}
      >
        <SearchResults search={search} />
        {(isIdle || outcome.status === 'failed') && (
          <SearchFailure
            kind={outcome.status === 'failed' ? outcome.kind : null}
            alternative="You can still type coordinates, or measure on an image."
          >
            <ActionButton
              label="Image"
              icon="image"
              look="outlined"
              onPress={() => pictureImport.handlePick('files')}
            />
          </SearchFailure>
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  // The bottom clears the map's credits.
  room: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 36, pointerEvents: 'box-none' },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: metrics.dialogWidth,
    alignSelf: 'center',
    borderBottomLeftRadius: metrics.radius,
    borderBottomRightRadius: metrics.radius,
    backgroundColor: palette.navy,
    ...effects.floating,
  },
  content: { gap: 6, padding: metrics.gap },
});
