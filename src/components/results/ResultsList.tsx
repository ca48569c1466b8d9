import React, { useState } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { pageStyles } from '@/components/shared/Page';
import { metrics } from '@/theme';
import type { LayerResult, Results } from '@/types/figures.types';
import type { Material } from '@/types/materials.types';

import { LayerCard } from './LayerCard';
import { MaterialDialog } from './MaterialDialog';
import { MaterialList } from './MaterialList';
import { SummaryCards } from './SummaryCards';

const renderRow: ListRenderItem<LayerResult> = ({ item }) => <LayerCard result={item} />;

const SectionHeading: React.FC<{ title: string }> = ({ title }) => (
  <AppText variant="heading" role="heading" aria-level={2} style={styles.section}>
    {title}
  </AppText>
);

export const ResultsList: React.FC<{ results: Results }> = ({ results }) => {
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
            <SummaryCards results={results} />
            <SectionHeading title="Materials" />
            <MaterialList
              quantities={results.materials}
              onAdd={() => setDialog({ material: null })}
              onEdit={(material) => setDialog({ material })}
            />
            <SectionHeading title="Layers" />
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
