import React from 'react';
import { StyleSheet, View } from 'react-native';

import { TitleBar } from '@/components/shared/TitleBar';
import type { PlaceSearch } from '@/hooks/map/usePlaceSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { metrics } from '@/theme';

import { SearchField } from './SearchField';

export const SearchHeader: React.FC<{ search: PlaceSearch }> = ({ search }) => (
  <>
    <TitleBar title="Map Search" onBack={useAppNavigation().goBack} />
    <View style={styles.field}>
      <SearchField search={search} />
    </View>
  </>
);

const styles = StyleSheet.create({
  field: { paddingHorizontal: metrics.gap, paddingBottom: metrics.gap },
});
