import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { TileChoice } from '@/components/shared/TileChoice';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { SCALE_WAY_NAMES } from '@/constants/scaleWays';
import { waysFor } from '@/core/scale/openingEntries';
import type { KnownRectangle } from '@/hooks/scale/useKnownRectangle';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import { metrics, palette } from '@/theme';

import { CheckForm } from './CheckForm';
import { FoundScales } from './FoundScales';
import { LengthForm } from './LengthForm';
import { PixelForm } from './PixelForm';
import { PrintedForm } from './PrintedForm';
import { StraightenForm } from './StraightenForm';

export const ScalePanel: React.FC<{ form: ScaleForm; rectangle: KnownRectangle }> = ({
  form,
  rectangle,
}) => (
  <FormScrollView contentStyle={scalePanelStyles.panel}>
    <TileChoice
      label="Way to set the scale"
      layout="row"
      options={waysFor(form.image)}
      value={form.way}
      nameOf={(way) => SCALE_WAY_NAMES[way]}
      onChange={form.handleWay}
    />
    {form.sharing.label !== null && form.way !== 'straighten' && (
      <ToggleRow
        label={form.sharing.label}
        value={form.sharing.isOn}
        onChange={form.sharing.handleToggle}
      />
    )}
    <FoundScales form={form} />
    {form.way === 'line' && <LengthForm form={form} label="Length" />}
    {form.way === 'pixel' && <PixelForm form={form} />}
    {form.way === 'printed' && <PrintedForm form={form} />}
    {form.way === 'check' && <CheckForm form={form} />}
    {form.way === 'straighten' && form.hasRegions && (
      <AppText variant="secondary" color={palette.action}>
        This removes the sheet&apos;s scale regions.
      </AppText>
    )}
    {form.way === 'straighten' && <StraightenForm form={form} rectangle={rectangle} />}
  </FormScrollView>
);

export const scalePanelStyles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: metrics.formWidth + 2 * metrics.gap,
    alignSelf: 'center',
    gap: 8,
    padding: metrics.gap,
  },
});
