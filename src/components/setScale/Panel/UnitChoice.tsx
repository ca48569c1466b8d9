import React, { useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { TileChoice } from '@/components/shared/TileChoice';
import { LENGTH_UNITS } from '@/constants/units';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';

/** On a shorter portrait screen, a second row of units would leave the picture too little height. */
const MIN_TWO_ROW_HEIGHT = 740;

export const UnitChoice: React.FC<{ form: ScaleForm }> = ({ form }) => {
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const isOneRow = height > width && height < MIN_TWO_ROW_HEIGHT;

  function scrollToSelection(contentWidth: number): void {
    const position = (LENGTH_UNITS.indexOf(form.entry.unit) + 0.5) / LENGTH_UNITS.length;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, position * contentWidth - width / 3),
      animated: false,
    });
  }

  const choice = (
    <TileChoice
      label="Unit"
      layout={isOneRow ? 'flow' : 'fiveColumns'}
      options={LENGTH_UNITS}
      value={form.entry.unit}
      onChange={(unit) => form.handleEntry({ unit })}
    />
  );
  return isOneRow ? (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToSelection}
    >
      {choice}
    </ScrollView>
  ) : (
    choice
  );
};
