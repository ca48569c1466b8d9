import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { Tile } from '@/components/shared/Tile';
import type { PreviewFolder, PreviewRow } from '@/core/exchange/preview/createPreview';
import { counted } from '@/core/exchange/wording';
import { palette } from '@/theme';
import type { ImportChoices } from '@/types/import.types';

import { CheckRow } from './CheckRow';
import { PagedList } from './PagedList';

const INITIAL_FOLDER_COUNT = 10;
const INITIAL_ROW_COUNT = 6;
/** From this many shapes on, one control sets them all. */
const MIN_BULK_COUNT = 4;

interface ShapeListProps {
  folders: readonly PreviewFolder[];
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

function updateMembers(
  set: ReadonlySet<number>,
  rows: readonly PreviewRow[],
  isMember: boolean,
): Set<number> {
  const updated = new Set(set);
  for (const { index } of rows) {
    if (isMember) updated.add(index);
    else updated.delete(index);
  }
  return updated;
}

function getCheckedState(rows: readonly PreviewRow[]): boolean | 'mixed' {
  const includedCount = rows.filter(({ isIncluded }) => isIncluded).length;
  return includedCount === rows.length || (includedCount > 0 && 'mixed');
}

export const ShapeList: React.FC<ShapeListProps> = ({ folders, choices, onChoose }) => {
  const handleInclude = (rows: readonly PreviewRow[], isIncluded: boolean): void =>
    onChoose({ ...choices, excluded: updateMembers(choices.excluded, rows, !isIncluded) });

  const renderCutoutTile = (rows: readonly PreviewRow[], label: string, accessibleName: string) => {
    const isCutOut = rows.every(({ layer }) => layer.role === 'cutout');
    return (
      <Tile
        role="checkbox"
        label={label}
        aria-label={accessibleName}
        aria-checked={isCutOut}
        selected={isCutOut}
        small={rows.length === 1}
        onPress={() =>
          onChoose({ ...choices, cutouts: updateMembers(choices.cutouts, rows, !isCutOut) })
        }
      />
    );
  };

  const renderShape = (row: PreviewRow) => {
    const { layer, figure, isIncluded, outerName } = row;
    return (
      <View key={layer.id} style={styles.shape}>
        <View style={styles.check}>
          <CheckRow
            label={layer.name}
            detail={outerName === undefined ? figure : `${figure} in ${outerName}`}
            color={layer.color}
            checked={isIncluded}
            onChange={(isChecked) => handleInclude([row], isChecked)}
          />
        </View>
        {outerName !== undefined && renderCutoutTile([row], 'Cut out', `Cut out ${layer.name}`)}
      </View>
    );
  };

  const renderFolder = ({ name, rows }: PreviewFolder) => {
    const isOnlyFolder = folders.length === 1;
    const innerRows = rows.filter(({ outerName }) => outerName !== undefined);
    const bulkLabel = `Cut out ${counted(innerRows.length, 'inner shape')}`;
    return (
      <Card key={rows[0].index} style={styles.folder}>
        {(!isOnlyFolder || rows.length >= MIN_BULK_COUNT) && (
          <View style={styles.header}>
            <CheckRow
              label={isOnlyFolder ? 'All shapes' : name || 'Other shapes'}
              detail={counted(rows.length, 'shape')}
              checked={getCheckedState(rows)}
              onChange={(isChecked) => handleInclude(rows, isChecked)}
            />
          </View>
        )}
        <PagedList
          items={rows}
          initialCount={INITIAL_ROW_COUNT}
          noun="shape"
          renderItem={renderShape}
        />
        {innerRows.length >= MIN_BULK_COUNT && renderCutoutTile(innerRows, bulkLabel, bulkLabel)}
      </Card>
    );
  };

  return (
    <PagedList
      items={folders}
      initialCount={INITIAL_FOLDER_COUNT}
      noun="folder"
      renderItem={renderFolder}
    />
  );
};

const styles = StyleSheet.create({
  folder: { gap: 6, paddingVertical: 8, paddingHorizontal: 12 },
  header: { paddingBottom: 6, borderBottomWidth: 1, borderColor: palette.cardBorder },
  shape: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  check: { flex: 1 },
});
