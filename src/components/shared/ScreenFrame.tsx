import React from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette } from '@/theme';

/** A navy screen whose content stays clear of the system's bars and the keyboard. */
export const ScreenFrame: React.FC<React.PropsWithChildren> = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.screen}>
    <SafeAreaView role="main" style={styles.screen}>
      {children}
    </SafeAreaView>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.navy },
});
