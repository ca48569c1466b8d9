import React from 'react';

import { Card } from '@/components/shared/Card';
import { LeadingSystemChoice } from '@/components/shared/LeadingSystemChoice';
import { UnitPairChoice } from '@/components/shared/UnitPairChoice';
import { usePreferences } from '@/hooks/usePreferences';

import { FeetAndInchesToggle } from './FeetAndInchesToggle';

export const UnitsCard: React.FC = () => {
  const { preferences, handleChange } = usePreferences();
  return (
    <Card title="Units">
      <LeadingSystemChoice value={preferences.leadingSystem} onChange={handleChange} />
      <UnitPairChoice
        units={{ metric: preferences.metricUnit, imperial: preferences.imperialUnit }}
        onChange={handleChange}
      />
      <FeetAndInchesToggle />
    </Card>
  );
};
