import React, { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { addImportedLayers, createImportMap } from '@/core/exchange/importedLayers';
import { getNotation } from '@/core/units/projectUnits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { Layer, SheetDraft } from '@/types/drawing.types';
import type { ByteSource } from '@/types/files.types';

import { ImportFlow } from './ImportFlow';

/** The least of a window's height that the Canvas gives to its stage. */
const STAGE_SHARE = 0.5;

interface ImportAsSheetProps {
  file?: ByteSource;
  /** Makes `draft` the active sheet, which then gets the imported layers, or returns false. */
  onOpenSheet: (draft: SheetDraft) => boolean;
  onClose: () => void;
}

/** Imports boundaries onto a new map sheet. */
export const ImportAsSheet: React.FC<ImportAsSheetProps> = ({ file, onOpenSheet, onClose }) => {
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const { device } = useServices();
  const preferences = useAppSelector(selectPreferences);
  const notation = useMemo(() => getNotation({}, preferences, device), [preferences, device]);

  const handleImport = (layers: Layer[]): void => {
    const stage = { width: Math.min(width, height), height: height * STAGE_SHARE };
    if (onOpenSheet(createImportMap(layers, stage))) dispatch(editSheet(addImportedLayers(layers)));
  };

  return (
    <ImportFlow
      existing={[]}
      file={file}
      notation={notation}
      onImport={handleImport}
      onOpenSheet={onOpenSheet}
      onClose={onClose}
    />
  );
};
