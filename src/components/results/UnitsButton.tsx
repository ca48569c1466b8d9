import React, { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/shared/Touchable';
import { inOneLine } from '@/core/results/wording';
import type { Figure } from '@/types/figures.types';

import { UnitsDialog } from './UnitsDialog';

interface UnitsButtonProps extends React.PropsWithChildren {
  /** The figures that `children` render, used for the accessibility label. */
  figures: Figure[];
  style: StyleProp<ViewStyle>;
}

/** Wraps rendered figures so that a tap opens the project's units dialog. */
export const UnitsButton: React.FC<UnitsButtonProps> = ({ figures, ...rest }) => {
  const [isOpen, setOpen] = useState(false);
  const label = [...figures.map(inOneLine), 'Change units'].join('. ');
  return (
    <>
      <Touchable label={label} onPress={() => setOpen(true)} {...rest} />
      {isOpen && <UnitsDialog onClose={() => setOpen(false)} />}
    </>
  );
};
