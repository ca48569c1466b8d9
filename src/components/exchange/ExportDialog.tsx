import React from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupRow } from '@/components/backup/BackupRow';
import { Dialog } from '@/components/shared/Dialog';
import type { IconName } from '@/components/shared/Icon';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { Progress } from '@/components/shared/Progress';
import { useEditState } from '@/contexts/EditorContext';
import { EXPORT_FORMATS, type Extension } from '@/core/exchange/exportFormats';
import { getSurface } from '@/core/surfaces/getSurface';
import { useExport, type ExportStatus } from '@/hooks/exchange/useExport';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';

const ICONS: Record<Extension, IconName> = {
  pdf: 'picture-as-pdf',
  csv: 'table-chart',
  png: 'image',
  svg: 'polyline',
  dxf: 'architecture',
  geojson: 'layers',
  kml: 'public',
};

interface FormatRowProps {
  extension: Extension;
  status: ExportStatus | null;
  onExport: (extension: Extension) => void;
}

const FormatRow: React.FC<FormatRowProps> = ({ extension, status, onExport }) => {
  const { label, detail } = EXPORT_FORMATS[extension];
  const rowStatus = status?.extension === extension ? status : null;
  if (rowStatus?.state === 'working') return <Progress label={`Making the ${label}…`} />;
  return (
    <>
      <MenuRow
        label={label}
        detail={rowStatus?.state === 'made' ? `Made ${rowStatus.fileName}` : detail}
        icon={rowStatus?.state === 'made' ? 'check' : ICONS[extension]}
        disabled={status?.state === 'working'}
        onPress={() => onExport(extension)}
      />
      {rowStatus?.state === 'failed' && (
        <Notice
          title={`Couldn't export the ${label}`}
          detail="Check that there is free space, then try again."
        />
      )}
    </>
  );
};

export const ExportDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const { sheet } = useEditState();
  const { status, handleExport } = useExport();
  const cellStyle = [styles.cell, useIsLandscape() && styles.halfCell];
  const extensions = (Object.keys(EXPORT_FORMATS) as Extension[]).filter(
    (extension) => sheet.source === 'map' || !EXPORT_FORMATS[extension].needsMap,
  );

  return (
    <Dialog title="Export" closeLabel="Done" closesOnScrim onClose={onClose}>
      {!getSurface(sheet).hasScale && (
        <Notice title="No scale is set" detail="CSV, SVG and DXF will be in pixels." />
      )}
      <View style={styles.grid}>
        {extensions.map((extension) => (
          <View key={extension} style={cellStyle}>
            <FormatRow extension={extension} status={status} onExport={handleExport} />
          </View>
        ))}
        <View style={cellStyle}>
          <BackupRow scope="open" />
        </View>
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: metrics.gap },
  cell: { width: '100%', gap: metrics.gap },
  halfCell: { width: '50%' },
});
