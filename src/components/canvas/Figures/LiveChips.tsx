import React from 'react';

import { ValueChip } from '@/components/shared/ValueChip';
import { formatPanelFigures } from '@/core/results/formatPanel';
import { useLiveEditState } from '@/hooks/useLiveEditState';
import { useNotation } from '@/hooks/useNotation';

const TEST_IDS = ['layer-area', 'total-area', 'perimeter'];

interface ChipProps {
  caption: string;
  /** The figure's values, one on each line. */
  text: string;
  isImperialLeading?: boolean;
  testID: string;
}

/** All props are primitives, so `React.memo` skips frames in which the text is unchanged. */
const Chip = React.memo<ChipProps>(function Chip({ text, ...rest }) {
  return <ValueChip values={text.split('\n')} isPrimary={rest.testID === 'total-area'} {...rest} />;
});

export const LiveChips: React.FC = () =>
  formatPanelFigures(useLiveEditState(), useNotation()).map(({ values, ...figure }, index) => (
    <Chip key={index} {...figure} text={values.join('\n')} testID={TEST_IDS[index]} />
  ));
