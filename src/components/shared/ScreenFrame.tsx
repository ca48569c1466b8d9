import React from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette } from '@/theme';

import { KeyboardInsetView } from './KeyboardInsetView';

/** A navy screen whose content stays clear of the system's bars and the keyboard. */
export const ScreenFrame: React.FC<React.PropsWithChildren> = ({ children }) => (
  <KeyboardInsetView style={styles.screen}>
    <SafeAreaView role="main" style={styles.screen}>
      {children}
    </SafeAreaView>
  </KeyboardInsetView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
});
