import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_500Medium } from '@expo-google-fonts/roboto-slab/500Medium';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { SessionGate } from '@/components/account/SessionGate';
import { RecoveryBoundary } from '@/components/recovery/RecoveryBoundary';
import { StorageGate } from '@/components/recovery/StorageGate';
import { recordTouchStart } from '@/components/shared/tapShield/shieldState';
import { TapShield } from '@/components/shared/tapShield/TapShield';
import { Toasts } from '@/components/shared/Toasts';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { AppStore } from '@/store/createAppStore';
import { palette } from '@/theme';
import type { Services } from '@/types/services.types';

import { ScreenStack } from './ScreenStack';

const FONT_FILES = {
  RobotoSlab_400Regular,
  RobotoSlab_500Medium,
  RobotoSlab_700Bold,
  ...MaterialIcons.font,
};

interface RootProps {
  services: Services;
  store: AppStore;
}

export const Root: React.FC<RootProps> = ({ services, store }) => {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={styles.root} onTouchStart={recordTouchStart}>
          <View aria-hidden style={styles.outOfSight}>
            {services.hiddenViews.map((HiddenView, index) => (
              <HiddenView key={index} />
            ))}
          </View>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <RecoveryBoundary>
              <StorageGate>
                <SessionGate>{(hasFonts || fontError !== null) && <ScreenStack />}</SessionGate>
              </StorageGate>
            </RecoveryBoundary>
            <Toasts />
            <TapShield />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: palette.navy },
  outOfSight: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
