import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { TileChoice } from '@/components/shared/TileChoice';
import { usePreferences } from '@/hooks/usePreferences';

import { SnappingToggle } from './SnappingToggle';

const SNAP_STEPS = [15, 30, 45] as const;

export const DrawingCard: React.FC = () => {
  const { preferences, handleChange } = usePreferences();
  return (
    <Card title="Drawing">
      <AppText variant="secondary">Snapping angle for Constrained line</AppText>
      <TileChoice
        label="Snapping angle"
        options={SNAP_STEPS}
        value={preferences.snapStepDeg}
        nameOf={(step) => `${step}°`}
        onChange={(snapStepDeg) => handleChange({ snapStepDeg })}
      />
      <SnappingToggle />
    </Card>
  );
};
