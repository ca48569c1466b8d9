import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export const ConfirmDialog: React.FC<ConfirmDialogProps> = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}) => (
  <Dialog
    title={title}
    actions={[{ label: confirmLabel, look: 'danger', onPress: onConfirm }]}
    onClose={onClose}
  >
    <AppText>{message}</AppText>
  </Dialog>
);
