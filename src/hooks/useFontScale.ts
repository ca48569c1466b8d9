import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';

/** Returns the factor by which `AppText` is enlarged here. */
export const useFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
