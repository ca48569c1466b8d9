import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyChip } from '@/components/position/AccuracyChip';
import { UnitsButton } from '@/components/results/UnitsButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { useEditState } from '@/contexts/EditorContext';
import { formatPanelFigures } from '@/core/results/formatPanel';
import { NEEDS_SCALE } from '@/core/results/wording';
import { getSurface } from '@/core/surfaces/getSurface';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFontScale } from '@/hooks/useFontScale';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';

import { DragHeightLock } from './DragHeightLock';
import { LandUnitsOffer } from './LandUnitsOffer';
import { LiveChips } from './LiveChips';
import { LiveNotes } from './LiveNotes';

/** Only `LiveNotes` and `LiveChips` re-render during a drag. */
export const FigurePanel: React.FC = () => {
  const editState = useEditState();
  const notation = useNotation();
  const navigation = useAppNavigation();
  // With large text, an offer beside the chips would break their numbers across lines.
  const hasLargeText = useFontScale() > 1;

  return (
    <DragHeightLock>
      <View style={styles.panel}>
        <LiveNotes />
        {hasLargeText && <LandUnitsOffer isFullWidth />}
        {getSurface(editState.sheet).hasScale ? (
          <View style={styles.row}>
            <UnitsButton figures={formatPanelFigures(editState, notation)} style={styles.chips}>
              <LiveChips />
              {editState.sheet.source === 'map' && <AccuracyChip />}
            </UnitsButton>
            {!hasLargeText && <LandUnitsOffer />}
          </View>
        ) : (
          <ActionButton
            testID="layer-area"
            label={NEEDS_SCALE}
            onPress={() => navigation.navigate('SetScale')}
            style={styles.needsScale}
          />
        )}
      </View>
    </DragHeightLock>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 2,
    padding: 6,
    paddingTop: 2,
    borderTopWidth: 2,
    borderTopColor: palette.navy,
    backgroundColor: palette.paper,
  },
  row: { flexDirection: 'row', gap: 4 },
  chips: { flex: 1, flexDirection: 'row', gap: 4 },
  needsScale: { marginVertical: 8 },
});
