import React, { useContext } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';

import { MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { palette, typeScale } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  /** White by default, and sky for secondary text and captions: right for a navy ground. */
  color?: string;
}

export const AppText: React.FC<AppTextProps> = ({ variant = 'body', color, style, ...rest }) => {
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const maxScale = rest.maxFontSizeMultiplier ?? inheritedMaxScale;
  const isScaleLimited = PixelRatio.getFontScale() > maxScale;
  const isSecondary = variant === 'secondary' || variant === 'caption';
  const colorStyle = { color: color ?? (isSecondary ? palette.sky : palette.white) };
  return (
    <Text
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={[typeScale[variant], colorStyle, style, isScaleLimited && styles.naturalLineHeight]}
    />
  );
};

const styles = StyleSheet.create({
  // Android applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`.
  naturalLineHeight: { lineHeight: undefined },
});
