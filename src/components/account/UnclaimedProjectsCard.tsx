import React, { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useOrphanedOwners } from '@/hooks/account/useOrphanedOwners';

import { ClaimForm } from './ClaimForm';
import { DeletedAccountActions } from './DeletedAccountActions';

/** For projects of an account that was deleted before the device recorded its owners' addresses. */
export const UnclaimedProjectsCard: React.FC = () => {
  const { ownerIds, handleRemoveProjects } = useOrphanedOwners('unattributed');
  const [claimedId, setClaimedId] = useState('');
  if (ownerIds.length === 0) return null;

  return (
    <Card title="Projects of a deleted account">
      {ownerIds.includes(claimedId) ? (
        <>
          <AppText variant="secondary">
            To keep them, back them up, then restore the backup.
          </AppText>
          <DeletedAccountActions ownerId={claimedId} onRemove={handleRemoveProjects} />
        </>
      ) : (
        <ClaimForm ownerIds={ownerIds} onClaim={setClaimedId} />
      )}
    </Card>
  );
};
