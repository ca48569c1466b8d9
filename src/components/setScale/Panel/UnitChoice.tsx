import React from 'react';

import { TileChoice } from '@/components/shared/TileChoice';
import { LENGTH_UNITS } from '@/constants/units';
import type { ScaleSheet } from '@/hooks/scale/useScaleSheet';

export const UnitChoice: React.FC<{ sheet: ScaleSheet }> = ({ sheet }) => (
  <TileChoice
    label="Unit"
    layout="fiveColumns"
    options={LENGTH_UNITS}
    value={sheet.entry.unit}
    onChange={(unit) => sheet.handleEntry({ unit })}
  />
);
