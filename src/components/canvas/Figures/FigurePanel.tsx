import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AccuracyChip } from '@/components/position/AccuracyChip';
import { ValueChip } from '@/components/shared/ValueChip';
import { focusedLayer } from '@/core/drawing/workpiece';
import { measureProject } from '@/core/measure/measureProject';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import { formatArea, formatLength } from '@/core/units/format';
import { useLiveWork } from '@/hooks/useLiveWork';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';

export const FigurePanel: React.FC = () => {
  const work = useLiveWork();
  const { metric, imperial, decimalMark } = useNotation();
  const { layers, total } = measureProject(work.project);
  const own = layers.get(focusedLayer(work).id);
  const both = (format: typeof formatArea, value = 0): string[] =>
    surfaceOf(work.project).hasScale
      ? [metric, imperial].map((unit) => format(value, unit, decimalMark))
      : ['Set scale to see area'];
  return (
    <View style={styles.panel}>
      <ValueChip testID="layer-area" caption="Layer area" values={both(formatArea, own?.net)} />
      <ValueChip testID="total-area" caption="Total" values={both(formatArea, total)} />
      <ValueChip
        testID="perimeter"
        caption="Perimeter"
        values={both(formatLength, own?.perimeter)}
      />
      {work.project.source === 'map' && <AccuracyChip />}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderTopWidth: 2,
    borderTopColor: palette.navy,
    backgroundColor: palette.paper,
  },
});
