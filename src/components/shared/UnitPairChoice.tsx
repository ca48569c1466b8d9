import React from 'react';

import { IMPERIAL_UNITS, METRIC_UNITS } from '@/constants/units';
import type { ImperialUnit, MetricUnit, UnitPair } from '@/types/units.types';

import { AppText } from './AppText';
import { TileChoice } from './TileChoice';

interface UnitPairChoiceProps {
  units: UnitPair;
  onChange: (change: { metricUnit: MetricUnit } | { imperialUnit: ImperialUnit }) => void;
}

export const UnitPairChoice: React.FC<UnitPairChoiceProps> = ({ units, onChange }) => (
  <>
    <AppText variant="secondary">Metric unit</AppText>
    <TileChoice
      label="Metric unit"
      layout="fourColumns"
      options={METRIC_UNITS}
      value={units.metric}
      onChange={(metricUnit) => onChange({ metricUnit })}
    />
    <AppText variant="secondary">Imperial unit</AppText>
    <TileChoice
      label="Imperial unit"
      layout="fiveColumns"
      options={IMPERIAL_UNITS}
      value={units.imperial}
      onChange={(imperialUnit) => onChange({ imperialUnit })}
    />
    <AppText variant="secondary">
      With ha, lengths are in metres. With acres, they are in feet.
    </AppText>
  </>
);
