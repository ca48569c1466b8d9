import React from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { ScreenFrame } from './ScreenFrame';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** A title bar over a scrolling column. A long list uses `pageStyles` on its own list instead. */
export const Page: React.FC<React.PropsWithChildren<TitleBarProps>> = ({ children, ...bar }) => (
  <ScreenFrame>
    <TitleBar {...bar} />
    <FormScrollView contentStyle={pageStyles.column}>{children}</FormScrollView>
  </ScreenFrame>
);

export const pageStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: metrics.pageWidth,
    alignSelf: 'center',
    gap: metrics.gap,
    padding: metrics.padding,
    paddingTop: 4,
  },
});
