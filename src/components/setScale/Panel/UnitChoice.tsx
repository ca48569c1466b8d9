import React from 'react';

import { TileChoice } from '@/components/shared/TileChoice';
import { LENGTH_UNITS } from '@/constants/units';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';

export const UnitChoice: React.FC<{ form: ScaleForm }> = ({ form }) => (
  <TileChoice
    label="Unit"
    layout="fiveColumns"
    options={LENGTH_UNITS}
    value={form.entry.unit}
    onChange={(unit) => form.handleEntry({ unit })}
  />
);
