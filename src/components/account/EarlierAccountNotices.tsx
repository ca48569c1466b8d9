import React from 'react';

import { Notice } from '@/components/shared/Notice';
import { useOrphanedOwners } from '@/hooks/account/useOrphanedOwners';

import { DeletedAccountActions } from './DeletedAccountActions';

/** One notice for each deleted account with the signed-in user's address that left projects here. */
export const EarlierAccountNotices: React.FC = () => {
  const { ownerIds, handleRemoveProjects } = useOrphanedOwners('sameEmail');
  return ownerIds.map((ownerId) => (
    <Notice
      key={ownerId}
      title="Your account was deleted"
      detail="This is a new one, and the old projects are still on this device. To keep them, back them up, then restore the backup in Settings."
    >
      <DeletedAccountActions ownerId={ownerId} onRemove={handleRemoveProjects} />
    </Notice>
  ));
};
