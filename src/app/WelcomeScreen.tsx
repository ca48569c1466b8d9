import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SettingsLink } from '@/components/settings/SettingsLink';
import { Purpose } from '@/components/welcome/Purpose';
import { WaysIn } from '@/components/welcome/WaysIn';
import { useIsLandscape } from '@/hooks/useIsLandscape';

export const WelcomeScreen: React.FC = () => (
  <ScreenFrame>
    <SettingsLink style={styles.settings} />
    <ScrollView contentContainerStyle={[styles.content, useIsLandscape() && styles.sideBySide]}>
      <Purpose />
      <WaysIn />
    </ScrollView>
  </ScreenFrame>
);

const styles = StyleSheet.create({
  settings: { alignSelf: 'flex-end', marginTop: 6, marginRight: 6 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 24,
    padding: 20,
    paddingTop: 0,
  },
  sideBySide: { flexDirection: 'row' },
});
