import React, { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { useServices } from '@/contexts/ServicesContext';
import { describeMaterial } from '@/core/materials/describeMaterial';
import { forgetMaterials } from '@/core/profile/profileEdits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { editProfile } from '@/store/profile/profileActions';
import { selectProfile } from '@/store/profile/profileSlice';

export const SavedMaterialsDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const dispatch = useAppDispatch();
  const { decimalMark } = useServices().device;
  const { savedMaterials } = useAppSelector(selectProfile);
  const [tickedNames, setTickedNames] = useState<string[]>([]);

  const handleToggle = (name: string, isTicked: boolean): void =>
    setTickedNames(
      isTicked ? [...tickedNames, name] : tickedNames.filter((other) => other !== name),
    );

  function handleForget(): void {
    void dispatch(editProfile(forgetMaterials(tickedNames)));
    onClose();
  }

  return (
    <Dialog
      title="Saved materials"
      actions={[
        {
          label: 'Forget',
          look: 'danger',
          disabled: tickedNames.length === 0,
          onPress: handleForget,
        },
      ]}
      onClose={onClose}
    >
      <AppText variant="secondary">
        {savedMaterials.length === 0
          ? 'Each material that you add on Results is saved here for your next project.'
          : 'To change a price, edit the material in a project. Your other projects keep theirs.'}
      </AppText>
      {savedMaterials.map(({ material, currency }) => (
        <ToggleRow
          key={material.name}
          label={material.name}
          detail={describeMaterial(material, { currency, decimalMark }) || undefined}
          value={tickedNames.includes(material.name)}
          onChange={(isTicked) => handleToggle(material.name, isTicked)}
        />
      ))}
    </Dialog>
  );
};
