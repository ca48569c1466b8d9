import React from 'react';

import { ToggleRow } from '@/components/shared/ToggleRow';
import { usePreferences } from '@/hooks/usePreferences';

export const SnappingToggle: React.FC = () => {
  const { preferences, handleChange } = usePreferences();
  return (
    <ToggleRow
      label="Snapping"
      detail="Points stick to nearby vertices and edges"
      value={preferences.snapToShapes}
      onChange={(snapToShapes) => handleChange({ snapToShapes })}
    />
  );
};
