import React from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/shared/Icon';
import { RailButton } from '@/components/shared/IconButton';
import type { TouchableProps } from '@/components/shared/Touchable';

interface OutlineButtonProps extends TouchableProps {
  icon: IconName;
  /** The visible text, where `label` is too long for it. */
  caption?: string;
  isMain?: boolean;
  /** Makes it a toggle, teal while on. */
  isOn?: boolean;
}

/** A captioned rail button that fills the width that `style` gives it. */
export const OutlineButton: React.FC<OutlineButtonProps> = ({ isMain, isOn, style, ...rest }) => (
  <View style={style}>
    <RailButton caption={rest.label} repeatable={false} main={isMain} active={isOn} {...rest} />
  </View>
);
