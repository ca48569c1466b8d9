import React, { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { useUnlocking } from '@/hooks/pictures/useUnlocking';

interface PasswordDialogProps {
  pdfUri: string;
  /** What the password is needed for. */
  reason: string;
  closeLabel?: string;
  onUnlocked: (pageCount: number) => void;
  onClose: () => void;
}

export const PasswordDialog: React.FC<PasswordDialogProps> = ({
  pdfUri,
  reason,
  onUnlocked,
  ...closing
}) => {
  const { password, error, isChecking, handleType, handleSubmit } = useUnlocking(
    pdfUri,
    onUnlocked,
  );
  const [isShown, setShown] = useState(false);
  return (
    <Dialog
      title="This PDF is protected"
      actions={[{ label: 'Open', busy: isChecking, onPress: handleSubmit }]}
      {...closing}
    >
      <AppText>{reason} Ambit does not save it.</AppText>
      <TextField
        label="Password"
        value={password}
        error={error}
        secureTextEntry={!isShown}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={handleType}
        onSubmitEditing={handleSubmit}
        trailing={
          <IconButton
            label={isShown ? 'Hide characters' : 'Show characters'}
            icon={isShown ? 'visibility-off' : 'visibility'}
            onPress={() => setShown(!isShown)}
          />
        }
      />
    </Dialog>
  );
};
