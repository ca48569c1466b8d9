import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Tile } from '@/components/shared/Tile';
import type { SavedMaterial } from '@/types/quote.types';

const INITIAL_COUNT = 8;

interface SavedMaterialTilesProps {
  offers: SavedMaterial[];
  onAdd: (saved: SavedMaterial) => void;
}

export const SavedMaterialTiles: React.FC<SavedMaterialTilesProps> = ({ offers, onAdd }) => {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  return (
    <>
      <AppText variant="secondary">Saved materials</AppText>
      <View style={styles.tiles}>
        {offers.slice(0, visibleCount).map((saved) => (
          <Tile
            key={saved.material.name}
            label={saved.material.name}
            aria-label={`Add ${saved.material.name}`}
            icon="add"
            onPress={() => onAdd(saved)}
          />
        ))}
        {offers.length > visibleCount && (
          <Tile
            label={`${offers.length - visibleCount} more`}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
