import React from 'react';
import { StyleSheet } from 'react-native';

import { FormScrollView } from '@/components/shared/FormScrollView';
import { TileChoice } from '@/components/shared/TileChoice';
import { SCALE_WAY_NAMES } from '@/constants/scaleWays';
import { waysFor } from '@/core/scale/openingEntries';
import type { KnownRectangle } from '@/hooks/scale/useKnownRectangle';
import type { ScaleSheet } from '@/hooks/scale/useScaleSheet';
import { metrics } from '@/theme';

import { CheckForm } from './CheckForm';
import { FoundScales } from './FoundScales';
import { LengthForm } from './LengthForm';
import { PrintedForm } from './PrintedForm';
import { StraightenForm } from './StraightenForm';

export const ScalePanel: React.FC<{ sheet: ScaleSheet; rectangle: KnownRectangle }> = ({
  sheet,
  rectangle,
}) => (
  <FormScrollView contentStyle={styles.panel}>
    <TileChoice
      label="Way to set the scale"
      layout="row"
      options={waysFor(sheet.image)}
      value={sheet.way}
      nameOf={(way) => SCALE_WAY_NAMES[way]}
      onChange={sheet.handleWay}
    />
    <FoundScales sheet={sheet} />
    {sheet.way === 'line' && <LengthForm sheet={sheet} label="Length" />}
    {sheet.way === 'pixel' && <LengthForm sheet={sheet} label="Length of one pixel" />}
    {sheet.way === 'printed' && <PrintedForm sheet={sheet} />}
    {sheet.way === 'check' && <CheckForm sheet={sheet} />}
    {sheet.way === 'straighten' && <StraightenForm sheet={sheet} rectangle={rectangle} />}
  </FormScrollView>
);

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: metrics.formWidth + 2 * metrics.gap,
    alignSelf: 'center',
    gap: 8,
    padding: metrics.gap,
  },
});
