import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { LAND_UNITS } from '@/constants/units';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { measureSheet } from '@/core/measure/measureSheet';
import { getSurface } from '@/core/surfaces/getSurface';
import { useProjectUnits } from '@/hooks/figures/useProjectUnits';
import { useNotation } from '@/hooks/useNotation';
import { metrics, palette } from '@/theme';

/** Appears from a total of one acre, unless the user has picked units. */
export const LandUnitsOffer: React.FC<{ isFullWidth?: boolean }> = ({ isFullWidth = false }) => {
  const { handleChange } = useProjectUnits();
  const { metricUnit, imperialUnit } = useOpenProject();
  const { leadingUnit } = useNotation();
  const { sheet } = useEditState();
  const isField =
    getSurface(sheet).hasScale && measureSheet(sheet).total >= LAND_UNITS.acres.squareMetres;
  if (!isField || metricUnit || imperialUnit || (leadingUnit !== 'm' && leadingUnit !== 'ft'))
    return null;
  return (
    <Touchable
      label="Show hectares and acres"
      onPress={() => handleChange({ metricUnit: 'ha', imperialUnit: 'acres' })}
      style={[styles.button, isFullWidth && styles.fullWidth]}
    >
      <AppText variant="caption" color={palette.navy} style={styles.text}>
        {isFullWidth ? 'Use hectares and acres' : 'Use ha,\nacres'}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minWidth: metrics.target,
    minHeight: 48,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: palette.navy,
  },
  fullWidth: { alignSelf: 'stretch', minHeight: metrics.target },
  text: { textAlign: 'center' },
});
