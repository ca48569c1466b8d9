import React from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';

interface DiscardTrialDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export const DiscardTrialDialog: React.FC<DiscardTrialDialogProps> = ({ onDiscard, onClose }) => (
  <ConfirmDialog
    title="Discard this drawing?"
    message="A trial isn't saved. To keep this drawing, cancel and then sign in or export it."
    confirmLabel="Discard"
    onConfirm={onDiscard}
    onClose={onClose}
  />
);
