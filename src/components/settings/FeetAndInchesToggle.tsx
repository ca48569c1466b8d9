import React from 'react';

import { ToggleRow } from '@/components/shared/ToggleRow';
import { usePreferences } from '@/hooks/usePreferences';

export const FeetAndInchesToggle: React.FC = () => {
  const { preferences, handleChange } = usePreferences();
  return (
    <ToggleRow
      label="Feet and inches"
      detail="10′-7″ in place of 10.58 ft, in every project"
      value={preferences.feetAndInches}
      onChange={(feetAndInches) => handleChange({ feetAndInches })}
    />
  );
};
