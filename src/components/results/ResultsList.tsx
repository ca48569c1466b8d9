import React, { useState } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { pageStyles } from '@/components/shared/Page';
import { formatStatistics } from '@/core/results/formatResults';
import { useNotation } from '@/hooks/useNotation';
import { metrics } from '@/theme';
import type { LayerResult, Results } from '@/types/figures.types';
import type { Material } from '@/types/materials.types';

import { CardHeader } from './CardHeader';
import { FigureGrid } from './FigureGrid';
import { LayerCard } from './LayerCard';
import { MaterialDialog } from './MaterialDialog';
import { MaterialList } from './MaterialList';
import { TotalsCard } from './TotalsCard';

const renderRow: ListRenderItem<LayerResult> = ({ item }) => <LayerCard result={item} />;

const SectionHeading: React.FC<{ title: string }> = ({ title }) => (
  <AppText variant="heading" role="heading" aria-level={2} style={styles.section}>
    {title}
  </AppText>
);

export const ResultsList: React.FC<{ results: Results }> = ({ results }) => {
  const notation = useNotation();
  const [dialog, setDialog] = useState<{ material: Material | null } | null>(null);
  return (
    <>
      <FlatList
        data={results.rows}
        keyExtractor={({ layer }) => layer.id}
        renderItem={renderRow}
        windowSize={7}
        contentContainerStyle={pageStyles.column}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <TotalsCard results={results} />
            <SectionHeading title="Materials" />
            <MaterialList
              quantities={results.materials}
              onAdd={() => setDialog({ material: null })}
              onEdit={(material) => setDialog({ material })}
            />
            <SectionHeading title="Layers" />
            <Card testID="results-statistics">
              <CardHeader title="Statistics" subtitle="Of the areas in the total" />
              <FigureGrid figures={formatStatistics(results.statistics, notation)} />
            </Card>
          </>
        }
      />
      {dialog && <MaterialDialog material={dialog.material} onClose={() => setDialog(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: metrics.gap },
  section: { marginTop: 8 },
});
