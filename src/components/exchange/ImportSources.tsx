import React from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { TextField } from '@/components/shared/TextField';
import { metrics } from '@/theme';

interface ImportSourcesProps {
  text: string;
  typedError?: string;
  fileError?: string;
  onChangeText: (text: string) => void;
  onPickFile: () => void;
}

export const ImportSources: React.FC<ImportSourcesProps> = ({
  text,
  typedError,
  fileError,
  onChangeText,
  onPickFile,
}) => (
  <>
    <AppText variant="secondary">Bring in a GeoJSON, KML, KMZ, GPX or CSV file.</AppText>
    <ActionButton label="Choose file" look="outlined" icon="file-open" onPress={onPickFile} />
    {fileError !== undefined && <Notice title="This file can't be used" detail={fileError} />}
    <TextField
      label="Corners"
      note="Or paste or type them, one to a line, latitude first: 51.5, -0.12"
      value={text}
      error={typedError}
      multiline
      autoCapitalize="none"
      keyboardType="numbers-and-punctuation"
      onChangeText={onChangeText}
      style={styles.corners}
    />
  </>
);

const styles = StyleSheet.create({
  corners: { height: 124, paddingVertical: metrics.gap, verticalAlign: 'top' },
});
