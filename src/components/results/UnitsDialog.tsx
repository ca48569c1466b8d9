import React from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { Dialog } from '@/components/shared/Dialog';
import { UnitPairChoice } from '@/components/shared/UnitPairChoice';
import { useProjectUnits } from '@/hooks/figures/useProjectUnits';
import { useNotation } from '@/hooks/useNotation';

export const UnitsDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const { usesDefaults, handleChange, handleReset } = useProjectUnits();
  return (
    <Dialog title="Units for this project" closeLabel="Done" closesOnScrim onClose={onClose}>
      <UnitPairChoice units={useNotation()} onChange={handleChange} />
      <ActionButton
        label="Use default units"
        look="plain"
        disabled={usesDefaults}
        onPress={handleReset}
      />
    </Dialog>
  );
};
