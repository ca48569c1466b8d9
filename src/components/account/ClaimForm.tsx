import React from 'react';

import { ImportSteps } from '@/components/pictures/ImportSteps';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { MenuRow } from '@/components/shared/MenuRow';
import { TextField } from '@/components/shared/TextField';
import { useProjectClaim } from '@/hooks/account/useProjectClaim';

interface ClaimFormProps {
  ownerIds: string[];
  onClaim: (ownerId: string) => void;
}

/** Asks for a proof of ownership. It shows nothing about the projects, not even their kind. */
export const ClaimForm: React.FC<ClaimFormProps> = ({ ownerIds, onClaim }) => {
  const claim = useProjectClaim(ownerIds, onClaim);
  return (
    <>
      <AppText variant="secondary">
        A deleted account left projects on this device. If they are yours, enter a name that you
        gave one, its total with the unit, or the address of one on a map.
      </AppText>
      <TextField
        label="Name, total or address"
        value={claim.text}
        error={claim.error}
        onChangeText={claim.handleText}
        onSubmitEditing={claim.handleSubmit}
      />
      <ActionButton
        label="Find my projects"
        look="outlined"
        busy={claim.isChecking}
        onPress={claim.handleSubmit}
      />
      <AppText variant="secondary">Or choose a picture or PDF that you measured on.</AppText>
      <MenuRow label="Choose a file" icon="image" onPress={() => claim.handlePick('files')} />
      <MenuRow
        label="Choose a photo"
        icon="photo-library"
        onPress={() => claim.handlePick('photos')}
      />
      <ImportSteps flow={claim.flow} />
    </>
  );
};
