import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { formatTotalDetails, getTotalWarnings } from '@/core/results/formatResults';
import { areaFigure, getLeadingValues, inOneLine } from '@/core/results/wording';
import { useWgs84Total } from '@/hooks/figures/useWgs84Total';
import { useNotation } from '@/hooks/useNotation';
import type { ProjectResults } from '@/types/figures.types';

import { Headline } from './Headline';
import { UnitsButton } from './UnitsButton';
import { WarningText } from './WarningText';

export const TotalsCard: React.FC<{ results: ProjectResults }> = ({ results }) => {
  const notation = useNotation();
  const wgs84 = useWgs84Total(results.sheets);
  const { totals } = results;
  const total = areaFigure('Area', totals.net, notation);
  const [leadingValue, otherValue] = getLeadingValues(total);
  const details = formatTotalDetails(totals, wgs84, notation);
  const notes = [
    totals.covers !== null && '“Covers” counts each piece of ground once.',
    wgs84 !== null && 'Ambit measures on a sphere. Surveys and GIS use the WGS84 ellipsoid.',
    'Tap the total to change its units.',
  ];
  return (
    <Card title="Total" testID="results-total" style={styles.card}>
      <UnitsButton figures={[total, ...details]} style={styles.figures}>
        <Headline value={leadingValue} detail={otherValue} />
        {details.map((figure) => (
          <AppText key={figure.caption} variant="secondary">
            {inOneLine(figure)}
          </AppText>
        ))}
      </UnitsButton>
      {getTotalWarnings(results).map((text) => (
        <WarningText key={text} text={text} />
      ))}
      <AppText variant="caption">{notes.filter(Boolean).join(' ')}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  figures: { gap: 2 },
});
