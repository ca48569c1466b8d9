import React, { useState } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { MenuRow } from '@/components/shared/MenuRow';
import { TextField } from '@/components/shared/TextField';
import { parseName } from '@/core/parsing/parseName';

interface RenameDialogProps extends React.PropsWithChildren {
  title: string;
  name: string;
  /** The children hold fields, so `onRename` must hear of a save that leaves the name alone. */
  hasOtherFields?: boolean;
  onRename: (name: string) => void;
  /** Offers "Duplicate", which saves first. */
  onDuplicate?: () => void;
  onClose: () => void;
}

export const RenameDialog: React.FC<RenameDialogProps> = ({
  title,
  name,
  hasOtherFields = false,
  onRename,
  onDuplicate,
  onClose,
  children,
}) => {
  const [text, setText] = useState(name);
  const parsed = parseName(text);

  const handleSave = (): void => {
    if (!parsed.ok) return;
    if (hasOtherFields || parsed.value !== name) onRename(parsed.value);
    onClose();
  };

  const handleDuplicate = (): void => {
    handleSave();
    onDuplicate?.();
  };

  return (
    <Dialog
      title={title}
      actions={[{ label: 'Save', disabled: !parsed.ok, onPress: handleSave }]}
      confirmsDiscard
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={parsed.ok ? null : parsed.reason}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      {children}
      {onDuplicate && (
        <MenuRow
          label="Duplicate"
          icon="content-copy"
          disabled={!parsed.ok}
          onPress={handleDuplicate}
        />
      )}
    </Dialog>
  );
};
