import React, { useState } from 'react';
import { View } from 'react-native';

import { ExportDialog } from '@/components/exchange/ExportDialog';
import { ImportDialog } from '@/components/exchange/ImportDialog';
import { SearchDialog } from '@/components/mapSearch/SearchDialog';
import { SnappingToggle } from '@/components/settings/SnappingToggle';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { MenuRow } from '@/components/shared/MenuRow';
import { AddSheetDialog } from '@/components/sheets/AddSheetDialog';
import { NextSheetRows } from '@/components/sheets/NextSheetRows';
import { SheetDialog } from '@/components/sheets/SheetDialog';
import { GridSurveyDialog } from '@/components/survey/GridSurveyDialog';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { palette } from '@/theme';

type Opened =
  'menu' | 'search' | 'import' | 'survey' | 'export' | 'addSheet' | 'nextPage' | 'sheet' | null;

export const MoreMenu: React.FC = () => {
  const navigation = useAppNavigation();
  const project = useOpenProject();
  const { sheet } = useEditState();
  const [opened, setOpened] = useState<Opened>(null);
  const handleClose = (): void => setOpened(null);

  const handleVisit = (screen: 'SetScale' | 'ScaleRegions' | 'Settings' | 'Help'): void => {
    handleClose();
    navigation.navigate(screen);
  };

  return (
    <>
      <IconButton
        label="More"
        caption="More"
        icon="more-vert"
        color={palette.navy}
        onPress={() => setOpened('menu')}
      />
      {opened === 'menu' && (
        <Dialog title={project.name} closeLabel="Done" closesOnScrim onClose={handleClose}>
          <View>
            {sheet.source === 'image' && (
              <MenuRow
                label="Set Scale"
                icon="straighten"
                onPress={() => handleVisit('SetScale')}
              />
            )}
            {sheet.source === 'map' && (
              <>
                <MenuRow label="Search map" icon="search" onPress={() => setOpened('search')} />
                <MenuRow label="Import" icon="file-open" onPress={() => setOpened('import')} />
              </>
            )}
            {sheet.source === 'image' && sheet.scale && (
              <MenuRow
                label="Scale regions"
                icon="crop-free"
                onPress={() => handleVisit('ScaleRegions')}
              />
            )}
            {sheet.source === 'image' && sheet.image.mime !== 'pdf' && (
              <MenuRow label="Photo date" icon="event" onPress={() => setOpened('sheet')} />
            )}
            {sheet.source === 'grid' && (
              <MenuRow
                label="Deed or site grid"
                icon="description"
                onPress={() => setOpened('survey')}
              />
            )}
            <NextSheetRows onOpen={setOpened} onClose={handleClose} />
            <MenuRow label="Export" icon="ios-share" onPress={() => setOpened('export')} />
            <MenuRow label="Settings" icon="settings" onPress={() => handleVisit('Settings')} />
            <MenuRow label="Help" icon="help-outline" onPress={() => handleVisit('Help')} />
          </View>
          <SnappingToggle />
        </Dialog>
      )}
      {opened === 'addSheet' && <AddSheetDialog onClose={handleClose} />}
      {opened === 'nextPage' && <AddSheetDialog startsWithNextPage onClose={handleClose} />}
      {opened === 'sheet' && <SheetDialog onClose={handleClose} />}
      {opened === 'search' && <SearchDialog onClose={handleClose} />}
      {opened === 'import' && <ImportDialog onClose={handleClose} />}
      {opened === 'survey' && <GridSurveyDialog onClose={handleClose} />}
      {opened === 'export' && <ExportDialog onClose={handleClose} />}
    </>
  );
};
