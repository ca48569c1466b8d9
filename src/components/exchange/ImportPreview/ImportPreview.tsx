import React, { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { TileChoice } from '@/components/shared/TileChoice';
import { createPreview } from '@/core/exchange/preview/createPreview';
import { CROSSING_WARNING } from '@/core/results/wording';
import { palette } from '@/theme';
import type { ImportChoices, PreparedImport } from '@/types/import.types';
import type { Notation } from '@/types/units.types';

import { ImportSketch } from './ImportSketch';
import { ShapeList } from './ShapeList';

interface ImportPreviewProps {
  prepared: PreparedImport;
  choices: ImportChoices;
  notation: Notation;
  onChoose: (choices: ImportChoices) => void;
}

export const ImportPreview: React.FC<ImportPreviewProps> = ({
  prepared,
  choices,
  notation,
  onChoose,
}) => {
  const preview = useMemo(
    () => createPreview(prepared, choices, notation),
    [prepared, choices, notation],
  );
  const { crsName, nameColumns } = prepared;
  // The line stays when the overlap is gone, so that the list does not move under a finger.
  const canOverlap = prepared.layers.filter(({ role }) => role === 'area').length > 1;

  return (
    <>
      <ImportSketch layers={preview.layers} />
      <View role="status">
        <AppText>{preview.found}</AppText>
        {preview.total !== null && <AppText variant="strong">{preview.total}</AppText>}
        {canOverlap && (
          <AppText variant="secondary" color={preview.overlap ? palette.action : palette.sky}>
            {preview.overlap ?? 'No overlap'}
          </AppText>
        )}
        {crsName !== undefined && <AppText variant="secondary">Converted from {crsName}</AppText>}
      </View>
      {preview.crosses && (
        <Notice
          title={CROSSING_WARNING}
          detail="List the corners in the order that you would walk them."
        />
      )}
      <ShapeList folders={preview.folders} choices={choices} onChoose={onChoose} />
      {nameColumns.some((column) => column !== prepared.nameColumn) && (
        <>
          <AppText variant="secondary">Name column</AppText>
          <TileChoice
            label="Name column"
            options={nameColumns}
            value={choices.nameColumn ?? null}
            onChange={(nameColumn) => onChoose({ ...choices, nameColumn })}
          />
        </>
      )}
      {preview.skipped !== '' && <Notice icon="info" title="Skipped" detail={preview.skipped} />}
    </>
  );
};
