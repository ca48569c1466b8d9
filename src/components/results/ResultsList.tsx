import React, { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { MaterialDialog, type MaterialRequest } from '@/components/materials/MaterialDialog';
import { MaterialList } from '@/components/materials/MaterialList';
import { AppText } from '@/components/shared/AppText';
import { pageStyles } from '@/components/shared/Page';
import { Tile } from '@/components/shared/Tile';
import { compareSheets } from '@/core/results/compareSheets';
import { listResultItems, type ResultItem } from '@/core/results/listResultItems';
import { metrics, palette } from '@/theme';
import type { LayerGroup } from '@/types/drawing.types';
import type { ProjectResults } from '@/types/figures.types';

import { CompareCard } from './Compare/CompareCard';
import { ComparisonRow } from './Compare/ComparisonRow';
import { GroupDialog } from './Groups/GroupDialog';
import { GroupList } from './Groups/GroupList';
import { LayerRow } from './LayerRow';
import { SheetRow } from './SheetRow';
import { StatisticsRow } from './StatisticsRow';
import { TotalsCard } from './TotalsCard';

type OpenDialog = MaterialRequest | { group: LayerGroup | null };

export const ResultsList: React.FC<{ results: ProjectResults }> = ({ results }) => {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [isComparing, setComparing] = useState(false);
  const series = useMemo(
    () => (isComparing ? compareSheets(results.sheets) : []),
    [results, isComparing],
  );
  const items = useMemo(() => listResultItems(results, series), [results, series]);
  const handleClose = (): void => setDialog(null);

  const renderItem: ListRenderItem<ResultItem> = ({ item }) => {
    switch (item.kind) {
      case 'heading':
        return (
          <AppText variant="heading" role="heading" aria-level={2} style={styles.heading}>
            {item.title}
          </AppText>
        );
      case 'subheading':
        return (
          <AppText
            variant="strong"
            color={palette.sky}
            role="heading"
            aria-level={3}
            style={styles.subheading}
          >
            {item.title}
          </AppText>
        );
      case 'sheet':
        return <SheetRow results={item.results} />;
      case 'comparison':
        return <ComparisonRow comparison={item.comparison} />;
      case 'materials':
        return (
          <View style={styles.section}>
            <MaterialList quantities={results.materials} onOpen={setDialog} />
          </View>
        );
      case 'statistics':
        return <StatisticsRow results={results} />;
      case 'groups':
        return <GroupList groups={results.groups} onEdit={(group) => setDialog({ group })} />;
      case 'layer':
        return <LayerRow sheet={item.sheet} result={item.result} />;
    }
  };

  return (
    <>
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={20}
        windowSize={7}
        contentContainerStyle={[pageStyles.column, styles.list]}
        ListHeaderComponentStyle={styles.section}
        ListHeaderComponent={
          <>
            {isComparing ? <CompareCard series={series} /> : <TotalsCard results={results} />}
            {results.sheets.length > 1 && (
              <Tile
                label="Compare"
                icon="show-chart"
                selected={isComparing}
                aria-pressed={isComparing}
                accessibilityState={{ selected: isComparing }}
                onPress={() => setComparing(!isComparing)}
              />
            )}
          </>
        }
      />
      {dialog && 'materialId' in dialog && <MaterialDialog {...dialog} onClose={handleClose} />}
      {dialog && 'group' in dialog && <GroupDialog group={dialog.group} onClose={handleClose} />}
    </>
  );
};

const styles = StyleSheet.create({
  list: { gap: 0 },
  section: { gap: metrics.gap },
  heading: { paddingTop: 20, paddingBottom: 8 },
  subheading: { paddingTop: metrics.gap },
});
