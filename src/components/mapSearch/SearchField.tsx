import React from 'react';

import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import type { PlaceSearch } from '@/hooks/map/usePlaceSearch';

export const SearchField: React.FC<{ search: PlaceSearch }> = ({ search }) => (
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
);
