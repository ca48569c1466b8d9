import React, { useState } from 'react';

import { ActionButton, type ActionButtonProps } from '@/components/shared/ActionButton';
import { useBeginOrExtendProject } from '@/hooks/sheets/useAddSheets';

import { ImportAsSheet } from './ImportAsSheet';

interface ImportButtonProps extends Pick<ActionButtonProps, 'style'> {
  name: string;
}

/** Begins a map project from imported boundaries. */
export const ImportButton: React.FC<ImportButtonProps> = ({ name, style }) => {
  const beginProject = useBeginOrExtendProject();
  const [isOpen, setOpen] = useState(false);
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
        <ImportAsSheet
          onOpenSheet={(draft) => beginProject(name, draft)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
