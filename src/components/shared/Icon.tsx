import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import React from 'react';

import { palette } from '@/theme';

export type IconName = React.ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  color?: string;
  size?: number;
}

export const Icon: React.FC<IconProps> = ({ name, color = palette.white, size = 24 }) => (
  <MaterialIcons name={name} color={color} size={size} aria-hidden />
);
