import React, { useState } from 'react';

import { Dialog } from '@/components/shared/Dialog';
import { TextField } from '@/components/shared/TextField';
import { parseName } from '@/core/parsing/parseName';

interface RenameDialogProps extends React.PropsWithChildren {
  title: string;
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export const RenameDialog: React.FC<RenameDialogProps> = ({
  title,
  name,
  onRename,
  onClose,
  children,
}) => {
  const [text, setText] = useState(name);
  const parsed = parseName(text);

  const handleSave = (): void => {
    if (!parsed.ok) return;
    if (parsed.value !== name) onRename(parsed.value);
    onClose();
  };

  return (
    <Dialog
      title={title}
      actions={[{ label: 'Save', disabled: !parsed.ok, onPress: handleSave }]}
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
    </Dialog>
  );
};
