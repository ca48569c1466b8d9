import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { metrics } from '@/theme';

import { ScreenFrame } from './ScreenFrame';
import { TitleBar, type TitleBarProps } from './TitleBar';

/** A title bar over a scrolling column. A long list uses `pageStyles` on its own list instead. */
export const Page: React.FC<React.PropsWithChildren<TitleBarProps>> = ({ children, ...bar }) => (
  <ScreenFrame>
    <TitleBar {...bar} />
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageStyles.column}>
      {children}
    </ScrollView>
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
