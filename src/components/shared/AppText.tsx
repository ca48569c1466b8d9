import React from 'react';
import { Text, type TextProps } from 'react-native';

import { palette, typeScale } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  /** White by default, and sky for secondary text and captions: right for a navy ground. */
  color?: string;
}

export const AppText: React.FC<AppTextProps> = ({ variant = 'body', color, style, ...rest }) => {
  const isQuiet = variant === 'secondary' || variant === 'caption';
  const ink = { color: color ?? (isQuiet ? palette.sky : palette.white) };
  return <Text style={[typeScale[variant], ink, style]} {...rest} />;
};
