import React, { useState } from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { MenuRow } from '@/components/shared/MenuRow';

interface DeletedAccountActionsProps {
  ownerId: string;
  onRemove: (ownerId: string) => void;
}

/** Offers to back up, and to remove, the projects of a deleted account. */
export const DeletedAccountActions: React.FC<DeletedAccountActionsProps> = ({
  ownerId,
  onRemove,
}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const handleConfirm = (): void => {
    setIsConfirming(false);
    onRemove(ownerId);
  };

  return (
    <>
      <BackupRow scope={{ deletedOwnerId: ownerId }} />
      <MenuRow
        label="Remove projects"
        icon="delete-forever"
        danger
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove the deleted account's projects?"
          message="Only a backup can bring them back, so first check that you have its file."
          confirmLabel="Remove"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
