import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { TextField } from '@/components/shared/TextField';
import type { ImportFailure } from '@/hooks/exchange/useBoundaryImport';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';

interface ImportSourcesProps {
  text: string;
  failure?: ImportFailure;
  onChangeText: (text: string) => void;
  onPickFile: () => void;
}

export const ImportSources: React.FC<ImportSourcesProps> = ({
  text,
  failure,
  onChangeText,
  onPickFile,
}) => {
  const isLandscape = useIsLandscape();
  return (
    <>
      <View style={[styles.fileSection, isLandscape && styles.row]}>
        <AppText variant="secondary" style={isLandscape && styles.column}>
          Bring in GeoJSON, KML, KMZ, GPX, CSV, WKT or a zipped shapefile.
        </AppText>
        <ActionButton
          label="Choose file"
          look="outlined"
          icon="file-open"
          onPress={onPickFile}
          style={isLandscape && styles.column}
        />
      </View>
      {failure?.origin === 'file' && (
        <Notice title="This file can't be used" detail={failure.reason} />
      )}
      <TextField
        label="Corners"
        note="Or paste or type them, one to a line, latitude first: 51.5, -0.12"
        value={text}
        error={failure?.origin === 'text' ? failure.reason : null}
        multiline
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        onChangeText={onChangeText}
        style={[styles.corners, isLandscape && styles.shortCorners]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  fileSection: { gap: metrics.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  corners: { height: 124, paddingVertical: metrics.gap, verticalAlign: 'top' },
  shortCorners: { height: 84 },
});
