import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupRow } from '@/components/backup/BackupRow';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import type { IconName } from '@/components/shared/Icon';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { TaskProgress } from '@/components/shared/TaskProgress';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { describeExportScope } from '@/core/exchange/describeExportScope';
import { EXPORT_FORMATS, type Extension } from '@/core/exchange/exportFormats';
import { getSurface } from '@/core/surfaces/getSurface';
import { useExport, type Exporter, type ExportStatus } from '@/hooks/exchange/useExport';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';
import type { FileDestination } from '@/types/files.types';

const ICONS: Record<Extension, IconName> = {
  pdf: 'picture-as-pdf',
  csv: 'table-chart',
  quantities: 'shopping-cart',
  png: 'image',
  svg: 'polyline',
  dxf: 'architecture',
  geojson: 'layers',
  kml: 'public',
};

interface FormatRowProps {
  extension: Extension;
  exporter: Exporter;
}

function describeDelivery(status: ExportStatus | null): string | null {
  if (!status || !('fileNames' in status)) return null;
  const names = status.fileNames.join(', ');
  if (status.state === 'saved') return `Made ${names}`;
  return `Check that ${names} ${status.fileNames.length > 1 ? 'were' : 'was'} saved or sent`;
}

const FormatRow: React.FC<FormatRowProps> = ({ extension, exporter }) => {
  const { status, runningTask, handleExport } = exporter;
  const { label, detail } = EXPORT_FORMATS[extension];
  const rowStatus = status?.extension === extension ? status : null;
  if (rowStatus && runningTask) {
    return <TaskProgress label={`Making the ${label}…`} {...runningTask} />;
  }
  return (
    <>
      <MenuRow
        label={label}
        detail={describeDelivery(rowStatus) ?? detail}
        icon={rowStatus?.state === 'saved' ? 'check' : ICONS[extension]}
        disabled={runningTask !== null}
        onPress={() => handleExport(extension)}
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
  const project = useOpenProject();
  const scopeNotes = useMemo(() => describeExportScope(project, sheet), [project, sheet]);
  const navigation = useAppNavigation();
  const { pickFolder } = useServices();
  const [destination, setDestination] = useState<FileDestination>('share');
  const [isRealSize, setRealSize] = useState(false);
  const exporter = useExport(destination, { isRealSize });
  const cellStyle = [styles.cell, useIsLandscape() && styles.halfCell];
  const extensions = (Object.keys(EXPORT_FORMATS) as Extension[]).filter((extension) => {
    const { needsMap, needsMaterials } = EXPORT_FORMATS[extension];
    return (
      (!needsMap || sheet.source === 'map') && (!needsMaterials || project.materials.length > 0)
    );
  });

  function handleOpenQuote(): void {
    onClose();
    navigation.navigate('Quote');
  }

  return (
    <Dialog title="Export" closeLabel="Done" closesOnScrim onClose={onClose}>
      {scopeNotes.length > 0 && <AppText variant="secondary">{scopeNotes.join(' ')}</AppText>}
      {!getSurface(sheet).hasScale && (
        <Notice title="No scale is set" detail="CSV, SVG and DXF will be in pixels." />
      )}
      {pickFolder && (
        <ToggleRow
          label="Save to folder"
          detail="Instead of sending to another app"
          value={destination === 'folder'}
          onChange={(isOn) => setDestination(isOn ? 'folder' : 'share')}
        />
      )}
      <View style={styles.grid}>
        <View style={cellStyle}>
          <MenuRow
            label="Quote"
            detail="Prices, for a client"
            icon="request-quote"
            onPress={handleOpenQuote}
          />
        </View>
        {extensions.map((extension) => (
          <View key={extension} style={cellStyle}>
            <FormatRow extension={extension} exporter={exporter} />
          </View>
        ))}
        <View style={cellStyle}>
          <BackupRow scope="open" destination={destination} />
        </View>
      </View>
      <ToggleRow
        label="Real size"
        detail="For an SVG that goes to CAD or a cutter"
        value={isRealSize}
        onChange={setRealSize}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: metrics.gap },
  cell: { width: '100%', gap: metrics.gap },
  halfCell: { width: '50%' },
});
