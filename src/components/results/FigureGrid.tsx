import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueChip } from '@/components/shared/ValueChip';
import type { Figure } from '@/types/figures.types';

import { UnitsButton } from './UnitsButton';

/** A wrapping grid of value chips, with two columns on a phone. */
export const FigureGrid: React.FC<{ figures: Figure[] }> = ({ figures }) => (
  <UnitsButton figures={figures} style={styles.grid}>
    {figures.map((figure) => (
      <View key={figure.caption} style={styles.cell}>
        <ValueChip {...figure} ground="navy" />
      </View>
    ))}
  </UnitsButton>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexDirection: 'row', flexBasis: 120, flexGrow: 1 },
});
