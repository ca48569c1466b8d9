import React from 'react';

import { FeetAndInchesToggle } from '@/components/settings/FeetAndInchesToggle';
import { ActionButton } from '@/components/shared/ActionButton';
import { Dialog } from '@/components/shared/Dialog';
import { LeadingSystemChoice } from '@/components/shared/LeadingSystemChoice';
import { UnitPairChoice } from '@/components/shared/UnitPairChoice';
import { useOpenProject } from '@/contexts/EditorContext';
import { useProjectUnits } from '@/hooks/figures/useProjectUnits';
import { useNotation } from '@/hooks/useNotation';

export const UnitsDialog: React.FC<{ onClose: () => void }> = ({ onClose }) => {
  const { usesDefaults, handleChange, handleReset } = useProjectUnits();
  const { leadingSystem = null } = useOpenProject();
  return (
    <Dialog title="Units for this project" closeLabel="Done" closesOnScrim onClose={onClose}>
      <LeadingSystemChoice value={leadingSystem} onChange={handleChange} />
      <UnitPairChoice units={useNotation()} onChange={handleChange} />
      <FeetAndInchesToggle />
      <ActionButton
        label="Use default units"
        look="plain"
        disabled={usesDefaults}
        onPress={handleReset}
      />
    </Dialog>
  );
};
