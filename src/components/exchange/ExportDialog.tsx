import React from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { Dialog } from '@/components/shared/Dialog';
import type { IconName } from '@/components/shared/Icon';
import { MenuRow } from '@/components/shared/MenuRow';
import { Notice } from '@/components/shared/Notice';
import { Progress } from '@/components/shared/Progress';
import { useWork } from '@/contexts/WorkContext';
import { EXPORT_FORMATS, type Extension } from '@/core/exchange/exportFormats';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { useExport } from '@/hooks/exchange/useExport';

const ICONS: Record<Extension, IconName> = {
  pdf: 'picture-as-pdf',
  csv: 'table-chart',
  png: 'image',
  svg: 'polyline',
  dxf: 'architecture',
  geojson: 'layers',
  kml: 'public',
};

export const ExportDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const { project } = useWork();
  const { status, handleExport } = useExport();
  const offered = (Object.keys(EXPORT_FORMATS) as Extension[]).filter(
    (extension) => project.source === 'map' || !EXPORT_FORMATS[extension].needsMap,
  );

  return (
    <Dialog title="Export" closeLabel="Done" closesOnScrim onClose={onClose}>
      {!surfaceOf(project).hasScale && (
        <Notice title="No scale is set" detail="CSV, SVG and DXF will be in pixels." />
      )}
      {offered.map((extension) => {
        const { label, detail } = EXPORT_FORMATS[extension];
        const own = status?.extension === extension ? status : null;
        return own?.state === 'working' ? (
          <Progress key={extension} label={`Making the ${label}…`} />
        ) : (
          <React.Fragment key={extension}>
            <MenuRow
              label={label}
              detail={own?.state === 'made' ? `Made ${own.fileName}` : detail}
              icon={own?.state === 'made' ? 'check' : ICONS[extension]}
              disabled={status?.state === 'working'}
              onPress={() => handleExport(extension)}
            />
            {own?.state === 'failed' && (
              <Notice
                title={`Couldn't export the ${label}`}
                detail="Check that there is free space, then try again."
              />
            )}
          </React.Fragment>
        );
      })}
      <BackupRow scope="open" />
    </Dialog>
  );
};
