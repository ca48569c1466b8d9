import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Progress } from '@/components/shared/Progress';
import { useEditState } from '@/contexts/EditorContext';
import { getTotalCost } from '@/core/materials/getQuantities';
import { formatMoney } from '@/core/materials/money';
import { formatQuantity } from '@/core/materials/quantityUnits';
import { getSurface } from '@/core/surfaces/getSurface';
import { useResults } from '@/hooks/figures/useResults';
import { useResultsTask } from '@/hooks/figures/useResultsTask';
import { useMoneyFormat } from '@/hooks/materials/useMoneyFormat';
import { useSavedMaterials } from '@/hooks/materials/useSavedMaterials';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectActiveMaterial } from '@/store/editor/editorSelectors';
import { materialChosen } from '@/store/editor/editorSlice';
import { metrics, palette } from '@/theme';

import { MaterialDialog, type MaterialRequest } from '../MaterialDialog';
import { MaterialChip } from './MaterialChip';

/** Shows two rows of chips and the top of a third. A constant height keeps the stage still. */
const CHIP_AREA_HEIGHT = 112;

const MeasuredMaterialPanel: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { hasScale } = getSurface(useEditState().sheet);
  const { currency, decimalMark } = useMoneyFormat();
  const quantities = useResults().materials;
  const activeMaterial = useAppSelector(selectActiveMaterial);
  const { offers, handleAdd } = useSavedMaterials();
  const [request, setRequest] = useState<MaterialRequest | null>(null);
  const handleChoose = (materialId: string): void => void dispatch(materialChosen(materialId));

  return (
    <View style={styles.panel}>
      <ScrollView style={styles.chipArea} contentContainerStyle={styles.chips}>
        {quantities.map(({ material, amount }) => {
          const isActive = material === activeMaterial;
          return (
            <MaterialChip
              key={material.id}
              label={`${isActive ? 'Edit' : 'Select'} ${material.name}`}
              name={material.name}
              detail={formatQuantity(amount, material.unit, decimalMark)}
              icon={isActive ? 'edit' : undefined}
              isActive={isActive}
              onPress={() =>
                isActive ? setRequest({ materialId: material.id }) : handleChoose(material.id)
              }
            />
          );
        })}
        {offers.map((saved) => (
          <MaterialChip
            key={saved.material.name}
            label={`Add ${saved.material.name}`}
            name={saved.material.name}
            icon="add"
            onPress={() => handleChoose(handleAdd(saved))}
          />
        ))}
        <MaterialChip
          label="Add material"
          name="Add material"
          icon="add-circle"
          onPress={() => setRequest({ materialId: null })}
        />
      </ScrollView>
      <View style={styles.footer}>
        <View style={styles.total}>
          <AppText variant="caption" color={hasScale ? palette.navy : palette.errorOnPaper}>
            {hasScale ? 'Total cost' : 'Set scale to count this sheet'}
          </AppText>
          <AppText variant="heading" color={palette.navy} numberOfLines={1} testID="canvas-cost">
            {formatMoney(getTotalCost(quantities, currency) ?? 0, { currency, decimalMark })}
          </AppText>
        </View>
        <ActionButton
          label="Quote"
          icon="request-quote"
          onPress={() => navigation.navigate('Quote')}
          style={styles.quote}
        />
      </View>
      {request && (
        <MaterialDialog {...request} onSaved={handleChoose} onClose={() => setRequest(null)} />
      )}
    </View>
  );
};

/** Replaces the layer strip and the figures while materials are being assigned. */
export const MaterialPanel: React.FC = () => {
  const { isReady, fraction } = useResultsTask();
  if (isReady) return <MeasuredMaterialPanel />;
  return (
    <View style={styles.progress}>
      <Progress label="Measuring…" fraction={fraction} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, flexShrink: 1, backgroundColor: palette.paper },
  progress: {
    flexGrow: 1,
    height: CHIP_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chipArea: { height: CHIP_AREA_HEIGHT },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: metrics.gap,
    paddingVertical: 6,
    borderTopWidth: 2,
    borderTopColor: palette.navy,
  },
  total: { flex: 1 },
  quote: { width: 'auto', minHeight: metrics.target },
});
