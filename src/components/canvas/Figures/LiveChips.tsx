import React from 'react';

import { ValueChip } from '@/components/shared/ValueChip';
import { formatPanelFigures } from '@/core/results/formatPanel';
import { useLiveEditState } from '@/hooks/useLiveEditState';
import { useNotation } from '@/hooks/useNotation';

const TEST_IDS = ['layer-area', 'total-area', 'perimeter'];

/** All props are strings, so `React.memo` skips frames in which the text is unchanged. */
const Chip = React.memo<{ caption: string; text: string; testID: string }>(function Chip({
  text,
  ...rest
}) {
  return <ValueChip values={[text]} {...rest} />;
});

export const LiveChips: React.FC = () =>
  formatPanelFigures(useLiveEditState(), useNotation()).map(({ caption, values }, index) => (
    <Chip key={index} caption={caption} text={values.join('\n')} testID={TEST_IDS[index]} />
  ));
