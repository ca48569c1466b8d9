import React from 'react';

import { UNIT_SYSTEMS } from '@/constants/units';
import type { UnitSystem } from '@/types/units.types';

import { AppText } from './AppText';
import { TileChoice } from './TileChoice';

const SYSTEM_NAMES = { metric: 'Metric', imperial: 'Imperial' } as const;

interface LeadingSystemChoiceProps {
  value: UnitSystem | null;
  onChange: (change: { leadingSystem: UnitSystem | null }) => void;
}

export const LeadingSystemChoice: React.FC<LeadingSystemChoiceProps> = ({ value, onChange }) => (
  <>
    <AppText variant="secondary">Show first</AppText>
    <TileChoice
      label="Show first"
      layout="row"
      options={[null, ...UNIT_SYSTEMS]}
      value={value}
      nameOf={(system) => (system ? SYSTEM_NAMES[system] : 'Automatic')}
      onChange={(leadingSystem) => onChange({ leadingSystem })}
    />
  </>
);
