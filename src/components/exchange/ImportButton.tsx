import React, { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionButton, type ActionButtonProps } from '@/components/shared/ActionButton';
import { useServices } from '@/contexts/ServicesContext';
import { addImportedLayers, createImportGround } from '@/core/exchange/importedLayers';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBeginOrExtendProject } from '@/hooks/sheets/useAddSheets';
import { editSheet } from '@/store/editor/editProject';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import type { Layer } from '@/types/drawing.types';

import { ImportFlow } from './ImportFlow';

/** The least of a window's height that the Canvas gives to its stage. */
const STAGE_SHARE = 0.5;

interface ImportButtonProps extends Pick<ActionButtonProps, 'style'> {
  name: string;
}

/** Begins a map project from imported boundaries. */
export const ImportButton: React.FC<ImportButtonProps> = ({ name, style }) => {
  const dispatch = useAppDispatch();
  const beginProject = useBeginOrExtendProject();
  const { width, height } = useWindowDimensions();
  const { decimalMark } = useServices().device;
  const { metricUnit: metric, imperialUnit: imperial } = useAppSelector(selectPreferences);
  const notation = useMemo(
    () => ({ metric, imperial, leadingUnit: metric, decimalMark }),
    [metric, imperial, decimalMark],
  );
  const [isOpen, setOpen] = useState(false);

  const handleImport = (layers: Layer[]): void => {
    const stage = { width: Math.min(width, height), height: height * STAGE_SHARE };
    beginProject(name, createImportGround(layers, stage));
    dispatch(editSheet(addImportedLayers(layers)));
  };

  return (
    <>
      <ActionButton
        label="Import"
        look="outlined"
        icon="file-open"
        onPress={() => setOpen(true)}
        style={style}
      />
      {isOpen && (
        <ImportFlow
          existing={[]}
          notation={notation}
          onImport={handleImport}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
