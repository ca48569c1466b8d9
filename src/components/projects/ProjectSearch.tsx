import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { metrics, palette } from '@/theme';

interface ProjectSearchProps {
  query: string;
  onChange: (query: string) => void;
}

export const ProjectSearch: React.FC<ProjectSearchProps> = ({ query, onChange }) => (
  <View style={styles.container}>
    <TextField
      label="Search by name"
      value={query}
      autoCapitalize="none"
      returnKeyType="search"
      onChangeText={onChange}
      trailing={
        query ? (
          <IconButton label="Clear search" icon="close" onPress={() => onChange('')} />
        ) : (
          <View style={styles.searchIcon}>
            <Icon name="search" color={palette.sky} />
          </View>
        )
      }
    />
  </View>
);

const styles = StyleSheet.create({
  // Aligns the field with the left edge of the cards, which are wider on a tablet.
  container: { maxWidth: metrics.formWidth },
  searchIcon: { width: metrics.target, alignItems: 'center' },
});
