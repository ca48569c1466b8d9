import React from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { TitleBar } from '@/components/shared/TitleBar';
import type { PlaceSearch } from '@/hooks/map/usePlaceSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { metrics } from '@/theme';

export const SearchHeader: React.FC<{ search: PlaceSearch }> = ({ search }) => (
  <>
    <TitleBar title="Map Search" onBack={useAppNavigation().goBack} />
    <View style={styles.field}>
      <TextField
        label="Address or coordinates"
        placeholder="10 Downing St, or 51.5, -0.12"
        value={search.text}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={search.handleType}
        onSubmitEditing={search.handleSearch}
        trailing={<IconButton label="Search" icon="search" onPress={search.handleSearch} />}
      />
    </View>
  </>
);

const styles = StyleSheet.create({
  field: { paddingHorizontal: metrics.gap, paddingBottom: metrics.gap },
});
