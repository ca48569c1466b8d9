import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { formatPlan } from '@/core/constraints/wording';
import { useMeasurementPlan } from '@/hooks/measurements/useMeasurementPlan';

import { DimensionsButton } from './DimensionsButton';

/** Says what a shape still needs once all of its sides are typed. */
export const PlanSummary: React.FC = () => {
  const plan = useMeasurementPlan();
  if (!plan || plan.missingCount === 0) return null;
  return (
    <View style={styles.summary}>
      <AppText variant="secondary">{formatPlan(plan)}</AppText>
      <DimensionsButton label="Add a diagonal" />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 4, marginVertical: 2 },
});
