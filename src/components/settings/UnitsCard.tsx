import React from 'react';

import { Card } from '@/components/shared/Card';
import { UnitPairChoice } from '@/components/shared/UnitPairChoice';
import { usePreferences } from '@/hooks/usePreferences';

export const UnitsCard: React.FC = () => {
  const { preferences, handleChange } = usePreferences();
  return (
    <Card title="Units">
      <UnitPairChoice
        units={{ metric: preferences.metricUnit, imperial: preferences.imperialUnit }}
        onChange={handleChange}
      />
    </Card>
  );
};
