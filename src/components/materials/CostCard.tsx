import React from 'react';
import { StyleSheet, View } from 'react-native';

import { WarningText } from '@/components/results/WarningText';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useServices } from '@/contexts/ServicesContext';
import { formatMoney } from '@/core/materials/money';
import { metrics } from '@/theme';

import { CurrencyButton } from './CurrencyButton';

interface CostCardProps extends React.PropsWithChildren {
  caption: string;
  cost: number;
  currency: string | undefined;
  warnings: (string | null)[];
  testID: string;
}

export const CostCard: React.FC<CostCardProps> = ({
  caption,
  cost,
  currency,
  warnings,
  testID,
  children,
}) => {
  const { decimalMark } = useServices().device;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.total}>
          <AppText variant="secondary">{caption}</AppText>
          <AppText variant="title" testID={testID}>
            {formatMoney(cost, { currency, decimalMark })}
          </AppText>
        </View>
        <CurrencyButton currency={currency} />
      </View>
      {warnings.map((text) => text !== null && <WarningText key={text} text={text} />)}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  total: { flex: 1 },
});
