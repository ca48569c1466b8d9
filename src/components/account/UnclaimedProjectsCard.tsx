import React, { useState } from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { TextField } from '@/components/shared/TextField';
import { useOrphanedOwners } from '@/hooks/account/useOrphanedOwners';
import { useAppDispatch } from '@/hooks/useAppStore';
import { findOwnerByProjectName } from '@/store/library/orphanedProjects';

import { DeletedAccountActions } from './DeletedAccountActions';

interface ClaimFormProps {
  ownerIds: string[];
  onClaim: (ownerId: string) => void;
}

const ClaimForm: React.FC<ClaimFormProps> = ({ ownerIds, onClaim }) => {
  const dispatch = useAppDispatch();
  const [name, setName] = useState('');
  const [rejectedName, setRejectedName] = useState<string | null>(null);

  async function handleSubmit(): Promise<void> {
    const ownerId = await dispatch(findOwnerByProjectName(ownerIds, name));
    if (ownerId) onClaim(ownerId);
    else setRejectedName(name);
  }

  return (
    <>
      <AppText variant="secondary">
        A deleted account left projects on this device. If they are yours, enter the name of one.
      </AppText>
      <TextField
        label="Project name"
        value={name}
        error={name === rejectedName ? 'No match. Try a name that you chose yourself.' : null}
        onChangeText={setName}
        onSubmitEditing={handleSubmit}
      />
      <ActionButton label="Find my projects" look="outlined" onPress={handleSubmit} />
    </>
  );
};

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
